import { screen, waitFor } from '@testing-library/react-native';

import { deleteSession } from '@/services/api/endpoints/auth';

import { enterReading, signIn } from './support/flows';
import { enterText, openTab, pressButton } from './support/interactions';
import { createPhone, dumpStorage, launchApp, launchInCircle, restartApp } from './support/phone';
import {
  addMember,
  createOwner,
  getTimestampDaysAgo,
  listSavedRows,
  saveRows,
} from './support/server';

async function saveHeartRateOffline(member, numberText) {
  const phone = await launchInCircle(member, 'Records');
  await screen.findByText('Nothing in the record yet');
  phone.setAirplaneMode(true);
  await enterReading('Heart rate', numberText);
  await pressButton('Save all');
  return phone;
}

async function queueHeartRate(member) {
  const phone = await saveHeartRateOffline(member, '72');
  await screen.findByText(/^Waiting for connection/);
  return phone;
}

function expectSavedHeartRate(member) {
  return waitFor(async () =>
    expect(await listSavedRows(member)).toMatchObject([{ valueNumber: 72 }])
  );
}

test('a cold start offline searches 90 days of a circle that was never opened', async () => {
  const owner = await createOwner();
  const dayOffsets = Array.from({ length: 89 }, (_, index) => index);
  await saveRows(
    owner,
    ...dayOffsets.map((offset) => ({
      itemCode: 'lunch',
      valueNumber: offset,
      valueText: `menu-${offset}`,
      observedAt: getTimestampDaysAgo(offset),
    }))
  );
  const phone = await createPhone(owner);
  await launchApp(phone);
  await waitFor(async () => expect(await dumpStorage(phone)).toContain('menu-88'));

  phone.setAirplaneMode(true);
  await restartApp(phone);
  await pressButton(/^Ruth/);
  await openTab('Records');
  await enterText('Search Ruth’s records', 'menu-88');

  expect(await screen.findByText('Lunch · 88% eaten')).toBeVisible();
});

test('a queued entry survives a restart and is sent on reconnection', async () => {
  const owner = await createOwner();
  const phone = await queueHeartRate(owner);

  await restartApp(phone);
  phone.setAirplaneMode(false);

  await expectSavedHeartRate(owner);
});

describe('a queued reading outside its range', () => {
  test('says that nobody has been told, and offers the emergency call', async () => {
    await saveHeartRateOffline(await createOwner(), '140');

    expect(await screen.findByText('Nobody has been told yet')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Call 911' })).toBeVisible();
  });

  test('stays flagged in Records', async () => {
    await saveHeartRateOffline(await createOwner(), '140');

    await pressButton('Done');

    expect(await screen.findByText(/usual range, and nobody has been told yet/)).toBeVisible();
  });

  test('drops its warning on delivery', async () => {
    const phone = await saveHeartRateOffline(await createOwner(), '140');
    await screen.findByText('Nobody has been told yet');

    phone.setAirplaneMode(false);

    await waitFor(() => expect(screen.queryByText(/nobody has been told yet/i)).toBeNull());
  });
});

test('a rejected entry stays visible with its reason', async () => {
  const owner = await createOwner();
  const member = await addMember(owner, 'Maria', 'contributor');
  const phone = await queueHeartRate(member);
  await owner.client.patch(`/circles/${owner.circleId}/members/${member.session.user.id}`, {
    role: 'viewer',
  });

  phone.setAirplaneMode(false);

  expect(
    await screen.findByText('Not saved. Your role in this circle doesn’t allow that.')
  ).toBeVisible();
  expect(screen.getByText('Heart rate · 72 bpm')).toBeVisible();
});

describe('after the session expired with a queued entry', () => {
  async function expireSession() {
    const owner = await createOwner();
    const otherMember = await addMember(owner, 'Maria', 'contributor');
    const phone = await queueHeartRate(owner);
    await deleteSession(owner.client);
    phone.setAirplaneMode(false);
    return { owner, otherMember };
  }

  test('its author signs in and it is sent', async () => {
    const { owner, otherMember } = await expireSession();

    await signIn(owner.email);

    await expectSavedHeartRate(otherMember);
  });

  test('another member signs in and it is neither shown nor sent', async () => {
    const { otherMember } = await expireSession();

    await signIn(otherMember.email);
    await pressButton(/^Ruth/);
    await openTab('Records');
    await screen.findByText('Nothing in the record yet');

    expect(screen.queryByText('Heart rate · 72 bpm')).toBeNull();
    expect(await listSavedRows(otherMember)).toEqual([]);
  });
});
