import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Conversation } from '@/api/generated';
import { getChannelName, useUpdateConversation } from '@/conversations';
import { Banner, spacing } from '@/design';
import { useAppNavigation } from '@/navigation';
import { useChannel, useSession } from '@/state';

/** Says that the channel is down, or that the chat is pending or closed. */
export function StatusBanners({ conversation }: { conversation: Conversation }) {
  const { t } = useTranslation('chat');
  const navigation = useAppNavigation();
  const updateConversation = useUpdateConversation();
  const isOwner = useSession().member.role === 'owner';
  const channel = useChannel(conversation.channelId);
  const { id, status, channelKind, lastMessage } = conversation;
  return (
    <>
      {channel && channel.status !== 'connected' && (
        <Banner
          tone="danger"
          message={t('composer.channelDown', { channel: getChannelName(channelKind) })}
          action={
            isOwner
              ? { label: t('composer.reconnect'), onPress: () => navigation.navigate('Channels') }
              : undefined
          }
          style={styles.banner}
        />
      )}
      {status !== 'open' && lastMessage && (
        <Banner
          icon={status === 'closed' ? CircleCheck : Hourglass}
          message={t(`status.${status}`)}
          action={{
            label: t('status.reopen'),
            onPress: () => updateConversation.mutate({ id, status: 'open' }),
          }}
          style={styles.banner}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.md, marginTop: spacing.sm },
});
