import { Platform } from 'react-native';
import {
  checkMultiple,
  openSettings,
  PERMISSIONS,
  requestMultiple,
} from 'react-native-permissions';

import { createStatusMapper } from './statusMapper';
import type { Permissions } from './types';

export function createNativePermissions(): Permissions {
  const { mapCheck, mapRequest } = createStatusMapper();
  const permissions =
    Platform.OS === 'ios'
      ? [PERMISSIONS.IOS.MICROPHONE, PERMISSIONS.IOS.SPEECH_RECOGNITION]
      : [PERMISSIONS.ANDROID.RECORD_AUDIO];
  return {
    getDictationStatus: async () => mapCheck(Object.values(await checkMultiple(permissions))),
    requestDictation: async () => mapRequest(Object.values(await requestMultiple(permissions))),
    openSettings: () => openSettings('application'),
  };
}
