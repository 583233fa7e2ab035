import { act, screen, waitFor } from '@testing-library/react-native';

import * as exportEndpoints from '@/services/api/endpoints/exports';

import { enterText, openTab, pressButton, pressControl } from './support/interactions';
import { launchInCircle, restartApp, type Phone } from './support/phone';
import { addMember, createOwner, saveRows, type Member } from './support/server';

async function openVisitSummary(member: Member) {
  const phone = await launchInCircle(member, 'Circle');
  await pressButton(/Summary for a visit/);
  return phone;
}

async function waitForSharedFile({ sharing }: Phone) {
  await waitFor(() => expect(sharing.getSharedFiles()).toHaveLength(1));
  const file = sharing.getSharedFiles()[0]!;
  return { ...file, text: Buffer.from(file.bytes).toString() };
}

async function createOwnerWithEntries() {
  const owner = await createOwner();
  await saveRows(
    owner,
    { itemCode: 'lunch', valueText: 'Purée' },
    { itemCode: 'rash', sensitive: true }
  );
  return owner;
}

test('the summary reaches the share sheet as a complete PDF', async () => {
  const phone = await openVisitSummary(await createOwnerWithEntries());

  await pressButton('Share PDF');

  const file = await waitForSharedFile(phone);
  expect(file.name).toMatch(/^Visit summary \d{4}-\d\d-\d\d\.pdf$/);
  expect(file.text).toMatch(/^%PDF-.*%%EOF\s*$/s);
});

test('the summary is requested with the chosen period and questions', async () => {
  const createVisitSummary = jest.spyOn(exportEndpoints, 'createVisitSummary');
  const phone = await openVisitSummary(await createOwner());
  await pressControl('radio', '90 days');
  await enterText('Question 1', 'Less salt?');
  await pressButton('Add a question');
  await enterText('Question 2', 'Can she fly?');

  await pressButton('Share PDF');

  await waitForSharedFile(phone);
  expect(createVisitSummary.mock.lastCall?.[2]).toEqual({
    rangeDays: 90,
    includeSensitive: false,
    questions: ['Less salt?', 'Can she fly?'],
  });
});

test('questions survive a restart', async () => {
  const phone = await openVisitSummary(await createOwner());
  await enterText('Question 1', 'Less salt?');

  await restartApp(phone);
  await openTab('Circle');
  await pressButton(/Summary for a visit/);

  expect(await screen.findByLabelText('Question 1')).toHaveDisplayValue('Less salt?');
});

test('the spreadsheet leaves sensitive entries out by default', async () => {
  const phone = await openVisitSummary(await createOwnerWithEntries());

  await pressButton(/Spreadsheet/);

  const { text } = await waitForSharedFile(phone);
  expect(text).toContain('Purée');
  expect(text).not.toContain('Rash');
});

test('the switch adds sensitive entries to the health record file', async () => {
  const phone = await openVisitSummary(await createOwnerWithEntries());

  await pressControl('switch', 'Include sensitive entries');
  await pressButton(/Health record file/);

  expect((await waitForSharedFile(phone)).text).toContain('"text":"Rash"');
});

test('a viewer without sensitive access gets a notice instead of the switch', async () => {
  await openVisitSummary(await addMember(await createOwner(), 'Dr. Patel', 'viewer'));

  expect(await screen.findByText('Sensitive entries, if any, are not included.')).toBeVisible();
  expect(screen.queryByRole('switch')).toBeNull();
});

test('sharing offline says that it needs a connection', async () => {
  const phone = await openVisitSummary(await createOwner());
  act(() => phone.setAirplaneMode(true));

  await pressButton('Share PDF');

  expect(await screen.findByText('You’re offline. This needs a connection.')).toBeVisible();
});
