import { screen } from '@testing-library/react-native';

import { createCircle } from '@/services/api/endpoints/circles';

import { enterText, pressButton, pressControl } from './support/interactions';
import { createPhone, launchApp, launchInCircle, restartApp } from './support/phone';
import { createAccount, createOwner, saveRows } from './support/server';

test('creating a first circle opens its empty dashboard', async () => {
  await launchApp(await createPhone(await createAccount('Anna')));

  await pressButton('Create a circle');
  await enterText('Their name', 'Ruth');
  await pressControl('checkbox', 'Heart failure');
  await pressButton('Save');

  expect(await screen.findByText(/No observations yet/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Ruth, switch circle' })).toHaveTextContent(
    /Heart failure/
  );
});

test('the list shows the role and the day of the last entry', async () => {
  const owner = await createOwner();
  await saveRows(owner, { itemCode: 'cough' });

  await launchApp(await createPhone(owner));

  expect(await screen.findByText('Owner · Last entry: Today')).toBeVisible();
});

test('the app reopens the circle that the user switched to', async () => {
  const owner = await createOwner();
  await createCircle(owner.client, { personName: 'Walter', timeZone: 'UTC', conditions: [] });
  const phone = await launchInCircle(owner);
  await pressButton('Ruth, switch circle');
  await pressButton(/^Walter/);

  await restartApp(phone);

  expect(await screen.findByRole('button', { name: 'Walter, switch circle' })).toBeVisible();
});

test('leaving an edited form asks first', async () => {
  await launchApp(await createPhone(await createAccount('Anna')));
  await pressButton('Create a circle');
  await enterText('Their name', 'Ruth');

  await pressButton('Back');

  expect(await screen.findByText('Leave without saving?')).toBeVisible();
});
