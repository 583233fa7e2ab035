export { DeleteCircleScreen } from './screens/DeleteCircleScreen';
export { InviteDetailScreen } from './screens/InviteDetailScreen';
export { InviteScreen } from './screens/InviteScreen';
export { JoinCircleScreen } from './screens/JoinCircleScreen';
export { MemberScreen } from './screens/MemberScreen';
export { MembersScreen } from './screens/MembersScreen';
