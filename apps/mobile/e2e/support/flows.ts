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

/** Starts a manual entry from the Records tab. */
export async function enterReading(itemLabel: string, numberText: string) {
  await pressButton('Add an entry');
  await enterText(/^Search, like/, itemLabel);
  await pressButton(itemLabel);
  await enterText('Reading', numberText);
}
