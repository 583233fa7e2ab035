import type { CrashReporter } from './crashReporter/types';
import type { DateTimePicker } from './dateTimePicker/types';
import type { Haptics } from './haptics/types';
import type { Keychain } from './keychain/types';
import type { DeviceLocale } from './locale/types';
import type { NetworkMonitor } from './network/types';
import type { Notifications } from './notifications/types';
import type { Permissions } from './permissions/types';
import type { PhotoPicker } from './photoPicker/types';
import type { Sharing } from './sharing/types';
import type { SpeechRecognizer } from './speech/types';
import type { KeyValueStorage } from './storage/types';

/** Everything that the app needs from the device. An entry point passes it to `App`. */
export interface AppServices {
  apiUrl: string;
  crashReporter: CrashReporter;
  dateTimePicker: DateTimePicker;
  haptics: Haptics;
  keychain: Keychain;
  locale: DeviceLocale;
  network: NetworkMonitor;
  notifications: Notifications;
  permissions: Permissions;
  photoPicker: PhotoPicker;
  sharing: Sharing;
  speech: SpeechRecognizer;
  storage: KeyValueStorage;
}
