import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { pressButton, pressControl } from './support/interactions';
import { launchInCircle, restartApp } from './support/phone';
import { createOwner, getTimestampDaysAgo, saveRows } from './support/server';

function buildGlucoseRow(valueNumber: number, daysAgo = 0) {
  return { itemCode: 'blood_glucose', valueNumber, observedAt: getTimestampDaysAgo(daysAgo) };
}

async function launchWithRows(...rows: Parameters<typeof saveRows>[1][]) {
  const owner = await createOwner();
  await saveRows(owner, ...rows);
  return launchInCircle(owner);
}

function waitForGlucosePoints(expectedCount: number) {
  return waitFor(() =>
    expect(screen.queryAllByTestId('blood_glucose-point').length).toBe(expectedCount)
  );
}

function findChart(title: string) {
  return screen.findByRole('adjustable', { name: `${title} by day` });
}

test('switching from 7 to 30 days redraws the chart with 30 daily points', async () => {
  await launchWithRows(...Array.from({ length: 30 }, (_, day) => buildGlucoseRow(100 + day, day)));
  await waitForGlucosePoints(7);

  await pressControl('radio', '30 days');

  await waitForGlucosePoints(30);
});

test('the selected range survives a restart', async () => {
  const phone = await launchWithRows(buildGlucoseRow(100));
  await pressControl('radio', '90 days');

  await restartApp(phone);

  expect(await screen.findByRole('radio', { name: '90 days' })).toBeChecked();
});

test('switching the range offline says which range the charts still show', async () => {
  const phone = await launchWithRows(buildGlucoseRow(100));
  await waitForGlucosePoints(1);
  phone.setAirplaneMode(true);

  await pressControl('radio', '30 days');

  expect(await screen.findByText(/couldn’t load 30 days.*still show 7/)).toBeVisible();
});

test('a screen reader gets the summary and the extreme values of a chart', async () => {
  await launchWithRows(buildGlucoseRow(55, 2), buildGlucoseRow(185, 2), buildGlucoseRow(110));

  const name =
    'Blood sugar, 110 mg/dL, Today. Below the lower limit on 1 day. ' +
    'Lowest 55, highest 185 mg/dL. Limits 70 to 300 mg/dL.';
  expect(await screen.findByRole('button', { name })).toBeVisible();
});

test('a screen reader steps over a gap to the previous logged day', async () => {
  await launchWithRows(buildGlucoseRow(55, 2), buildGlucoseRow(185, 2), buildGlucoseRow(110));
  const chart = await findChart('Blood sugar');

  await fireEventAsync(chart, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });

  expect(chart).toHaveAccessibilityValue({
    text: /: average 120 mg\/dL, 55 to 185, outside the limits$/,
  });
});

test('each kind of chart words the value of a day as a caregiver would', async () => {
  const observedAt = getTimestampDaysAgo(0);
  await launchWithRows(
    { itemCode: 'blood_pressure_systolic', valueNumber: 132, observedAt },
    { itemCode: 'blood_pressure_diastolic', valueNumber: 78, observedAt },
    { itemCode: 'blood_glucose', valueText: 'LO' },
    { itemCode: 'weight', valueNumber: 71 },
    { itemCode: 'fluid_intake', valueNumber: 1200 },
    { itemCode: 'bathing', adlLevel: 'extensive' },
    { itemCode: 'cough', severity: 'none' }
  );

  const charts = await screen.findAllByRole('adjustable');

  expect(charts.map((chart) => chart.props['aria-valuetext']).sort()).toEqual([
    'Today: 1,200 ml',
    'Today: 132/78 mmHg',
    'Today: 71.0 kg',
    'Today: A lot of help',
    'Today: meter showed LO, outside the limits',
    'Today: no symptoms',
  ]);
});

test('pressing a chart opens Records filtered to its category', async () => {
  await launchWithRows(buildGlucoseRow(100), { itemCode: 'fluid_intake', valueNumber: 240 });

  await pressButton(/^Fluids, 240 ml/);

  expect(await screen.findByText('Fluids · 240 ml')).toBeVisible();
  expect(screen.queryByText('Blood sugar · 100 mg/dL')).toBeNull();
});
