import notifee, {
  AlarmType,
  AndroidImportance,
  EventType,
  TriggerType,
  type Event,
  type Notification,
  type TimestampTrigger,
} from '@notifee/react-native';
import type { i18n as I18n } from 'i18next';
import { Platform } from 'react-native';
import { checkNotifications, requestNotifications } from 'react-native-permissions';

import { createI18n } from '@/localization';
import { lightColors } from '@/theme/colors';

import { createStatusMapper } from '../permissions/statusMapper';
import { createTaskQueue } from '../taskQueue';
import { createTapEmitter } from './tapEmitter';
import type { LocalNotification, NotificationData, Notifications } from './types';

const MINIMUM_TRIGGER_DELAY_MS = 1_000;

/** Creates the Android channel of `kind` if it does not exist. */
async function createChannel(kind: LocalNotification['kind'], i18n: I18n): Promise<void> {
  await notifee.createChannel({
    id: kind,
    name: i18n.t(`channels.${kind}`, { ns: 'notifications' }),
    importance:
      kind === 'concern' || kind === 'reminder'
        ? AndroidImportance.HIGH
        : AndroidImportance.DEFAULT,
    sound: 'default',
  });
}

function buildNotification({ kind, ...content }: LocalNotification): Notification {
  return {
    ...content,
    android: {
      channelId: kind,
      smallIcon: 'ic_notification',
      color: lightColors.primary,
      // Without a press action, a tap does not open the app.
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default' },
  };
}

function createTrigger(triggerAt: Date): TimestampTrigger {
  return {
    type: TriggerType.TIMESTAMP,
    // Notifee rejects a timestamp that has passed since the caller computed it.
    timestamp: Math.max(triggerAt.getTime(), Date.now() + MINIMUM_TRIGGER_DELAY_MS),
    // This alarm type fires in Doze mode and needs no exact-alarm permission.
    alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
  };
}

function listenForTaps(): Notifications['subscribeToTaps'] {
  const { emitTap, subscribeToTaps } = createTapEmitter();

  function handleTap(notification: Notification | undefined): void {
    if (notification?.data) {
      emitTap(notification.data as NotificationData);
    }
  }

  function handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS) {
      handleTap(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent((event) => Promise.resolve(handleEvent(event)));
  // iOS delivers the tap that launched the app as an event.
  if (Platform.OS === 'android') {
    void notifee.getInitialNotification().then((initial) => handleTap(initial?.notification));
  }
  return subscribeToTaps;
}

export function createNativeNotifications(languageTag: string): Notifications {
  const i18n = createI18n(languageTag);
  const { mapCheck, mapRequest } = createStatusMapper();
  // Interleaved replacements would leave reminders of the earlier list scheduled.
  const enqueueTask = createTaskQueue();
  return {
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    getPermissionStatus: async () => mapCheck([(await checkNotifications()).status]),
    requestPermission: async () =>
      mapRequest([(await requestNotifications(['alert', 'sound'])).status]),
    displayNotification: (notification) =>
      enqueueTask(async () => {
        await createChannel(notification.kind, i18n);
        return notifee.displayNotification(buildNotification(notification));
      }),
    subscribeToTaps: listenForTaps(),
    replaceReminders: (reminders) =>
      enqueueTask(async () => {
        await notifee.cancelTriggerNotifications();
        if (reminders.length > 0) {
          await createChannel('reminder', i18n);
        }
        for (const { triggerAt, ...content } of reminders) {
          const notification = buildNotification({ ...content, kind: 'reminder' });
          await notifee.createTriggerNotification(notification, createTrigger(triggerAt));
        }
      }),
    cancelAll: () => enqueueTask(() => notifee.cancelAllNotifications()),
  };
}
