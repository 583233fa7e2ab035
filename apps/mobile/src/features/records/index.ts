export { ObservationDetailScreen } from './screens/ObservationDetailScreen';
export { RecordsScreen } from './screens/RecordsScreen';
