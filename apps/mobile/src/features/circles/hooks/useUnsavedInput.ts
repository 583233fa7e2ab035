import { useState } from 'react';

import { useUserStores } from '@/store';

import { useCircle } from '../components/CircleProvider';

interface UnsavedInputState<Value> {
  value: Value;
  changeValue: (value: Value) => void;
  removeStoredValue: () => void;
}

/** State that survives a restart, and is deleted when the user leaves the current circle. */
export function useUnsavedInput<Value>(
  name: string,
  createDefault: () => Value
): UnsavedInputState<Value> {
  const { unsavedInput } = useUserStores();
  const key = `${name}:${useCircle().id}`;
  const [value, setValue] = useState(() => unsavedInput.readInput<Value>(key) ?? createDefault());

  function changeValue(newValue: Value): void {
    setValue(newValue);
    unsavedInput.writeInput(key, newValue);
  }

  return { value, changeValue, removeStoredValue: () => unsavedInput.removeInput(key) };
}
