export { useDeliveryListener, useIsOutboxWaiting, useOutboxItems } from './outbox/hooks';
export type { Delivery, OutboxItemOfKind, OutboxRejection } from './outbox/types';
export { invalidateCircle } from './queryCache';
export { SessionProvider, useSessionStore } from './SessionProvider';
export { useLiveUpdates } from './useLiveUpdates';
export { useCurrentUser, usePreference, UserProvider, useUserStores } from './UserProvider';
export type { UserStores } from './userStores';
