// Mobile networks route 112 to the local service in most regions that have another number.
const DEFAULT_EMERGENCY_NUMBER = '112';

// Where the services have separate numbers, this is the number for an ambulance.
const COUNTRY_CODES_BY_NUMBER = {
  '000': ['AU'],
  '101': ['IL'],
  '111': ['NZ'],
  '113': ['NO'],
  '119': ['JP', 'KR', 'TW'],
  '120': ['CN'],
  '144': ['AT', 'CH'],
  '192': ['BR'],
  '911': ['AS', 'CA', 'GU', 'MP', 'MX', 'PH', 'PR', 'US', 'VI'],
  '995': ['SG'],
  '998': ['AE'],
  '999': ['GB', 'HK', 'KE', 'MY'],
};

export function getEmergencyNumber(countryCode: string): string {
  const match = Object.entries(COUNTRY_CODES_BY_NUMBER).find(([, countryCodes]) =>
    countryCodes.includes(countryCode)
  );
  return match?.[0] ?? DEFAULT_EMERGENCY_NUMBER;
}
