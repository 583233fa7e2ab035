import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, FlatList, Linking, ScrollView } from 'react-native';

import { saveObservations } from '@/services/api/endpoints/observations';

import { sendMessage } from './support/flows';
import { pressButton, pressControl } from './support/interactions';
import { injectExtractionFailure, postMessage } from './support/messages';
import { launchInCircle } from './support/phone';
import { addMember, createOwner, saveRows } from './support/server';

test('an empty thread shows example sentences', async () => {
  await launchInCircle(await createOwner(), 'Chat');

  expect(await screen.findByText('“When was the last fall?”')).toBeOnTheScreen();
});

test('a report gives an unsaved card with a chip for each observation', async () => {
  await launchInCircle(await createOwner(), 'Chat');

  await sendMessage('She ate half her oatmeal, seemed confused after lunch, weight 71.4 kg');

  expect(await screen.findByText('3 observations captured')).toBeOnTheScreen();
  for (const text of ['Not saved yet', 'Breakfast 50%', 'Confusion', '71.4 kg']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('the card says when its observations are saved', async () => {
  await launchInCircle(await createOwner(), 'Chat');
  await sendMessage('weight 71.4 kg');
  await pressButton('Review and save');

  await pressButton('Save all');

  expect(await screen.findByText('Saved in Ruth’s record')).toBeOnTheScreen();
});

test('an unsaved message that a later one has moved up gets a reminder', async () => {
  const owner = await createOwner();
  await postMessage(owner, 'She fell in the kitchen');
  await postMessage(owner, 'Thanks');

  await launchInCircle(owner, 'Chat');

  expect(await screen.findByRole('button', { name: '1 not saved' })).toBeOnTheScreen();
});

test('a screen reader announces the reply', async () => {
  await launchInCircle(await createOwner(), 'Chat');

  await sendMessage('weight 71.4 kg');

  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expect.stringMatching(/^Thanks\..*not a diagnosis tool\. 1 observation captured/s)
    )
  );
});

test('an answer links to the entry that it is based on', async () => {
  const owner = await createOwner();
  await saveRows(owner, { itemCode: 'fall', valueText: 'in the bathroom' });
  await launchInCircle(owner, 'Chat');
  await sendMessage('When did she last fall?');

  await pressControl('link', /^Open entry: Fall/);

  expect(await screen.findByRole('button', { name: /^Edit/ })).toBeOnTheScreen();
});

test('the reply to an emergency dials the emergency number', async () => {
  await launchInCircle(await createOwner(), 'Chat');
  await sendMessage('She is unresponsive');
  await screen.findByText(/^Call your local emergency services now/);

  await pressButton('Call 911');

  expect(Linking.openURL).toHaveBeenCalledWith('tel:911');
});

test('a failed extraction can be retried', async () => {
  const owner = await createOwner();
  await injectExtractionFailure(owner, 'weight 68.1 kg');
  await launchInCircle(owner, 'Chat');
  await sendMessage('weight 68.1 kg');

  await pressButton('Retry');

  expect(await screen.findByText('1 observation captured')).toBeOnTheScreen();
});

test('a failed extraction leads to manual entry', async () => {
  const owner = await createOwner();
  await injectExtractionFailure(owner, 'weight 68.2 kg');
  await launchInCircle(owner, 'Chat');
  await sendMessage('weight 68.2 kg');

  await pressButton('Add by hand');

  expect(await screen.findByRole('heading', { name: 'Review' })).toBeOnTheScreen();
});

test('a message that another member shares appears under their name', async () => {
  const owner = await createOwner();
  const contributor = await addMember(owner, 'Maria', 'contributor');
  const { message, observations } = await postMessage(contributor, 'weight 71.4 kg');
  await launchInCircle(owner, 'Chat');
  await screen.findByText('How is Ruth doing?');

  await saveObservations(contributor.client, contributor.circleId, {
    sourceMessageId: message.id,
    shareMessage: true,
    observations,
  });

  expect(await screen.findByText('weight 71.4 kg')).toBeOnTheScreen();
  expect(screen.getByText(/^Maria · /)).toBeOnTheScreen();
});

/** Jest has no layout, so this reports one in which the viewport is at the end of the list. */
function scrollToOldestRow() {
  const list = screen.UNSAFE_getByType(FlatList).findByType(ScrollView);
  const size = { width: 390, height: 600 };
  fireEvent(list, 'layout', { nativeEvent: { layout: size } });
  fireEvent(list, 'contentSizeChange', size.width, size.height);
}

test('the thread pages back beyond the messages that the phone keeps', async () => {
  const owner = await createOwner();
  await postMessage(owner, 'Good morning');
  await Promise.all(Array.from({ length: 30 }, () => postMessage(owner, 'Thanks')));
  await launchInCircle(owner, 'Chat');

  await pressButton('Show earlier messages');

  await waitFor(() => {
    scrollToOldestRow();
    expect(screen.getByText('Good morning')).toBeOnTheScreen();
  });
});

test('a viewer has no control that adds to the record', async () => {
  const viewer = await addMember(await createOwner(), 'Dr. Patel', 'viewer');

  await launchInCircle(viewer, 'Chat');

  await screen.findByText('No shared messages yet');
  for (const label of ['Message', 'Speak', 'Send', 'Add an entry by hand']) {
    expect(screen.queryByLabelText(label)).not.toBeOnTheScreen();
  }
});
