import { groupReadings } from './readings';

const SYSTOLIC = { itemCode: 'blood_pressure_systolic', observedAt: '2027-01-01T08:00:00Z' };
const DIASTOLIC = { ...SYSTOLIC, itemCode: 'blood_pressure_diastolic' };

test('the two halves of a blood pressure become one reading', () => {
  expect(groupReadings([DIASTOLIC, SYSTOLIC])).toEqual([{ ...SYSTOLIC, diastolic: DIASTOLIC }]);
});

test('pressures from different times stay separate', () => {
  expect(
    groupReadings([SYSTOLIC, { ...DIASTOLIC, observedAt: '2027-01-01T09:00:00Z' }])
  ).toHaveLength(2);
});
