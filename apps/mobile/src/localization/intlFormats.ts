// Constructing an Intl format takes milliseconds on Hermes, so each is built once.
const dateTimeFormats: Record<string, Intl.DateTimeFormat> = {};
const numberFormats: Record<string, Intl.NumberFormat> = {};

export function getDateTimeFormat(
  locale: string,
  options: Intl.DateTimeFormatOptions
): Intl.DateTimeFormat {
  const key = JSON.stringify([locale, options]);
  return (dateTimeFormats[key] ??= new Intl.DateTimeFormat(locale, options));
}

export function getNumberFormat(
  locale: string,
  options: Intl.NumberFormatOptions
): Intl.NumberFormat {
  const key = JSON.stringify([locale, options]);
  return (numberFormats[key] ??= new Intl.NumberFormat(locale, options));
}
