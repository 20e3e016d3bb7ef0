import type { Conversation, Member } from '@/api/generated';
import { describeMessage } from '@/conversations';
import { formatCoarseMinutes, getFirstName } from '@/format';
import { i18n } from '@/i18n';

const WINDOW_WARNING_MINUTES = 180;

/** "Quedan 2 h" during the last hours in which the channel accepts a free-form reply. */
export function getWindowWarning(
  { windowEndsAt, status }: Conversation,
  now: number,
): string | null {
  if (windowEndsAt === null || status === 'closed') {
    return null;
  }
  const minutes = Math.ceil((Date.parse(windowEndsAt) - now) / 60_000);
  if (minutes <= 0 || minutes > WINDOW_WARNING_MINUTES) {
    return null;
  }
  const count = minutes < 60 ? minutes : Math.floor(minutes / 60);
  return i18n.t('inbox:row.windowRemaining', { count, time: formatCoarseMinutes(minutes) });
}

/** An email's subject, or the last message, prefixed with the member who wrote it. */
export function getRowSnippet(
  { subject, lastMessage }: Conversation,
  author: Member | undefined,
  viewerId: string,
): string {
  if (subject || !lastMessage) {
    return subject ?? '';
  }
  const text = describeMessage(lastMessage);
  if (lastMessage.authorId === viewerId) {
    return i18n.t('inbox:snippet.fromMe', { text });
  }
  return author
    ? i18n.t('inbox:snippet.fromTeammate', { name: getFirstName(author.displayName), text })
    : text;
}
