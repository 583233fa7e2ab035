import { countDaysLeft } from './invites';

test.each([
  ['2026-07-10T12:00:05Z', 7],
  ['2026-07-10T11:59:55Z', 7],
  ['2026-07-16T11:00:00Z', 1],
  ['2026-07-16T13:00:00Z', 0],
  ['2026-07-19T12:00:00Z', 0],
])('at %s, an invite that expires at noon on July 17 has %d days left', (now, expectedCount) => {
  expect(countDaysLeft('2026-07-17T12:00:00Z', new Date(now))).toBe(expectedCount);
});
