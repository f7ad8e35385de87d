import { expect, type Locator, type Page } from '@playwright/test';

import type { ProfileFields } from '../../../src/lib/store/profiles';
import { addTestProfile } from '../../support/addTestProfile';
import { seedRecords } from './storage';

export function getButton(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole('button', { name, exact: true });
}

export async function tapButton(scope: Page | Locator, name: string | RegExp) {
  await getButton(scope, name).tap();
}

export async function tapDialogButton(page: Page, name: string) {
  await tapButton(page.getByRole('dialog'), name);
}

export async function tapTab(page: Page, name: 'Read' | 'Words' | 'Settings') {
  await page.getByRole('tab', { name }).tap();
}

/** Launches the app afresh and picks the profile called `name`. */
export async function launchAsReader(page: Page, name = 'Mia') {
  await page.goto('/');
  await tapButton(page, name);
  await expect(page.getByRole('heading', { name: `Hello, ${name}` })).toBeVisible();
}

/** Stores one profile, and opens its Read home. */
export async function startWithReader(page: Page, fields: Partial<ProfileFields> = {}) {
  const profile = await seedRecords(page, ({ database }) => addTestProfile(database, fields));
  await launchAsReader(page, profile.name);
  return profile;
}

export async function readGateSum(page: Page) {
  const question = await page.getByTestId('gate-question').innerText();
  const [leftAddend, rightAddend] = question.match(/\d+/g)!.map(Number);
  return leftAddend + rightAddend;
}

export async function enterGateAnswer(page: Page, answer: number) {
  for (const digit of String(answer)) await tapButton(page, digit);
  await tapButton(page, 'Continue');
}

export async function passGate(page: Page) {
  await enterGateAnswer(page, await readGateSum(page));
  await expect(page.getByTestId('gate-question')).toBeHidden();
}

export async function openSettings(page: Page) {
  await tapTab(page, 'Settings');
  await passGate(page);
}
