import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/services/ServicesContext';

interface DictationPermission {
  isDenied: boolean;
  /** Resolves to whether the permission is granted. */
  requestPermission: () => Promise<boolean>;
}

/** Checks again on each return to the foreground, since the user may come from Settings. */
export function useDictationPermission(): DictationPermission {
  const { permissions } = useServices();
  const [isDenied, setIsDenied] = useState(false);

  useEffect(() => {
    async function checkPermission(): Promise<void> {
      setIsDenied((await permissions.getDictationStatus()) === 'denied');
    }
    void checkPermission();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') {
        void checkPermission();
      }
    });
    return () => subscription.remove();
  }, [permissions]);

  const requestPermission = useCallback(async () => {
    const status = await permissions.requestDictation();
    setIsDenied(status === 'denied');
    return status === 'granted';
  }, [permissions]);

  return { isDenied, requestPermission };
}
