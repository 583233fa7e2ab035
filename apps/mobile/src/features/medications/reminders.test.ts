import type { MedicationResponse } from '@/services/api/types';

import { listReminderTimes } from './reminders';
import { getJuneTime, TIME_ZONE } from './testFixtures';

const NOON = getJuneTime(10, '12:00');

function listTimes(now: string, ...medications: Partial<MedicationResponse>[]) {
  const times = listReminderTimes(medications as MedicationResponse[], new Date(now), TIME_ZONE);
  return times.map((time) => time.toISOString());
}

test('a time that has passed today is scheduled for tomorrow', () => {
  expect(listTimes(NOON, { dailyTimes: ['08:00', '20:00'] })).toEqual([
    getJuneTime(10, '20:00'),
    getJuneTime(11, '08:00'),
  ]);
});

test('medications at the same time share one reminder', () => {
  expect(listTimes(NOON, { dailyTimes: ['20:00'] }, { dailyTimes: ['20:00'] })).toHaveLength(1);
});

test.each([{ stopDate: '2026-06-10' }, { startDate: '2026-06-12' }])(
  'a medication with %j has no reminder on June 11',
  (dates) => {
    expect(listTimes(NOON, { dailyTimes: ['08:00'], ...dates })).toEqual([]);
  }
);

test('a reminder keeps its local time across a clock change', () => {
  expect(listTimes('2026-03-07T17:00:00Z', { dailyTimes: ['08:00'] })).toEqual([
    '2026-03-08T12:00:00.000Z',
  ]);
});
