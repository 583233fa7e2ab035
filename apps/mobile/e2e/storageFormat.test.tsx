import { screen, waitFor } from '@testing-library/react-native';
import { readdirSync, readFileSync } from 'node:fs';

import { listMessages } from '@/services/api/endpoints/messages';

import { openTab, pressButton } from './support/interactions';
import { createPhone, launchApp } from './support/phone';
import { createOwner, listSavedRows } from './support/server';

// Each file is the storage of a phone on one release. Add a file for a new format, and edit none.
const FIXTURE_DIRECTORY = `${__dirname}/fixtures`;

describe.each(readdirSync(FIXTURE_DIRECTORY))('%s', (fileName) => {
  /** The stored preferences open the circle. */
  async function launchOffline() {
    const owner = await createOwner();
    const phone = await createPhone();
    const json = readFileSync(`${FIXTURE_DIRECTORY}/${fileName}`, 'utf8')
      .replaceAll('<circleId>', owner.circleId)
      .replaceAll('<userId>', owner.session.user.id);
    for (const [key, value] of Object.entries(JSON.parse(json))) {
      await phone.storage.setItem(key, value);
    }
    await phone.keychain.writeSecret(JSON.stringify(owner.session));
    phone.setAirplaneMode(true);
    await launchApp(phone);
    return { owner, phone };
  }

  test('the cached dashboard opens', async () => {
    await launchOffline();

    expect(await screen.findAllByText(/38\.6/)).not.toHaveLength(0);
  });

  test('the cached record opens', async () => {
    await launchOffline();

    await openTab('Records');

    expect(await screen.findByText('Temperature · 38.6 °C')).toBeVisible();
  });

  test('typed text is restored', async () => {
    await launchOffline();

    await openTab('Chat');

    expect(await screen.findByLabelText('Message')).toHaveDisplayValue('She slept');
  });

  test('edits in Review are restored', async () => {
    await launchOffline();

    await openTab('Chat');
    await pressButton('Review and save');

    expect(await screen.findByText('Weight · 70.2 kg')).toBeVisible();
  });

  test('the outbox is delivered', async () => {
    const { owner, phone } = await launchOffline();

    phone.setAirplaneMode(false);

    await waitFor(async () => {
      const { items } = await listMessages(owner.client, owner.circleId, { limit: 2 });
      expect(items.map(({ text }) => text)).toContain('She ate all her lunch');
      expect(await listSavedRows(owner)).toMatchObject([
        { itemCode: 'heart_rate', valueNumber: 72 },
      ]);
    });
  });
});
