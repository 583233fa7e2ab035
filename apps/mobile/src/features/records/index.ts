export { RecordsScreen } from './screens/RecordsScreen';
