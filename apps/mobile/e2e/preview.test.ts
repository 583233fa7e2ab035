import { execFileSync, spawn } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { chromium } from 'playwright-core';

import { findFreePort, stopProcess, waitForUrl } from './support/processes';
import { API_URL, createAccount, PASSWORD } from './support/server';

const outputDirectory = mkdtempSync(`${tmpdir()}/kithnote-preview-`);
let previewProcess;
let previewUrl;
let browser;

beforeAll(async () => {
  const port = await findFreePort();
  previewUrl = `http://127.0.0.1:${port}`;
  const viteArguments = ['dev/preview', '--outDir', outputDirectory];
  execFileSync('vite', ['build', ...viteArguments, '--logLevel', 'error'], {
    env: { ...process.env, VITE_API_URL: API_URL },
  });
  previewProcess = spawn('vite', ['preview', ...viteArguments, '--port', port], {
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  await waitForUrl(previewUrl, previewProcess);
  const { CHROMIUM_PATH = execFileSync('which', ['chromium']).toString().trim() } = process.env;
  browser = await chromium.launch({ executablePath: CHROMIUM_PATH });
});

afterAll(async () => {
  await stopProcess(previewProcess);
  await browser.close();
  rmSync(outputDirectory, { recursive: true });
});

test('the preview takes a message through Review into Records', async () => {
  const { email } = await createAccount('Anna');
  const page = await browser.newPage({ viewport: { width: 390, height: 844 } });
  const pressButton = (name) => page.getByRole('button', { name, exact: true }).click();
  const enterText = (name, text) => page.getByLabel(name, { exact: true }).fill(text);

  await page.goto(previewUrl, { timeout: 90_000 });
  await enterText('Email', email);
  await enterText('Password', PASSWORD);
  await pressButton('Continue');
  await pressButton('Create a circle');
  await enterText('Their name', 'Ruth');
  await pressButton('Save');
  await page.getByRole('tab', { name: 'Chat' }).click();
  await enterText('Message', 'She ate half her oatmeal, weight 71.4 kg');
  await pressButton('Send');
  await pressButton('Review and save');
  await pressButton(/^Weight/);
  await enterText('Reading', '71.0');
  await pressButton('Save all');
  await page.getByRole('tab', { name: 'Records' }).click();

  const weightRow = page.getByRole('button', { name: /^Weight ·/ });
  expect(await weightRow.textContent()).toContain('Weight · 71.0 kg');
});
