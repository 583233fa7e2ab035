import type { NotificationResponse } from '@/services/api/types';
import type { LocalNotification } from '@/services/notifications/types';

/**
 * Converts `pending`, newest first, to the notifications to display, oldest first. A circle's new
 * observations share one id, so that a backlog of them cannot bury a concern.
 */
export function buildLocalNotifications(pending: NotificationResponse[]): LocalNotification[] {
  const notificationsById = new Map<string, LocalNotification>();
  for (const { id: serverId, kind, title, body, circleId, observationId } of pending) {
    const id = kind === 'observation' ? `observations:${circleId}` : serverId;
    if (!notificationsById.has(id)) {
      notificationsById.set(id, { id, kind, title, body, data: { circleId, observationId } });
    }
  }
  return [...notificationsById.values()].reverse();
}
