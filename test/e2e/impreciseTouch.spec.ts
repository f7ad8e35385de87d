import type { Page } from '@playwright/test';

import { addOffset } from '../../src/lib/page/geometry';
import { expect, test } from './support/fixtures';
import { getButton, tapButton } from './support/navigation';
import { getScreenCenter, getWordBox, openSamplePage } from './support/pageViewer';
import { startOnTypeScreen, submitWord } from './support/soundOut';
import {
  dragFinger,
  getElementBox,
  getElementCenter,
  openTouchscreen,
  tapPoint,
} from './support/touch';

async function openSoundOut(page: Page) {
  await startOnTypeScreen(page);
  await submitWord(page, 'sunshine');
  const toggle = getButton(page, 'Slower');
  return { toggle, center: await getElementCenter(toggle) };
}

test('a double tap presses a toggle once', async ({ page }) => {
  const { toggle, center } = await openSoundOut(page);
  await tapPoint(page, center, 2);
  await toggle.tap({ trial: true });
  await expect(toggle).toHaveAttribute('aria-pressed', 'true');
});

test('a finger that slips presses the button, and one that slides away does not', async ({
  page,
}) => {
  const { toggle, center } = await openSoundOut(page);
  await dragFinger(page, center, addOffset(center, { x: 0, y: -120 }));
  await expect(toggle).toHaveAttribute('aria-pressed', 'false');
  await dragFinger(page, center, addOffset(center, { x: 22, y: 8 }));
  await expect(toggle).toHaveAttribute('aria-pressed', 'true');
});

test('a tap straight after a slide along the blend arrow is not lost', async ({ page }) => {
  const { toggle, center } = await openSoundOut(page);
  await tapButton(page, 'Blend');
  const arrowCenter = await getElementCenter(page.getByTestId('blend-arrow'));
  const touchscreen = await openTouchscreen(page);
  await touchscreen.pressFingers([addOffset(arrowCenter, { x: -150, y: 0 })]);
  await touchscreen.moveFingers([addOffset(arrowCenter, { x: 150, y: 0 })], 8, 8);
  await touchscreen.releaseFingers();
  await tapPoint(page, center);
  await expect(toggle).toHaveAttribute('aria-pressed', 'true');
});

test('a word and Confirm can be tapped while a thumb rests on the page', async ({ page }) => {
  const labels = await openSamplePage(page, 'story');
  const touchscreen = await openTouchscreen(page);
  const pageCorner = await getElementBox(page.getByTestId('page-image'));
  await touchscreen.pressFingers([addOffset(pageCorner, { x: 10, y: 40 })]);
  await touchscreen.restFingers();

  await touchscreen.tapNextFinger(
    await getScreenCenter(page, labels, getWordBox(labels, 'replied')),
  );
  await expect(page.getByTestId('recognized-word')).toHaveText('replied');
  await expect(getButton(page, 'Confirm')).toHaveCSS('pointer-events', 'auto');
  await touchscreen.tapNextFinger(await getElementCenter(getButton(page, 'Confirm')));
  await expect(page.getByTestId('sound-out-word')).toHaveAccessibleName('re | plied');
});
