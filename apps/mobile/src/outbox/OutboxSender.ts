import { onlineManager } from '@tanstack/react-query';

import { ApiError } from '@/api/errors';
import type { Message } from '@/api/generated';
import type { Files } from '@/native';

import { deliverItem } from './deliverItem';
import type { OutboxItem } from './items';
import { getOutboxItems, removeOutboxItem, updateOutboxItem, useOutboxStore } from './store';

const FIRST_RETRY_DELAY_MS = 2000;
export const MAX_RETRY_DELAY_MS = 15_000;
/** An item that the server keeps failing on must not block its conversation forever. */
const MAX_SERVER_ERROR_COUNT = 5;

interface Delivery {
  clientId: string;
  controller: AbortController;
}

function isRetryable(error: unknown): boolean {
  if (!(error instanceof ApiError) || error.code === 'file_missing') {
    return false;
  }
  // After a 401 the token is refreshed, or the same member signs in again.
  return error.isRetryable || error.status === 401;
}

function getErrorCode(error: unknown): string {
  return error instanceof ApiError
    ? (Object.values(error.fieldErrors)[0] ?? error.code)
    : 'unknown';
}

/** Resolves after `delayMs`, or earlier when connectivity changes or `signal` aborts. */
function waitForDelay(delayMs: number, signal: AbortSignal): Promise<void> {
  return new Promise(resolve => {
    const timer = setTimeout(finishWait, delayMs);
    const unsubscribe = onlineManager.subscribe(finishWait);
    signal.addEventListener('abort', finishWait);
    function finishWait() {
      clearTimeout(timer);
      unsubscribe();
      signal.removeEventListener('abort', finishWait);
      resolve();
    }
  });
}

/** Deletes the item and its kept files. A delivery in progress is aborted. */
export function discardOutboxItem(item: OutboxItem, files: Files): void {
  removeOutboxItem(item.clientId);
  for (const { file } of item.files) {
    files.remove(file).catch(error => console.warn('A queued file could not be deleted', error));
  }
}

interface OutboxSenderOptions {
  files: Files;
  onSent: (message: Message) => void;
  onRefused: (item: OutboxItem) => void;
}

/** Sends each conversation's items in order. Conversations do not wait for each other. */
export class OutboxSender {
  private readonly deliveries = new Map<OutboxItem['conversationId'], Delivery>();
  private isRunning = false;

  constructor(private readonly options: OutboxSenderOptions) {}

  /** Returns the function that stops the sender. */
  start(): () => void {
    this.isRunning = true;
    const unsubscribeStore = useOutboxStore.subscribe(() => this.syncDeliveries());
    const unsubscribeNetwork = onlineManager.subscribe(() => this.syncDeliveries());
    this.syncDeliveries();
    return () => {
      this.isRunning = false;
      unsubscribeStore();
      unsubscribeNetwork();
      this.deliveries.forEach(delivery => delivery.controller.abort());
    };
  }

  private syncDeliveries(): void {
    const items = getOutboxItems();
    for (const { clientId, controller } of this.deliveries.values()) {
      if (!items.some(item => item.clientId === clientId)) {
        controller.abort();
      }
    }
    if (!this.isRunning || !onlineManager.isOnline()) {
      return;
    }
    for (const { clientId, conversationId, errorCode } of items) {
      if (errorCode === null && !this.deliveries.has(conversationId)) {
        const controller = new AbortController();
        this.deliveries.set(conversationId, { clientId, controller });
        void this.deliverWithRetries(clientId, controller.signal).finally(() => {
          this.deliveries.delete(conversationId);
          this.syncDeliveries();
        });
      }
    }
  }

  private async deliverWithRetries(clientId: string, signal: AbortSignal): Promise<void> {
    const { files, onSent, onRefused } = this.options;
    let serverErrorCount = 0;
    for (let retryCount = 0; !signal.aborted && onlineManager.isOnline(); retryCount += 1) {
      // Each attempt reads the item again, to skip the files that an earlier one uploaded.
      const item = getOutboxItems().find(candidate => candidate.clientId === clientId);
      if (!item) {
        return;
      }
      try {
        const message = await deliverItem(item, files, signal);
        if (this.isRunning) {
          onSent(message);
          discardOutboxItem(item, files);
        }
        return;
      } catch (error) {
        if (signal.aborted) {
          return;
        }
        serverErrorCount += error instanceof ApiError && error.status === 500 ? 1 : 0;
        if (!isRetryable(error) || serverErrorCount === MAX_SERVER_ERROR_COUNT) {
          updateOutboxItem(clientId, { errorCode: getErrorCode(error) });
          onRefused(item);
          return;
        }
      }
      await waitForDelay(
        Math.min(FIRST_RETRY_DELAY_MS * 2 ** retryCount, MAX_RETRY_DELAY_MS),
        signal,
      );
    }
  }
}
