import { startNativeCrashReporter } from './crashReporter/native';
import { nativeDateTimePicker } from './dateTimePicker/native';
import { nativeHaptics } from './haptics/native';
import { nativeKeychain } from './keychain/native';
import { getNativeLocale } from './locale/native';
import { createNativeNetworkMonitor } from './network/native';
import { createNativeNotifications } from './notifications/native';
import { createNativePermissions } from './permissions/native';
import { nativePhotoPicker } from './photoPicker/native';
import { nativeSharing } from './sharing/native';
import { nativeSpeechRecognizer } from './speech/native';
import { nativeStorage } from './storage/native';
import type { AppServices } from './types';

/** Call this once, before the first render: it installs the crash and notification handlers. */
export function createNativeServices(apiUrl: string): AppServices {
  const crashReporter = startNativeCrashReporter();
  const locale = getNativeLocale();
  return {
    apiUrl,
    crashReporter,
    dateTimePicker: nativeDateTimePicker,
    haptics: nativeHaptics,
    keychain: nativeKeychain,
    locale,
    network: createNativeNetworkMonitor(apiUrl),
    notifications: createNativeNotifications(locale.languageTag),
    permissions: createNativePermissions(),
    photoPicker: nativePhotoPicker,
    sharing: nativeSharing,
    speech: nativeSpeechRecognizer,
    storage: nativeStorage,
  };
}
