import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { updateCareContacts, updateVitalRanges } from '@/services/api/endpoints/carePlan';
import { updateProfile } from '@/services/api/endpoints/profile';

import { enterText, openTab, pressButton } from './support/interactions';
import { launchInCircle, restartApp } from './support/phone';
import { addMember, createOwner, saveRows, type Member } from './support/server';

const DOCTOR = { name: 'Dr. Osei', relationship: 'Heart doctor', phone: '(312) 555-0142' };
const OXYGEN_RANGE = { itemCode: 'oxygen_saturation', unit: '%', min: 88, max: 92 };

async function openAboutPerson(member: Member) {
  const phone = await launchInCircle(member, 'Circle');
  await pressButton(/About Ruth/);
  return phone;
}

async function createOwnerWithCarePlan() {
  const owner = await createOwner();
  await updateCareContacts(owner.client, owner.circleId, { careContacts: [DOCTOR] });
  await updateVitalRanges(owner.client, owner.circleId, { vitalRanges: [OXYGEN_RANGE] });
  return owner;
}

test('the details show the owner’s edit', async () => {
  await openAboutPerson(await createOwner());

  await pressButton('Edit details');
  await enterText(/^Other conditions/, 'Gout');
  await pressButton('Save');

  expect(await screen.findByText('Heart failure, Gout')).toBeVisible();
});

test('a reading within a personal range opens no concern', async () => {
  const owner = await createOwner();
  await openAboutPerson(owner);
  await pressButton(/Usual ranges/);
  await pressButton(/Oxygen level/);
  await enterText('Lowest (%)', '88');
  await enterText('Highest (%)', '92');
  await pressButton('Save');
  await screen.findByText(/^88 to 92/);

  const { concerns } = await saveRows(owner, { itemCode: 'oxygen_saturation', valueNumber: 90 });

  expect(concerns).toEqual([]);
});

test('removing a personal range restores the standard one', async () => {
  await openAboutPerson(await createOwnerWithCarePlan());
  await pressButton(/Usual ranges/);
  await pressButton(/Oxygen level/);

  await pressButton('Remove personal range');

  expect(await screen.findByText(/^93 to 100/)).toBeVisible();
});

test('standard ranges are in the reader’s units', async () => {
  const owner = await createOwner();
  await updateProfile(owner.client, { unitSystem: 'us' });
  await openAboutPerson(owner);

  await pressButton(/Usual ranges/);

  expect(await screen.findByText('95.9 to 100.0 °F')).toBeVisible();
});

test('a contributor reads the ranges but cannot edit them', async () => {
  await openAboutPerson(await addMember(await createOwnerWithCarePlan(), 'Maria', 'contributor'));

  await pressButton(/Usual ranges/);

  expect(await screen.findByText(/^88 to 92/)).toBeVisible();
  expect(screen.queryByRole('button', { name: /Oxygen level/ })).toBeNull();
});

test('an added contact follows the existing ones', async () => {
  await openAboutPerson(await createOwnerWithCarePlan());
  await pressButton(/Care contacts/);

  await pressButton('Add a contact');
  await enterText('Name', 'Nurse line');
  await enterText('Phone number', '312 555 0199');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: /^Call Nurse line/ })).toBeVisible();
  expect(screen.getByRole('button', { name: /^Call Dr. Osei/ })).toBeVisible();
});

test.each([
  [/Care contacts/, 'Add a contact', 'Phone number'],
  [/Usual ranges/, /Oxygen level/, 'Lowest (%)'],
])('closing an edited sheet of %s asks first', async (screenName, buttonName, fieldLabel) => {
  await openAboutPerson(await createOwner());
  await pressButton(screenName);
  await pressButton(buttonName);
  await enterText(fieldLabel, '88');

  await pressButton('Close');

  expect(await screen.findByText('Leave without saving?')).toBeVisible();
});

test('the owner removes a contact after confirming', async () => {
  await openAboutPerson(await createOwnerWithCarePlan());
  await pressButton(/Care contacts/);

  await pressButton('Edit Dr. Osei');
  await pressButton('Remove contact');
  await pressButton('Remove');

  expect(await screen.findByText('No contacts yet')).toBeVisible();
});

test('a viewer cannot change contacts', async () => {
  await openAboutPerson(await addMember(await createOwnerWithCarePlan(), 'Sam', 'viewer'));

  await pressButton(/Care contacts/);

  expect(await screen.findByText('Call Dr. Osei')).toBeVisible();
  expect(screen.queryByRole('button', { name: /^(Add|Edit)/ })).toBeNull();
});

test('a contact can be called after an offline start', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  const phone = await openAboutPerson(await createOwnerWithCarePlan());
  phone.setAirplaneMode(true);
  await restartApp(phone);
  await openTab('Circle');
  await pressButton(/About Ruth/);
  await pressButton(/Care contacts/);

  await pressButton(/^Call Dr. Osei/);

  expect(openUrl).toHaveBeenCalledWith('tel:3125550142');
});
