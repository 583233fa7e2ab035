import type { LocalDate } from '@/localization';
import type { ObservationResponse, SyncDay, SyncRequest, SyncResponse } from '@/services/api/types';
import { createScopedStorage, readAllValues } from '@/services/storage/scopedStorage';
import type { KeyValueStorage } from '@/services/storage/types';

const FIRST_DATE_KEY = 'firstDate';
// Each day has its own key, because AsyncStorage on Android cannot read a value over about 2 MB.
const DAY_SCOPE = 'day';

interface CachedDay {
  date: LocalDate;
  checksum: string;
  observations: ObservationResponse[];
}

/** A circle's record from `firstDate` on. Days and their observations are newest first. */
export interface RecordCache {
  firstDate: LocalDate;
  days: CachedDay[];
}

export function buildSyncRequest(cache: RecordCache | undefined): SyncRequest {
  return {
    checksums: Object.fromEntries(cache?.days.map((day) => [day.date, day.checksum]) ?? []),
  };
}

export function applySyncResponse(
  cache: RecordCache | undefined,
  { firstDate, days }: SyncResponse
): RecordCache {
  const cachedObservations = new Map(cache?.days.map((day) => [day.date, day.observations]));
  return {
    firstDate,
    days: days.map((day) => ({
      ...day,
      observations: day.observations ?? cachedObservations.get(day.date) ?? [],
    })),
  };
}

/** Returns the sync response that would add `observations` to `cache`. */
export function buildLocalSyncResponse(
  { firstDate, days }: RecordCache,
  observations: ObservationResponse[]
): SyncResponse {
  const dates = new Set([
    ...days.map((day) => day.date),
    ...observations.map((row) => row.localDate),
  ]);

  function buildDay(date: LocalDate): SyncDay {
    const cachedDay = days.find((day) => day.date === date);
    const cachedRows = cachedDay?.observations ?? [];
    const newRows = observations.filter(
      (row) => row.localDate === date && !cachedRows.some(({ id }) => id === row.id)
    );
    if (cachedDay && newRows.length === 0) {
      return { ...cachedDay, observations: null };
    }
    const rows = [...newRows, ...cachedRows].sort(
      (first, second) => Date.parse(second.observedAt) - Date.parse(first.observedAt)
    );
    // An empty checksum makes the next sync replace the day.
    return { date, checksum: '', observations: rows };
  }

  const cachedDates = [...dates].filter((date) => date >= firstDate);
  return { firstDate, days: cachedDates.sort().reverse().map(buildDay) };
}

/** Returns undefined if no sync has completed on this phone. */
export async function readRecordCache(storage: KeyValueStorage): Promise<RecordCache | undefined> {
  const firstDate = await storage.getItem(FIRST_DATE_KEY);
  const days = await readAllValues<CachedDay>(createScopedStorage(storage, DAY_SCOPE));
  days.sort((first, second) => (first.date < second.date ? 1 : -1));
  return firstDate ? { firstDate, days } : undefined;
}

export async function writeSyncResponse(
  storage: KeyValueStorage,
  { firstDate, days }: SyncResponse
): Promise<void> {
  const dayStorage = createScopedStorage(storage, DAY_SCOPE);
  const changedDays = days.filter((day) => day.observations);
  await Promise.all([
    ...changedDays.map((day) => dayStorage.setItem(day.date, JSON.stringify(day))),
    storage.setItem(FIRST_DATE_KEY, firstDate),
  ]);
  const storedDates = await dayStorage.getAllKeys();
  const removedDates = storedDates.filter((date) => !days.some((day) => day.date === date));
  await Promise.all(removedDates.map((date) => dayStorage.removeItem(date)));
}
