import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import type { QueryClient } from '@tanstack/react-query';
import { createSession } from '@test/factories';
import { createFakeNativeModules, createTestQueryClient } from '@test/render';
import { createPersistOptions, MAX_CACHE_LENGTH, MAX_STORED_PAGE_COUNT } from './queryPersistence';
import { setSession } from './sessionStore';

const session = createSession();

/** Saves `queryClient` for the signed-in member and returns what `readerId` would restore. */
async function saveAndRestore(queryClient: QueryClient, readerId = session.member.id) {
  const { storage } = createFakeNativeModules();
  const restoredClient = createTestQueryClient();
  await persistQueryClientSave({
    queryClient,
    ...createPersistOptions(storage, session.member.id),
  });
  await persistQueryClientRestore({
    queryClient: restoredClient,
    ...createPersistOptions(storage, readerId),
  });
  return restoredClient;
}

function createClientWithContacts() {
  const client = createTestQueryClient();
  client.setQueryData(['contacts'], ['Laura']);
  return client;
}

beforeEach(() => setSession(session));

it('restores data whose last refetch failed', async () => {
  const client = createClientWithContacts();
  const queryFn = () => Promise.reject(new Error('No response'));
  await client.prefetchQuery({ queryKey: ['contacts'], queryFn, staleTime: 0 });

  const restoredClient = await saveAndRestore(client);

  expect(restoredClient.getQueryState(['contacts'])).toMatchObject({
    data: ['Laura'],
    status: 'success',
  });
});

it("does not restore another member's cache", async () => {
  const restoredClient = await saveAndRestore(createClientWithContacts(), 'other-member');

  expect(restoredClient.getQueryData(['contacts'])).toBeUndefined();
});

it('writes nothing after sign-out', async () => {
  setSession(null);

  const restoredClient = await saveAndRestore(createClientWithContacts());

  expect(restoredClient.getQueryData(['contacts'])).toBeUndefined();
});

it('stores only the first pages of a list', async () => {
  const client = createTestQueryClient();
  const pages = ['a', 'b', 'c', 'd'];
  client.setQueryData(['list'], { pages, pageParams: pages });

  const restoredClient = await saveAndRestore(client);

  const firstPages = pages.slice(0, MAX_STORED_PAGE_COUNT);
  expect(restoredClient.getQueryData(['list'])).toEqual({
    pages: firstPages,
    pageParams: firstPages,
  });
});

it('drops the oldest queries past the size limit', async () => {
  const client = createTestQueryClient();
  const text = 'x'.repeat(MAX_CACHE_LENGTH * 0.6);
  client.setQueryData(['old'], text, { updatedAt: 1 });
  client.setQueryData(['new'], text, { updatedAt: 2 });

  const queries = (await saveAndRestore(client)).getQueryCache().getAll();

  expect(queries.map(query => query.queryKey)).toEqual([['new']]);
});

it('keeps the Inbox when newer queries exceed the size limit', async () => {
  const client = createTestQueryClient();
  const text = 'x'.repeat(MAX_CACHE_LENGTH * 0.6);
  client.setQueryData(['conversations', 'list'], text, { updatedAt: 1 });
  client.setQueryData(['emailContent'], text, { updatedAt: 2 });

  const queries = (await saveAndRestore(client)).getQueryCache().getAll();

  expect(queries.map(query => query.queryKey)).toEqual([['conversations', 'list']]);
});
