import type { KeyValueStorage } from '@/services/storage/types';

import { openPersistedStore } from './persistedStore';

/** What the user typed but has not submitted. It survives a restart and a forced sign-out. */
export interface UnsavedInput {
  readInput: <Value>(key: string) => Value | undefined;
  writeInput: (key: string, value: unknown) => void;
  removeInput: (key: string) => void;
  /** Removes every input whose key contains `circleId`. */
  removeCircleInput: (circleId: string) => void;
}

export async function openUnsavedInput(storage: KeyValueStorage): Promise<UnsavedInput> {
  const store = await openPersistedStore<Record<string, unknown>>(storage, 'unsavedInput', {});
  const removeInput = (key: string): void => store.setState({ [key]: undefined });
  return {
    readInput: <Value>(key: string) => store.getState()[key] as Value | undefined,
    writeInput: (key, value) => store.setState({ [key]: value }),
    removeInput,
    removeCircleInput: (circleId) =>
      Object.keys(store.getState())
        .filter((key) => key.includes(circleId))
        .forEach(removeInput),
  };
}
