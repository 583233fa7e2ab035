import { screen, waitFor } from '@testing-library/react-native';

import * as endpoints from '@/services/api/endpoints/notifications';

import { pressButton } from './support/interactions';
import { createPhone, launchApp, launchInCircle, type Phone } from './support/phone';
import {
  addMember,
  createOwner,
  getTimestampDaysAgo,
  saveRows,
  type Member,
} from './support/server';

let owner: Member;
let contributor: Member;

beforeEach(async () => {
  owner = await createOwner();
  contributor = await addMember(owner, 'Maria', 'contributor');
  await saveRows(owner, {
    itemCode: 'weight',
    valueNumber: 70,
    observedAt: getTimestampDaysAgo(2),
  });
});

function saveWeightGain() {
  return saveRows(contributor, { itemCode: 'weight', valueNumber: 72.5 });
}

async function waitForNotification({ notifications }: Phone) {
  await waitFor(() => expect(notifications.getDisplayedNotifications()).toHaveLength(1));
  return notifications.getDisplayedNotifications()[0]!;
}

test('a signed-in phone registers a device token', async () => {
  const registerDeviceToken = jest.spyOn(endpoints, 'registerDeviceToken');

  await launchInCircle(owner);

  expect(registerDeviceToken).toHaveBeenCalledWith(expect.anything(), {
    token: expect.any(String),
    platform: 'ios',
  });
  await expect(registerDeviceToken.mock.results[0]!.value).resolves.toBeUndefined();
});

test('another member’s weight gain notifies without naming it', async () => {
  const phone = await launchInCircle(owner);

  await saveWeightGain();

  expect(await waitForNotification(phone)).toMatchObject({
    kind: 'concern',
    title: 'Ruth needs attention',
    body: 'An update from Maria raised a concern.',
  });
});

test('a notification missed offline arrives on reconnection', async () => {
  const phone = await launchInCircle(owner);
  phone.setAirplaneMode(true);
  await saveWeightGain();

  phone.setAirplaneMode(false);

  expect(await waitForNotification(phone)).toMatchObject({ kind: 'concern' });
});

test('a notification is displayed once and acknowledged', async () => {
  await saveWeightGain();
  const phone = await createPhone(owner);
  const displayNotification = jest.spyOn(phone.notifications, 'displayNotification');

  await launchApp(phone);

  await waitFor(async () =>
    expect((await endpoints.listNotifications(owner.client)).items).toEqual([])
  );
  expect(displayNotification).toHaveBeenCalledTimes(1);
});

test('tapping a notification opens its entry', async () => {
  const phone = await launchInCircle(owner);
  await saveWeightGain();

  phone.notifications.emitTap((await waitForNotification(phone)).data);

  expect(await screen.findByText('Weight · 72.5 kg')).toBeVisible();
});

test('a tap that launches the app opens its entry', async () => {
  const { observations } = await saveWeightGain();
  const phone = await createPhone(owner);
  phone.notifications.emitTap({ circleId: owner.circleId, observationId: observations[0]!.id });

  await launchApp(phone);

  expect(await screen.findByText('Weight · 72.5 kg')).toBeVisible();
});

test('a tap that names no entry opens the circle', async () => {
  const phone = await createPhone(owner);
  phone.notifications.emitTap({ circleId: owner.circleId });

  await launchApp(phone);

  expect(await screen.findByText('No open concerns')).toBeVisible();
});

test.each([
  ['Turn on', 'granted'],
  ['Not now', 'undetermined'],
])('answering the explanation with “%s” leaves the permission %s', async (answer, expected) => {
  const phone = await launchInCircle(owner);

  await pressButton(answer);

  expect(await phone.notifications.getPermissionStatus()).toBe(expected);
  expect(screen.queryByText(/^Get a notification/)).toBeNull();
});
