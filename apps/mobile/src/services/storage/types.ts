export interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>;
  /** Resolves once `value` is on disk. */
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
  getAllKeys: () => Promise<string[]>;
}
