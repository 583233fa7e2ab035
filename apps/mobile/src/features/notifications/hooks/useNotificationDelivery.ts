import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import {
  acknowledgeNotifications,
  listNotifications,
} from '@/services/api/endpoints/notifications';
import { NOTIFICATIONS_KEY } from '@/services/api/queryKeys';
import type { Notifications } from '@/services/notifications/types';
import { useServices } from '@/services/ServicesContext';
import { createTaskQueue } from '@/services/taskQueue';
import { useUserStores, type UserStores } from '@/store';

import { buildLocalNotifications } from '../localNotifications';

/** Displays pending notifications. As a query, it reruns on their socket event and reconnection. */
export function useNotificationDelivery(): void {
  const stores = useUserStores();
  const { notifications } = useServices();
  // A run that overlapped another would display what that one has yet to acknowledge.
  const [enqueueTask] = useState(createTaskQueue);
  useQuery({
    queryKey: NOTIFICATIONS_KEY,
    queryFn: async () => {
      await enqueueTask(() => deliverPendingNotifications(stores, notifications));
      return null;
    },
  });
}

async function deliverPendingNotifications(
  stores: UserStores,
  notifications: Notifications
): Promise<void> {
  const { items, nextCursor } = await listNotifications(stores.apiClient);
  // The user may have signed out during the request.
  if (items.length === 0 || !stores.getSession()) {
    return;
  }
  await Promise.all(buildLocalNotifications(items).map(notifications.displayNotification));
  await acknowledgeNotifications(
    stores.apiClient,
    items.map(({ id }) => id)
  );
  if (nextCursor) {
    await deliverPendingNotifications(stores, notifications);
  }
}
