import { getCountry, getLocales, getTimeZone } from 'react-native-localize';

import type { DeviceLocale } from './types';

export function getNativeLocale(): DeviceLocale {
  return {
    languageTag: getLocales()[0]?.languageTag ?? 'en-US',
    countryCode: getCountry(),
    timeZone: getTimeZone(),
  };
}
