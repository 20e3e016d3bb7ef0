import { createFakeNativeModules } from '@test/render';
import { claimLocalData } from './accountCleanup';

async function createDeviceOf(memberId: string) {
  const native = createFakeNativeModules();
  await claimLocalData(native, memberId);
  await native.storage.setItem(`outbox:${memberId}`, 'queued');
  return native;
}

it('keeps local data when the same member signs in again', async () => {
  const native = await createDeviceOf('ana');

  await claimLocalData(native, 'ana');

  expect(await native.storage.getItem('outbox:ana')).toBe('queued');
});

it('deletes local data before another member signs in', async () => {
  const native = await createDeviceOf('ana');

  await claimLocalData(native, 'beto');

  expect(await native.storage.getItem('outbox:ana')).toBeNull();
});
