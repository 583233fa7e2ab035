import { parseStoredJson } from './parseStoredJson';
import type { KeyValueStorage } from './types';

/** Returns the part of `storage` whose keys start with `scope`. */
export function createScopedStorage(storage: KeyValueStorage, scope: string): KeyValueStorage {
  const prefix = `${scope}:`;
  return {
    getItem: (key) => storage.getItem(prefix + key),
    setItem: (key, value) => storage.setItem(prefix + key, value),
    removeItem: (key) => storage.removeItem(prefix + key),
    getAllKeys: async () =>
      (await storage.getAllKeys())
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
  };
}

export function ignoreWriteFailures(storage: KeyValueStorage): KeyValueStorage {
  return { ...storage, setItem: (key, value) => storage.setItem(key, value).catch(() => {}) };
}

export async function readAllValues<Value>(storage: KeyValueStorage): Promise<Value[]> {
  const keys = await storage.getAllKeys();
  const jsonValues = await Promise.all(keys.map((key) => storage.getItem(key)));
  return jsonValues.map(parseStoredJson<Value>).filter((value) => value !== null);
}

export async function clearStorage(storage: KeyValueStorage): Promise<void> {
  const keys = await storage.getAllKeys();
  await Promise.all(keys.map((key) => storage.removeItem(key)));
}
