import { act, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { AppState, RefreshControl } from 'react-native';

import { createCircle } from '@/services/api/endpoints/circles';
import { resolveConcerns } from '@/services/api/endpoints/concerns';
import * as endpoints from '@/services/api/endpoints/dashboard';
import { createNote } from '@/services/api/endpoints/notes';
import { ApiError } from '@/services/api/errors';

import { enterReading, sendMessage } from './support/flows';
import { openTab, pressButton } from './support/interactions';
import { dumpStorage, launchInCircle, restartApp, type Phone } from './support/phone';
import { addMember, createOwner, saveRows } from './support/server';

const WEIGHT_ROW = { itemCode: 'weight', valueNumber: 71 };
const DAY_MS = 24 * 60 * 60 * 1000;
const TIMER_APIS: FakeableAPI[] = [
  'cancelAnimationFrame',
  'clearImmediate',
  'clearInterval',
  'clearTimeout',
  'nextTick',
  'performance',
  'queueMicrotask',
  'requestAnimationFrame',
  'setImmediate',
  'setInterval',
  'setTimeout',
];

afterEach(() => jest.spyOn(endpoints, 'getDashboard').mockRestore());

async function launchWithWeight() {
  const owner = await createOwner();
  await saveRows(owner, WEIGHT_ROW);
  const phone = await launchInCircle(owner);
  await screen.findByText('71.0 kg');
  return { owner, phone };
}

async function launchWithEntriesFromMaria() {
  const owner = await createOwner();
  const maria = await addMember(owner, 'Maria', 'contributor');
  await launchInCircle(owner);
  await screen.findByText(/No observations yet/);
  await saveRows(maria, WEIGHT_ROW, { itemCode: 'lunch', valueNumber: 50 });
}

test('the empty dashboard opens Chat', async () => {
  await launchInCircle(await createOwner());
  await screen.findByText('No observations yet, tell the app about today');

  await pressButton('Describe today');

  expect(await screen.findByLabelText('Message')).toBeVisible();
});

test('the card that names what is not logged yet opens Chat', async () => {
  await launchWithWeight();

  await pressButton(/Not logged yet: breathing, swelling/);

  expect(await screen.findByLabelText('Message')).toBeVisible();
});

test('a viewer is led to Records instead of being asked about the day', async () => {
  const owner = await createOwner();
  await saveRows(owner, WEIGHT_ROW);
  await launchInCircle(await addMember(owner, 'Dr. Patel', 'viewer'));

  await pressButton(/Ruth’s day so far/);

  expect(await screen.findByText('Weight · 71.0 kg')).toBeVisible();
});

test('the author is reminded of a message that is not saved', async () => {
  await launchInCircle(await createOwner(), 'Chat');
  await sendMessage('Weight 71.4 kg');

  await openTab('Dashboard');

  expect(await screen.findByText('1 message not saved yet')).toBeVisible();
});

test('today’s counts follow what another member saves', async () => {
  await launchWithEntriesFromMaria();

  expect(await screen.findByRole('button', { name: 'Meals, 1 entry' })).toBeVisible();
});

test('the handoff lists what others logged', async () => {
  await launchWithEntriesFromMaria();

  await pressButton(/2 entries from Maria/);

  expect(await screen.findByText('Weight · 71.0 kg')).toBeVisible();
});

test('the handoff lists an open concern before a newer resolved one', async () => {
  const owner = await createOwner();
  const maria = await addMember(owner, 'Maria', 'contributor');
  await saveRows(maria, { itemCode: 'chest_pain' });
  const { concerns } = await saveRows(maria, { itemCode: 'fall' });
  await resolveConcerns(maria.client, maria.circleId, { concernIds: [concerns[0]!.id] });
  await launchInCircle(owner);

  await pressButton(/Since you last looked/);

  await screen.findByRole('heading', { name: 'Concerns' });
  expect(screen.getAllByRole('button', { name: /^(Chest pain|Fall)/ })[0]).toHaveTextContent(
    /Chest pain/
  );
});

test('a note in the handoff opens its entry', async () => {
  const owner = await createOwner();
  const doctor = await addMember(owner, 'Dr. Patel', 'viewer');
  const { observations } = await saveRows(owner, WEIGHT_ROW);
  const note = { id: randomUUID(), observationId: observations[0]!.id, text: 'Weigh her daily' };
  await createNote(doctor.client, doctor.circleId, note);
  await launchInCircle(owner);
  await pressButton(/1 note/);

  await pressButton(/Dr. Patel · Weight/);

  expect(await screen.findByText('Weigh her daily')).toBeVisible();
});

test('leaving the handoff marks it seen', async () => {
  await launchWithEntriesFromMaria();
  await pressButton(/Since you last looked/);
  await screen.findByText('Weight · 71.0 kg');

  await pressButton('Back');

  await screen.findByText('How is Ruth today?');
  await waitFor(() => expect(screen.queryAllByText('Since you last looked').length).toBe(0));
});

test('pulling down loads a change that no event announced', async () => {
  const { owner } = await launchWithWeight();
  await owner.client.patch('/me', { unitSystem: 'us' });

  await act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

  expect(await screen.findByText('156.5 lb')).toBeVisible();
});

test('the pull indicator is on in the render that follows the pull', async () => {
  await launchWithWeight();

  act(() => void screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

  expect(screen.UNSAFE_getByType(RefreshControl).props.refreshing).toBe(true);
});

test('a dashboard that cannot be refetched says how old it is', async () => {
  const { owner } = await launchWithWeight();
  jest.spyOn(endpoints, 'getDashboard').mockRejectedValue(new ApiError('http_500', 500));

  await saveRows(owner, { itemCode: 'chest_pain' });

  expect(await screen.findByText(/^Last updated: /)).toBeVisible();
});

test('an entry saved offline is named as not sent', async () => {
  const phone = await launchInCircle(await createOwner(), 'Records');
  await enterReading('Blood sugar', '110');
  phone.setAirplaneMode(true);
  await pressButton('Save all');

  await openTab('Dashboard');

  expect(await screen.findByText('1 entry not sent yet')).toBeVisible();
});

describe('after an offline start, a circle that was never opened', () => {
  beforeEach(async () => {
    const owner = await createOwner();
    const walter = { personName: 'Walter', timeZone: 'UTC', conditions: [] };
    const { id: circleId } = await createCircle(owner.client, walter);
    await saveRows({ ...owner, circleId }, WEIGHT_ROW);
    await addMember({ ...owner, circleId }, 'Maria', 'contributor');
    const phone = await launchInCircle(owner);
    await waitFor(async () => expect(await dumpStorage(phone)).toContain('71.0 kg'));
    await waitFor(async () => expect(await dumpStorage(phone)).toContain('Maria'));
    phone.setAirplaneMode(true);
    await restartApp(phone);
    await pressButton(/witch circle/);
    await pressButton(/^Walter/);
  });

  test('shows its dashboard', async () => {
    expect(await screen.findByText('71.0 kg')).toBeVisible();
  });

  test('shows its members', async () => {
    await openTab('Circle');

    expect(await screen.findByText('Maria')).toBeVisible();
  });
});

describe('with a server that never responds', () => {
  const server = createServer();
  beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
  afterAll(() => server.close().closeAllConnections());

  test('a restart shows the cached dashboard', async () => {
    const { phone } = await launchWithWeight();
    const { port } = server.address() as AddressInfo;

    await restartApp({ ...phone, apiUrl: `http://127.0.0.1:${port}` });

    expect(await screen.findByText('71.0 kg')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Physical, 1 entry' })).toBeVisible();
  });
});

describe('offline on the next day', () => {
  let phone: Phone;

  beforeEach(async () => {
    jest.mocked(AppState.addEventListener).mockClear();
    ({ phone } = await launchWithWeight());
    phone.setAirplaneMode(true);
    jest.useFakeTimers({ now: Date.now() + DAY_MS, doNotFake: TIMER_APIS });
  });

  afterEach(() => jest.useRealTimers());

  test('a restart presents the cached day as yesterday', async () => {
    await restartApp(phone);

    expect(await screen.findByText(/^Last updated: Yesterday/)).toBeVisible();
    expect(screen.getByRole('heading', { name: 'Yesterday' })).toBeVisible();
  });

  test('nothing is still called today when the app returns to the foreground', async () => {
    const subscriptions = jest.mocked(AppState.addEventListener).mock.calls;

    await act(async () => subscriptions.forEach(([, listener]) => listener('active')));

    expect(screen.queryAllByText(/^Today|Not logged yet/).length).toBe(0);
  });
});
