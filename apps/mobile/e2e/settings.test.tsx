import { screen, waitFor } from '@testing-library/react-native';

import * as accountEndpoints from '@/services/api/endpoints/account';
import { listCircles } from '@/services/api/endpoints/circles';
import { listMembers } from '@/services/api/endpoints/members';
import { getProfile } from '@/services/api/endpoints/profile';
import { ApiError } from '@/services/api/errors';

import { sendMessage } from './support/flows';
import { enterText, pressButton, pressControl } from './support/interactions';
import { createPhone, launchApp, launchInCircle } from './support/phone';
import {
  addMember,
  createOwner,
  listMails,
  listSavedRows,
  saveRows,
  type Member,
} from './support/server';

let owner: Member;

beforeEach(async () => {
  owner = await createOwner();
});

async function launchInSettings(member: Member) {
  const phone = await launchInCircle(member);
  await pressButton('Settings');
  return phone;
}

async function signOut() {
  await pressButton('Sign out');
  await pressButton('Sign out of this phone');
  await screen.findByLabelText('Password');
}

async function deleteAccount() {
  await pressButton('Delete my account');
  await screen.findByText('What stays');
  await pressButton('Delete my account');
  await pressButton('Delete for good');
}

test('a new name reaches the member list', async () => {
  await launchInSettings(owner);
  await pressButton(/^Anna/);
  await enterText('Your name', 'Anna Katz');

  await pressButton('Save');

  await screen.findByText('Anna Katz');
  expect(await listMembers(owner.client, owner.circleId)).toMatchObject([
    { displayName: 'Anna Katz' },
  ]);
});

test('closing an edited name asks first', async () => {
  await launchInSettings(owner);
  await pressButton(/^Anna/);
  await enterText('Your name', 'Anna Katz');

  await pressButton('Close');

  expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
});

test.each([
  ['radio', 'lb, °F, fl oz', { unitSystem: 'us' }],
  ['switch', 'New entries', { notifyEntries: true }],
] as const)('the %s "%s" is saved to the profile', async (role, name, expectedProfile) => {
  await launchInSettings(owner);

  await pressControl(role, name);

  await waitFor(async () => expect(await getProfile(owner.client)).toMatchObject(expectedProfile));
});

test('a change that cannot be saved offline is reverted', async () => {
  const phone = await launchInSettings(owner);
  phone.setAirplaneMode(true);

  await pressControl('switch', 'New concerns');

  await screen.findByText('You’re offline. This needs a connection.');
  await waitFor(() => expect(screen.getByRole('switch', { name: 'New concerns' })).toBeChecked());
});

test('a phone that blocks notifications says so', async () => {
  const phone = await createPhone(owner);
  phone.notifications.permission.setStatus('denied');
  await launchApp(phone);

  await pressButton('Settings');

  expect(await screen.findByRole('button', { name: 'Open phone settings' })).toBeVisible();
});

test('one circle can be muted', async () => {
  await launchInSettings(owner);

  await pressControl('switch', 'Mute Ruth’s circle');

  await waitFor(async () =>
    expect(await listCircles(owner.client)).toMatchObject([{ isMuted: true }])
  );
});

test('feedback reaches the operator by mail', async () => {
  await launchInSettings(owner);
  await pressButton('Support and feedback');
  await pressControl('radio', 'Feedback');
  await enterText('How can we help?', 'Larger charts, please.');

  await pressButton('Send');

  await screen.findByRole('heading', { name: 'Settings' });
  await waitFor(async () =>
    expect(await listMails('support@example.com')).toContainEqual(
      expect.objectContaining({ subject: expect.stringContaining(`feedback from ${owner.email}`) })
    )
  );
});

test('signing out revokes the session', async () => {
  await launchInSettings(owner);

  await signOut();

  await expect(getProfile(owner.client)).rejects.toMatchObject({ code: 'session_revoked' });
});

test.each([false, true])('signing out wipes the phone (offline: %s)', async (isOffline) => {
  await saveRows(owner, { itemCode: 'cough' });
  const phone = await launchInSettings(owner);
  await phone.sharing.shareFile({
    name: 'Ruth.csv',
    mimeType: 'text/csv',
    bytes: new ArrayBuffer(1),
  });
  await phone.notifications.replaceReminders([
    { id: 'morning', title: 'Ruth', body: 'A dose is due', data: {}, triggerAt: new Date() },
  ]);
  const clearPickedPhotos = jest.spyOn(phone.photoPicker, 'clearPickedPhotos');
  if (isOffline) {
    phone.setAirplaneMode(true);
  }

  await signOut();

  await waitFor(async () => expect(await phone.storage.getAllKeys()).toEqual([]));
  expect(await phone.keychain.readSecret()).toBeNull();
  expect(phone.sharing.getSharedFiles()).toEqual([]);
  expect(clearPickedPhotos).toHaveBeenCalled();
  expect(phone.notifications.getReminders()).toEqual([]);
});

test('signing out warns about an unsent message', async () => {
  const phone = await launchInCircle(owner, 'Chat');
  phone.setAirplaneMode(true);
  await sendMessage('She fell in the bathroom');
  await pressButton('Settings');

  await pressButton('Sign out');

  expect(await screen.findByText('1 update hasn’t been sent')).toBeVisible();
});

test('deleting an account keeps its entries under "Former member"', async () => {
  const contributor = await addMember(owner, 'Maria', 'contributor');
  await saveRows(contributor, { itemCode: 'cough' });
  await launchInSettings(contributor);

  await deleteAccount();

  await screen.findByText('Your account is deleted');
  expect(await listSavedRows(owner)).toMatchObject([{ authorName: 'Former member' }]);
});

test('deleting an account wipes the phone', async () => {
  const phone = await launchInSettings(owner);

  await deleteAccount();

  await screen.findByText('Your account is deleted');
  expect(await phone.storage.getAllKeys()).toEqual([]);
});

test('an account deletion whose response is lost still wipes the phone', async () => {
  jest.spyOn(accountEndpoints, 'deleteAccount').mockImplementationOnce(async () => {
    await owner.client.delete('/me');
    throw new ApiError('network_error');
  });
  const phone = await launchInSettings(owner);

  await deleteAccount();

  await screen.findByLabelText('Password');
  await waitFor(async () => expect(await phone.storage.getAllKeys()).toEqual([]));
});

test('the owner of a shared circle is sent to choose a new owner first', async () => {
  await addMember(owner, 'Maria', 'contributor');
  await launchInSettings(owner);
  await pressButton('Delete my account');
  await screen.findByRole('button', { name: 'Delete my account', disabled: true });

  await pressButton('Choose a new owner');

  expect(await screen.findByRole('button', { name: /^Maria/ })).toBeVisible();
});
