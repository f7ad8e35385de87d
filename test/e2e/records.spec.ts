import type { Page } from '@playwright/test';

import { isQuarantineKey } from '../../src/lib/store/storageKeys';
import { addTestProfile } from '../support/addTestProfile';
import { expectNoAxeViolations } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { getButton, passGate, tapButton, tapDialogButton } from './support/navigation';
import { readRecords, seedRecords } from './support/storage';

async function enterNewProfile(page: Page, name: string) {
  await page.goto('/');
  await tapButton(page, 'Add');
  await passGate(page);
  await page.getByLabel('Name').fill(name);
}

test('a corrupt record is kept and reported, and the other readers still open', async ({
  page,
}) => {
  const corruptText = await seedRecords(page, ({ database, values }) => {
    for (const name of ['Mia', 'Omar']) addTestProfile(database, { name });
    return values.set('profiles', values.get('profiles')!.replace('"Omar"', '7')).get('profiles');
  });
  await page.goto('/');
  await expect(page.getByRole('dialog')).toContainText('Some saved records could not be read');
  await expectNoAxeViolations(page);
  await tapDialogButton(page, 'OK');

  await expect(getButton(page, 'Mia')).toBeVisible();
  const { values } = await readRecords(page);
  expect(values.get([...values.keys()].find(isQuarantineKey)!)).toBe(corruptText);
});

test('records from a newer version are reported and never overwritten', async ({ page }) => {
  const newerText = JSON.stringify({ state: { value: [] }, version: 99 });
  await seedRecords(page, ({ database, values }) => {
    addTestProfile(database);
    values.set('settings', newerText);
  });
  await page.goto('/settings/profile');
  await passGate(page);
  await expect(page.getByRole('dialog')).toContainText('Wordsill needs an update');
  await tapDialogButton(page, 'OK');

  await tapButton(page, 'Close');
  await expect(getButton(page, 'Mia')).toBeVisible();
  expect((await readRecords(page)).values.get('settings')).toBe(newerText);
});

test('full storage is reported, loses nothing, and the save works once there is space', async ({
  page,
}) => {
  await seedRecords(page, ({ database }) => addTestProfile(database));
  await enterNewProfile(page, 'Omar');
  await page.evaluate(() => {
    for (let length = 2 ** 23; length >= 1; length /= 2) {
      try {
        localStorage.filler = (localStorage.filler ?? '') + 'x'.repeat(length);
      } catch {
        // Try half the length.
      }
    }
  });
  await tapButton(page, 'Save');
  await expect(page.getByRole('dialog')).toContainText('The storage on this device is full');
  await tapDialogButton(page, 'OK');

  await page.evaluate(() => localStorage.removeItem('filler'));
  await tapButton(page, 'Save');
  await expect(page.getByRole('button')).toHaveText([/Mia/, /Omar/, /Add/]);
});

test("two tabs keep and show each other's records", async ({ page, context }) => {
  const tabs = [page, await context.newPage()];
  await enterNewProfile(tabs[0], 'Mia');
  await enterNewProfile(tabs[1], 'Omar');
  for (const tab of tabs) {
    await tab.bringToFront();
    await tapButton(tab, 'Save');
  }
  for (const tab of tabs) await expect(tab.getByRole('button')).toHaveText([/Mia/, /Omar/, /Add/]);
});

test('saving a profile asks the browser for persistent storage', async ({ page }) => {
  await enterNewProfile(page, 'Mia');
  await page.evaluate(() => {
    navigator.storage.persist = async () => Boolean((document.title = 'persist was called'));
  });
  await tapButton(page, 'Save');
  await expect(page).toHaveTitle('persist was called');
});
