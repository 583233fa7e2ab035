import type { Trend, ValueRange } from '@/services/api/types';

import { getScale } from './scale';

function buildSeries(values: (number | null)[], normalRange: ValueRange | null = null) {
  return { normalRange, points: values.map((value) => ({ value, low: value, high: value })) };
}

function getScaleOf(series: object[], fields: Partial<Trend> = {}) {
  return getScale({ chartType: 'line', axisRange: null, series, ...fields } as Trend);
}

test('a weight chart is labeled in whole units around its readings', () => {
  expect(getScaleOf([buildSeries([70, 72.5])]).ticks).toEqual([69, 71, 73]);
});

test('a single weight gets a scale with a height', () => {
  expect(getScaleOf([buildSeries([70])])).toMatchObject({ min: 68, max: 70 });
});

test.each([
  [0, [0, 1, 2]],
  [3, [0, 2, 4]],
  [1600, [0, 1000, 2000]],
  [2100, [0, 1500, 3000]],
])('bars up to %d start at zero and end on a round number', (max, expectedTicks) => {
  expect(getScaleOf([buildSeries([max])], { chartType: 'bar' }).ticks).toEqual(expectedTicks);
});

test('a fixed axis ignores the readings', () => {
  const axisRange = { min: 0, max: 100 };
  expect(getScaleOf([buildSeries([75])], { axisRange }).ticks).toEqual([0, 50, 100]);
});

test('a chart with a band labels its limits and includes readings beyond them', () => {
  const scale = getScaleOf([buildSeries([72, 112], { min: 50, max: 100 })]);
  expect(scale).toEqual({ min: 50, max: 112, ticks: [100, 50] });
});

test('limits too close to each other share one label', () => {
  const systolic = buildSeries([130], { min: 91, max: 160 });
  const diastolic = buildSeries([80], { min: 50, max: 100 });
  expect(getScaleOf([systolic, diastolic]).ticks).toEqual([160, 100, 50]);
});

test('a chart without a number is scaled to its band', () => {
  const scale = getScaleOf([buildSeries([null], { min: 70, max: 300 })]);
  expect(scale).toMatchObject({ min: 70, max: 300 });
});
