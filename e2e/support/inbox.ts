import type { Locator, Page } from '@playwright/test';

export const LAURA = { customerId: '573105550142', customerName: 'Laura Gómez' };
export const DIEGO = { customerId: '573105550143', customerName: 'Diego Torres' };
export const SANDRA = { customerId: '573105550144', customerName: 'Sandra Vélez' };

/** A row's accessible name lists its contact, channel, unread count, snippet and assignee. */
export function getInboxRow(page: Page, contactName: string): Locator {
  return page.getByRole('button', { name: `${contactName}, ` });
}

/** Resolves when the page's next socket is authenticated. Call it before starting the app. */
export function waitForSocket(page: Page): Promise<void> {
  return new Promise(resolve =>
    page.on('websocket', socket => socket.once('framereceived', () => resolve())),
  );
}
