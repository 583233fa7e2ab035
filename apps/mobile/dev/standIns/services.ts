import type { AppServices } from '@/services/types';

import { createFakeNetworkMonitor, type FakeNetworkMonitor } from './network';
import { createFakeNotifications, type FakeNotifications } from './notifications';
import { createFakePermissions, type FakePermissions } from './permissions';
import { createFakePhotoPicker, type FakePhotoPicker } from './photoPicker';
import { createFakeSharing, type FakeSharing } from './sharing';
import { createFakeSpeechRecognizer, type FakeSpeechRecognizer } from './speech';
import { createFakeKeychain, createMemoryStorage } from './storage';
import { TextDateTimePicker } from './TextDateTimePicker';

export interface StandInServices extends AppServices {
  network: FakeNetworkMonitor;
  notifications: FakeNotifications;
  permissions: FakePermissions;
  photoPicker: FakePhotoPicker;
  sharing: FakeSharing;
  speech: FakeSpeechRecognizer;
}

/** Returns an in-memory device, with controls through which a test simulates its user and OS. */
export function createStandInServices(apiUrl: string): StandInServices {
  return {
    apiUrl,
    crashReporter: { setCircleId: () => {}, reportError: console.error },
    dateTimePicker: { presentation: 'inline', Picker: TextDateTimePicker },
    haptics: { triggerFeedback: () => {} },
    keychain: createFakeKeychain(createMemoryStorage()),
    locale: { languageTag: 'en-US', countryCode: 'US', timeZone: 'America/Chicago' },
    network: createFakeNetworkMonitor(),
    notifications: createFakeNotifications(),
    permissions: createFakePermissions(),
    photoPicker: createFakePhotoPicker(),
    sharing: createFakeSharing(),
    speech: createFakeSpeechRecognizer(),
    storage: createMemoryStorage(),
  };
}
