import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getInstant, getToday } from '@/localization';
import { ApiError } from '@/services/api/errors';
import * as endpoints from '@/services/api/endpoints/medications';

import { sendMessage } from './support/flows';
import { pressButton } from './support/interactions';
import { addMedication, createCircleWithLasix } from './support/medications';
import { launchInCircle, restartApp } from './support/phone';
import {
  addMember,
  listSavedRows,
  saveRows,
  MIDDAY_TIME_ZONE,
  type Member,
} from './support/server';

const GIVEN_BUTTON = /^Record Lasix .* as given$/;
const MARIA_WARNING = 'Maria already recorded Lasix as given (8:05 AM).';

afterEach(() => jest.spyOn(endpoints, 'getDoseSchedule').mockRestore());

async function giveDoseAsMaria(owner: Member, medicationId: string) {
  const maria = await addMember(owner, 'Maria', 'contributor');
  const observedAt = getInstant(
    getToday(MIDDAY_TIME_ZONE),
    '08:05',
    MIDDAY_TIME_ZONE
  ).toISOString();
  await saveRows(maria, { itemCode: 'medication_taken', medicationId, observedAt });
}

function waitForSavedRows(member: Member, expectedRows: object[]) {
  return waitFor(async () => expect(await listSavedRows(member)).toMatchObject(expectedRows));
}

async function launchAndGoOffline(member: Member) {
  const phone = await launchInCircle(member);
  await screen.findByRole('button', { name: GIVEN_BUTTON });
  phone.setAirplaneMode(true);
  return phone;
}

test.each([
  ['given', 'medication_taken'],
  ['missed', 'medication_missed'],
  ['refused', 'medication_refused'],
])('one tap records a dose as %s', async (outcome, itemCode) => {
  const { owner, medicationId } = await createCircleWithLasix();
  await launchInCircle(owner);

  await pressButton(`Record Lasix · 8:00 AM as ${outcome}`);

  await waitForSavedRows(owner, [{ itemCode, medicationId }]);
});

test('a double tap records one dose', async () => {
  const { owner } = await createCircleWithLasix();
  await launchAndGoOffline(owner);
  const button = screen.getByRole('button', { name: GIVEN_BUTTON });

  fireEvent.press(button);
  fireEvent.press(button);

  expect(await screen.findByRole('button', { name: /^Lasix · 40 mg/ })).toHaveTextContent(/Given/);
  expect(screen.queryByText('Repeated')).toBeNull();
});

test('recording the rest of a time of day skips the dose that was given', async () => {
  const { owner, medicationId } = await createCircleWithLasix();
  await addMedication(owner, { name: 'Aspirin' });
  await addMedication(owner, { name: 'Metformin' });
  await giveDoseAsMaria(owner, medicationId);
  await launchInCircle(owner);

  await pressButton(/^Record the rest as given/);

  await waitForSavedRows(owner, [{ authorName: 'Anna' }, { authorName: 'Anna' }, { medicationId }]);
});

test('a collapsed time of day tells a given dose from a missed one', async () => {
  const { owner, medicationId } = await createCircleWithLasix();
  const aspirinId = await addMedication(owner, { name: 'Aspirin' });
  await giveDoseAsMaria(owner, medicationId);
  await saveRows(owner, { itemCode: 'medication_missed', medicationId: aspirinId });

  await launchInCircle(owner);

  expect(await screen.findByRole('button', { name: /^8:00 AM/ })).toHaveTextContent(
    /Missed: Aspirin\. Given: Lasix\./
  );
});

test('a dose from another phone appears with who and when', async () => {
  const { owner, medicationId } = await createCircleWithLasix();
  await saveRows(owner, { itemCode: 'cough' });
  await launchInCircle(owner);
  await screen.findByRole('button', { name: GIVEN_BUTTON });

  await giveDoseAsMaria(owner, medicationId);

  expect(await screen.findByText('8:05 AM · Maria')).toBeVisible();
  expect(screen.queryByRole('button', { name: GIVEN_BUTTON })).toBeNull();
});

describe('a second dose', () => {
  let owner;
  let medicationId;

  beforeEach(async () => {
    ({ owner, medicationId } = await createCircleWithLasix());
    await giveDoseAsMaria(owner, medicationId);
    await launchInCircle(owner);
    await pressButton(/^8:00 AM/);
    await pressButton(/^Lasix · 40 mg/);
  });

  test('warns with who and when', async () => {
    expect(await screen.findByText(MARIA_WARNING)).toBeVisible();
  });

  test('is saved despite the warning', async () => {
    await screen.findByText(MARIA_WARNING);

    await pressButton(GIVEN_BUTTON);

    await waitForSavedRows(owner, [{ authorName: 'Anna' }, { authorName: 'Maria' }]);
  });
});

describe('a second dose from Chat', () => {
  let owner;
  let medicationId;

  beforeEach(async () => {
    ({ owner, medicationId } = await createCircleWithLasix());
    await giveDoseAsMaria(owner, medicationId);
    await launchInCircle(owner, 'Chat');
    await sendMessage('Gave her the Lasix');
    await pressButton('Review and save');
  });

  test('warns in Review', async () => {
    expect(await screen.findByText(MARIA_WARNING)).toBeVisible();
  });

  test('is saved despite the warning', async () => {
    await screen.findByText(MARIA_WARNING);

    await pressButton(/^Save/);

    await waitForSavedRows(owner, [{ authorName: 'Anna', medicationId }, { authorName: 'Maria' }]);
  });
});

test('an as-needed dose answers no slot', async () => {
  const { owner } = await createCircleWithLasix();
  await addMedication(owner, { name: 'Tylenol', dailyTimes: [] });
  await launchInCircle(owner);

  await pressButton(/^As needed/);
  await pressButton('Record Tylenol as given');

  await waitForSavedRows(owner, [{ medicationName: 'Tylenol', scheduledAt: null }]);
});

test('offline, an empty slot says when the phone last synced', async () => {
  const { owner } = await createCircleWithLasix();

  await restartApp(await launchAndGoOffline(owner));

  expect(await screen.findByText(/^Not recorded · Last synced \d+:\d\d PM$/)).toBeVisible();
});

test('a dose recorded offline is still shown after a restart', async () => {
  const { owner } = await createCircleWithLasix();
  const phone = await launchAndGoOffline(owner);
  await pressButton(GIVEN_BUTTON);
  await screen.findByText('Lasix recorded as given');

  await restartApp(phone);

  expect(await screen.findByText(/PM · You · Waiting for connection$/)).toBeVisible();
});

test('a dose given offline and on another phone is flagged after the sync', async () => {
  const { owner, medicationId } = await createCircleWithLasix();
  const phone = await launchAndGoOffline(owner);
  await giveDoseAsMaria(owner, medicationId);
  await pressButton(GIVEN_BUTTON);

  phone.setAirplaneMode(false);

  await waitForSavedRows(owner, [{ authorName: 'Anna' }, { authorName: 'Maria' }]);
  expect(await screen.findByRole('button', { name: /You.*8:05 AM · Maria/ })).toHaveTextContent(
    /Repeated/
  );
});

test('a delivered dose stays in its slot when the schedule cannot be refetched', async () => {
  const { owner } = await createCircleWithLasix();
  const phone = await launchInCircle(owner);
  await screen.findByRole('button', { name: GIVEN_BUTTON });
  jest.spyOn(endpoints, 'getDoseSchedule').mockRejectedValue(new ApiError('network_error'));
  await pressButton(GIVEN_BUTTON);
  await screen.findByRole('heading', { name: 'Trends' });
  phone.setAirplaneMode(true);

  await restartApp(phone);

  expect(await screen.findByRole('button', { name: /^8:00 AM/ })).toHaveTextContent(/Given/);
});

test('a schedule that cannot be refetched warns that a dose may be missing', async () => {
  const { owner, medicationId } = await createCircleWithLasix();
  await launchInCircle(owner);
  await screen.findByRole('button', { name: GIVEN_BUTTON });
  jest.spyOn(endpoints, 'getDoseSchedule').mockRejectedValue(new ApiError('http_500', 500));

  await giveDoseAsMaria(owner, medicationId);

  expect(await screen.findByText(/Someone may have given a dose/)).toBeVisible();
});

test('a viewer sees a slot but cannot record it', async () => {
  const { owner } = await createCircleWithLasix();

  await launchInCircle(await addMember(owner, 'Dr. Patel', 'viewer'));

  expect(await screen.findByText('Lasix · 40 mg')).toBeVisible();
  expect(screen.queryByRole('button', { name: /^Record / })).toBeNull();
});
