import type { QuickReply } from '@/api/generated';
import { normalizeForSearch } from '@/format';

export const PLACEHOLDER_NAMES = ['name', 'business', 'agent'] as const;

const TYPED_SHORTCUT_PATTERN = /(^|\s)\/([^\s/]*)$/;

/** Returns what follows a "/" that starts the last word of `text`, or null without one. */
export function findShortcutQuery(text: string): string | null {
  return TYPED_SHORTCUT_PATTERN.exec(text)?.[2] ?? null;
}

/** Replaces the typed shortcut with `replyText`, or appends `replyText` when there is none. */
export function insertQuickReply(text: string, replyText: string): string {
  const prefix = text.replace(TYPED_SHORTCUT_PATTERN, '$1');
  return /\S$/.test(prefix) ? `${prefix} ${replyText}` : prefix + replyText;
}

/** Lists the replies whose shortcut starts with `query`, then the others that contain it. */
export function searchQuickReplies(replies: readonly QuickReply[], query: string): QuickReply[] {
  const term = normalizeForSearch(query);
  const startsWithTerm = (reply: QuickReply) => normalizeForSearch(reply.shortcut).startsWith(term);
  const containsTerm = (reply: QuickReply) =>
    normalizeForSearch(`${reply.shortcut} ${reply.body}`).includes(term);
  return [
    ...replies.filter(startsWithTerm),
    ...replies.filter(reply => !startsWithTerm(reply) && containsTerm(reply)),
  ];
}

/** A missing value renders empty, without the space before it. */
export function fillPlaceholders(template: string, values: ReadonlyMap<string, string>): string {
  return template.replace(/( ?)\{\{\s*(\w+)\s*\}\}/g, (_match, space: string, name: string) => {
    const value = values.get(name);
    return value ? space + value : '';
  });
}
