import type { AppServices } from '@/services/types';

import { createFakeNetworkMonitor, type FakeNetworkMonitor } from './network';
import { createFakeKeychain, createMemoryStorage } from './storage';
import { TextDateTimePicker } from './TextDateTimePicker';

export interface StandInServices extends AppServices {
  network: FakeNetworkMonitor;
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
    storage: createMemoryStorage(),
  };
}
