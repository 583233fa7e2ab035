import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useIsOnline } from '@/services/network/useIsOnline';

import { useUserStores } from '../UserProvider';
import type { Delivery, OutboxItem, OutboxItemOfKind } from './types';

/** Returns the unsent and rejected items of one circle and kind, oldest first. */
export function useOutboxItems<Kind extends OutboxItem['kind']>(
  circleId: string,
  kind: Kind
): OutboxItemOfKind<Kind>[] {
  const isMatch = (item: OutboxItem): item is OutboxItemOfKind<Kind> =>
    item.circleId === circleId && item.kind === kind;
  return useStore(
    useUserStores().outbox.store,
    useShallow(({ items }) => items.filter(isMatch))
  );
}

/** Whether unsent items are waiting for the server, as opposed to being sent right now. */
export function useIsOutboxWaiting(): boolean {
  const isRetrying = useStore(useUserStores().outbox.store, (state) => state.isRetrying);
  return !useIsOnline() || isRetrying;
}

export function useDeliveryListener(
  circleId: string,
  listener: (delivery: Delivery) => void
): void {
  const { outbox } = useUserStores();
  const handleDelivery = useEffectEvent((delivery: Delivery) => {
    if (delivery.circleId === circleId) {
      listener(delivery);
    }
  });
  useEffect(() => outbox.subscribeToDeliveries((delivery) => handleDelivery(delivery)), [outbox]);
}
