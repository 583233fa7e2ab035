import { createI18n } from '@/localization';

import {
  buildMedicationFormValues,
  createMedicationSchema,
  type MedicationFormValues,
} from './forms';

const schema = createMedicationSchema(createI18n('en-US').getFixedT(null, 'medications'));

function parseForm(values: Partial<MedicationFormValues>) {
  return schema.safeParse({ ...buildMedicationFormValues(), name: 'Lasix', ...values });
}

test.each([
  [{ name: '  ' }, 'name'],
  [{ dailyTimes: ['08:00', '08:00'] }, 'dailyTimes'],
  [{ startDate: '2026-06-10', stopDate: '2026-06-09' }, 'stopDate'],
])('%j is an error of %s', (values, expectedField) => {
  expect(parseForm(values).error?.issues).toMatchObject([{ path: [expectedField] }]);
});

test('choosing as needed drops the times that were entered', () => {
  const result = parseForm({ scheduleKind: 'asNeeded', dailyTimes: ['08:00', '08:00'] });

  expect(result.data?.dailyTimes).toEqual([]);
});

test.each([[[]], [['07:30', '19:30']]])('an unedited form keeps the times %j', (dailyTimes) => {
  const medication = { name: 'Lasix', dose: '40 mg', dailyTimes, startDate: null, stopDate: null };

  expect(schema.parse(buildMedicationFormValues(medication))).toEqual(medication);
});
