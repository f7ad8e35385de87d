import type { Locator, Page } from '@playwright/test';

import { expectNoAxeViolations } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { getSamplePagePath } from './support/importPage';
import { getButton, readGateSum, startWithReader, tapButton, tapTab } from './support/navigation';
import { waitForLayout } from './support/pageViewer';
import { submitWord } from './support/soundOut';

const MAX_TAB_STOP_COUNT = 50;

/** Presses Tab until `control` has the focus, passing no hidden element, and then presses Enter. */
async function activateByKeyboard(control: Locator) {
  const { keyboard } = control.page();
  for (let count = 0; count < MAX_TAB_STOP_COUNT; count++) {
    await keyboard.press('Tab');
    const { isReached, isVisible } = await control.evaluate((element) => ({
      isReached: element === document.activeElement,
      isVisible: !document.activeElement!.closest('[aria-hidden=true]'),
    }));
    expect(isVisible).toBe(true);
    if (isReached) break;
  }
  await expect(control).toHaveCSS('outline-style', 'solid');
  await keyboard.press('Enter');
}

async function pressButtons(page: Page, ...names: string[]) {
  for (const name of names) await activateByKeyboard(getButton(page, name));
}

/** Asserts that each button is wholly on screen, and that its label is within it. */
async function expectUnclippedButtons(page: Page) {
  const findClippedLabels = () =>
    page.getByRole('button').evaluateAll((buttons) =>
      buttons
        .filter((button) => {
          const { left, top, right, bottom } = button.getBoundingClientRect();
          const isOffScreen = left < 0 || top < 0 || right > innerWidth || bottom > innerHeight;
          return isOffScreen || button.scrollWidth > button.clientWidth;
        })
        .map((button) => button.ariaLabel),
    );
  await expect.poll(findClippedLabels).toEqual([]);
}

test('the whole journey works from the keyboard, and the focus follows it', async ({ page }) => {
  await page.goto('/');
  await pressButtons(page, 'Add');
  await page.keyboard.type(`${await readGateSum(page)}\n`);
  await expect(page.getByLabel('Name')).toBeFocused();
  await page.keyboard.type('Mia');
  await pressButtons(page, 'Save', 'Mia');
  await expect(page.locator(':focus')).toContainText('Hello, Mia');

  const pendingChooser = page.waitForEvent('filechooser');
  await pressButtons(page, 'Photos');
  await (await pendingChooser).setFiles(getSamplePagePath('story'));
  await waitForLayout(page);
  await pressButtons(page, 'Word Window');
  await page.keyboard.press('ArrowDown');
  await expect(getButton(page, 'Confirm')).toBeEnabled();
  await pressButtons(page, 'Confirm', 'Word', 'My page', 'Back');
  await expect(getButton(page, 'Photos')).toBeFocused();

  await pressButtons(page, 'Type');
  await submitWord(page, 'sunshine');
  await pressButtons(page, 'Add to my card', 'Close', 'Back');
  await activateByKeyboard(page.getByRole('tab', { name: 'Words' }));
  await pressButtons(page, 'sunshine', 'sun', 'shine', 'Reveal', 'Remove');
  await expect(getButton(page, 'Keep it')).toBeFocused();
  await expect(getButton(page, 'Remove')).toHaveCount(1);
  await page.keyboard.press('Escape');
  await expect(getButton(page, 'Remove')).toBeFocused();
  await pressButtons(page, 'Back to my card');

  await activateByKeyboard(page.getByRole('tab', { name: 'Settings' }));
  await page.keyboard.type(`${await readGateSum(page)}\n`);
  await pressButtons(page, 'Reports', 'Send now');
  await expect(page.getByLabel('Teacher email')).toBeFocused();
  await page.keyboard.type('keyboard@example.org');
  await pressButtons(page, 'Send now');
  await expect(page.getByText('Sent', { exact: true })).toBeVisible();
});

test('a small phone holds 200% text, and reduced motion animates nothing', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await startWithReader(page, { name: 'Maximiliana-Wolfgang' });
  const animationEvents = await page.evaluateHandle(() => {
    document.documentElement.style.fontSize = '200%';
    const types: string[] = [];
    for (const type of ['animationstart', 'transitionstart']) {
      document.addEventListener(type, ({ target }) => {
        if (!(target as Element).closest('[role=progressbar]')) types.push(type);
      });
    }
    return types;
  });
  await expect(page.getByText('Take a photo of your book')).toHaveCSS('font-size', '36px');
  await expectUnclippedButtons(page);

  await tapButton(page, 'Type');
  await submitWord(page, 'sunshine');
  await tapButton(page, 'Blend');
  await page.getByTestId('word-highlight').first().waitFor();
  await expectUnclippedButtons(page);
  await expectNoAxeViolations(page);

  for (const name of ['Add to my card', 'Close', 'Back']) await tapButton(page, name);
  await tapTab(page, 'Words');
  for (const name of ['sunshine', 'shine', 'Mark as known']) await tapButton(page, name);
  await expect(page.getByTestId('next-tile-pointer')).toBeVisible();
  await expectUnclippedButtons(page);
  expect(await animationEvents.jsonValue()).toEqual([]);
});
