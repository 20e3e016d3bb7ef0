import type { Conversation } from '@/api/generated';
import { formatCoarseMinutes } from '@/format';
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
