import { createMemoryStorage } from '../../../dev/standIns/storage';
import {
  applySyncResponse,
  buildLocalSyncResponse,
  readRecordCache,
  writeSyncResponse,
} from './recordCache';

const NEWER_DAY = { date: '2027-01-02', checksum: '2', observations: [{ id: 'newer' }] };
const OLDER_DAY = { date: '2027-01-01', checksum: '1', observations: [{ id: 'older' }] };
const CACHE = { firstDate: '2026-10-05', days: [NEWER_DAY, OLDER_DAY] };

describe.each([
  ['keeps an unchanged day', [{ ...NEWER_DAY, observations: null }, OLDER_DAY], CACHE.days],
  ['drops a day that the server omits', [OLDER_DAY], [OLDER_DAY]],
])('a sync %s', (_description, days, expectedDays) => {
  test('in memory', () => {
    expect(applySyncResponse(CACHE, { ...CACHE, days }).days).toEqual(expectedDays);
  });

  test('in storage', async () => {
    const storage = createMemoryStorage();
    await writeSyncResponse(storage, CACHE);

    await writeSyncResponse(storage, { ...CACHE, days });

    expect((await readRecordCache(storage)).days).toEqual(expectedDays);
  });
});

test('a phone that never synced has no cache', async () => {
  expect(await readRecordCache(createMemoryStorage())).toBeUndefined();
});

test.each([
  ['joins its day', { id: 'saved', localDate: '2027-01-01' }, [['newer'], ['saved', 'older']]],
  ['starts a day', { id: 'saved', localDate: '2027-01-03' }, [['saved'], ['newer'], ['older']]],
  ['is not repeated', { id: 'newer', localDate: '2027-01-02' }, [['newer'], ['older']]],
  ['before firstDate is omitted', { id: 'saved', localDate: '2026-10-04' }, [['newer'], ['older']]],
])('a delivered observation %s', (_description, observation, expectedIds) => {
  const { days } = applySyncResponse(CACHE, buildLocalSyncResponse(CACHE, [observation]));

  expect(days.map((day) => day.observations.map(({ id }) => id))).toEqual(expectedIds);
});
