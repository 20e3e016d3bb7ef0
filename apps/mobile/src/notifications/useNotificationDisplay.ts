import { NavigationContainerRefContext } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useContext, useEffect, useEffectEvent, useRef } from 'react';
import { AppState } from 'react-native';
import type { ServerFrame } from '@/api/generated';
import {
  findCachedConversation,
  useConversations,
  getCurrentConversationId,
} from '@/conversations';
import { useNative, type PushNotification } from '@/native';
import { subscribeToFrames } from '@/realtime';
import { usePreferences, useSession } from '@/state';
import { buildNotification, shouldDismiss } from './rules';

function logFailure(error: unknown): void {
  console.warn('A notification could not be updated', error);
}

/** Turns realtime events into notifications, and removes those that have become obsolete. */
export function useNotificationDisplay(): void {
  const { push } = useNative();
  const client = useQueryClient();
  const navigation = useContext(NavigationContainerRefContext);
  const memberId = useSession().member.id;
  const isEnabled = usePreferences(preferences => preferences.notificationsEnabled);
  const assignments = useConversations({ status: 'open', assignee: 'mine' }).query;
  const hasAllAssignments = assignments.data !== undefined && !assignments.hasNextPage;

  const getVisibleConversationId = useEffectEvent(() =>
    AppState.currentState === 'background' ? undefined : getCurrentConversationId(navigation),
  );

  // A handoff arrives as both an assignment and a notice, which yield the same notification.
  const lastShownRef = useRef<string>(null);
  function showOnce(notification: PushNotification) {
    const fingerprint = JSON.stringify(notification);
    if (fingerprint !== lastShownRef.current) {
      lastShownRef.current = fingerprint;
      push.show(notification).catch(logFailure);
    }
  }

  const handleFrame = useEffectEvent((frame: ServerFrame) => {
    if (frame.type === 'conversation.removed') {
      push.dismiss(frame.conversationId).catch(logFailure);
    }
    if (frame.type !== 'message.new' && frame.type !== 'conversation.updated') {
      return;
    }
    const { id } = frame.conversation;
    const change = { ...frame, previous: findCachedConversation(client, id) };
    const notification = buildNotification(change, { memberId, hasAllAssignments });
    if (notification && isEnabled && id !== getVisibleConversationId()) {
      showOnce(notification);
    } else if (shouldDismiss(change, memberId)) {
      push.dismiss(id).catch(logFailure);
    }
  });

  useEffect(() => subscribeToFrames(frame => handleFrame(frame)), []);

  useEffect(() => {
    function dismissVisibleConversation() {
      const conversationId = getVisibleConversationId();
      if (conversationId) {
        push.dismiss(conversationId).catch(logFailure);
      }
    }
    const subscription = AppState.addEventListener('change', dismissVisibleConversation);
    const unsubscribe = navigation?.addListener('state', dismissVisibleConversation);
    return () => {
      subscription.remove();
      unsubscribe?.();
    };
  }, [navigation, push]);
}
