import type { UserUpdate } from '@/services/api/types';

const US_UNIT_COUNTRIES = ['US', 'LR', 'MM', 'PR'];
const MMOL_COUNTRIES =
  'AU BG CA CH CN CZ DK EE FI GB HK HR HU IE IS KZ LT LV MT MY NL NO NZ RS RU SE SG SI SK UA VN ZA'.split(
    ' '
  );

export function getDefaultUnits(countryCode: string): UserUpdate {
  return {
    unitSystem: US_UNIT_COUNTRIES.includes(countryCode) ? 'us' : 'metric',
    glucoseUnit: MMOL_COUNTRIES.includes(countryCode) ? 'mmol/L' : 'mg/dL',
  };
}
