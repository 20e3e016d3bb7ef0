import { useMutation, useQueryClient } from '@tanstack/react-query';
import { conversationsApi } from '@/api/conversationsApi';
import type { Channel, ConversationCreate } from '@/api/generated';
import { conversationKeys } from '@/conversations';
import { useErrorToast } from '@/forms';
import { useAppNavigation } from '@/navigation';

type Recipient = Omit<ConversationCreate, 'channelId'>;

/** Replaces the current screen with the recipient's chat, or with the email composer. */
export function useStartConversation() {
  const client = useQueryClient();
  const navigation = useAppNavigation();
  const showError = useErrorToast('inbox');
  const { mutate, isPending } = useMutation({ mutationFn: conversationsApi.start });

  function startConversation(channel: Channel, recipient: Recipient) {
    if (channel.kind === 'email') {
      navigation.replace('EmailCompose', { contactId: recipient.contactId });
      return;
    }
    // Callbacks given to `mutate` run for the last call only, and not after the user has left.
    mutate(
      { channelId: channel.id, ...recipient },
      {
        onSuccess(conversation) {
          client.setQueryData(conversationKeys.getDetailKey(conversation.id), conversation);
          navigation.replace('Chat', { conversationId: conversation.id });
        },
        onError: showError,
      },
    );
  }

  return { startConversation, isStarting: isPending };
}
