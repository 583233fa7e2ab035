import type { PermissionStatus } from '../permissions/types';

/** Selects the Android channel, which the user can silence separately. */
export type NotificationKind = 'concern' | 'observation' | 'note' | 'reminder';

/** What a tap hands back to the app. It holds ids only. */
export type NotificationData = Record<string, string>;

export interface LocalNotification {
  /** A notification replaces an earlier one with the same id. */
  id: string;
  kind: NotificationKind;
  title: string;
  body: string;
  data: NotificationData;
}

export interface Reminder extends Omit<LocalNotification, 'kind'> {
  /** A reminder fires once, because a repeating trigger knows no first or last day. */
  triggerAt: Date;
}

export interface Notifications {
  /** The platform under which the server registers this device's token. */
  platform: 'android' | 'ios';
  getPermissionStatus: () => Promise<PermissionStatus>;
  requestPermission: () => Promise<PermissionStatus>;
  displayNotification: (notification: LocalNotification) => Promise<void>;
  /**
   * Returns a function that unsubscribes. A tap that had no listener, such as the one that
   * launched the app, is delivered once to the next listener.
   */
  subscribeToTaps: (listener: (data: NotificationData) => void) => () => void;
  /** Makes `reminders` the only scheduled reminders, across all circles. */
  replaceReminders: (reminders: Reminder[]) => Promise<void>;
  /** Removes every displayed notification and scheduled reminder. */
  cancelAll: () => Promise<void>;
}
