import { getOverlapArea } from '../../src/lib/page/boxes';
import { addOffset } from '../../src/lib/page/geometry';
import { expectNoAxeViolations } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { getButton, tapButton } from './support/navigation';
import {
  getOverlayBox,
  getPageTransform,
  getScreenCenter,
  getWordBox,
  openPageBeforeDetection,
  openSamplePage,
  tapWord,
  waitUntilStill,
} from './support/pageViewer';
import {
  dragFinger,
  getElementBox,
  getElementCenter,
  openTouchscreen,
  pinchFingers,
  tapPoint,
} from './support/touch';

const STORY_PICTURE = { x: 100, y: 100, width: 1000, height: 400 };

async function expectFrameOnWord(page, labels, text) {
  const frame = await getOverlayBox(page, labels, 'word-window');
  const word = getWordBox(labels, text);
  expect(getOverlapArea(frame, word)).toBeCloseTo(word.width * word.height);
  expect(frame.width).toBeLessThan(word.width + word.height);
}

async function dragElement(page, testId, offset) {
  const center = await getElementCenter(page.getByTestId(testId));
  await dragFinger(page, center, addOffset(center, offset));
}

test('a tap frames a word, shows it enlarged with its chip, and Confirm opens Sound-out', async ({
  page,
}) => {
  const labels = await openSamplePage(page, 'story');
  await tapWord(page, labels, 'replied');

  await expect(page.getByTestId('recognized-word')).toHaveText('replied');
  await expectFrameOnWord(page, labels, 'replied');
  const frame = await getElementBox(page.getByTestId('word-window'));
  expect((await getElementBox(page.getByTestId('enlarged-word'))).width).toBeGreaterThan(
    3 * frame.width,
  );
  await expectNoAxeViolations(page);
  await tapButton(page, 'Confirm');
  await expect(page.getByTestId('sound-out-word')).toHaveAccessibleName('re | plied');
});

test('Close, or a tap away from any word, lifts the mask and brings back the line arrows', async ({
  page,
}) => {
  const labels = await openSamplePage(page, 'story');
  await tapButton(page, 'Tracker card');
  const closeActions = [
    () => tapButton(page, 'Close'),
    async () => tapPoint(page, await getScreenCenter(page, labels, STORY_PICTURE)),
  ];
  for (const closeWindow of closeActions) {
    await waitUntilStill(page);
    // This word is under the tracker card.
    await tapWord(page, labels, 'paw');
    await expect(page.getByTestId('recognized-word')).toHaveText('paw');
    await expect(getButton(page, 'Next line')).toBeHidden();
    await closeWindow();
    await expect(page.getByTestId('word-window')).toBeHidden();
    await expect(getButton(page, 'Next line')).toBeVisible();
  }
});

test('a drag, two fingers or a resting hand never opens the window', async ({ page }) => {
  const labels = await openSamplePage(page, 'story');
  const point = await getScreenCenter(page, labels, getWordBox(labels, 'replied'));
  const touchscreen = await openTouchscreen(page);
  const touchActions = [
    () =>
      touchscreen
        .moveFingers([addOffset(point, { x: 40, y: 0 })])
        .then(() => touchscreen.moveFingers([point])),
    () => touchscreen.pressFingers([point, addOffset(point, { x: 30, y: 0 })]),
    () => touchscreen.restFingers(),
  ];
  for (const continueTouch of touchActions) {
    await touchscreen.pressFingers([point]);
    await continueTouch();
    await touchscreen.releaseFingers();
    await waitUntilStill(page);
    await expect(page.getByTestId('word-window')).toBeHidden();
  }
});

test('a frame set by hand follows the finger at any zoom, and stays as set', async ({ page }) => {
  const labels = await openSamplePage(page, 'story');
  const word = getWordBox(labels, 'morning');
  await pinchFingers(page, await getScreenCenter(page, labels, word), 100, 160);
  await tapButton(page, 'Word Window');
  const initialFrame = await getOverlayBox(page, labels, 'word-window');
  const { scale } = await getPageTransform(page, labels);

  await dragFinger(
    page,
    await getElementCenter(page.getByTestId('word-window')),
    await getScreenCenter(page, labels, word),
  );
  const movedFrame = await getOverlayBox(page, labels, 'word-window');
  expect(movedFrame.x).toBeCloseTo(word.x + (word.width - initialFrame.width) / 2, -1);
  expect(movedFrame.width).toBeCloseTo(initialFrame.width, 0);

  await dragElement(page, 'word-window', { x: -30, y: 0 });
  await waitUntilStill(page);
  await dragElement(page, 'word-window-handle', { x: 60, y: 0 });
  await expect(page.getByTestId('recognized-word')).toHaveText('morning');
  const resizedFrame = await getOverlayBox(page, labels, 'word-window');
  expect(resizedFrame.x).toBeCloseTo(movedFrame.x - 30 / scale, -1);
  expect(resizedFrame.width).toBeCloseTo(movedFrame.width + 60 / scale, -1);
});

test('the framed word comes out from under the panel, and keeps its frame through zoom and rotation', async ({
  page,
}) => {
  const labels = await openSamplePage(page, 'story');
  await tapWord(page, labels, 'night');
  await expectFrameOnWord(page, labels, 'night');
  const frame = await getElementBox(page.getByTestId('word-window'));
  expect(frame.y + frame.height).toBeLessThan((await getElementBox(getButton(page, 'Close'))).y);

  await pinchFingers(page, { x: 195, y: 300 }, 80, 300);
  await expectFrameOnWord(page, labels, 'night');
  await page.setViewportSize({ width: 844, height: 390 });
  await expectFrameOnWord(page, labels, 'night');
  await expect(page.getByTestId('word-window')).toBeInViewport({ ratio: 0.99 });
  await expect(page.getByTestId('recognized-word')).toHaveText('night');
});

test('a tap made before detection ends opens the window at once, and snaps when it does', async ({
  page,
}) => {
  const { labels, finishDetection } = await openPageBeforeDetection(page, 'story');
  await tapWord(page, labels, 'sunshine');
  await expect(page.getByTestId('enlarged-word')).toBeVisible();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await finishDetection();
  await expect(page.getByTestId('recognized-word')).toHaveText('sunshine');
  await expectFrameOnWord(page, labels, 'sunshine');
});

test('the arrow keys move between words and lines, and Enter confirms', async ({ page }) => {
  const labels = await openSamplePage(page, 'story');
  await tapWord(page, labels, 'last');
  for (const [key, word] of [
    ['ArrowRight', 'Fox'],
    ['ArrowRight', 'put'],
    ['ArrowUp', 'rain'],
  ]) {
    await page.keyboard.press(key);
    await expect(page.getByTestId('recognized-word')).toHaveText(word);
  }
  await page.keyboard.press('Enter');
  await expect(page.getByTestId('sound-out-word')).toHaveAccessibleName('rain');
});
