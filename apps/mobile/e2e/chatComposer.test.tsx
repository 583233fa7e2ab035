import { fireEvent, screen } from '@testing-library/react-native';

import * as exchangeRowModule from '@/features/chat/components/ExchangeRow';
import { listMessages } from '@/services/api/endpoints/messages';

import { sendMessage } from './support/flows';
import { enterText, openTab, pressButton } from './support/interactions';
import { launchInCircle, restartApp } from './support/phone';
import { createOwner } from './support/server';

async function launchWithDeniedMicrophone() {
  const phone = await launchInCircle(await createOwner(), 'Chat');
  phone.permissions.dictation.setPromptAnswer('denied');
  await pressButton('Speak');
  await screen.findByRole('button', { name: 'Speak', disabled: true });
}

test('typing does not render the thread', async () => {
  const renderRow = jest.spyOn(exchangeRowModule, 'ExchangeRow');
  await launchInCircle(await createOwner(), 'Chat');
  await sendMessage('weight 71.4 kg');
  await screen.findByText('1 observation captured');
  expect(renderRow).toHaveBeenCalled();
  renderRow.mockClear();

  for (const text of ['S', 'Sh', 'She']) {
    fireEvent.changeText(screen.getByLabelText('Message'), text);
  }

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('She');
  expect(renderRow).not.toHaveBeenCalled();
});

test('typed text survives a restart', async () => {
  const phone = await launchInCircle(await createOwner(), 'Chat');
  await enterText('Message', 'She fell in the');

  await restartApp(phone);
  await openTab('Chat');

  expect(await screen.findByLabelText('Message')).toHaveDisplayValue('She fell in the');
});

test('sent text does not return to the box after a restart', async () => {
  const phone = await launchInCircle(await createOwner(), 'Chat');
  await sendMessage('weight 71.4 kg');

  await restartApp(phone);
  await openTab('Chat');

  expect(await screen.findByLabelText('Message')).toHaveDisplayValue('');
});

test('an autocorrection that arrives after Send does not refill the box', async () => {
  await launchInCircle(await createOwner(), 'Chat');
  const textBox = await screen.findByLabelText('Message');
  await sendMessage('She was dizy');

  fireEvent.changeText(textBox, 'She was dizzy');

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
});

test('text stays in the box if the phone cannot store the message', async () => {
  const phone = await launchInCircle(await createOwner(), 'Chat');
  const { setItem } = phone.storage;
  phone.storage.setItem = (key, value) =>
    key.includes('outbox') ? Promise.reject(new Error('The disk is full.')) : setItem(key, value);

  await sendMessage('She fell');

  await screen.findByText('Something went wrong. Please try again.');
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('She fell');
});

test('a message over the length limit cannot be sent and says why', async () => {
  await launchInCircle(await createOwner(), 'Chat');

  await enterText('Message', 'a'.repeat(8001));

  expect(screen.getByText(/over 8,000 characters/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('dictated text that was corrected is sent as a voice message', async () => {
  const owner = await createOwner();
  const phone = await launchInCircle(owner, 'Chat');
  await pressButton('Speak');
  await screen.findByRole('button', { name: 'Stop listening' });
  phone.speech.emitTranscript('Wait 71.4 kg');
  await screen.findByDisplayValue('Wait 71.4 kg');

  await sendMessage('Weight 71.4 kg');

  await screen.findByText('1 observation captured');
  const { items } = await listMessages(owner.client, owner.circleId, { limit: 1 });
  expect(items.at(-1)).toMatchObject({ text: 'Weight 71.4 kg', inputMode: 'voice' });
});

test('a denied microphone is disabled with an explanation', async () => {
  await launchWithDeniedMicrophone();

  expect(screen.getByText(/microphone.*Settings/i)).toBeOnTheScreen();
});

test('typing works while the microphone is denied', async () => {
  await launchWithDeniedMicrophone();

  await sendMessage('weight 71.4 kg');

  expect(await screen.findByText('1 observation captured')).toBeOnTheScreen();
});
