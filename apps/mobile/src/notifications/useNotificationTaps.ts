import { NavigationContainerRefContext, StackActions } from '@react-navigation/native';
import { useIsRestoring, useQueryClient } from '@tanstack/react-query';
import { useContext, useEffect } from 'react';
import { conversationsApi } from '@/api/conversationsApi';
import {
  findCachedConversation,
  getConversationRoute,
  getCurrentConversationId,
} from '@/conversations';
import { useErrorToast } from '@/forms';
import { useNative, type PushPayload } from '@/native';

/** Opens the conversation of a tapped notification, including the tap that started the app. */
export function useNotificationTaps(): void {
  const { push } = useNative();
  const client = useQueryClient();
  const navigation = useContext(NavigationContainerRefContext);
  const showError = useErrorToast();
  // The restored cache tells Chat from Email without a request, so a cold start works offline.
  const isRestoring = useIsRestoring();

  useEffect(() => {
    async function openConversation({ conversationId, messageId }: PushPayload) {
      if (getCurrentConversationId(navigation) === conversationId) {
        return;
      }
      const conversation =
        findCachedConversation(client, conversationId) ??
        (await conversationsApi.get(conversationId));
      // The latest page is cached; opening at a message would need a request.
      const isLatest = conversation.lastMessage?.id === messageId;
      const params = { conversationId, messageId: isLatest ? undefined : messageId };
      // Pushed, so that a screen with unsaved input stays under it.
      navigation?.dispatch(StackActions.push(getConversationRoute(conversation), params));
    }

    if (isRestoring) {
      return;
    }
    return push.onOpen(payload => {
      openConversation(payload).catch(showError);
    });
  }, [client, isRestoring, navigation, push, showError]);
}
