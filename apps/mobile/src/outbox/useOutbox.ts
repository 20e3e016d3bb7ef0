import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useNative } from '@/native';

import { createClientId, type OutboxItem } from './items';
import { discardOutboxItem } from './OutboxSender';
import { addOutboxItem, updateOutboxItem, useOutboxStore, useUploadProgressStore } from './store';

export type OutboxInput = Pick<OutboxItem, 'conversationId'> &
  Partial<Omit<OutboxItem, 'clientId' | 'createdAt' | 'errorCode'>>;

export function useOutbox() {
  const { files } = useNative();
  return useMemo(
    () => ({
      /** Copies the input's files to durable storage, then queues it. Rejects if a copy fails. */
      async enqueue({ body = '', files: inputFiles = [], ...input }: OutboxInput): Promise<void> {
        const keptFiles = [];
        for (const entry of inputFiles) {
          keptFiles.push({ ...entry, file: await files.keep(entry.file) });
        }
        const createdAt = new Date().toISOString();
        addOutboxItem({
          ...input,
          body,
          files: keptFiles,
          clientId: createClientId(),
          createdAt,
          errorCode: null,
        });
      },
      /** Uploads again too, since the server deletes an unused upload after a time. */
      retry: (item: OutboxItem): void => {
        updateOutboxItem(item.clientId, {
          errorCode: null,
          files: item.files.map(({ file, voice }) => ({ file, voice })),
        });
      },
      discard: (item: OutboxItem) => discardOutboxItem(item, files),
    }),
    [files],
  );
}

/** The conversation's unsent items, oldest first. Null selects emails with no conversation yet. */
export function useOutboxItems(conversationId: string | null): OutboxItem[] {
  return useOutboxStore(
    useShallow(({ items }) => items.filter(item => item.conversationId === conversationId)),
  );
}

export function useOutboxCount(): number {
  return useOutboxStore(({ items }) => items.length);
}

/** The uploaded fraction from 0 to 1, or undefined while the item is not uploading. */
export function useUploadProgress(clientId: string): number | undefined {
  return useUploadProgressStore(progress => progress[clientId]);
}
