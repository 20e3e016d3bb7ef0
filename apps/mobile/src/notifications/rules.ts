import type { Conversation, LastMessage, Message } from '@/api/generated';
import { describeMessage, getConversationTitle, summarizeMessage } from '@/conversations';
import { i18n } from '@/i18n';
import type { PushNotification } from '@/native';

export interface ConversationChange {
  conversation: Conversation;
  /** The state before the change, if this device had it. */
  previous: Conversation | undefined;
  /** Set when the change is a new message. */
  message?: Message;
}

export interface Recipient {
  memberId: string;
  /** Whether the device has every open conversation of the member, so an unknown one is new. */
  hasAllAssignments: boolean;
}

function isForMember({ assigneeId }: Conversation, memberId: string): boolean {
  return assigneeId === null || assigneeId === memberId;
}

function isNewAssignment({ conversation, previous }: ConversationChange, recipient: Recipient) {
  if (conversation.assigneeId !== recipient.memberId || conversation.status === 'closed') {
    return false;
  }
  return previous
    ? previous.assigneeId !== recipient.memberId
    : recipient.hasAllAssignments && conversation.status === 'open';
}

function isHandoff({ message, conversation }: ConversationChange, memberId: string): boolean {
  const noticeCode = message?.details.notice?.code ?? '';
  return noticeCode.startsWith('handoff') && conversation.assigneeId === memberId;
}

function createNotification(conversation: Conversation, message: LastMessage, body: string) {
  return {
    title: getConversationTitle(conversation),
    body,
    payload: { conversationId: conversation.id, messageId: message.id },
  };
}

/** The notification that `change` calls for, if any. */
export function buildNotification(
  change: ConversationChange,
  recipient: Recipient,
): PushNotification | undefined {
  const { conversation, message } = change;
  const { lastMessage, subject } = conversation;

  if (message?.direction === 'in') {
    // A message that is replayed after a reconnection may have been read meanwhile.
    if (message.read || !isForMember(conversation, recipient.memberId)) {
      return undefined;
    }
    const summary = summarizeMessage(message);
    const text = describeMessage(summary, conversation.channelKind);
    const body = subject ? i18n.t('notifications:email', { subject, text }) : text;
    return createNotification(conversation, summary, body);
  }
  if (lastMessage && isHandoff(change, recipient.memberId)) {
    return createNotification(conversation, lastMessage, i18n.t('notifications:handedOff'));
  }
  if (lastMessage && isNewAssignment(change, recipient)) {
    const isFromAssistant = change.previous?.aiEnabled && !conversation.aiEnabled;
    const body = i18n.t(isFromAssistant ? 'notifications:handedOff' : 'notifications:assigned');
    return createNotification(conversation, lastMessage, body);
  }
  return undefined;
}

/** Whether a shown notification is obsolete: somebody read the chat, or a teammate took it. */
export function shouldDismiss({ conversation, previous }: ConversationChange, memberId: string) {
  const wasRead = conversation.unread === 0 && previous !== undefined && previous.unread > 0;
  return wasRead || conversation.status === 'closed' || !isForMember(conversation, memberId);
}
