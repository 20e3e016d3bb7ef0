import type { z } from 'zod';
import { create } from 'zustand';
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';

import type { KeyValueStorage } from '@/native';

const DETACHED_STORAGE: StateStorage = {
  getItem: () => null,
  setItem: () => undefined,
  removeItem: () => undefined,
};

interface AccountStoreOptions<State> {
  name: string;
  schema: z.ZodType<State>;
  initialState: State;
  /** Combines the stored state with changes made while it was loading. */
  merge: (storedState: State, currentState: State) => State;
}

/**
 * Creates a zustand store that is persisted under the attached member's ID. Sign-out deletes every
 * storage key that contains that ID.
 */
export function createAccountStore<State>({
  name,
  schema,
  initialState,
  merge,
}: AccountStoreOptions<State>) {
  const detachedStorage = createJSONStorage<State>(() => DETACHED_STORAGE);
  let isAttached = false;
  const useStore = create<State>()(
    persist(() => initialState, {
      name,
      storage: detachedStorage,
      skipHydration: true,
      merge: (storedState, currentState) =>
        // A load that ends after sign-out must not leave its data for the next member.
        storedState === undefined || !isAttached
          ? currentState
          : merge(schema.parse(storedState), currentState),
      onRehydrateStorage: () => (_state, error) => {
        if (error) {
          console.warn(`The stored state of "${name}" is unreadable`, error);
        }
      },
    }),
  );

  async function attachAccount(storage: KeyValueStorage, memberId: string): Promise<void> {
    isAttached = true;
    useStore.persist.setOptions({
      name: `${name}:${memberId}`,
      storage: createJSONStorage<State>(() => storage),
    });
    await useStore.persist.rehydrate();
    // Writes the merged state, which includes the changes made during the load.
    useStore.setState({});
  }

  /** Empties the store without touching what is stored. */
  function detachAccount(): void {
    isAttached = false;
    useStore.persist.setOptions({ storage: detachedStorage });
    useStore.setState(initialState, true);
  }

  return { useStore, attachAccount, detachAccount };
}
