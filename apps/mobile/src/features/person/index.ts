export { AboutPersonScreen } from './screens/AboutPersonScreen';
export { CareContactsScreen } from './screens/CareContactsScreen';
export { VitalRangesScreen } from './screens/VitalRangesScreen';
