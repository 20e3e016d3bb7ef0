import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import type { KeyValueStorage, SecureStorage } from '../storage';

const getService = (key: string) => `co.alaorden.app.${key}`;

export const secureStorage: SecureStorage = {
  availability: 'available',
  async getItem(key) {
    const credentials = await getGenericPassword({ service: getService(key) });
    return credentials ? credentials.password : null;
  },
  async setItem(key, value) {
    const result = await setGenericPassword(key, value, {
      service: getService(key),
      // Readable while the phone is locked, and never copied to a backup or another device.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    if (!result) throw new Error(`The keychain did not store ${key}`);
  },
  async removeItem(key) {
    await resetGenericPassword({ service: getService(key) });
  },
};

export function createKeyValueStorage(): KeyValueStorage {
  const database = createAsyncStorage('alaorden');
  return {
    availability: 'available',
    getItem: key => database.getItem(key),
    setItem: (key, value) => database.setItem(key, value),
    removeItem: key => database.removeItem(key),
    getAllKeys: () => database.getAllKeys(),
  };
}
