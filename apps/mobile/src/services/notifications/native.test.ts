import notifee, { AndroidImportance, EventType } from '@notifee/react-native';
import { Platform } from 'react-native';
import { checkNotifications } from 'react-native-permissions';

import { createNativeNotifications } from './native';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));
jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));

const CONTENT = { id: 'first', title: 'Ruth', body: 'Open Kithnote', data: { circleId: 'ruth' } };
const REMINDER = { ...CONTENT, triggerAt: new Date(Date.now() + 3_600_000) };
const triggersById = new Map();
let notifications;

beforeEach(() => {
  triggersById.clear();
  notifee.createTriggerNotification.mockImplementation(async ({ id }, trigger) =>
    triggersById.set(id, trigger)
  );
  notifee.cancelTriggerNotifications.mockImplementation(async () => triggersById.clear());
  notifee.cancelAllNotifications.mockImplementation(async () => triggersById.clear());
  jest.replaceProperty(Platform, 'OS', 'ios');
  notifications = createNativeNotifications('en-US');
});

test('the permission is undetermined before the first prompt', async () => {
  checkNotifications.mockResolvedValueOnce({ status: 'denied' });

  expect(await notifications.getPermissionStatus()).toBe('undetermined');
});

test.each([
  ['concern', 'Needs attention', AndroidImportance.HIGH],
  ['reminder', 'Reminders', AndroidImportance.HIGH],
  ['observation', 'New entries', AndroidImportance.DEFAULT],
  ['note', 'Notes', AndroidImportance.DEFAULT],
])('displays the kind %s in the channel "%s"', async (kind, name, importance) => {
  await notifications.displayNotification({ ...CONTENT, kind });

  expect(notifee.createChannel.mock.lastCall[0]).toMatchObject({ id: kind, name, importance });
  expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject({
    ...CONTENT,
    android: { channelId: kind },
  });
});

describe('taps', () => {
  const listener = jest.fn();

  beforeEach(() => {
    listener.mockClear();
    notifications.subscribeToTaps(listener);
  });

  test.each(['onForegroundEvent', 'onBackgroundEvent'])('delivers a tap from %s', (method) => {
    const [emitEvent] = notifee[method].mock.lastCall;

    emitEvent({ type: EventType.PRESS, detail: { notification: CONTENT } });

    expect(listener.mock.calls).toEqual([[CONTENT.data]]);
  });

  test('ignores a dismissal', () => {
    const [emitEvent] = notifee.onForegroundEvent.mock.lastCall;

    emitEvent({ type: EventType.DISMISSED, detail: { notification: CONTENT } });

    expect(listener).not.toHaveBeenCalled();
  });

  test('delivers the tap that launched the app on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    notifee.getInitialNotification.mockResolvedValueOnce({ notification: CONTENT });

    const { subscribeToTaps } = createNativeNotifications('en-US');

    expect(await new Promise(subscribeToTaps)).toEqual(CONTENT.data);
  });
});

describe('reminders', () => {
  test('schedules a reminder for its instant', async () => {
    await notifications.replaceReminders([REMINDER]);

    expect(triggersById.get(REMINDER.id)).toMatchObject({
      timestamp: REMINDER.triggerAt.getTime(),
    });
  });

  test('moves a trigger that has just passed into the future', async () => {
    const triggerAt = new Date();

    await notifications.replaceReminders([{ ...REMINDER, triggerAt }]);

    expect(triggersById.get(REMINDER.id).timestamp).toBeGreaterThan(triggerAt.getTime());
  });

  test('keeps only the last of two concurrent replacements', async () => {
    await Promise.all([
      notifications.replaceReminders([REMINDER]),
      notifications.replaceReminders([{ ...REMINDER, id: 'second' }]),
    ]);

    expect([...triggersById.keys()]).toEqual(['second']);
  });

  test('cancels reminders that are still being scheduled', async () => {
    await Promise.all([notifications.replaceReminders([REMINDER]), notifications.cancelAll()]);

    expect(triggersById.size).toBe(0);
  });

  test('schedules reminders after an earlier call failed', async () => {
    notifee.cancelAllNotifications.mockRejectedValueOnce(new Error());

    await Promise.allSettled([
      notifications.cancelAll(),
      notifications.replaceReminders([REMINDER]),
    ]);

    expect([...triggersById.keys()]).toEqual([REMINDER.id]);
  });
});
