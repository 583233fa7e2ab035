import { ApiError } from '@/services/api/errors';

import { createMemoryStorage } from '../../../dev/standIns/storage';
import { Outbox } from './Outbox';

const SAVE = { id: 'save', circleId: 'circle', kind: 'save' };
const MESSAGE = { id: 'message', circleId: 'circle', kind: 'message' };

jest.useFakeTimers();

async function sendItems(sendRequest, ...requests) {
  const outbox = await Outbox.open(createMemoryStorage(), sendRequest);
  for (const request of requests) {
    await outbox.enqueue(request);
  }
  await jest.runAllTimersAsync();
  return outbox.store.getState().items;
}

test.each([undefined, 401, 408, 429, 500, 503])(
  'a failure with status %s is retried',
  async (status) => {
    const sendRequest = jest.fn().mockRejectedValueOnce(new ApiError('failure', status));

    await sendItems(sendRequest, SAVE);

    expect(sendRequest).toHaveBeenCalledTimes(2);
  }
);

test('a rejected item stays with its reason, and later items are sent', async () => {
  const sendRequest = jest.fn().mockRejectedValueOnce(new ApiError('role_forbidden', 403));

  const unsentItems = await sendItems(sendRequest, SAVE, { ...SAVE, id: 'later' });

  expect(unsentItems).toMatchObject([{ id: 'save', rejection: { code: 'role_forbidden' } }]);
});

test('a slow extraction does not delay a save', async () => {
  const sendRequest = jest.fn().mockReturnValueOnce(new Promise(() => {}));

  expect(await sendItems(sendRequest, MESSAGE, SAVE)).toMatchObject([MESSAGE]);
});

test('an item that cannot be written to disk is not reported as queued', async () => {
  const storage = {
    ...createMemoryStorage(),
    setItem: () => Promise.reject(new Error('Disk full')),
  };
  const outbox = await Outbox.open(storage, jest.fn());

  await expect(outbox.enqueue(SAVE)).rejects.toThrow('Disk full');
  expect(outbox.findItem(SAVE.id)).toBeUndefined();
});

test('a corrupt item does not hide the others', async () => {
  const storage = createMemoryStorage();
  await storage.setItem('corrupt', '{"id":');
  await storage.setItem(SAVE.id, JSON.stringify(SAVE));

  const outbox = await Outbox.open(storage, jest.fn());

  expect(outbox.store.getState().items).toEqual([SAVE]);
});

test('an item that replaces one in flight is sent too', async () => {
  const sendRequest = jest.fn(() => new Promise((resolve) => setTimeout(resolve, 1_000)));

  await sendItems(sendRequest, SAVE, { ...SAVE, kind: 'discard' });

  expect(sendRequest.mock.calls.map(([{ kind }]) => kind)).toEqual(['save', 'discard']);
});

test('a rejection does not restore an item that was removed in flight', async () => {
  const outbox = await Outbox.open(createMemoryStorage(), async () => {
    await outbox.removeItem(SAVE.id);
    throw new ApiError('circle_not_found', 404);
  });

  await outbox.enqueue(SAVE);
  await jest.runAllTimersAsync();

  expect(outbox.findItem(SAVE.id)).toBeUndefined();
});
