import type { TrendPoint } from '@/services/api/types';

import { buildLinePath, buildSpreadPath, createProjection } from './projection';

// Day n is at x = 10 + 10n, and value v at y = 110 - v.
const projection = createProjection({ min: 0, max: 100, ticks: [] }, 5, { width: 60, height: 120 });

test('the line breaks at a day without a value, but not at a zero', () => {
  const points = [0, 20, null, 40, 50].map((value) => ({ value }) as TrendPoint);
  expect(buildLinePath(points, projection)).toBe('M10,110 L20,90 M40,70 L50,60');
});

test('a day with differing readings gets a line from its lowest to its highest', () => {
  const points = [
    { low: 30, high: 30 },
    { low: 10, high: 90 },
  ] as TrendPoint[];
  expect(buildSpreadPath(points, projection)).toBe('M20,100 V20');
});

test('a value beyond the scale is drawn at its edge', () => {
  expect([-Infinity, Infinity].map(projection.getY)).toEqual([110, 10]);
});

test.each([
  [-40, 0],
  [24, 1],
  [26, 2],
  [400, 4],
])('a touch at x = %d selects the nearest day', (x, expectedIndex) => {
  expect(projection.getDayIndex(x)).toBe(expectedIndex);
});
