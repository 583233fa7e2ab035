import { findCatalogItem } from '@/features/catalog';
import { createI18n } from '@/localization';

import { createRow } from './rows';
import { createRowsSchema } from './validation';

const t = createI18n('en-US').getFixedT(null, 'review');
const IN_TWO_HOURS = new Date(Date.now() + 2 * 60 * 60 * 1000).toISOString();

function listErrors(itemCode, fields, isSaved = false) {
  const item = findCatalogItem(itemCode);
  const rows = [{ ...createRow(item), unit: item.unit, ...fields }];
  return (
    createRowsSchema(t, isSaved)
      .safeParse({ rows })
      .error?.issues.map(({ message }) => message) ?? []
  );
}

test.each([
  ['heart_rate', { numberText: '250' }],
  ['temperature', { numberText: '98.6', unit: '°F' }],
  ['blood_glucose', { numberText: 'HI' }],
  ['blood_pressure_systolic', { numberText: '140' }],
  ['lunch', {}],
])('%s with %j is valid', (itemCode, fields) => {
  expect(listErrors(itemCode, fields)).toEqual([]);
});

test.each([
  ['heart_rate', { numberText: '251' }, 'Out of range. Enter 20 to 250 bpm.'],
  ['fluid_intake', { numberText: '7000' }, 'Out of range. Enter 0 to 6,000 ml.'],
  ['heart_rate', {}, 'Enter the reading.'],
  ['temperature', { numberText: '98.6' }, 'Out of range. Enter 30 to 44 °C.'],
  ['weight', { numberText: '7..1' }, 'Enter just the number, like 71.4.'],
  ['fluid_intake', { numberText: '1.200' }, 'Do you mean 1200 or 1.2? Type it that way.'],
  [
    'blood_pressure_systolic',
    { numberText: '80', diastolicText: '120' },
    'This must be lower than the top number.',
  ],
  ['bathing', {}, 'Choose how much help was needed.'],
  ['other', { valueText: ' ' }, 'Describe what happened.'],
  ['cough', { observedAt: IN_TWO_HOURS }, 'This time is in the future.'],
])('%s with %j is invalid', (itemCode, fields, expectedMessage) => {
  expect(listErrors(itemCode, fields)).toEqual([expectedMessage]);
});

test('a saved blood pressure needs both numbers', () => {
  expect(listErrors('blood_pressure_systolic', { numberText: '140' }, true)).toEqual([
    'Enter the reading.',
  ]);
});
