import { findCatalogItem } from '@/features/catalog';

import { addDefaultUnit, changeItem, convertToObservations, convertToRow, createRow } from './rows';

function buildRow(itemCode, fields = {}) {
  return { ...createRow(findCatalogItem(itemCode)), ...fields };
}

test.each([
  ['weight', '71,4', 71.4],
  ['fluid_intake', '1,200', 1200],
])('%s typed as %s is saved as %d', (itemCode, numberText, expectedNumber) => {
  const [observation] = convertToObservations(buildRow(itemCode, { numberText }));

  expect(observation.valueNumber).toBe(expectedNumber);
});

test('a blood pressure becomes two observations with one time', () => {
  const row = buildRow('blood_pressure_systolic', { numberText: '132', diastolicText: '78' });

  expect(convertToObservations(row)).toMatchObject([
    { itemCode: 'blood_pressure_systolic', valueNumber: 132, observedAt: row.observedAt },
    { itemCode: 'blood_pressure_diastolic', valueNumber: 78, observedAt: row.observedAt },
  ]);
});

test('a meter display is saved as text', () => {
  const [observation] = convertToObservations(buildRow('blood_glucose', { numberText: 'hi' }));

  expect(observation).toMatchObject({ valueNumber: null, valueText: 'HI' });
});

test('a saved meter display is edited in the number field', () => {
  const row = convertToRow({ itemCode: 'blood_glucose', valueText: 'LO' });

  expect(row).toMatchObject({ numberText: 'LO', valueText: '' });
});

test('changing to an item with another unit clears the number', () => {
  const row = buildRow('weight', { numberText: '71', unit: 'kg' });

  expect(changeItem(row, findCatalogItem('heart_rate')).numberText).toBe('');
});

test('changing between meals keeps the portion', () => {
  const row = buildRow('breakfast', { numberText: '50', unit: '%' });

  expect(changeItem(row, findCatalogItem('lunch')).numberText).toBe('50');
});

test('a portion does not become an oxygen saturation', () => {
  const row = buildRow('breakfast', { numberText: '50', unit: '%' });

  expect(changeItem(row, findCatalogItem('oxygen_saturation')).numberText).toBe('');
});

test('an absent symptom stays absent when it changes to another symptom', () => {
  const row = buildRow('pain', { severity: 'none' });

  expect(changeItem(row, findCatalogItem('chest_pain')).severity).toBe('none');
});

test('changing to the other item keeps the category and the severity', () => {
  const row = buildRow('fall', { severity: 'severe' });

  expect(changeItem(row, findCatalogItem('other'))).toMatchObject({
    category: 'incident',
    severity: 'severe',
  });
});

test.each([
  ['cough', 'mild'],
  ['fall', 'mild'],
  ['weight', 'none'],
])('a new %s row has severity %s', (itemCode, expectedSeverity) => {
  expect(buildRow(itemCode).severity).toBe(expectedSeverity);
});

test('a new row takes the unit of its author', () => {
  expect(addDefaultUnit(buildRow('weight'), { unitSystem: 'us' }).unit).toBe('lb');
});
