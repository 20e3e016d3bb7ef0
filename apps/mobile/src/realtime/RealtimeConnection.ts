import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { ServerFrame } from '@/api/generated';
import { useIsOnline } from '@/state';
import { refetchQueries } from '@/state/patchQueries';
import { applyFrame } from './applyFrame';
import { RealtimeClient } from './RealtimeClient';
import { TYPING_TIMEOUT_MS } from './typing';

/** A burst of events, such as a campaign's, causes one refetch per key in this time. */
const REFETCH_DELAY_MS = 400;
const TYPING_INTERVAL_MS = TYPING_TIMEOUT_MS / 2;

type FrameListener = (frame: ServerFrame) => void;

const frameListeners = new Set<FrameListener>();
let activeClient: RealtimeClient | null = null;
let lastTyping = { conversationId: '', sentAt: 0 };

/** `listener` runs before the frame is applied, so the cache still has the previous state. */
export function subscribeToFrames(listener: FrameListener): () => void {
  frameListeners.add(listener);
  return () => frameListeners.delete(listener);
}

/** Call on each keystroke; the frames are throttled here. */
export function sendTyping(conversationId: string): void {
  const isRecent = Date.now() - lastTyping.sentAt < TYPING_INTERVAL_MS;
  if (!isRecent || lastTyping.conversationId !== conversationId) {
    lastTyping = { conversationId, sentAt: Date.now() };
    activeClient?.send({ type: 'typing', conversationId });
  }
}

function createRealtimeClient(queryClient: QueryClient): RealtimeClient {
  const scheduledKeys = new Set<string>();

  function scheduleRefetch(queryKey: string[]) {
    const keyText = queryKey.join('/');
    if (!scheduledKeys.has(keyText)) {
      scheduledKeys.add(keyText);
      setTimeout(() => {
        scheduledKeys.delete(keyText);
        refetchQueries(queryClient, queryKey);
      }, REFETCH_DELAY_MS);
    }
  }

  return new RealtimeClient({
    onFrame(frame) {
      frameListeners.forEach(listener => listener(frame));
      applyFrame(queryClient, frame).forEach(scheduleRefetch);
    },
    onResume: () =>
      void queryClient.invalidateQueries({ predicate: query => query.state.status === 'error' }),
    onResync: () => refetchQueries(queryClient, []),
  });
}

/** Keeps the socket open while signed in and online, also in the background, for notifications. */
export function RealtimeConnection(): null {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const [client] = useState(() => createRealtimeClient(queryClient));

  useEffect(() => {
    if (!isOnline) {
      return;
    }
    activeClient = client;
    client.ensureConnected();
    // The system may have suspended the app and its socket.
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        client.ensureConnected();
      }
    });
    return () => {
      subscription.remove();
      client.disconnect();
      activeClient = null;
    };
  }, [client, isOnline]);

  return null;
}
