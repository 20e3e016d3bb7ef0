import { Platform } from 'react-native';
import type { ChatChannelKind } from '@/api/channelsApi';
import type { Channel } from '@/api/generated';

export type ChatChannel = Channel & { kind: ChatChannelKind };
export type MessagingChannel = Channel & { kind: ChatChannelKind | 'email' };

export function isMessagingChannel(channel: Channel): channel is MessagingChannel {
  return channel.kind !== 'phone';
}

export function isChatChannel(channel: Channel): channel is ChatChannel {
  return channel.kind !== 'phone' && channel.kind !== 'email';
}

/** Meta refuses Android's webview, and WhatsApp's signup needs a popup, which no webview has. */
export function needsSystemBrowser(kind: ChatChannelKind): boolean {
  return kind === 'whatsapp' || Platform.OS === 'android';
}
