import type { MedicationResponse } from '@/services/api/types';

import { listReminderTimes } from './reminders';
import { getJuneTime, TIME_ZONE } from './testFixtures';
import { ISO_WEEKDAYS } from './wallClock';

const WEDNESDAY_NOON = getJuneTime(10, '12:00');

function listTimes(now: string, ...overrides: Partial<MedicationResponse>[]) {
  const medications = overrides.map(
    (fields) => ({ dailyTimes: ['08:00'], weekdays: ISO_WEEKDAYS, ...fields }) as MedicationResponse
  );
  return listReminderTimes(medications, new Date(now), TIME_ZONE).map((time) => time.toISOString());
}

test('a time that has passed today is first scheduled for tomorrow', () => {
  expect(listTimes(WEDNESDAY_NOON, { dailyTimes: ['08:00', '20:00'] }).slice(0, 2)).toEqual([
    getJuneTime(10, '20:00'),
    getJuneTime(11, '08:00'),
  ]);
});

test('medications at the same time share their reminders', () => {
  expect(listTimes(WEDNESDAY_NOON, {}, {})).toEqual(listTimes(WEDNESDAY_NOON, {}));
});

test('a medication taken on Mondays has reminders on Mondays only', () => {
  expect(listTimes(WEDNESDAY_NOON, { weekdays: [1] }).slice(0, 2)).toEqual([
    getJuneTime(15, '08:00'),
    getJuneTime(22, '08:00'),
  ]);
});

test('reminders run from the first day to the last', () => {
  expect(listTimes(WEDNESDAY_NOON, { startDate: '2026-06-20', stopDate: '2026-06-21' })).toEqual([
    getJuneTime(20, '08:00'),
    getJuneTime(21, '08:00'),
  ]);
});

test('a reminder keeps its local time across a clock change', () => {
  expect(listTimes('2026-03-07T05:00:00Z', {}).slice(0, 2)).toEqual([
    '2026-03-07T13:00:00.000Z',
    '2026-03-08T12:00:00.000Z',
  ]);
});
