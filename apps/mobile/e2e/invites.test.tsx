import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { v4 as createUuid } from 'uuid';

import { listCircles } from '@/services/api/endpoints/circles';
import { acceptInvite, createInvite } from '@/services/api/endpoints/invites';

import { enterText, openTab, pressButton, pressControl } from './support/interactions';
import { createPhone, launchApp, launchInCircle } from './support/phone';
import {
  createAccount,
  createEmail,
  createOwner,
  listMails,
  PASSWORD,
  readVerificationCode,
  type Member,
} from './support/server';

function createViewerInvite({ client, circleId }: Member) {
  return createInvite(client, circleId, { id: createUuid(), role: 'viewer' });
}

async function joinAsNewUser(code: string) {
  await launchApp(await createPhone(await createAccount('Dr. Patel')));
  await pressButton('Enter invite code');
  await enterText('Invite code', code);
  await pressButton('Join circle');
}

test('a shared invite grants the role and access that the owner chose', async () => {
  const phone = await launchInCircle(await createOwner(), 'Circle');
  await pressButton('Invite');
  await pressControl('radio', /^Viewer/);
  await pressControl('switch', 'Can see sensitive entries');
  await pressButton('Create invite');

  await pressButton('Share invite');

  const { client } = await createAccount('Dr. Patel');
  const circle = await acceptInvite(client, phone.sharing.getSharedTexts()[0]!);
  expect(circle).toMatchObject({ personName: 'Ruth', role: 'viewer', sensitiveAccess: true });
});

test('an invite with an email address is also mailed', async () => {
  const email = createEmail();
  await launchInCircle(await createOwner(), 'Circle');
  await pressButton('Invite');
  await enterText('Their email (optional)', ` ${email} `);

  await pressButton('Create invite');

  expect(await screen.findByText('Also sent by email')).toBeVisible();
  await waitFor(async () => expect(await listMails(email)).toHaveLength(1));
});

test('an incomplete email address is pointed out', async () => {
  await launchInCircle(await createOwner(), 'Circle');
  await pressButton('Invite');
  await enterText('Their email (optional)', 'daniel@');

  await pressButton('Create invite');

  expect(await screen.findByRole('alert')).toHaveTextContent(/like name@example.com/);
});

test.each([
  ['Dashboard', /When someone logs Ruth’s day/],
  ['Chat', /As a viewer, you can read/],
  ['Records', /Nothing in the record/],
])('someone who joins as a viewer cannot log anything in %s', async (tabName, expectedText) => {
  const { code } = await createViewerInvite(await createOwner());
  await joinAsNewUser(code.toLowerCase());

  await openTab(tabName);

  expect(await screen.findByText(expectedText)).toBeVisible();
  expect(screen.queryByRole('button', { name: /^(Send|Speak|Add|Describe)/ })).toBeNull();
});

test('an 8-day-old code is no longer valid', async () => {
  const owner = await createOwner();
  const invite = await createViewerInvite(owner);
  await owner.client.post(`/dev/invites/${invite.id}/backdate?days=8`);

  await joinAsNewUser(invite.code);

  expect(await screen.findByText('Invite no longer valid')).toBeVisible();
});

test('revoking a pending invite makes its code unusable', async () => {
  const owner = await createOwner();
  const { code } = await createViewerInvite(owner);
  await launchInCircle(owner, 'Circle');
  await pressButton(/Viewer invite · 7 days left/);

  await pressButton('Revoke this invite');
  await pressButton('Revoke');

  await screen.findByText('Invite revoked');
  const { client } = await createAccount('Dr. Patel');
  await expect(acceptInvite(client, code)).rejects.toMatchObject({ code: 'invite_invalid' });
});

test('an invite link survives account creation', async () => {
  const { link } = await createViewerInvite(await createOwner());
  jest.mocked(Linking.getInitialURL).mockResolvedValue(link);
  await launchApp(await createPhone());
  const email = createEmail();
  await pressButton('Create an account');
  await enterText('Email', email);
  await pressButton('Email me a code');
  await enterText('6-digit code', await readVerificationCode(email));
  await enterText('Choose a password', PASSWORD);
  await pressButton('Continue');
  await enterText('Your name', 'Dr. Patel');
  await pressButton('Continue');

  await pressButton('Join circle');

  expect(await screen.findByRole('button', { name: 'Ruth, switch circle' })).toBeVisible();
});

test('opening an invite link joins nothing until the user agrees', async () => {
  const { code, link } = await createViewerInvite(await createOwner());
  const account = await createAccount('Dr. Patel');
  jest.mocked(Linking.getInitialURL).mockResolvedValue(link);

  await launchApp(await createPhone(account));

  expect(await screen.findByDisplayValue(code)).toBeVisible();
  expect(await listCircles(account.client)).toEqual([]);
});
