import { createI18n } from '@/localization';

import {
  buildMedicationFormValues,
  createMedicationSchema,
  type MedicationFormValues,
} from './medicationForm';

const schema = createMedicationSchema(createI18n('en-US').getFixedT(null, 'medications'));

function parseForm(values: Partial<MedicationFormValues>) {
  return schema.safeParse({ ...buildMedicationFormValues(), name: 'Lasix', ...values });
}

test.each([
  [{ name: '  ' }, 'name'],
  [{ scheduleKind: 'weekly' as const }, 'weekdays'],
  [{ dailyTimes: ['08:00', '08:00'] }, 'dailyTimes'],
  [{ startDate: '2026-06-10', stopDate: '2026-06-09' }, 'stopDate'],
])('%j is an error of %s', (values, expectedField) => {
  expect(parseForm(values).error?.issues).toMatchObject([{ path: [expectedField] }]);
});

test('choosing as needed drops the times that were entered', () => {
  const result = parseForm({ scheduleKind: 'asNeeded', dailyTimes: ['08:00', '08:00'] });

  expect(result.data?.dailyTimes).toEqual([]);
});

test.each([
  { dailyTimes: [], weekdays: [1, 2, 3, 4, 5, 6, 7] },
  { dailyTimes: ['07:30', '19:30'], weekdays: [1, 2, 3, 4, 5, 6, 7] },
  { dailyTimes: ['07:30'], weekdays: [1, 4] },
])('an unedited form keeps the schedule %j', (schedule) => {
  const fields = { name: 'Lasix', dose: '40 mg', startDate: null, stopDate: null, ...schedule };

  const values = buildMedicationFormValues({ id: 'lasix', status: 'active', ...fields });

  expect(schema.parse(values)).toEqual(fields);
});
