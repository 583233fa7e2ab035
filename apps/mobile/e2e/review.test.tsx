import { fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import * as rowCardModule from '@/features/review/components/RowCard';
import { deleteSession } from '@/services/api/endpoints/auth';
import { listMessages } from '@/services/api/endpoints/messages';
import { saveObservations } from '@/services/api/endpoints/observations';

import { enterReading, sendMessage, signIn } from './support/flows';
import { enterText, openTab, pressButton, pressControl } from './support/interactions';
import { launchInCircle, restartApp } from './support/phone';
import { createOwner, listSavedRows } from './support/server';

const MESSAGE = 'She ate half her oatmeal, seemed confused after lunch, weight 71.4 kg';

async function openReview() {
  const owner = await createOwner({ conditions: ['dementia'] });
  const phone = await launchInCircle(owner, 'Chat');
  await sendMessage(MESSAGE);
  await pressButton('Review and save');
  return { owner, phone };
}

async function changeWeight(numberText) {
  await pressButton(/^Weight · /);
  await enterText('Reading', numberText);
}

async function getMessage({ client, circleId }) {
  return (await listMessages(client, circleId, { limit: 2 })).items.find(
    ({ sender }) => sender === 'user'
  );
}

test('a message becomes a meal, a mood and a weight to review', async () => {
  await openReview();

  expect(await screen.findByText('Breakfast · 50% eaten')).toBeVisible();
  expect(screen.getByText('Confusion · Mild')).toBeVisible();
  expect(screen.getByText('Weight · 71.4 kg')).toBeVisible();
});

test('an edited weight reaches Records', async () => {
  await openReview();

  await changeWeight('71.0');
  await pressButton('Save all');
  await screen.findByText('3 observations saved');
  await openTab('Records');

  expect(await screen.findByText('Weight · 71.0 kg')).toBeVisible();
});

test('a save leaves no drafts', async () => {
  const { owner } = await openReview();
  await changeWeight('71.0');

  await pressButton('Save all');
  await screen.findByText('3 observations saved');

  expect((await getMessage(owner)).review).toMatchObject({ status: 'saved', drafts: [] });
});

test('Discard adds nothing to the record', async () => {
  const { owner } = await openReview();

  await pressButton('Discard');
  await pressButton('Yes, discard');

  await waitFor(async () => expect((await getMessage(owner)).review.status).toBe('discarded'));
  expect(await listSavedRows(owner)).toEqual([]);
});

test('a heart rate of 400 blocks the save', async () => {
  const owner = await createOwner();
  await launchInCircle(owner, 'Records');

  await enterReading('Heart rate', '400');
  await pressButton('Save all');

  expect(await screen.findByText('Out of range. Enter 20 to 250 bpm.')).toBeVisible();
  expect(await listSavedRows(owner)).toEqual([]);
});

test('a plausible reading outside its range is flagged before the save', async () => {
  await launchInCircle(await createOwner(), 'Records');

  await enterReading('Blood sugar', '44');

  expect(await screen.findByText(/^Outside Ruth’s usual range/)).toBeVisible();
});

test('one invalid row saves none of the others, and keeps the edits', async () => {
  const { owner } = await openReview();
  await pressControl('switch', 'Confusion is sensitive');

  await changeWeight('714');
  await pressButton('Save all');

  expect(await screen.findByText('Out of range. Enter 1 to 400 kg.')).toBeVisible();
  expect(screen.getByRole('switch', { name: 'Confusion is sensitive' })).toBeChecked();
  expect(await listSavedRows(owner)).toEqual([]);
});

test('a removed row is not saved', async () => {
  const { owner } = await openReview();

  await pressButton(/^Breakfast · /);
  await pressButton('Remove');
  await pressButton('Save all');
  await screen.findByText('2 observations saved');

  const itemCodes = (await listSavedRows(owner)).map(({ itemCode }) => itemCode);
  expect(itemCodes.sort()).toEqual(['confusion', 'weight']);
});

test('pressing Save all twice saves each row once', async () => {
  const { owner } = await openReview();
  const saveButton = await screen.findByRole('button', { name: 'Save all' });

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await screen.findByText('3 observations saved');

  expect(await listSavedRows(owner)).toHaveLength(3);
});

test('rows keep their own values through removals and additions', async () => {
  const { owner } = await openReview();
  await changeWeight('714');
  await pressButton('Save all');
  await pressButton(/^Breakfast · /);
  await fireEventAsync.press(screen.getAllByRole('button', { name: 'Remove' })[0]);
  await enterText('Reading', '70.5');
  await pressButton('Add an observation');
  await pressButton('Blood pressure');
  await enterText('Top number', '130');
  await pressButton(/^Confusion · /);
  await fireEventAsync.press(screen.getAllByRole('button', { name: 'Remove' })[0]);
  await enterText('Bottom number', '80');
  await pressButton('Add an observation');
  await pressButton('Fall');
  await fireEventAsync.press(screen.getAllByRole('button', { name: 'Remove' }).at(-1));

  await pressButton('Save all');
  await screen.findByText('2 observations saved');

  const rows = await listSavedRows(owner);
  expect(Object.fromEntries(rows.map((row) => [row.itemCode, row.valueNumber]))).toEqual({
    weight: 70.5,
    blood_pressure_systolic: 130,
    blood_pressure_diastolic: 80,
  });
});

test('a review closes when another phone saves its message', async () => {
  const { owner } = await openReview();
  const { id: sourceMessageId, review } = await getMessage(owner);

  await saveObservations(owner.client, owner.circleId, {
    sourceMessageId,
    observations: review.drafts,
  });

  expect(await screen.findByText('Already reviewed')).toBeVisible();
});

test('a keystroke that arrives during a save does not bring the saved row back', async () => {
  await launchInCircle(await createOwner(), 'Records');
  await enterReading('Heart rate', '72');
  await pressButton('Save all');
  // An iPhone applies a pending autocorrection when its keyboard closes.
  screen.getByLabelText('Details (optional)').props.onChangeText('resting');
  await screen.findByText('1 observation saved');

  await pressButton('Add an entry');

  expect(screen.queryByLabelText('Reading')).toBeNull();
});

test('edits survive a restart', async () => {
  const { phone } = await openReview();
  await changeWeight('70,2');

  await restartApp(phone);
  await openTab('Chat');
  await pressButton('Review and save');

  expect(await screen.findByText('Weight · 70.2 kg')).toBeVisible();
});

test('edits survive an expired session', async () => {
  const { owner } = await openReview();
  await changeWeight('70.2');

  await deleteSession(owner.client);
  await signIn(owner.email);
  await openTab('Chat');
  await pressButton('Review and save');

  expect(await screen.findByText('Weight · 70.2 kg')).toBeVisible();
});

test('typing renders only the edited row', async () => {
  const renderRow = jest.spyOn(rowCardModule, 'RowCard');
  await openReview();
  await changeWeight('7');
  renderRow.mockClear();

  await enterText('Reading', '70');

  expect(new Set(renderRow.mock.calls.map(([{ index }]) => index))).toEqual(new Set([2]));
});
