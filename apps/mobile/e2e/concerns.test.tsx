import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { updateCareContacts } from '@/services/api/endpoints/carePlan';
import {
  acknowledgeConcerns,
  listConcerns,
  resolveConcerns,
} from '@/services/api/endpoints/concerns';

import { enterReading } from './support/flows';
import { enterText, openTab, pressButton } from './support/interactions';
import { launchInCircle, restartApp } from './support/phone';
import {
  addMember,
  createOwner,
  getTimestampDaysAgo,
  saveRows,
  type Member,
} from './support/server';

const EARLIER_WEIGHT = { itemCode: 'weight', valueNumber: 70, observedAt: getTimestampDaysAgo(2) };
const HIGH_HEART_RATE = { itemCode: 'heart_rate', valueNumber: 110 };

function saveWeightGain(member: Member) {
  return saveRows(member, EARLIER_WEIGHT, { itemCode: 'weight', valueNumber: 72.5 });
}

function addDoctor({ client, circleId }: Member) {
  const careContacts = [{ name: 'Dr. Patel', phone: '(312) 555-0142' }];
  return updateCareContacts(client, circleId, { careContacts });
}

test('saving a weight gain shows its author the concern and whom to call', async () => {
  const owner = await createOwner();
  await addDoctor(owner);
  await saveRows(owner, EARLIER_WEIGHT);
  await launchInCircle(owner, 'Records');

  await enterReading('Weight', '72.5');
  await pressButton('Save all');

  expect(await screen.findByText('Saved. Ruth needs attention')).toBeVisible();
  expect(screen.getByText('Weight up 2.5 kg')).toBeVisible();
  expect(screen.getByRole('button', { name: /^Call Dr. Patel/ })).toBeVisible();
});

test('a save made offline shows its concern on reconnection', async () => {
  const phone = await launchInCircle(await createOwner(), 'Records');
  await enterReading('Blood sugar', '50');
  phone.setAirplaneMode(true);
  await pressButton('Save all');

  phone.setAirplaneMode(false);

  expect(await screen.findByText('Low blood sugar')).toBeVisible();
});

test('another member’s concern appears on the dashboard without a refresh', async () => {
  const owner = await createOwner();
  const contributor = await addMember(owner, 'Maria', 'contributor');
  await launchInCircle(owner);

  await saveWeightGain(contributor);

  expect(await screen.findByRole('button', { name: /^Weight up 2.5 kg/ })).toHaveTextContent(
    /70.0 to 72.5 kg.*Severe/
  );
});

test('acknowledging a concern tells the circle who is on it', async () => {
  const owner = await createOwner();
  await saveWeightGain(owner);
  await launchInCircle(await addMember(owner, 'Daniel', 'contributor'));

  await pressButton(/^I’m on it/);

  await screen.findByText('Today · You’re on it');
  const { items } = await listConcerns(owner.client, owner.circleId, {});
  expect(items).toMatchObject([{ acknowledgedByName: 'Daniel' }]);
});

test('a member sees who acknowledged a concern without a refresh', async () => {
  const owner = await createOwner();
  const daniel = await addMember(owner, 'Daniel', 'contributor');
  const { concerns } = await saveWeightGain(owner);
  await launchInCircle(owner);
  await screen.findByText('Weight up 2.5 kg');

  await acknowledgeConcerns(daniel.client, daniel.circleId, [concerns[0]!.id]);

  expect(await screen.findByText('Today · Daniel is on it')).toBeVisible();
});

test('a resolved concern keeps its note under past concerns', async () => {
  const owner = await createOwner();
  await saveWeightGain(owner);
  await launchInCircle(owner);

  await pressButton(/^Resolve/);
  await enterText('What happened? (optional)', 'The nurse came by.');
  await pressButton('Mark as resolved');

  await pressButton(/^No open concerns/);
  await pressButton(/Resolved by you/);
  expect(await screen.findByText('The nurse came by.')).toBeVisible();
});

test('concerns of one rule and item share a card and resolve together', async () => {
  const owner = await createOwner();
  await saveRows(owner, HIGH_HEART_RATE, HIGH_HEART_RATE);
  await launchInCircle(owner);
  await screen.findByText('1 more like this');

  await pressButton(/^Resolve/);
  await pressButton('Mark as resolved');

  expect(await screen.findByText('No open concerns')).toBeVisible();
});

test('resolving a group first lists each of its concerns', async () => {
  const owner = await createOwner();
  await saveRows(owner, HIGH_HEART_RATE, { ...HIGH_HEART_RATE, valueNumber: 140 });
  await launchInCircle(owner);

  await pressButton(/^Resolve/);

  expect(await screen.findByText(/[AP]M · 110 bpm/)).toBeVisible();
});

test('a concern that others may not see is marked as sensitive', async () => {
  const owner = await createOwner();
  await saveRows(owner, { ...HIGH_HEART_RATE, sensitive: true });

  await launchInCircle(owner);

  expect(await screen.findByLabelText('Sensitive')).toBeVisible();
});

test('a repeat of an acknowledged concern is shown as unattended', async () => {
  const owner = await createOwner();
  const { concerns } = await saveRows(owner, { ...HIGH_HEART_RATE, valueNumber: 140 });
  await acknowledgeConcerns(owner.client, owner.circleId, [concerns[0]!.id]);
  await saveRows(owner, HIGH_HEART_RATE);

  await launchInCircle(owner);

  expect(await screen.findByText('1 more that nobody is on')).toBeVisible();
});

test('a red-flag symptom offers the emergency call', async () => {
  const owner = await createOwner();
  await saveRows(owner, { itemCode: 'chest_pain' });
  await launchInCircle(owner);

  await pressButton('Chest pain');
  await pressButton('Call 911');

  expect(Linking.openURL).toHaveBeenCalledWith('tel:911');
});

test('a viewer reads a concern without its actions', async () => {
  const owner = await createOwner();
  await saveWeightGain(owner);

  await launchInCircle(await addMember(owner, 'Dr. Patel', 'viewer'));

  expect(await screen.findByText('Weight up 2.5 kg')).toBeVisible();
  expect(screen.queryAllByRole('button', { name: /^(I’m on it|Resolve)/ })).toEqual([]);
});

test('a concern’s card opens its entry', async () => {
  const owner = await createOwner();
  await saveWeightGain(owner);
  await launchInCircle(owner);

  await pressButton(/^Weight up 2.5 kg/);

  expect(await screen.findByText('Weight · 72.5 kg')).toBeVisible();
});

test('a concern’s detail lists the earlier entry that it compares with', async () => {
  const owner = await createOwner();
  await saveWeightGain(owner);
  await launchInCircle(owner);

  await pressButton('See all concerns');
  await pressButton(/^Weight up 2.5 kg/);

  expect(await screen.findByText('Weight · 70.0 kg')).toBeVisible();
});

test('a contact can be called from a concern after an offline restart', async () => {
  const owner = await createOwner();
  await addDoctor(owner);
  await saveWeightGain(owner);
  const phone = await launchInCircle(owner);
  await screen.findByText('Weight up 2.5 kg');
  await openTab('Records');
  await screen.findByText('Concern');
  phone.setAirplaneMode(true);
  await restartApp(phone);

  await pressButton('See all concerns');
  await pressButton(/^Weight up 2.5 kg/);
  await pressButton(/^Call Dr. Patel/);

  expect(Linking.openURL).toHaveBeenCalledWith('tel:3125550142');
});

test('offline, an entry opened earlier does not show a concern that was since resolved', async () => {
  const owner = await createOwner();
  const { concerns } = await saveRows(owner, HIGH_HEART_RATE);
  const phone = await launchInCircle(owner, 'Records');
  await pressButton(/^Heart rate/);
  await screen.findByText(/^No notes yet/);
  await pressButton('Back');
  await screen.findByText('Concern');
  await resolveConcerns(owner.client, owner.circleId, { concernIds: [concerns[0]!.id] });
  await waitFor(() => expect(screen.queryAllByText('Concern').length).toBe(0));
  phone.setAirplaneMode(true);

  await pressButton(/^Heart rate/);

  await screen.findByRole('heading', { name: 'Notes' });
  expect(screen.queryAllByText('Needs attention').length).toBe(0);
});
