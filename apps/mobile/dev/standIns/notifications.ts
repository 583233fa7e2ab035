import { createTapEmitter, type TapEmitter } from '@/services/notifications/tapEmitter';
import type { Reminder, LocalNotification, Notifications } from '@/services/notifications/types';

import { createFakePermission, type FakePermission } from './permissions';

/** `emitTap` before the app renders simulates the tap that launches it. */
export interface FakeNotifications extends Notifications, TapEmitter {
  permission: FakePermission;
  getDisplayedNotifications: () => LocalNotification[];
  getReminders: () => Reminder[];
}

export function createFakeNotifications(): FakeNotifications {
  const permission = createFakePermission();
  const notificationsById = new Map<string, LocalNotification>();
  let scheduledReminders: Reminder[] = [];
  return {
    ...createTapEmitter(),
    platform: 'ios',
    getPermissionStatus: permission.getStatus,
    requestPermission: permission.request,
    displayNotification: (notification) => {
      notificationsById.set(notification.id, notification);
      return Promise.resolve();
    },
    replaceReminders: (reminders) => {
      scheduledReminders = reminders;
      return Promise.resolve();
    },
    cancelAll: () => {
      notificationsById.clear();
      scheduledReminders = [];
      return Promise.resolve();
    },
    permission,
    getDisplayedNotifications: () => [...notificationsById.values()],
    getReminders: () => scheduledReminders,
  };
}
