import { screen, waitFor } from '@testing-library/react-native';

import { getLocalTime } from '@/localization';
import * as endpoints from '@/services/api/endpoints/medications';
import { ApiError } from '@/services/api/errors';

import { enterText, pressButton, pressControl } from './support/interactions';
import { createCircleWithLasix } from './support/medications';
import { launchInCircle, restartApp } from './support/phone';
import {
  addMember,
  createOwner,
  getTimestampDaysAgo,
  MIDDAY_TIME_ZONE,
  type Member,
} from './support/server';

async function openMedications(member: Member) {
  const phone = await launchInCircle(member, 'Circle');
  await pressButton(/^Medications/);
  return phone;
}

async function pickDateTime(label: string, timestamp: string) {
  await pressButton(label);
  await enterText('ISO 8601 timestamp', timestamp);
  await pressButton('Done');
}

async function addPenicillinAllergy() {
  await pressButton('Add an allergy');
  await enterText('Allergic to', 'Penicillin');
  await pressButton('Save');
  await screen.findByText('Penicillin');
}

function dropNextResponse(endpointName: 'createAllergy' | 'createMedication') {
  const endpoint = endpoints[endpointName];
  jest.spyOn(endpoints, endpointName).mockImplementationOnce(async (...parameters) => {
    await endpoint(...parameters);
    throw new ApiError('network_error');
  });
}

async function saveAndWaitForFailure() {
  await pressButton('Save');
  await screen.findAllByText(/^We couldn’t reach Kithnote/);
}

async function enableReminders() {
  const { notifications } = await openMedications((await createCircleWithLasix()).owner);
  await pressControl('switch', 'Remind me');
  await waitFor(() => expect(notifications.getReminders()).not.toEqual([]));
  return notifications;
}

test('a new medication is listed with its dose, days and times', async () => {
  await openMedications(await createOwner());

  await pressButton('Add a medication');
  await enterText('Name', ' Lasix ');
  await enterText('Dose', '40 mg');
  await pressControl('radio', 'Some days');
  await pressControl('checkbox', 'Thu');
  await pressControl('checkbox', 'Mon');
  await pressButton('Add a time');
  await pickDateTime('Time 2', '2000-01-01T14:30:00Z');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: /^Lasix · 40 mg/ })).toHaveTextContent(
    /Mon, Thu · 8:00 AM, 2:30 PM/
  );
});

test('a last day in the past moves a medication to Stopped', async () => {
  await openMedications((await createCircleWithLasix()).owner);

  await pressButton(/^Lasix/);
  await pressControl('switch', 'Last day');
  await pickDateTime('Last day', getTimestampDaysAgo(1));
  await pressButton('Save');

  expect(await screen.findByRole('heading', { name: 'Stopped' })).toBeVisible();
});

test('a save that fails offline keeps the form for a retry', async () => {
  const owner = await createOwner();
  const phone = await openMedications(owner);
  await pressButton('Add a medication');
  await enterText('Name', 'Tylenol');
  await pressControl('radio', 'As needed');
  phone.setAirplaneMode(true);
  await pressButton('Save');
  await screen.findByText('You’re offline. This needs a connection.');

  phone.setAirplaneMode(false);
  await pressButton('Save');

  await screen.findByRole('heading', { name: 'Taking now' });
  expect(await endpoints.listMedications(owner.client, owner.circleId)).toMatchObject([
    { name: 'Tylenol', dailyTimes: [] },
  ]);
});

test('a dose corrected after a lost response is the one that is listed', async () => {
  dropNextResponse('createMedication');
  const owner = await createOwner();
  await openMedications(owner);
  await pressButton('Add a medication');
  await enterText('Name', 'Lasix');
  await enterText('Dose', '400 mg');
  await saveAndWaitForFailure();

  await enterText('Dose', '40 mg');
  await pressButton('Save');

  await screen.findByRole('heading', { name: 'Taking now' });
  expect(await endpoints.listMedications(owner.client, owner.circleId)).toMatchObject([
    { dose: '40 mg' },
  ]);
});

test('a reaction added after a lost response is listed', async () => {
  dropNextResponse('createAllergy');
  await openMedications(await createOwner());
  await pressButton('Add an allergy');
  await enterText('Allergic to', 'Penicillin');
  await saveAndWaitForFailure();

  await enterText('Reaction (optional)', 'Hives');
  await pressButton('Save');

  expect(await screen.findByText('Hives')).toBeVisible();
});

describe('closing the allergy sheet with typed text', () => {
  beforeEach(async () => {
    await openMedications(await createOwner());
    await pressButton('Add an allergy');
    await enterText('Allergic to', 'Penicillin');
    await pressButton('Close');
  });

  test('keeps the text on Cancel', async () => {
    await pressButton('Cancel');

    expect(await screen.findByLabelText('Allergic to')).toHaveDisplayValue('Penicillin');
  });

  test('discards the text on Leave', async () => {
    await pressButton('Leave');

    expect(screen.queryByLabelText('Allergic to')).toBeNull();
  });
});

test('medications and allergies are readable after an offline start', async () => {
  const phone = await openMedications((await createCircleWithLasix()).owner);
  await addPenicillinAllergy();
  phone.setAirplaneMode(true);

  await restartApp(phone);
  await pressButton('Medications');

  expect(await screen.findByText('Penicillin')).toBeVisible();
  expect(screen.getByText('Lasix · 40 mg')).toBeVisible();
});

test('an allergy is removed after a confirmation', async () => {
  await openMedications(await createOwner());
  await addPenicillinAllergy();

  await pressButton('Remove Penicillin');
  await pressButton('Remove');

  expect(await screen.findByText('Nobody has listed an allergy.')).toBeVisible();
});

test('a viewer reads the list and can change nothing', async () => {
  const { owner } = await createCircleWithLasix();

  await openMedications(await addMember(owner, 'Dr. Patel', 'viewer'));

  expect(await screen.findByText('Lasix · 40 mg')).toBeVisible();
  expect(screen.getByRole('button')).toHaveAccessibleName('Back');
});

test('a reminder at the dose time says to check the list first', async () => {
  const [reminder] = (await enableReminders()).getReminders();

  expect(getLocalTime(reminder.triggerAt, MIDDAY_TIME_ZONE)).toBe('08:00');
  expect(reminder.body).toMatch(/^Check the list first/);
});

test('no reminder names a medication', async () => {
  expect(JSON.stringify((await enableReminders()).getReminders())).not.toMatch(/Lasix|40 mg/);
});

test('the last scheduled reminder says that it is the last', async () => {
  expect((await enableReminders()).getReminders().at(-1)?.body).toMatch(/last reminder/);
});

test('removing a medication cancels its reminder', async () => {
  const notifications = await enableReminders();

  await pressButton(/^Lasix/);
  await pressButton('Remove from the list');
  await pressButton('Remove');

  await waitFor(() => expect(notifications.getReminders()).toEqual([]));
});

test('reminders explain a denied notification permission', async () => {
  const phone = await openMedications((await createCircleWithLasix()).owner);
  phone.notifications.permission.setStatus('denied');

  await pressControl('switch', 'Remind me');

  expect(await screen.findByText(/isn’t showing notifications/)).toBeVisible();
});
