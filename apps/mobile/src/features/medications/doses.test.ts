import type { ObservationFields, UserResponse } from '@/services/api/types';

import { addDoses, buildDoseRow, findRepeatedDose } from './doses';
import { buildSchedule, getJuneTime, LASIX, TYLENOL } from './testFixtures';

const ANNA = { id: 'anna', displayName: 'Anna' } as UserResponse;

function buildRow(time: string, overrides: Partial<ObservationFields> = {}): ObservationFields {
  return {
    id: 'new',
    category: 'activity',
    itemCode: 'medication_taken',
    medicationId: LASIX.id,
    observedAt: getJuneTime(10, time),
    ...overrides,
  };
}

describe('buildDoseRow', () => {
  test.each([
    ['given', '11:00', '11:00'],
    ['missed', '11:00', '08:00'],
    ['missed', '06:00', '06:00'],
  ] as const)('an 08:00 dose recorded as %s at %s is dated %s', (outcome, time, expectedTime) => {
    const slot = { medication: LASIX, scheduledAt: getJuneTime(10, '08:00') };

    const row = buildDoseRow(slot, outcome, new Date(getJuneTime(10, time)));

    expect(row.observedAt).toBe(getJuneTime(10, expectedTime));
  });
});

describe('addDoses', () => {
  test.each([
    [10, '14:00', '08:00'],
    [10, '21:00', '22:00'],
    [11, '00:30', '22:00'],
  ])('a dose without a slot on June %i at %s answers %s on June 10', (day, time, expectedTime) => {
    const row = buildRow(time, { observedAt: getJuneTime(day, time) });

    const { doses } = addDoses(buildSchedule(), [row], ANNA);

    expect(doses).toMatchObject([{ scheduledAt: getJuneTime(10, expectedTime) }]);
  });

  test('a queued dose that the server already has counts once', () => {
    const schedule = buildSchedule({ observationId: 'new' });

    expect(addDoses(schedule, [buildRow('08:05')], ANNA, 'queued')).toEqual(schedule);
  });

  test('an observation that is not a dose is ignored', () => {
    const row = buildRow('08:05', { itemCode: 'cough', medicationId: null });

    expect(addDoses(buildSchedule(), [row], ANNA).doses).toEqual([]);
  });
});

describe('findRepeatedDose', () => {
  const asNeeded = { medicationId: TYLENOL.id, scheduledAt: null };
  const unlisted = { medicationId: null, scheduledAt: null };

  test.each([
    ['in the same slot, hours earlier', {}, buildRow('14:00')],
    ['in the same slot that was refused', { outcome: 'refused' as const }, buildRow('09:00')],
    [
      'of the previous slot that was given late',
      { observedAt: getJuneTime(10, '21:00') },
      buildRow('22:00'),
    ],
    ['taken as needed, hours earlier', asNeeded, buildRow('13:00', asNeeded)],
    ['that names no medication', unlisted, buildRow('08:30')],
    ['that names no medication, near the time of the slot', unlisted, buildRow('13:00')],
    ['for a row that names no medication', {}, buildRow('08:30', unlisted)],
    ['given after the row', asNeeded, buildRow('07:30', asNeeded)],
  ])('finds a dose %s', (_, dose, row) => {
    expect(findRepeatedDose(buildSchedule(dose), row)).toMatchObject({ authorName: 'Maria' });
  });

  test.each([
    ['of the previous slot', {}, buildRow('21:55')],
    ['of another medication', asNeeded, buildRow('08:10')],
    ['taken as needed, half a day earlier', asNeeded, buildRow('20:05', asNeeded)],
    ['that is the row itself', { observationId: 'new' }, buildRow('08:05')],
  ])('ignores a dose %s', (_, dose, row) => {
    expect(findRepeatedDose(buildSchedule(dose), row)).toBeUndefined();
  });

  test('prefers a given dose to a newer missed one', () => {
    const schedule = buildSchedule({ outcome: 'missed' }, { outcome: 'given' });

    expect(findRepeatedDose(schedule, buildRow('09:00'))?.outcome).toBe('given');
  });
});
