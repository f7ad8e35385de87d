import type { Page } from '@playwright/test';

import { expectNoAxeViolations } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { getButton, openSettings, tapButton, tapTab } from './support/navigation';
import { openTypeScreen, startOnTypeScreen } from './support/soundOut';
import { getElementBox, getElementCenter, openTouchscreen } from './support/touch';

async function readKeyLetters(page: Page) {
  const keys = page.getByRole('group', { name: 'Keyboard' });
  return (await getButton(keys, /^[a-z]$/).allTextContents()).join('');
}

test('the keyboard is QWERTY, and is in ABC order once Settings says so', async ({ page }) => {
  await startOnTypeScreen(page);
  expect(await readKeyLetters(page)).toBe('qwertyuiopasdfghjklzxcvbnm');
  await expectNoAxeViolations(page);

  await tapButton(page, 'Back');
  await openSettings(page);
  await tapButton(page, 'Mia');
  await page.getByRole('radio', { name: 'ABC' }).tap();
  await tapButton(page, 'Save');
  await tapTab(page, 'Read');
  await openTypeScreen(page);
  expect(await readKeyLetters(page)).toBe('abcdefghijklmnopqrstuvwxyz');
});

test('overlapping thumbs lose no letter, and a held Backspace repeats', async ({ page }) => {
  await startOnTypeScreen(page);
  await tapButton(page, 'c');
  const keys = ['a', 'p', 'Backspace'].map((key) => getElementCenter(getButton(page, key)));
  const [leftKey, rightKey, backspaceKey] = await Promise.all(keys);
  const touchscreen = await openTouchscreen(page);
  await touchscreen.pressFingers([leftKey]);
  await touchscreen.pressFingers([leftKey, rightKey]);
  await touchscreen.releaseFingers();
  await getButton(page, 'e').click();
  await getButton(page, 's').press('Space');
  await expect(page.getByTestId('typed-word')).toHaveText('capes');

  await touchscreen.pressFingers([backspaceKey]);
  await expect(page.getByTestId('typed-word')).toHaveText('');
});

test('a hardware keyboard enters up to 30 letters, apostrophes and hyphens', async ({ page }) => {
  await page.setViewportSize({ width: 568, height: 320 });
  await startOnTypeScreen(page);
  const typedWord = page.getByTestId('typed-word');
  await expect(page.getByRole('textbox')).toHaveCount(0);
  await page.keyboard.type('-\n');
  await expect(getButton(page, 'Go')).toBeDisabled();

  await page.keyboard.press('Backspace');
  await page.keyboard.type("It's 4 ok?-");
  await expect(typedWord).toHaveText("it'sok-");

  await page.keyboard.type('w'.repeat(24));
  await expect(typedWord).toHaveText(`it'sok-${'w'.repeat(23)}`);
  await expect(typedWord).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('status')).toContainText('Only 30 letters fit.');
  const toastBox = await getElementBox(page.getByRole('status'));
  expect(toastBox.y + toastBox.height).toBeLessThan((await getElementBox(typedWord)).y);
});
