import { z } from 'zod';
import { create } from 'zustand';
import type { KeyValueStorage } from '@/native';

const STORAGE_KEY = 'preferences';

const preferencesSchema = z.object({
  themePreference: z.enum(['system', 'dark', 'light']).default('system'),
  notificationsEnabled: z.boolean().default(true),
  /** Keeps the socket open in the background with an Android foreground service. */
  backgroundNotificationsEnabled: z.boolean().default(false),
  /** Workspaces whose owner hid the first-steps checklist. */
  firstStepsHiddenFor: z.array(z.string()).default([]),
});

export type Preferences = z.infer<typeof preferencesSchema>;

const DEFAULT_PREFERENCES = preferencesSchema.parse({});

/** Settings of this device. They outlive a sign-out. */
export const usePreferences = create<Preferences>(() => DEFAULT_PREFERENCES);

export function updatePreferences(changes: Partial<Preferences>): void {
  usePreferences.setState(changes);
}

export async function restorePreferences(storage: KeyValueStorage): Promise<void> {
  try {
    const json = await storage.getItem(STORAGE_KEY);
    updatePreferences(preferencesSchema.parse(JSON.parse(json ?? '{}')));
  } catch (error) {
    console.warn('The stored preferences are unreadable; using the defaults', error);
  }
}

/** Returns the unsubscribe function. */
export function persistPreferenceChanges(storage: KeyValueStorage): () => void {
  return usePreferences.subscribe(preferences => {
    storage
      .setItem(STORAGE_KEY, JSON.stringify(preferences))
      .catch(error => console.warn('The preferences could not be stored', error));
  });
}
