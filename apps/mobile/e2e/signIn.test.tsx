import { screen } from '@testing-library/react-native';

import { enterText, pressButton } from './support/interactions';
import { createPhone, launchApp, restartApp } from './support/phone';
import { createAccount, createEmail, PASSWORD, readVerificationCode } from './support/server';
import { signIn } from './support/flows';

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
