export { createI18n } from './i18n';
export { joinDetails } from './joinDetails';
export * from './localDates';
export { parseNumber } from './parseNumber';
export { useCurrentTime } from './useCurrentTime';
export { useFormatters } from './useFormatters';
