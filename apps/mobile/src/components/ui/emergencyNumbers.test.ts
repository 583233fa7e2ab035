import { getEmergencyNumber } from './emergencyNumbers';

test.each([
  ['US', '911'],
  ['GB', '999'],
  ['AU', '000'],
  ['JP', '119'],
])('the emergency number of %s is %s', (countryCode, expectedNumber) => {
  expect(getEmergencyNumber(countryCode)).toBe(expectedNumber);
});

test('an unlisted region uses 112', () => {
  expect(getEmergencyNumber('DE')).toBe('112');
});
