import type { Message } from '@/api/generated';
import { formatIsoDate } from '@/format';
import type { OutboxItem } from '@/outbox';

export type ListRow = { key: string } & (
  | { type: 'day'; day: string }
  | { type: 'unread'; count: number }
  | { type: 'message'; message: Message }
  | { type: 'queued'; item: OutboxItem }
);

export interface UnreadMarker {
  firstMessageId: string;
  count: number;
}

// Rows keep their identity between builds, so that the list renders only what changed. Caching the
// day also avoids a time zone conversion per message on every build.
const cachedRows = new WeakMap<
  Message | OutboxItem,
  { row: ListRow; day: string; timeZone: string }
>();

function getCachedRow(source: Message | OutboxItem, timeZone: string) {
  let entry = cachedRows.get(source);
  if (entry?.timeZone !== timeZone) {
    // A message keeps the key of the outbox item that it replaces.
    const row: ListRow =
      'id' in source
        ? { key: source.clientId ?? source.id, type: 'message', message: source }
        : { key: source.clientId, type: 'queued', item: source };
    entry = { row, day: formatIsoDate(source.createdAt, timeZone), timeZone };
    cachedRows.set(source, entry);
  }
  return entry;
}

/** Takes `messages` newest first and returns rows oldest first, with the unsent items last. */
export function buildListRows(
  messages: readonly Message[],
  outboxItems: readonly OutboxItem[],
  timeZone: string,
  unreadMarker: UnreadMarker | null,
): ListRow[] {
  const rows: ListRow[] = [];
  const keys = new Set<string>();
  let previousDay = '';
  for (const source of [...[...messages].reverse(), ...outboxItems]) {
    const { row, day } = getCachedRow(source, timeZone);
    // The socket can deliver a message before the response removes its outbox item.
    if (keys.has(row.key)) {
      continue;
    }
    keys.add(row.key);
    if (day > previousDay) {
      rows.push({ key: `day:${day}`, type: 'day', day });
      previousDay = day;
    }
    if (row.type === 'message' && row.message.id === unreadMarker?.firstMessageId) {
      rows.push({ key: 'unread', type: 'unread', count: unreadMarker.count });
    }
    rows.push(row);
  }
  return rows;
}

/** Returns where the last `unreadCount` inbound messages start, if they are all loaded. */
export function findUnreadMarker(
  messages: readonly Message[],
  unreadCount: number,
): UnreadMarker | null {
  const first = messages.filter(message => message.direction === 'in')[unreadCount - 1];
  return first ? { firstMessageId: first.id, count: unreadCount } : null;
}
