export { CategoryTile } from './components/CategoryTile';
export { ReadingRow } from './components/ReadingRow';
export { SeverityBadge } from './components/SeverityBadge';
export { useAuthorName } from './hooks/useAuthorName';
export { useReadingText } from './hooks/useReadingText';
export { usePrimeMessage, useSourceMessage } from './hooks/useSourceMessage';
export { groupReadings, type ObservationValues, type Reading } from './readings';
