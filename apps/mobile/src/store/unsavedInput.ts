import type { KeyValueStorage } from '@/services/storage/types';

import { openPersistedStore } from './persistedStore';

/** What the user typed but has not submitted. It survives a restart and a forced sign-out. */
export interface UnsavedInput {
  readInput: <Value>(key: string) => Value | undefined;
  writeInput: (key: string, value: unknown) => void;
  removeInput: (key: string) => void;
}

export async function openUnsavedInput(storage: KeyValueStorage): Promise<UnsavedInput> {
  const store = await openPersistedStore<Record<string, unknown>>(storage, 'unsavedInput', {});
  return {
    readInput: <Value>(key: string) => store.getState()[key] as Value | undefined,
    writeInput: (key, value) => store.setState({ [key]: value }),
    removeInput: (key) => store.setState({ [key]: undefined }),
  };
}
