import type { NativeModules } from '@/native';

const OWNER_STORAGE_KEY = 'localDataMemberId';

/**
 * Deletes the member's files, notifications and every key that has their ID. It runs at sign-out and
 * before a different member signs in, but not when a session expires, so that queued messages and
 * drafts survive until the same member returns.
 */
export async function clearAccountData(native: NativeModules, memberId: string): Promise<void> {
  const { files, push, storage } = native;
  const logFailure = (error: unknown) => console.warn('An account cleanup failed', error);
  await files.clear().catch(logFailure);
  await push.dismissAll().catch(logFailure);
  const keys = await storage.getAllKeys();
  await Promise.all(keys.filter(key => key.includes(memberId)).map(key => storage.removeItem(key)));
}

/** Records whose data is on the device, first deleting any that another member left behind. */
export async function claimLocalData(native: NativeModules, memberId: string): Promise<void> {
  const previousMemberId = await native.storage.getItem(OWNER_STORAGE_KEY);
  if (previousMemberId !== null && previousMemberId !== memberId) {
    await clearAccountData(native, previousMemberId);
  }
  await native.storage.setItem(OWNER_STORAGE_KEY, memberId);
}
