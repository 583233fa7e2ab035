import { screen } from '@testing-library/react-native';

import * as observationEndpoints from '@/services/api/endpoints/observations';
import { ApiError } from '@/services/api/errors';

import { enterReading } from './support/flows';
import { enterText, openTab, pressButton } from './support/interactions';
import { postMessage } from './support/messages';
import { launchInCircle, restartApp } from './support/phone';
import { createOwner, listSavedRows, saveRows } from './support/server';

afterEach(() => jest.restoreAllMocks());

/** Simulates a server whose bounds are stricter than those of the bundled catalog. */
async function submitRejectedReading() {
  const owner = await createOwner();
  const phone = await launchInCircle(owner, 'Records');
  const fieldErrors = [{ row: 0, field: 'valueNumber', code: 'out_of_range' }];
  jest
    .spyOn(observationEndpoints, 'saveObservations')
    .mockRejectedValueOnce(new ApiError('invalid_observations', 422, fieldErrors));
  await enterReading('Heart rate', '240');
  await pressButton('Save all');
  await screen.findByText('One of the entries needs a correction.');
  return { owner, phone };
}

test('a rejection marks the field that the server names', async () => {
  await submitRejectedReading();

  expect(screen.getByHintText(/^This couldn’t be saved/)).toHaveDisplayValue('240');
});

test('a corrected save replaces the rejected one', async () => {
  const { owner } = await submitRejectedReading();

  await enterText('Reading', '72');
  await pressButton('Save all');
  await screen.findByText('1 observation saved');

  expect(await listSavedRows(owner)).toMatchObject([{ valueNumber: 72 }]);
  expect(screen.queryByText(/^Not saved/)).toBeNull();
});

describe('a queued save that another phone made with another value', () => {
  beforeEach(async () => {
    const owner = await createOwner();
    const { observations } = await postMessage(owner, 'weight 71.4 kg');
    const phone = await launchInCircle(owner, 'Chat');
    await pressButton('Review and save');
    await pressButton(/^Weight/);
    await enterText('Reading', '74.1');
    phone.setAirplaneMode(true);
    await pressButton('Save all');
    await openTab('Records');
    await saveRows(owner, ...observations);
    phone.setAirplaneMode(false);
  });

  test('stays listed with the reason', async () => {
    expect(await screen.findByText(/already saved some of this/)).toBeOnTheScreen();
  });

  test('marks the row that differs', async () => {
    await pressButton('Fix or discard');
    await pressButton('Save all');

    expect(await screen.findByText(/^Already saved with different details/)).toBeOnTheScreen();
  });
});

describe('after a restart, an unfinished correction', () => {
  beforeEach(async () => {
    const { phone } = await submitRejectedReading();
    await enterText('Reading', '72');
    await restartApp(phone);
    await openTab('Records');
  });

  test('continues from the rejected entry', async () => {
    await pressButton('Fix or discard');

    expect(await screen.findByLabelText('Reading')).toHaveDisplayValue('72');
  });

  test('does not appear in a new entry', async () => {
    await pressButton('Add an entry');

    await screen.findByText('What did you notice?');
    expect(screen.queryByLabelText('Reading')).toBeNull();
  });
});
