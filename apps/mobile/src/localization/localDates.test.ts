import { getInstant, getLocalDate, getLocalTime } from './localDates';

test.each([
  ['America/Chicago', '2026-12-31'],
  ['Australia/Sydney', '2027-01-01'],
])('the local date in %s is %s', (timeZone, expected) => {
  expect(getLocalDate(new Date('2027-01-01T03:00:00Z'), timeZone)).toBe(expected);
});

test.each(['00:05', '12:05', '23:05'])('the local time is %s on a 24-hour clock', (time) => {
  expect(getLocalTime(new Date(`2027-01-01T${time}:00-06:00`), 'America/Chicago')).toBe(time);
});

test.each([
  ['01:00', '2026-03-08T01:00:00-05:00'],
  ['04:00', '2026-03-08T04:00:00-04:00'],
])('%s on the day of a clock change is %s', (time, expected) => {
  expect(getInstant('2026-03-08', time, 'America/New_York')).toEqual(new Date(expected));
});
