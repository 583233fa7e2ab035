export { EditObservationScreen } from './screens/EditObservationScreen';
export { ReviewScreen } from './screens/ReviewScreen';
