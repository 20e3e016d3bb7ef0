import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getChannelName, useOpenChannel } from '@/conversations';
import { Banner, SCREEN_MARGIN, spacing } from '@/design';
import { useChannels, useSession } from '@/state';

export function ChannelErrorBanners() {
  const { t } = useTranslation('inbox');
  const openChannel = useOpenChannel();
  const isOwner = useSession().member.role === 'owner';
  const { data: channels = [] } = useChannels();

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
