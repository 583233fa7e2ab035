import { QueryObserver } from '@tanstack/react-query';

import { createCoalescedRefetch } from './coalescedRefetch';
import { createQueryClient } from './queryCache';

const LATENCY_MS = 500;
const EVENT_INTERVAL_MS = 10;
const EVENT_COUNT = 120;

jest.useFakeTimers();

/** Each event increments the value on a simulated server. */
async function emitEventBurst() {
  const client = createQueryClient();
  const refetchQueries = createCoalescedRefetch(client);
  let serverValue = 0;
  const queryFn = jest.fn(
    () => new Promise((resolve) => setTimeout(resolve, LATENCY_MS, serverValue))
  );
  const observer = new QueryObserver(client, { queryKey: ['circle', 'ruth'], queryFn });
  observer.subscribe(() => {});
  while (serverValue < EVENT_COUNT) {
    serverValue += 1;
    refetchQueries(['circle']);
    await jest.advanceTimersByTimeAsync(EVENT_INTERVAL_MS);
  }
  return { observer, queryFn };
}

test('a query receives data while events keep arriving', async () => {
  const { observer } = await emitEventBurst();

  expect(observer.getCurrentResult().data).toBeGreaterThan(0);
});

test('a query ends with the value after the last event', async () => {
  const { observer } = await emitEventBurst();

  await jest.runAllTimersAsync();

  expect(observer.getCurrentResult().data).toBe(EVENT_COUNT);
});

test('a burst of events causes one request per round trip', async () => {
  const { queryFn } = await emitEventBurst();

  await jest.runAllTimersAsync();

  expect(queryFn).toHaveBeenCalledTimes(4);
});
