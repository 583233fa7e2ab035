import { setTimeout as sleep } from 'node:timers/promises';
import { v4 as createUuid } from 'uuid';

import { ApiError } from '@/services/api/errors';
import { Outbox } from '@/store/outbox/Outbox';
import { sendRequest } from '@/store/outbox/sendRequest';

import { createMemoryStorage } from '../dev/standIns/storage';
import { createOwner, listSavedRows } from './support/server';

const ITEM_COUNT = 200;
const FAULTS = ['dropRequest', 'dropResponse', 'restart', null, null, null];

/** A Lehmer generator, so that every run has the same faults. */
function createFaultGenerator(seed) {
  let state = seed;
  return () => FAULTS[(state = (state * 48_271) % 2_147_483_647) % FAULTS.length];
}

function buildRequest(circleId, index) {
  const id = createUuid();
  const now = new Date().toISOString();
  const observations = [{ id, category: 'physical', itemCode: 'cough', observedAt: now }];
  return index % 4 === 0
    ? { id, circleId, kind: 'message', body: { id, text: 'Hello', inputMode: 'text', sentAt: now } }
    : { id, circleId, kind: 'save', body: { observations } };
}

async function sendThroughFaults(client, requests) {
  const storage = createMemoryStorage();
  const generateFault = createFaultGenerator(2027);
  let outbox = await Outbox.open(storage, sendWithFault);

  async function sendWithFault(request) {
    const fault = generateFault();
    const delivery = fault !== 'dropRequest' && (await sendRequest(client, request));
    if (fault === 'restart') {
      outbox.close();
      outbox = await Outbox.open(storage, sendWithFault);
    }
    return fault ? Promise.reject(new ApiError('network_error')) : delivery;
  }

  await Promise.all(requests.map((request) => outbox.enqueue(request)));
  while ((await storage.getAllKeys()).length > 0) {
    outbox.flush();
    await sleep(5);
  }
  outbox.close();
}

async function listIdsByArrival({ client, circleId }, resource) {
  const rows = [];
  let cursor;
  do {
    const { data } = await client.get(`/circles/${circleId}/${resource}`, { params: { cursor } });
    rows.push(...data.items.filter((row) => row.sender !== 'assistant'));
    cursor = data.nextCursor;
  } while (cursor);
  return rows
    .sort((first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt))
    .map(({ id }) => id);
}

test('dropped requests, dropped responses and restarts lose, repeat and reorder nothing', async () => {
  const owner = await createOwner();
  const requests = Array.from({ length: ITEM_COUNT }, (_, index) =>
    buildRequest(owner.circleId, index)
  );
  const listRequestIds = (kind) =>
    requests.filter((request) => request.kind === kind).map(({ id }) => id);

  await sendThroughFaults(owner.client, requests);

  expect(await listIdsByArrival(owner, 'observations')).toEqual(listRequestIds('save'));
  expect(await listIdsByArrival(owner, 'messages')).toEqual(listRequestIds('message'));
});

test('a save whose source message is gone saves its rows', async () => {
  const owner = await createOwner();
  const { body, ...request } = buildRequest(owner.circleId, 1);

  await sendRequest(owner.client, { ...request, body: { ...body, sourceMessageId: createUuid() } });

  expect(await listSavedRows(owner)).toMatchObject([{ itemCode: 'cough' }]);
});

test('a discard whose message is gone is not kept', async () => {
  const { client, circleId } = await createOwner();
  const request = { circleId, kind: 'discard', messageId: createUuid() };

  await expect(sendRequest(client, request)).resolves.toEqual(request);
});
