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

/** Returns the text of the saved weight. It fails at a control that does not fit on the screen. */
async function recordWeight(page) {
  const { email } = await createAccount('Anna');
  const enterText = (name, text) => page.getByLabel(name, { exact: true }).fill(text);

  async function pressControl(name, role = 'button') {
    const control = page.getByRole(role, { name, exact: true });
    await control.click({ trial: true });
    const { x, width } = await control.boundingBox();
    expect(x).toBeGreaterThanOrEqual(0);
    expect(x + width).toBeLessThanOrEqual(page.viewportSize().width);
    await control.click();
  }

  await enterText('Email', email);
  await enterText('Password', PASSWORD);
  await pressControl('Continue');
  await pressControl('Create a circle');
  await enterText('Their name', 'Ruth');
  await pressControl('Save');
  await pressControl('Chat', 'tab');
  await enterText('Message', 'She ate half her oatmeal, weight 71.4 kg');
  await pressControl('Send');
  await pressControl('Review and save');
  await pressControl(/^Weight/);
  await enterText('Reading', '71.0');
  await pressControl('Sensitive', 'switch');
  await pressControl('Save all');
  await pressControl('Records', 'tab');
  return page.getByRole('button', { name: /^Weight ·/ }).textContent();
}

async function openPreview(viewport) {
  const page = await browser.newPage({ viewport });
  await page.goto(previewUrl, { timeout: 90_000 });
  return page;
}

test('the preview takes a message through Review into Records', async () => {
  const page = await openPreview({ width: 390, height: 844 });

  expect(await recordWeight(page)).toMatch(/Weight · 71\.0\skg/);
});

test('every step is reachable with text at 200% on a small phone', async () => {
  // A browser reports no font scale, so the width alone must select the layout for large text.
  const page = await openPreview({ width: 288, height: 640 });
  await page.addStyleTag({ content: '[style*="Inter-"], input, textarea { zoom: 2; }' });

  expect(await recordWeight(page)).toMatch(/Weight · 71\.0\skg/);
});
