import type { Capability, Unsubscribe } from './capability';
import type { PermissionStatus } from './system';

export interface PushPayload {
  conversationId: string;
  messageId: string;
}

export interface PushNotification {
  title: string;
  body: string;
  payload: PushPayload;
}

export interface PushService extends Capability {
  /** Requests the notification permission and, when it is granted, emits the token. */
  register(): Promise<PermissionStatus>;
  /** The token identifies this installation; there is no push vendor to issue one. */
  onToken(listener: (token: string) => void): Unsubscribe;
  /** A tap that precedes the first listener (a cold start) is delivered to that listener. */
  onOpen(listener: (payload: PushPayload) => void): Unsubscribe;
  /** Replaces the previous notification of the same conversation. */
  show(notification: PushNotification): Promise<void>;
  dismiss(conversationId: string): Promise<void>;
  dismissAll(): Promise<void>;
}

/** The Android foreground service that keeps the WebSocket open. `unavailable` on iOS. */
export interface ForegroundService extends Capability {
  /** Call while the app is in the foreground. `title` and `body` fill the ongoing notification. */
  start(notice: { title: string; body: string }): Promise<void>;
  stop(): Promise<void>;
}
