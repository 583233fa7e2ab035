import { screen, waitFor } from '@testing-library/react-native';

import { sendMessage } from './support/flows';
import { openTab, pressButton } from './support/interactions';
import { launchInCircle, restartApp } from './support/phone';
import { addMember, createOwner, type Member } from './support/server';

const MESSAGE_TEXT = 'weight 71.4 kg';

async function queueMessageOffline(member: Member) {
  const phone = await launchInCircle(member, 'Chat');
  phone.setAirplaneMode(true);
  await sendMessage(MESSAGE_TEXT);
  await screen.findByText('Waiting for connection');
  return phone;
}

async function sendRejectedMessage() {
  const owner = await createOwner();
  const contributor = await addMember(owner, 'Maria', 'contributor');
  const phone = await queueMessageOffline(contributor);
  const memberPath = `/circles/${owner.circleId}/members/${contributor.session.user.id}`;
  await owner.client.patch(memberPath, { role: 'viewer' });
  phone.setAirplaneMode(false);
  await screen.findByText('Not sent');
  await screen.findByText(/^As a viewer/);
}

test('a queued message says that nobody has read it and offers the emergency call', async () => {
  await queueMessageOffline(await createOwner());

  expect(screen.getByText(/^Nobody has read this yet/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Call 911' })).toBeOnTheScreen();
});

test('a queued message is extracted after reconnecting', async () => {
  const phone = await queueMessageOffline(await createOwner());

  phone.setAirplaneMode(false);

  expect(await screen.findByText('1 observation captured')).toBeOnTheScreen();
  expect(screen.getAllByText(MESSAGE_TEXT)).toHaveLength(1);
});

test('a queued message survives a restart', async () => {
  const phone = await queueMessageOffline(await createOwner());

  await restartApp(phone);
  await openTab('Chat');

  expect(await screen.findByText(MESSAGE_TEXT)).toBeOnTheScreen();
});

test('the thread is readable after an offline cold start', async () => {
  const phone = await launchInCircle(await createOwner(), 'Chat');
  await sendMessage(MESSAGE_TEXT);
  await screen.findByText('1 observation captured');

  phone.setAirplaneMode(true);
  await restartApp(phone);
  await openTab('Chat');

  expect(await screen.findByText('1 observation captured')).toBeOnTheScreen();
});

test('a rejected message keeps its text and shows the reason', async () => {
  await sendRejectedMessage();

  expect(screen.getByText(MESSAGE_TEXT)).toBeOnTheScreen();
  expect(screen.getByText('Your role in this circle doesn’t allow that.')).toBeOnTheScreen();
});

test('a rejected message can be deleted', async () => {
  await sendRejectedMessage();

  await pressButton('Delete');
  await pressButton('Delete message');

  await waitFor(() => expect(screen.queryByText(MESSAGE_TEXT)).not.toBeOnTheScreen());
});
