import type { TrendPoint } from '@/services/api/types';

import { listOutliers } from './points';

const GLUCOSE_RANGE = { min: 70, max: 300 };

function buildPoint(fields: Partial<TrendPoint>): TrendPoint {
  const numbers = { value: 120, low: 120, high: 120 };
  return { date: '2026-07-17', ...numbers, textReadings: [], isOutOfRange: true, ...fields };
}

test('a low reading is marked instead of the normal mean', () => {
  expect(listOutliers(buildPoint({ low: 55, high: 185 }), GLUCOSE_RANGE)).toEqual([55]);
});

test('a day that is both low and high is marked twice', () => {
  expect(listOutliers(buildPoint({ low: 55, high: 320 }), GLUCOSE_RANGE)).toEqual([55, 320]);
});

test('a meter that showed LO is marked below every number', () => {
  expect(listOutliers(buildPoint({ textReadings: ['LO'] }), GLUCOSE_RANGE)).toEqual([-Infinity]);
});

test('an out-of-range reading that rounds to the limit is still marked', () => {
  expect(listOutliers(buildPoint({ low: 70 }), GLUCOSE_RANGE)).toEqual([70]);
});

test('a reading exactly on the limit is not marked', () => {
  expect(listOutliers(buildPoint({ low: 70, isOutOfRange: false }), GLUCOSE_RANGE)).toEqual([]);
});
