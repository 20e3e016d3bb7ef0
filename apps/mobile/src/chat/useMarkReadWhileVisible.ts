import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useRef, useSyncExternalStore } from 'react';

import type { Conversation } from '@/api/generated';
import { useMarkRead } from '@/conversations';
import { useIsOnline } from '@/state';

const subscribeToAppFocus = (listener: () => void) => focusManager.subscribe(listener);

/** Marks the conversation as read when its screen is in front, and again with each new message. */
export function useMarkReadWhileVisible({ id, unread, lastMessage }: Conversation): void {
  const { mutate: markRead } = useMarkRead({ reportsErrors: false });
  const isScreenFocused = useIsFocused();
  const isAppFocused = useSyncExternalStore(subscribeToAppFocus, () => focusManager.isFocused());
  const isVisible = useIsOnline() && isScreenFocused && isAppFocused;
  // A failure restores the unread count, so each state is attempted once rather than in a loop.
  const attemptKey = `${lastMessage?.id}:${unread}`;
  const attemptedKeyRef = useRef<string | null>(null);

  useEffect(() => {
    if (!isVisible) {
      attemptedKeyRef.current = null;
    } else if (unread > 0 && attemptedKeyRef.current !== attemptKey) {
      attemptedKeyRef.current = attemptKey;
      markRead({ id }, { onSuccess: () => (attemptedKeyRef.current = null) });
    }
  }, [isVisible, id, unread, attemptKey, markRead]);
}
