import { createTapEmitter, type TapEmitter } from '@/services/notifications/tapEmitter';
import type {
  DailyReminder,
  LocalNotification,
  Notifications,
} from '@/services/notifications/types';

import { createFakePermission, type FakePermission } from './permissions';

/** `emitTap` before the app renders simulates the tap that launches it. */
export interface FakeNotifications extends Notifications, TapEmitter {
  permission: FakePermission;
  getDisplayedNotifications: () => LocalNotification[];
  getDailyReminders: () => DailyReminder[];
}

export function createFakeNotifications(): FakeNotifications {
  const permission = createFakePermission();
  const notificationsById = new Map<string, LocalNotification>();
  let dailyReminders: DailyReminder[] = [];
  return {
    ...createTapEmitter(),
    platform: 'ios',
    getPermissionStatus: permission.getStatus,
    requestPermission: permission.request,
    displayNotification: (notification) => {
      notificationsById.set(notification.id, notification);
      return Promise.resolve();
    },
    replaceDailyReminders: (reminders) => {
      dailyReminders = reminders;
      return Promise.resolve();
    },
    cancelAll: () => {
      notificationsById.clear();
      dailyReminders = [];
      return Promise.resolve();
    },
    permission,
    getDisplayedNotifications: () => [...notificationsById.values()],
    getDailyReminders: () => dailyReminders,
  };
}
