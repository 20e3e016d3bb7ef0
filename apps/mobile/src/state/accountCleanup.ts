import type { NativeModules } from '@/native';

type AccountCleanup = (native: NativeModules, memberId: string) => void | Promise<void>;

const OWNER_STORAGE_KEY = 'localDataMemberId';
const cleanups = new Set<AccountCleanup>();

/**
 * Registers a function that deletes a member's data from the device. It runs at sign-out, and
 * before a different member signs in. It does not run when a session expires, so that queued
 * messages and drafts survive until the same member returns.
 */
export function registerAccountCleanup(cleanup: AccountCleanup): void {
  cleanups.add(cleanup);
}

/** Deletes the member's in-memory state, files, notifications and every key that has their ID. */
export async function clearAccountData(native: NativeModules, memberId: string): Promise<void> {
  const { files, push, storage } = native;
  const tasks: AccountCleanup[] = [...cleanups, () => files.clear(), () => push.dismissAll()];
  for (const task of tasks) {
    try {
      await task(native, memberId);
    } catch (error) {
      console.warn('An account cleanup failed', error);
    }
  }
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
