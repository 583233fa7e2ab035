import { cleanupAsync, renderAsync, screen } from '@testing-library/react-native';

import { App } from '@/App';
import { openSessionStore } from '@/store/sessionStore';

import { createStandInServices, type StandInServices } from '../../dev/standIns/services';
import { openTab, pressButton } from './interactions';
import { startProxy } from './proxy';
import { API_URL, type Account, type Member } from './server';

export type Phone = StandInServices & { setAirplaneMode: (isOn: boolean) => void };

const openProxies: { close: () => void }[] = [];

afterEach(async () => {
  await cleanupAsync();
  openProxies.splice(0).forEach((proxy) => proxy.close());
});

/** Returns a phone that is signed in as `account`, or else signed out. */
export async function createPhone(account?: Account): Promise<Phone> {
  const proxy = await startProxy(API_URL);
  openProxies.push(proxy);
  const services = createStandInServices(proxy.url);
  if (account) {
    await (await openSessionStore(services)).getState().saveSession(account.session);
  }
  return {
    ...services,
    setAirplaneMode: (isOn) => {
      proxy.setIsBlocked(isOn);
      services.network.setIsOnline(!isOn);
    },
  };
}

export async function launchApp(phone: Phone) {
  await renderAsync(<App services={phone} />);
}

/** Discards everything in memory, as when the system kills the app, and launches it again. */
export async function restartApp(phone: Phone) {
  await screen.unmountAsync();
  await launchApp(phone);
}

/** Launches the app on a new phone, and opens a tab of Ruth's circle. */
export async function launchInCircle(member: Member, tabName = 'Dashboard'): Promise<Phone> {
  const phone = await createPhone(member);
  await launchApp(phone);
  await pressButton(/^Ruth/);
  await openTab(tabName);
  return phone;
}

/** Returns everything that the app has written to the phone's storage. */
export async function dumpStorage({ storage }: Phone) {
  const keys = await storage.getAllKeys();
  return (await Promise.all(keys.map((key) => storage.getItem(key)))).join('\n');
}
