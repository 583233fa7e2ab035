import { screen, waitFor } from '@testing-library/react-native';
import { once } from 'node:events';
import { createServer } from 'node:http';

import { deleteSession } from '@/services/api/endpoints/auth';
import { clearStorage } from '@/services/storage/scopedStorage';

import { signIn } from './support/flows';
import { enterText, pressButton } from './support/interactions';
import { createPhone, dumpStorage, launchApp, launchInCircle, restartApp } from './support/phone';
import {
  createAccount,
  createEmail,
  createOwner,
  PASSWORD,
  readVerificationCode,
  saveRows,
} from './support/server';

afterEach(() => jest.useRealTimers());

async function submitMailedCode(email: string, mailIndex: number) {
  await enterText('Email', email);
  await pressButton('Email me a code');
  await enterText('6-digit code', await readVerificationCode(email, mailIndex));
  await enterText('Choose a password', `another ${PASSWORD}`);
  await pressButton('Continue');
}

test('a new account asks for a name and then shows the empty list of circles', async () => {
  await launchApp(await createPhone());

  await pressButton('Create an account');
  await submitMailedCode(createEmail(), 0);
  await enterText('Your name', 'Anna');
  await pressButton('Continue');

  expect(await screen.findByText('Who are you caring for?')).toBeVisible();
});

test('a mailed code resets the password and signs in', async () => {
  const { email } = await createAccount('Anna');
  await launchApp(await createPhone());

  await pressButton('Forgot password');
  await submitMailedCode(email, 1);

  expect(await screen.findByText('Your circles')).toBeVisible();
});

test('a wrong code is reported at its field', async () => {
  await launchApp(await createPhone());
  await pressButton('Create an account');
  const email = createEmail();
  await enterText('Email', email);
  await pressButton('Email me a code');
  const code = await readVerificationCode(email);

  await enterText('6-digit code', code === '111111' ? '222222' : '111111');
  await enterText('Choose a password', PASSWORD);
  await pressButton('Continue');

  expect(await screen.findByHintText('That code is wrong or has expired.')).toHaveAccessibleName(
    '6-digit code'
  );
});

test('the session survives a restart', async () => {
  const phone = await createPhone();
  await launchApp(phone);
  await signIn((await createAccount('Anna')).email);
  await screen.findByText('Your circles');

  await restartApp(phone);

  expect(await screen.findByText('Your circles')).toBeVisible();
});

test('a wrong password shows a toast and stores nothing', async () => {
  const phone = await createPhone();
  await launchApp(phone);

  await signIn((await createAccount('Anna')).email, 'wrong password');

  expect(await screen.findByText('That email and password don’t match.')).toBeVisible();
  expect(await phone.keychain.readSecret()).toBeNull();
});

test('an error toast does not follow the user to another screen', async () => {
  await launchApp(await createPhone());
  await signIn(createEmail());
  await screen.findByRole('button', { name: 'Retry' });

  await pressButton('Forgot password');

  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});

test('Retry signs in once the server is reachable', async () => {
  const phone = await createPhone();
  phone.setAirplaneMode(true);
  await launchApp(phone);
  await signIn((await createAccount('Anna')).email);
  await screen.findByText('You’re offline. This needs a connection.');
  phone.setAirplaneMode(false);

  await pressButton('Retry');

  expect(await screen.findByText('Your circles')).toBeVisible();
});

test('a server that does not answer gives a spinner for 15 seconds, then Retry', async () => {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  await launchApp({
    ...(await createPhone()),
    apiUrl: `http://127.0.0.1:${server.address().port}`,
  });
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  await Promise.all([once(server, 'request'), signIn(createEmail())]);
  server.close();

  await jest.advanceTimersByTimeAsync(14_000);
  expect(screen.getByRole('button', { name: 'Continue' })).toBeBusy();
  await jest.advanceTimersByTimeAsync(1_000);

  expect(await screen.findByRole('button', { name: 'Retry' }, { timeout: 500 })).toBeOnTheScreen();
});

test('a reinstall deletes the session that the keychain kept', async () => {
  const phone = await createPhone(await createAccount('Anna'));
  await clearStorage(phone.storage);

  await launchApp(phone);

  expect(await screen.findByLabelText('Password')).toBeVisible();
  expect(await phone.keychain.readSecret()).toBeNull();
});

test('a corrupt keychain item leads to Sign-in', async () => {
  const phone = await createPhone(await createAccount('Anna'));
  await phone.keychain.writeSecret('{"accessToken":');

  await launchApp(phone);

  expect(await screen.findByLabelText('Password')).toBeVisible();
});

test('a revoked session leaves no copy of the record on the phone', async () => {
  const owner = await createOwner();
  await saveRows(owner, { itemCode: 'lunch', valueText: 'Pea soup' });
  const phone = await launchInCircle(owner, 'Records');
  await screen.findByText('Lunch');
  await phone.sharing.shareFile({ name: 'Ruth.csv' });

  await deleteSession(owner.client);
  await screen.findByLabelText('Password');

  await waitFor(async () => expect(await dumpStorage(phone)).not.toMatch(/Ruth|Pea soup/));
  expect(phone.sharing.getSharedFiles()).toEqual([]);
});
