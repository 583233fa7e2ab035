export interface DeviceLocale {
  /** A BCP 47 tag such as "en-US". */
  languageTag: string;
  /** An ISO 3166-1 alpha-2 code such as "US". */
  countryCode: string;
  /** An IANA name such as "America/Chicago". */
  timeZone: string;
}
