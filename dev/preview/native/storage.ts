import type { KeyValueStorage } from '@/native';

/** Stores items in localStorage under `prefix`, so that they survive a page load. */
export function createBrowserStorage(prefix: string): KeyValueStorage {
  const listStoredKeys = () => Object.keys(localStorage).filter(key => key.startsWith(prefix));
  return {
    availability: 'available',
    getItem: async key => localStorage.getItem(prefix + key),
    setItem: async (key, value) => localStorage.setItem(prefix + key, value),
    removeItem: async key => localStorage.removeItem(prefix + key),
    getAllKeys: async () => listStoredKeys().map(key => key.slice(prefix.length)),
  };
}
