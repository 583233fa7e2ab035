import { useQuery } from '@tanstack/react-query';

import type { PermissionStatus } from '@/services/permissions/types';
import { useServices } from '@/services/ServicesContext';

interface NotificationPermission {
  /** Undefined until the first check ends. */
  status: PermissionStatus | undefined;
  requestPermission: () => Promise<void>;
}

/** Like every query, the status is refetched when the user returns from the system settings. */
export function useNotificationPermission(): NotificationPermission {
  const { notifications } = useServices();
  const { data: status, refetch } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: notifications.getPermissionStatus,
  });

  async function requestPermission(): Promise<void> {
    await notifications.requestPermission();
    await refetch();
  }

  return { status, requestPermission };
}
