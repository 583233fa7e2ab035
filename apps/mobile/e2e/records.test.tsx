import { screen, waitFor } from '@testing-library/react-native';

import { deleteObservation } from '@/services/api/endpoints/observations';

import { enterText, pressButton, pressControl } from './support/interactions';
import { dumpStorage, launchInCircle } from './support/phone';
import {
  addMember,
  createOwner,
  getTimestampDaysAgo,
  listSavedRows,
  saveRows,
} from './support/server';

const WEIGHT = { itemCode: 'weight', valueNumber: 71.4 };
const LUNCH = { itemCode: 'lunch', valueNumber: 75, valueText: 'Pea soup' };

async function openRecords(...rows) {
  const owner = await createOwner();
  const { observations } = await saveRows(owner, ...rows);
  const phone = await launchInCircle(owner, 'Records');
  return { owner, phone, observations };
}

test('a blood pressure is listed as one entry', async () => {
  const observedAt = getTimestampDaysAgo(0);

  await openRecords(
    { itemCode: 'blood_pressure_systolic', valueNumber: 132, observedAt },
    { itemCode: 'blood_pressure_diastolic', valueNumber: 78, observedAt }
  );

  expect(await screen.findByText(/blood pressure/i)).toHaveTextContent('Blood pressure · 132/78');
});

test('a category filter hides the other categories', async () => {
  await openRecords(WEIGHT, LUNCH);

  await pressButton('Category');
  await pressControl('radio', 'Meals');

  expect(await screen.findByText('Lunch · 75% eaten')).toBeVisible();
  expect(screen.queryByText('Weight · 71.4 kg')).toBeNull();
});

test('search finds an entry that is older than the cache', async () => {
  await openRecords(WEIGHT, { ...LUNCH, observedAt: getTimestampDaysAgo(200) });

  await enterText('Search Ruth’s records', 'soup');

  expect(await screen.findByText('Lunch · 75% eaten')).toBeVisible();
  expect(screen.queryByText('Weight · 71.4 kg')).toBeNull();
});

test('an edited entry shows its new value and its editor', async () => {
  await openRecords(WEIGHT);
  await pressButton(/^Weight/);

  await pressButton('Edit');
  await enterText('Reading', '70');
  await pressButton('Save');

  expect(await screen.findByText('Edited by')).toBeVisible();
  expect(screen.getByText('Weight · 70.0 kg')).toBeVisible();
});

test('the owner deletes the entry of another member', async () => {
  const owner = await createOwner();
  await saveRows(await addMember(owner, 'Maria', 'contributor'), WEIGHT);
  await launchInCircle(owner, 'Records');
  await pressButton(/^Weight/);

  await pressButton('Delete');
  await pressButton('Delete entry');

  expect(await screen.findByText('Nothing in the record yet')).toBeVisible();
  expect(await listSavedRows(owner)).toEqual([]);
});

test('a contributor cannot change the entry of another member', async () => {
  const owner = await createOwner();
  await saveRows(owner, WEIGHT);
  await launchInCircle(await addMember(owner, 'Maria', 'contributor'), 'Records');

  await pressButton(/^Weight/);

  expect(await screen.findByText('Logged by')).toBeVisible();
  expect(screen.queryByRole('button', { name: /^(Edit|Delete)$/ })).toBeNull();
});

test('an entry deleted on another phone leaves the list and the cache', async () => {
  const { owner, phone, observations } = await openRecords(LUNCH);
  await screen.findByText('Lunch · 75% eaten');

  await deleteObservation(owner.client, owner.circleId, observations[0].id);

  expect(await screen.findByText('Nothing in the record yet')).toBeVisible();
  await waitFor(async () => expect(await dumpStorage(phone)).not.toContain('Pea soup'));
});
