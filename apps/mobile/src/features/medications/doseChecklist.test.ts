import { buildDoseChecklist } from './doseChecklist';
import type { Dose } from './doses';
import { buildSchedule, getJuneTime, TIME_ZONE } from './testFixtures';

function buildChecklist(day: number, time: string, ...doses: Partial<Dose>[]) {
  return buildDoseChecklist(buildSchedule(...doses), new Date(getJuneTime(day, time)), TIME_ZONE);
}

function listSlotTimes(day: number, time: string) {
  return buildChecklist(day, time)?.slotGroups.map((group) => group.scheduledAt);
}

test('the day is the circle’s, although it is already tomorrow in UTC', () => {
  expect(listSlotTimes(10, '23:59')).toEqual([getJuneTime(10, '08:00'), getJuneTime(10, '22:00')]);
});

test('a late evening slot is still listed just after midnight', () => {
  expect(listSlotTimes(11, '00:30')).toEqual([
    getJuneTime(10, '22:00'),
    getJuneTime(11, '08:00'),
    getJuneTime(11, '22:00'),
  ]);
});

test('the next morning starts with empty slots, without a sync', () => {
  const slotGroups = buildChecklist(11, '08:30', { outcome: 'given' })?.slotGroups;

  expect(slotGroups?.map((group) => group.status)).toEqual(['unrecorded', 'upcoming']);
});

test('a schedule that has run out gives no checklist', () => {
  expect(buildChecklist(12, '08:00')).toBeUndefined();
});

test.each([
  [['missed'], 'missed'],
  [['refused', 'missed'], 'refused'],
  [['given', 'refused'], 'given'],
  [['missed', 'given'], 'given'],
  [['given', 'given'], 'repeated'],
] as const)('a slot with the outcomes %j, newest first, is %s', (outcomes, expectedStatus) => {
  const doses = outcomes.map((outcome) => ({ outcome }));

  expect(buildChecklist(10, '09:00', ...doses)?.slotGroups[0]?.status).toBe(expectedStatus);
});

test('a time of day is partly given while one of its slots is empty', () => {
  const schedule = buildSchedule({ outcome: 'given' });
  const { slots } = schedule.days[0]!;
  slots.push({ ...slots[0]!, medication: { id: 'aspirin', name: 'Aspirin', dose: '' } });

  const checklist = buildDoseChecklist(schedule, new Date(getJuneTime(10, '09:00')), TIME_ZONE);

  expect(checklist?.slotGroups[0]?.status).toBe('partlyGiven');
});

test.each([
  ['06:30', false],
  ['07:30', true],
  ['20:30', true],
  ['21:30', false],
])('at %s, shouldExpand of an empty 08:00 slot is %s', (time, expected) => {
  expect(buildChecklist(10, time)?.slotGroups[0]?.shouldExpand).toBe(expected);
});

test.each([null, 'removed'])('a dose with medicationId %s is listed by itself', (medicationId) => {
  const checklist = buildChecklist(10, '20:00', { medicationId }, { outcome: 'given' });

  expect(checklist?.unmatchedDoses).toMatchObject([{ medicationId }]);
});

test('yesterday’s dose that was given today is listed by itself', () => {
  const lateDose = { scheduledAt: getJuneTime(10, '22:00'), observedAt: getJuneTime(11, '02:30') };

  expect(buildChecklist(11, '08:00', lateDose)?.unmatchedDoses).toMatchObject([lateDose]);
});

test('an unmatched dose of yesterday morning is not listed', () => {
  expect(buildChecklist(11, '08:00', { medicationId: null })?.unmatchedDoses).toEqual([]);
});
