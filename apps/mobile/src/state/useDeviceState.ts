import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { NativeModules } from '@/native';
import { persistPreferenceChanges, restorePreferences } from './preferences';
import { persistSessionChanges, restoreSession } from './sessionStore';

/**
 * Connects the stores to the device: storage, connectivity and foreground state. Returns whether
 * the stored session and preferences have loaded.
 */
export function useDeviceState({ connectivity, secureStorage, storage }: NativeModules): boolean {
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    void Promise.all([restoreSession(secureStorage), restorePreferences(storage)]).then(() =>
      setIsRestored(true),
    );
  }, [secureStorage, storage]);

  useEffect(
    () => (isRestored ? persistSessionChanges(secureStorage) : undefined),
    [isRestored, secureStorage],
  );
  useEffect(
    () => (isRestored ? persistPreferenceChanges(storage) : undefined),
    [isRestored, storage],
  );
  useEffect(
    () => connectivity.subscribe(isOnline => onlineManager.setOnline(isOnline)),
    [connectivity],
  );
  useEffect(() => {
    const subscription = AppState.addEventListener('change', state =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);

  return isRestored;
}
