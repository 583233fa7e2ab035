import { enterText, pressButton } from './interactions';
import { PASSWORD } from './server';

export async function signIn(email: string, password = PASSWORD) {
  await enterText('Email', email);
  await enterText('Password', password);
  await pressButton('Continue');
}

export async function sendMessage(text: string) {
  await enterText('Message', text);
  await pressButton('Send');
}
