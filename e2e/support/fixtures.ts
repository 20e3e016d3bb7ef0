import { test as baseTest, expect } from '@playwright/test';
import type { Channel } from '@/api/generated';
import { createOwner, type TestAccount } from './accounts';
import { PROVIDERS_URL } from './environment';
import {
  buildConnectRequest,
  Simulator,
  type ChatChannelKind,
  type ProviderAccount,
} from './simulator';

const EXPECTED_CONSOLE_ERRORS = [
  // Chromium logs every refused or aborted request; the app handles those.
  /^Failed to load resource/,
  /^WebSocket connection to/,
  // The Android back button has no browser equivalent.
  /^BackHandler is not supported on web/,
];

interface Fixtures {
  /** The owner of a new workspace with a finished profile wizard and no other data. */
  owner: TestAccount;
  simulator: Simulator;
  /** Connects a new account of a fake provider to the workspace of `owner`. */
  connectChannel: (
    kind: ChatChannelKind,
  ) => Promise<{ account: ProviderAccount; channel: Channel }>;
}

/** Fails a test whose page throws or logs an error or a warning. */
export const test = baseTest.extend<Fixtures>({
  page: async ({ page }, use) => {
    const errors: string[] = [];
    page.on('pageerror', error => errors.push(error.stack ?? error.message));
    page.on('console', message => {
      const text = message.text();
      const isProblem = ['error', 'warning'].includes(message.type());
      if (isProblem && !EXPECTED_CONSOLE_ERRORS.some(item => item.test(text))) {
        errors.push(text);
      }
    });
    await use(page);
    expect(errors, 'Browser errors').toEqual([]);
  },
  owner: async ({}, use) => use(await createOwner()),
  simulator: async ({ request }, use) => use(new Simulator(request, PROVIDERS_URL)),
  connectChannel: async ({ owner, simulator }, use) =>
    use(async kind => {
      const account = await simulator.createAccount(kind);
      const { path, body } = buildConnectRequest(account);
      return { account, channel: await owner.post<Channel>(path, body) };
    }),
});
