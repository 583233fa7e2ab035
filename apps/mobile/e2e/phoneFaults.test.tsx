import { screen, waitFor } from '@testing-library/react-native';

import * as headerModule from '@/features/circles/components/CircleHeader';
import * as observationEndpoints from '@/services/api/endpoints/observations';
import { ApiError } from '@/services/api/errors';

import { enterReading } from './support/flows';
import { openTab, pressButton } from './support/interactions';
import { createPhone, dumpStorage, launchApp, launchInCircle, restartApp } from './support/phone';
import { addMember, createOwner, saveRows } from './support/server';

afterEach(() => jest.restoreAllMocks());

async function openEmptyRecords() {
  const owner = await createOwner();
  const phone = await launchInCircle(owner, 'Records');
  await screen.findByText('Nothing in the record yet');
  return { owner, phone };
}

test('a saved entry stays listed if the connection drops before the next sync', async () => {
  const { phone } = await openEmptyRecords();
  jest
    .spyOn(observationEndpoints, 'syncObservations')
    .mockRejectedValue(new ApiError('network_error'));
  await enterReading('Heart rate', '72');
  await pressButton('Save all');
  await screen.findByText('1 observation saved');

  await restartApp(phone);
  await openTab('Records');

  expect(await screen.findByRole('button', { name: /^Heart rate · 72 bpm/ })).toBeVisible();
});

test('sensitive access lost while the app was closed clears the stored entries', async () => {
  const owner = await createOwner();
  const member = await addMember(owner, 'Maria', 'contributor', true);
  await saveRows(owner, { itemCode: 'fall', valueText: 'In the bath', sensitive: true });
  const phone = await launchInCircle(member);
  await waitFor(async () => expect(await dumpStorage(phone)).toContain('In the bath'));
  await screen.unmountAsync();
  await owner.client.patch(`/circles/${owner.circleId}/members/${member.session.user.id}`, {
    sensitiveAccess: false,
  });

  await launchApp(phone);

  await waitFor(async () => expect(await dumpStorage(phone)).not.toMatch(/In the bath|"fall"/i));
});

describe('with a full disk', () => {
  async function fillDisk() {
    const { owner, phone } = await openEmptyRecords();
    jest.spyOn(phone.storage, 'setItem').mockRejectedValue(new Error('Disk full'));
    return owner;
  }

  test('Records shows a new entry from the server', async () => {
    await saveRows(await fillDisk(), { itemCode: 'weight', valueNumber: 71.4 });

    expect(await screen.findByText('Weight · 71.4 kg')).toBeVisible();
  });

  test('a save reports its failure and keeps the form', async () => {
    await fillDisk();
    await enterReading('Heart rate', '72');

    await pressButton('Save all');

    await screen.findByText('Something went wrong. Please try again.');
    expect(screen.getByLabelText('Reading')).toHaveDisplayValue('72');
  });
});

describe('when a circle crashes on every render', () => {
  const error = new Error('Render failed');

  async function openCrashingCircle() {
    const phone = await createPhone(await createOwner());
    phone.crashReporter.reportError = jest.fn();
    jest.spyOn(console, 'error').mockImplementation(() => {});
    jest.spyOn(headerModule, 'CircleHeader').mockImplementation(() => {
      throw error;
    });
    await launchApp(phone);
    await pressButton(/^Ruth/);
    return phone;
  }

  test('the error is reported', async () => {
    const { crashReporter } = await openCrashingCircle();

    expect(crashReporter.reportError).toHaveBeenCalledWith(error);
  });

  test('the way back leads to the list of circles', async () => {
    await openCrashingCircle();

    await pressButton('Back to Kithnote');

    expect(await screen.findByText('Your circles')).toBeVisible();
  });
});
