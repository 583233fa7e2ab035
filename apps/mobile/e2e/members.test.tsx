import { screen, waitFor } from '@testing-library/react-native';

import { listCircles } from '@/services/api/endpoints/circles';
import { removeMember, updateMember } from '@/services/api/endpoints/members';

import { pressButton, pressControl } from './support/interactions';
import { dumpStorage, launchInCircle } from './support/phone';
import { addMember, createOwner, saveRows, type Member } from './support/server';

let owner: Member;

beforeEach(async () => {
  owner = await createOwner();
});

describe('with one sensitive entry', () => {
  const SENSITIVE_TEXT = 'after the phone call';

  beforeEach(() =>
    saveRows(
      owner,
      { itemCode: 'cough' },
      { itemCode: 'confusion', valueText: SENSITIVE_TEXT, sensitive: true }
    )
  );

  test('the owner sees it', async () => {
    await launchInCircle(owner, 'Records');

    expect(await screen.findByRole('button', { name: /^Confusion/ })).toBeVisible();
  });

  test('a viewer without access does not see it', async () => {
    await launchInCircle(await addMember(owner, 'Dr. Patel', 'viewer'), 'Records');

    expect(await screen.findByRole('button', { name: /^Cough/ })).toBeVisible();
    expect(screen.queryByText(/Confusion/)).toBeNull();
  });

  test('losing access deletes it from the phone', async () => {
    const viewer = await addMember(owner, 'Dr. Patel', 'viewer', true);
    const phone = await launchInCircle(viewer, 'Records');
    await waitFor(async () => expect(await dumpStorage(phone)).toContain(SENSITIVE_TEXT));

    const userId = viewer.session.user.id;
    await updateMember(owner.client, owner.circleId, { userId, sensitiveAccess: false });

    await waitFor(async () => expect(await dumpStorage(phone)).not.toContain(SENSITIVE_TEXT));
  });

  test('a removal deletes the whole circle from the phone', async () => {
    const viewer = await addMember(owner, 'Dr. Patel', 'viewer', true);
    const phone = await launchInCircle(viewer, 'Records');
    await waitFor(async () => expect(await dumpStorage(phone)).toContain(SENSITIVE_TEXT));

    await removeMember(owner.client, owner.circleId, viewer.session.user.id);

    expect(await screen.findByText('You’re no longer in this circle')).toBeVisible();
    expect(await dumpStorage(phone)).not.toMatch(/Ruth|Anna|cough|confusion/i);
  });
});

test('a new member appears without a refresh', async () => {
  await launchInCircle(owner, 'Circle');
  await screen.findByText('Anna (you)');

  await addMember(owner, 'Daniel', 'contributor', true);

  expect(await screen.findByText('Contributor · sees sensitive')).toBeVisible();
});

describe('with a contributor', () => {
  let contributor: Member;

  beforeEach(async () => {
    contributor = await addMember(owner, 'Maria', 'contributor');
  });

  test('the owner changes their role and access', async () => {
    await launchInCircle(owner, 'Circle');
    await pressButton(/^Maria/);
    await pressControl('radio', /^Viewer/);
    await pressControl('switch', 'Can see sensitive entries');

    await pressButton('Save');

    await screen.findByText('Maria’s access is updated');
    expect(await listCircles(contributor.client)).toMatchObject([
      { role: 'viewer', sensitiveAccess: true },
    ]);
  });

  test('the owner removes them', async () => {
    await launchInCircle(owner, 'Circle');
    await pressButton(/^Maria/);

    await pressButton('Remove from circle');
    await pressButton('Remove');

    await screen.findByText('Ruth’s circle');
    expect(await listCircles(contributor.client)).toEqual([]);
  });

  test('removing them offline says that it needs a connection', async () => {
    const phone = await launchInCircle(owner, 'Circle');
    await pressButton(/^Maria/);
    phone.setAirplaneMode(true);

    await pressButton('Remove from circle');
    await pressButton('Remove');

    const [toast] = await screen.findAllByText('You’re offline. This needs a connection.');
    expect(toast).toBeVisible();
  });

  test('the owner can leave after transferring ownership to them', async () => {
    await launchInCircle(owner, 'Circle');
    await pressButton(/^Maria/);
    await pressButton('Make Maria the owner');
    await pressButton('Transfer ownership');

    await pressButton('Leave this circle');
    await pressButton('Leave');

    expect(await screen.findByText('Who are you caring for?')).toBeVisible();
    expect(await listCircles(contributor.client)).toMatchObject([{ role: 'owner' }]);
  });

  test('deleting the circle deletes it for them too', async () => {
    await launchInCircle(owner, 'Circle');
    await pressButton('Delete this circle');

    await pressButton('Delete Ruth’s circle');
    await pressButton('Delete for good');

    expect(await screen.findByText('Who are you caring for?')).toBeVisible();
    expect(await listCircles(contributor.client)).toEqual([]);
  });
});
