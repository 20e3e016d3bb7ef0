import type { Conversation } from '@/api/generated';

/** The last part of a reply window, during which the Inbox and the composer warn. */
export const WINDOW_WARNING_MINUTES = 3 * 60;

/** Minutes until the channel stops taking free-form replies: 0 once it has, null if it never does. */
export function getWindowMinutesLeft({ windowEndsAt }: Conversation, now: number): number | null {
  return windowEndsAt === null
    ? null
    : Math.max(0, Math.ceil((Date.parse(windowEndsAt) - now) / 60_000));
}
