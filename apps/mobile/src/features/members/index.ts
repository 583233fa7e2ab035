export { MembersScreen } from './screens/MembersScreen';
