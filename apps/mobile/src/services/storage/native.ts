import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from './types';

// The name selects the database file, so a new name would abandon every unsent entry.
export const nativeStorage: KeyValueStorage = createAsyncStorage('kithnote');
