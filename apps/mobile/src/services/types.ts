import type { CrashReporter } from './crashReporter/types';
import type { DateTimePicker } from './dateTimePicker/types';
import type { Haptics } from './haptics/types';
import type { Keychain } from './keychain/types';
import type { DeviceLocale } from './locale/types';
import type { NetworkMonitor } from './network/types';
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
  storage: KeyValueStorage;
}
