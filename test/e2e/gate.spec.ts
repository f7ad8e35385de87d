import { readdirSync } from 'node:fs';
import { parse } from 'node:path';

import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import {
  enterGateAnswer,
  openSettings,
  passGate,
  readGateSum,
  startWithReader,
  tapButton,
  tapTab,
} from './support/navigation';
import { setPageVisibility } from './support/visibility';

const ADULT_PATHS = readdirSync('src/app/settings')
  .map((fileName) => `/settings/${parse(fileName).name}`)
  .filter((path) => !path.endsWith('_layout'));

async function expectOnlyGate(page: Page) {
  await expect(page.getByRole('heading')).toHaveText(['For grown-ups']);
}

test('every adult route shows the gate on a direct link and after a reload', async ({ page }) => {
  for (const path of ADULT_PATHS) {
    await page.goto(path);
    await expectOnlyGate(page);
    await passGate(page);
    await page.reload();
    await expectOnlyGate(page);
  }
});

test('a wrong answer gives a new sum', async ({ page }) => {
  await page.goto('/settings/profile');
  const firstSum = await readGateSum(page);
  await enterGateAnswer(page, firstSum + 1);
  await expect(page.getByText('That was not right')).toBeVisible();
  await enterGateAnswer(page, firstSum);
  await expectOnlyGate(page);
});

test('the gate takes its answer from a hardware keyboard', async ({ page }) => {
  await page.goto('/settings/profile');
  await page.keyboard.type(`${await readGateSum(page)}\n`);
  await expect(page.getByLabel('Name')).toBeVisible();
});

test('the gate locks on leaving the adult area, and Close returns to the reader', async ({
  page,
}) => {
  await startWithReader(page);
  await openSettings(page);
  await tapTab(page, 'Words');
  await tapTab(page, 'Settings');
  await expectOnlyGate(page);
  await tapButton(page, 'Close');
  await expect(page.getByRole('heading', { name: 'Hello, Mia' })).toBeVisible();
});

test('the gate locks on backgrounding and keeps unsaved input', async ({ page }) => {
  await page.goto('/settings/profile');
  await passGate(page);
  await page.getByLabel('Name').fill('Mia');
  await setPageVisibility(page, 'hidden');
  await setPageVisibility(page, 'visible');
  await expectOnlyGate(page);
  await passGate(page);
  await expect(page.getByLabel('Name')).toHaveValue('Mia');
});

test('the gate locks 10 minutes after the last touch', async ({ page }) => {
  await page.clock.install();
  await startWithReader(page);
  await openSettings(page);
  await page.clock.fastForward('09:00');
  await page.getByRole('heading', { name: 'Settings' }).tap();
  await page.clock.fastForward('09:00');
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  await page.clock.fastForward('01:01');
  await expectOnlyGate(page);
});

test('locking the gate cancels an open deletion prompt', async ({ page }) => {
  await startWithReader(page);
  await openSettings(page);
  await tapButton(page, 'Mia');
  await tapButton(page, 'Delete profile');
  await expect(page.getByRole('dialog')).toBeVisible();
  await setPageVisibility(page, 'hidden');
  await expectOnlyGate(page);
});
