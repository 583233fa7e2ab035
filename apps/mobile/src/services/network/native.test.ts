import { DeviceEventEmitter, NativeModules } from 'react-native';

NativeModules.RNCNetInfo = {
  getCurrentState: async () => ({ isConnected: true }),
  configure() {},
  addListener() {},
  removeListeners() {},
};
const { createNativeNetworkMonitor } = jest.requireActual('./native');

const PROBE_RETRY_DELAY_MS = 5_000;
let network;

async function emitNativeState(state) {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(async () => {
  jest.useFakeTimers();
  global.fetch = jest.fn().mockResolvedValue({ ok: true });
  network = createNativeNetworkMonitor('https://api.example.com');
  await jest.advanceTimersByTimeAsync(0);
});

afterEach(jest.clearAllTimers);

test('probes only the health route of our server', () => {
  const requests = fetch.mock.calls.map(([url, { method }]) => `${method} ${url}`);

  expect(new Set(requests)).toEqual(new Set(['GET https://api.example.com/health']));
});

test('notifies a subscriber once when the connection is lost', async () => {
  const states = [];
  network.subscribe(() => states.push(network.getIsOnline()));

  await emitNativeState({ isConnected: false });

  expect(states).toEqual([false]);
});

test('is offline on a network that does not reach the server', async () => {
  fetch.mockRejectedValueOnce(new TypeError('Network request failed'));

  await emitNativeState({ isConnected: true, isInternetReachable: true });

  expect(network.getIsOnline()).toBe(false);
});

test('is online again once the server answers', async () => {
  fetch.mockResolvedValueOnce({ ok: false });
  await emitNativeState({ isConnected: true });

  await jest.advanceTimersByTimeAsync(PROBE_RETRY_DELAY_MS);

  expect(network.getIsOnline()).toBe(true);
});

test('is online if the server answers on a network that Android has not validated', async () => {
  await emitNativeState({ isConnected: true, isInternetReachable: false });

  expect(network.getIsOnline()).toBe(true);
});
