import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type { Keychain } from './types';

const SERVICE = 'com.kithnote.app.session';

export const nativeKeychain: Keychain = {
  readSecret: async () => {
    // Android can invalidate the encryption key. Signing in again replaces the unreadable item.
    const credentials = await getGenericPassword({ service: SERVICE }).catch(() => null);
    return credentials ? credentials.password : null;
  },
  writeSecret: async (secret) => {
    await setGenericPassword('session', secret, {
      service: SERVICE,
      // A token refresh can finish after the screen has locked.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },
  deleteSecret: async () => {
    await resetGenericPassword({ service: SERVICE });
  },
};
