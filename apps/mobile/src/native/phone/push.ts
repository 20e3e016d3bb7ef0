/** The only module that imports Notifee. */
import notifee, {
  AndroidCategory,
  AndroidImportance,
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { z } from 'zod';

import { i18n } from '@/i18n';

import { createEventQueue } from '../eventQueue';
import type { ForegroundService, PushPayload, PushService } from '../push';
import type { KeyValueStorage } from '../storage';
import { permissions } from './permissions';
import { createRandomId } from './randomId';

const TOKEN_KEY = 'pushToken';
const ANDROID_DEFAULTS = {
  smallIcon: 'ic_notification',
  // Without a press action, a tap does not open the app.
  pressAction: { id: 'default', launchActivity: 'default' },
};

const payloadSchema = z.object({ conversationId: z.string(), messageId: z.string() });

/** Call once while the bundle loads: Notifee needs its background handler outside React. */
export function createPushService(storage: KeyValueStorage): PushService {
  const tokens = createEventQueue<string>();
  const openedPayloads = createEventQueue<PushPayload>();
  let lastOpenedMessageId: string | undefined;

  function reportOpen(notification: Notification | undefined) {
    const { data: payload } = payloadSchema.safeParse(notification?.data);
    // A cold start can report one tap both as an event and as the initial notification.
    if (!payload || payload.messageId === lastOpenedMessageId) return;
    lastOpenedMessageId = payload.messageId;
    openedPayloads.emit(payload);
  }

  function handleEvent({ type, detail }: Event) {
    if (type === EventType.PRESS) reportOpen(detail.notification);
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(event => Promise.resolve(handleEvent(event)));

  return {
    availability: 'available',
    async register() {
      const status = await permissions.request('notifications');
      if (status === 'granted') {
        const token = (await storage.getItem(TOKEN_KEY)) ?? createRandomId();
        await storage.setItem(TOKEN_KEY, token);
        tokens.emit(token);
      }
      return status;
    },
    onToken: tokens.subscribe,
    onOpen(listener) {
      void notifee.getInitialNotification().then(initial => reportOpen(initial?.notification));
      return openedPayloads.subscribe(listener);
    },
    async show({ title, body, payload }) {
      // An assignment can notify again with the ID of a message that was already opened.
      if (payload.messageId === lastOpenedMessageId) lastOpenedMessageId = undefined;
      const channelId = await notifee.createChannel({
        id: 'messages',
        name: i18n.t('settings:device.messagesChannel'),
        importance: AndroidImportance.HIGH,
        sound: 'default',
      });
      await notifee.displayNotification({
        id: payload.conversationId,
        title: escapeAndroidHtml(title),
        body: escapeAndroidHtml(body),
        data: { ...payload },
        android: {
          ...ANDROID_DEFAULTS,
          channelId,
          category: AndroidCategory.MESSAGE,
          showTimestamp: true,
        },
        ios: { sound: 'default', threadId: payload.conversationId },
      });
    },
    dismiss: conversationId => notifee.cancelNotification(conversationId),
    dismissAll: () => notifee.cancelAllNotifications(),
  };
}

/** On Android, Notifee renders the title and the body as HTML. */
function escapeAndroidHtml(text: string): string {
  if (Platform.OS !== 'android') return text;
  return text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/>/g, '&gt;');
}

export function createForegroundService(): ForegroundService {
  const isAndroid = Platform.OS === 'android';
  let finishTask: (() => void) | undefined;

  if (isAndroid) {
    // JavaScript timers keep running in the background for as long as this promise is pending.
    notifee.registerForegroundService(
      () =>
        new Promise(resolve => {
          finishTask = resolve;
        }),
    );
  }

  return {
    availability: isAndroid ? 'available' : 'unavailable',
    async start(notice) {
      if (!isAndroid) return;
      const channelId = await notifee.createChannel({
        id: 'connection',
        name: i18n.t('settings:device.connectionChannel'),
        importance: AndroidImportance.LOW,
        badge: false,
      });
      await notifee.displayNotification({
        ...notice,
        id: 'connection',
        android: { ...ANDROID_DEFAULTS, channelId, asForegroundService: true, ongoing: true },
      });
    },
    async stop() {
      if (!finishTask) return;
      await notifee.stopForegroundService();
      finishTask();
      finishTask = undefined;
    },
  };
}
