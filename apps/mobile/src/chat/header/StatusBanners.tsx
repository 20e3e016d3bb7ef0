import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Conversation } from '@/api/generated';
import {
  getChannelName,
  STATUS_ICONS,
  useOpenChannel,
  useUpdateConversation,
} from '@/conversations';
import { Banner, spacing } from '@/design';
import { useChannel, useSession } from '@/state';

/** Says that the channel is down, or that the chat is pending or closed. */
export function StatusBanners({ conversation }: { conversation: Conversation }) {
  const { t } = useTranslation('chat');
  const openChannel = useOpenChannel();
  const updateConversation = useUpdateConversation();
  const isOwner = useSession().member.role === 'owner';
  const channel = useChannel(conversation.channelId);
  const { id, status, channelKind, lastMessage } = conversation;
  return (
    <>
      {channel && channel.status !== 'connected' && (
        <Banner
          tone="danger"
          message={
            channelKind === 'email'
              ? t('composer.emailDown')
              : t('composer.channelDown', { channel: getChannelName(channelKind) })
          }
          action={
            isOwner
              ? { label: t('composer.reconnect'), onPress: () => openChannel(channelKind) }
              : undefined
          }
          style={styles.banner}
        />
      )}
      {status !== 'open' && lastMessage && (
        <Banner
          icon={STATUS_ICONS[status]}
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
