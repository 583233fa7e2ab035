import { screen, waitFor } from '@testing-library/react-native';
import { v4 as createUuid } from 'uuid';

import { removeMember } from '@/services/api/endpoints/members';
import { createNote } from '@/services/api/endpoints/notes';

import { enterText, pressButton } from './support/interactions';
import { dumpStorage, launchInCircle } from './support/phone';
import { addMember, createOwner, saveRows, type Member } from './support/server';

let owner: Member;
let observationId: string;

beforeEach(async () => {
  owner = await createOwner();
  observationId = createUuid();
  await saveRows(owner, { id: observationId, itemCode: 'cough' });
});

async function openEntry(member: Member) {
  const phone = await launchInCircle(member, 'Records');
  await pressButton(/^Cough/);
  return phone;
}

async function submitNote(text: string) {
  await pressButton('Add a note');
  await enterText('Your note', text);
  await pressButton('Save note');
}

function postNote({ client, circleId }: Member, text: string) {
  return createNote(client, circleId, { id: createUuid(), observationId, text });
}

test('a viewer adds a note to an entry', async () => {
  await openEntry(await addMember(owner, 'Dr. Patel', 'viewer'));

  await submitNote('Any fever with it?');

  expect(await screen.findByText('Any fever with it?')).toBeVisible();
});

test('another member’s note appears without a refresh', async () => {
  const viewer = await addMember(owner, 'Dr. Patel', 'viewer');
  await openEntry(owner);
  await screen.findByText(/^No notes yet/);

  await postNote(viewer, 'Any fever with it?');

  expect(await screen.findByText('Any fever with it?')).toBeVisible();
});

test('a note on a concern appears on the dashboard without a refresh', async () => {
  const viewer = await addMember(owner, 'Dr. Patel', 'viewer');
  observationId = (await saveRows(owner, { itemCode: 'fall' })).observations[0]!.id;
  await launchInCircle(owner);
  await screen.findByText('Fall');

  await postNote(viewer, 'Get an X-ray');

  expect(await screen.findByText('Dr. Patel wrote: “Get an X-ray”')).toBeVisible();
});

test('a note that failed to send is still there when the sheet reopens', async () => {
  const phone = await openEntry(owner);
  phone.setAirplaneMode(true);
  await submitNote('Worse at night');
  await screen.findAllByText('You’re offline. This needs a connection.');

  await pressButton('Close');
  await pressButton('Add a note');

  expect(screen.getByLabelText('Your note')).toHaveDisplayValue('Worse at night');
});

test('a removal from the circle deletes an unsent note from the phone', async () => {
  const viewer = await addMember(owner, 'Dr. Patel', 'viewer');
  const phone = await openEntry(viewer);
  await pressButton('Add a note');
  await enterText('Your note', 'Worse at night');
  await waitFor(async () => expect(await dumpStorage(phone)).toContain('Worse at night'));

  await removeMember(owner.client, owner.circleId, viewer.session.user.id);

  await waitFor(async () => expect(await dumpStorage(phone)).not.toContain('Worse at night'));
});

test.each([
  { name: 'blank', text: '  ', expected: 'Write your note first.' },
  { name: 'long', text: 'a'.repeat(2_005), expected: 'That’s 5 characters too long.' },
])('a $name note is refused beside its field', async ({ text, expected }) => {
  await openEntry(owner);

  await submitNote(text);

  expect(await screen.findByText(expected)).toBeVisible();
});

test('an author deletes their note after confirming', async () => {
  await postNote(owner, 'Wrong entry');
  await openEntry(owner);

  await pressButton(/^Delete note by/);
  await pressButton('Delete note');

  expect(await screen.findByText(/^No notes yet/)).toBeVisible();
});
