import { isLikelyConcern, isOutsideRange } from './vitalRanges';

const PERSONAL_RANGES = [{ itemCode: 'oxygen_saturation', unit: '%', min: 88, max: 92 }];

test.each([
  [{ itemCode: 'blood_glucose', valueNumber: 5.5, unit: 'mmol/L' }, false],
  [{ itemCode: 'blood_glucose', valueNumber: 3.5, unit: 'mmol/L' }, true],
  [{ itemCode: 'blood_glucose', valueText: 'HI' }, true],
  [{ itemCode: 'temperature', valueNumber: 101, unit: '°F' }, true],
  [{ itemCode: 'oxygen_saturation', valueNumber: 90, unit: '%' }, false],
  [{ itemCode: 'weight', valueNumber: 71, unit: 'kg' }, false],
])('%j is outside its range: %s', (observation, expectedResult) => {
  expect(isOutsideRange(observation, PERSONAL_RANGES)).toBe(expectedResult);
});

test.each([
  [{ itemCode: 'fall', category: 'incident', severity: 'mild' }, true],
  [{ itemCode: 'cough', category: 'physical', severity: 'severe' }, true],
  [{ itemCode: 'cough', category: 'physical', severity: 'moderate' }, false],
])('%j is a likely concern: %s', (observation, expectedResult) => {
  expect(isLikelyConcern(observation, [])).toBe(expectedResult);
});
