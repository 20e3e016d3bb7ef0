import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Channel } from '@/api/generated';
import { getChannelName } from '@/conversations';
import { Banner, SCREEN_MARGIN, spacing } from '@/design';
import { useAppNavigation } from '@/navigation';
import { useChannels, useSession } from '@/state';

export function ChannelErrorBanners() {
  const { t } = useTranslation('inbox');
  const navigation = useAppNavigation();
  const isOwner = useSession().member.role === 'owner';
  const { data: channels = [] } = useChannels();

  function openChannel(kind: Channel['kind']) {
    if (kind === 'email') {
      navigation.navigate('EmailChannel');
    } else if (kind === 'phone') {
      navigation.navigate('Calls');
    } else {
      navigation.navigate('ChannelDetail', { kind });
    }
  }

  return channels
    .filter(channel => channel.status === 'error')
    .map(({ id, kind }) => (
      <Banner
        key={id}
        tone="danger"
        message={t(isOwner ? 'channelError.message' : 'channelError.agentMessage', {
          channel: getChannelName(kind),
        })}
        action={
          isOwner
            ? { label: t('channelError.reconnect'), onPress: () => openChannel(kind) }
            : undefined
        }
        style={styles.banner}
      />
    ));
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SCREEN_MARGIN, marginVertical: spacing.xs },
});
