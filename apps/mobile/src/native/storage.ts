import type { Capability } from './capability';

/** Encrypted storage for tokens (Keychain, Android Keystore). It is excluded from backups. */
export interface SecureStorage extends Capability {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Unencrypted persistent storage. It satisfies the zustand and react-query storage interfaces. */
export interface KeyValueStorage extends Capability {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<string[]>;
}
