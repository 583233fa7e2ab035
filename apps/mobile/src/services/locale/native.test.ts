import { getNativeLocale } from './native';

jest.mock('react-native-localize', () => ({
  getLocales: () => [
    { languageTag: 'en-GB', countryCode: 'GB' },
    { languageTag: 'fr-FR', countryCode: 'FR' },
  ],
  getCountry: () => 'CA',
  getTimeZone: () => 'America/Toronto',
}));

test('combines the preferred language with the phone’s own region and time zone', () => {
  expect(getNativeLocale()).toEqual({
    languageTag: 'en-GB',
    countryCode: 'CA',
    timeZone: 'America/Toronto',
  });
});
