import type { Conversation, LastMessage, Message } from '@/api/generated';
import { formatDuration, formatPhone } from '@/format';
import { i18n } from '@/i18n';
import { removeMarkup } from './textSpans';

const SNIPPET_LENGTH = 140;

/** The contact's name or, when they have none, their number, address or channel. */
export function getConversationTitle(conversation: Conversation): string {
  const { contactName, contactPhone, contactEmail, channelKind } = conversation;
  return (
    contactName ||
    (contactPhone && formatPhone(contactPhone)) ||
    contactEmail ||
    i18n.t('inbox:unnamedContact', { channel: getChannelName(channelKind) })
  );
}

export function getChannelName(kind: Conversation['channelKind']): string {
  return i18n.t(`inbox:channels.${kind}`);
}

/** The message as an Inbox row carries it. */
export function summarizeMessage(message: Message): LastMessage {
  const { id, direction, author, authorId, kind, sendState, attachments } = message;
  return {
    id,
    direction,
    author,
    authorId,
    kind,
    sendState,
    snippet: [...message.body].slice(0, SNIPPET_LENGTH).join(''),
    isDeleted: message.deletedAt !== null,
    mediaKind: attachments[0]?.kind ?? null,
    durationSec: attachments[0]?.durationSec ?? null,
  };
}

/** One line that stands for a message of any kind. */
export function describeMessage(
  message: LastMessage,
  channelKind: Conversation['channelKind'],
): string {
  const { kind, mediaKind, durationSec } = message;
  const text = removeMarkup(message.snippet, channelKind).replace(/\s+/g, ' ').trim();
  if (message.isDeleted) {
    return i18n.t('inbox:snippet.deleted');
  }
  if (text) {
    return text;
  }
  if (mediaKind) {
    const label = i18n.t(`inbox:snippet.media.${mediaKind}`);
    return durationSec ? `${label} · ${formatDuration(durationSec)}` : label;
  }
  return i18n.t(`inbox:snippet.kinds.${kind}`);
}
