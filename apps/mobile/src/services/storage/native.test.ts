import { NativeModules } from 'react-native';

const database = { getValues: jest.fn(), setValues: jest.fn() };
NativeModules.RNAsyncStorage = database;
const { nativeStorage } = jest.requireActual('./native');

test('writes to the database that installed versions use', async () => {
  await nativeStorage.setItem('outbox', '[]');

  expect(database.setValues).toHaveBeenCalledWith('kithnote', [{ key: 'outbox', value: '[]' }]);
});

test('rejects when a write fails', async () => {
  database.setValues.mockRejectedValueOnce(new Error('disk is full'));

  await expect(nativeStorage.setItem('outbox', '[]')).rejects.toThrow('disk is full');
});

test('reads null for a missing key', async () => {
  database.getValues.mockResolvedValueOnce([]);

  expect(await nativeStorage.getItem('outbox')).toBeNull();
});
