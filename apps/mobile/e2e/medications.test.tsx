import { screen, waitFor } from '@testing-library/react-native';

import { getLocalTime } from '@/localization';
import { listMedications } from '@/services/api/endpoints/medications';

import { enterText, pressButton, pressControl } from './support/interactions';
import { createCircleWithLasix, MIDDAY_TIME_ZONE } from './support/medications';
import { launchInCircle, restartApp } from './support/phone';
import { addMember, createOwner, getTimestampDaysAgo, type Member } from './support/server';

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

async function enableReminders() {
  const { notifications } = await openMedications((await createCircleWithLasix()).owner);
  await pressControl('switch', 'Remind me');
  await waitFor(() => expect(notifications.getDailyReminders()).toHaveLength(1));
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
  expect(await listMedications(owner.client, owner.circleId)).toMatchObject([
    { name: 'Tylenol', dailyTimes: [] },
  ]);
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

test('a reminder is set for the dose time and names no medication', async () => {
  const [reminder] = (await enableReminders()).getDailyReminders();

  expect(getLocalTime(reminder.firstTriggerAt, MIDDAY_TIME_ZONE)).toBe('08:00');
  expect(reminder.body).toMatch(/^Check the list first/);
  expect(JSON.stringify(reminder)).not.toMatch(/Lasix|40 mg/);
});

test('removing a medication cancels its reminder', async () => {
  const notifications = await enableReminders();

  await pressButton(/^Lasix/);
  await pressButton('Remove from the list');
  await pressButton('Remove');

  await waitFor(() => expect(notifications.getDailyReminders()).toEqual([]));
});

test('reminders explain a denied notification permission', async () => {
  const phone = await openMedications((await createCircleWithLasix()).owner);
  phone.notifications.permission.setStatus('denied');

  await pressControl('switch', 'Remind me');

  expect(await screen.findByText(/reminders can’t appear/)).toBeVisible();
});
