import { NativeModules } from 'react-native';

const itemsByService = new Map();
NativeModules.RNKeychainManager = {
  getConstants: () => ({}),
  setGenericPasswordForOptions: async (options, _username, password) =>
    itemsByService.set(options.service, { ...options, password }),
  getGenericPasswordForOptions: jest.fn(
    async ({ service }) => itemsByService.get(service) ?? false
  ),
  resetGenericPasswordForOptions: async ({ service }) => itemsByService.delete(service),
};
const { nativeKeychain } = jest.requireActual('./native');

beforeEach(() => nativeKeychain.writeSecret('token'));

test('reads the secret that was written', async () => {
  expect(await nativeKeychain.readSecret()).toBe('token');
});

test('keeps the secret on this device only', () => {
  const [item] = itemsByService.values();

  expect(item.accessible).toBe('AccessibleAfterFirstUnlockThisDeviceOnly');
});

test('reads null after the secret is deleted', async () => {
  await nativeKeychain.deleteSecret();

  expect(await nativeKeychain.readSecret()).toBeNull();
});

test('reads null if the secret cannot be decrypted', async () => {
  NativeModules.RNKeychainManager.getGenericPasswordForOptions.mockRejectedValueOnce(new Error());

  expect(await nativeKeychain.readSecret()).toBeNull();
});
