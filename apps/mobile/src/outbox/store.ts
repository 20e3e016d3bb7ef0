import { z } from 'zod';
import { create } from 'zustand';

import { createAccountStore } from './accountStore';
import { outboxItemSchema, type OutboxItem } from './items';

export const {
  useStore: useOutboxStore,
  attachAccount: attachOutbox,
  detachAccount: detachOutbox,
} = createAccountStore({
  name: 'outbox',
  schema: z.object({ items: z.array(outboxItemSchema) }),
  initialState: { items: [] },
  merge: (stored, current) => ({
    items: [
      ...new Map([...stored.items, ...current.items].map(item => [item.clientId, item])).values(),
    ],
  }),
});

/** The uploaded fraction by `clientId`, while an upload runs. Not persisted. */
export const useUploadProgressStore = create<Record<string, number | undefined>>(() => ({}));

export function getOutboxItems(): OutboxItem[] {
  return useOutboxStore.getState().items;
}

export function addOutboxItem(item: OutboxItem): void {
  useOutboxStore.setState(({ items }) => ({ items: [...items, item] }));
}

export function updateOutboxItem(clientId: string, changes: Partial<OutboxItem>): void {
  useOutboxStore.setState(({ items }) => ({
    items: items.map(item => (item.clientId === clientId ? { ...item, ...changes } : item)),
  }));
}

export function removeOutboxItem(clientId: string): void {
  useOutboxStore.setState(({ items }) => ({
    items: items.filter(item => item.clientId !== clientId),
  }));
}
