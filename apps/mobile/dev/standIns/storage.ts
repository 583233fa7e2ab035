import type { Keychain } from '@/services/keychain/types';
import type { KeyValueStorage } from '@/services/storage/types';

const SECRET_KEY = 'keychain';

export function createMemoryStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getItem: (key) => Promise.resolve(values.get(key) ?? null),
    setItem: (key, value) => {
      values.set(key, value);
      return Promise.resolve();
    },
    removeItem: (key) => {
      values.delete(key);
      return Promise.resolve();
    },
    getAllKeys: () => Promise.resolve([...values.keys()]),
  };
}

export function createFakeKeychain(storage: KeyValueStorage): Keychain {
  return {
    readSecret: () => storage.getItem(SECRET_KEY),
    writeSecret: (secret) => storage.setItem(SECRET_KEY, secret),
    deleteSecret: () => storage.removeItem(SECRET_KEY),
  };
}
