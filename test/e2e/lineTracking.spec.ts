import { getBottom, getCenterY, getRight } from '../../src/lib/page/boxes';
import { addOffset } from '../../src/lib/page/geometry';
import { toScreenBox } from '../../src/lib/page/viewTransform';
import { expectNoAxeViolations } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { launchAsReader, tapButton } from './support/navigation';
import {
  getOverlayBox,
  getPageTransform,
  openPageBeforeDetection,
  openSamplePage,
  waitForLayout,
  waitUntilStill,
} from './support/pageViewer';
import { getVoicedLabels, installSpeechRecorder } from './support/speechRecorder';
import { dragFinger, getElementBox, getElementCenter, openTouchscreen } from './support/touch';

/** In image pixels; it allows for a line with no descender. */
const MAX_GAP = 30;

function expectSmallGap(gap: number) {
  expect(gap).toBeGreaterThan(0);
  expect(gap).toBeLessThan(MAX_GAP);
}

async function expectCardUnderLine(page, labels, lineIndex) {
  const card = await getOverlayBox(page, labels, 'tracker-card');
  expectSmallGap(card.y - getBottom(labels.lines[lineIndex].box));
}

async function expectPointerAfterLine(page, labels, lineIndex) {
  const pointer = await getOverlayBox(page, labels, 'line-pointer');
  const { box } = labels.lines[lineIndex];
  expectSmallGap(pointer.x - getRight(box));
  expect(Math.abs(getCenterY(pointer) - getCenterY(box))).toBeLessThan(box.height / 2);
}

test('the tracker card follows a drag, and keeps its colour, opacity, line and zoom after a restart', async ({
  page,
}) => {
  const labels = await openSamplePage(page, 'story', {
    trackerColor: '#FFC2D9',
    trackerOpacity: 0.5,
    trackerHeight: 40,
  });
  const card = page.getByTestId('tracker-card');
  await tapButton(page, 'Tracker card');
  await expectCardUnderLine(page, labels, 0);

  const start = await getElementCenter(card);
  const { scale } = await getPageTransform(page, labels);
  const distance = (labels.lines[3].box.y - labels.lines[0].box.y) * scale + 10;
  const touchscreen = await openTouchscreen(page);
  const restingThumb = { x: 10, y: 700 };
  await touchscreen.pressFingers([restingThumb]);
  await touchscreen.restFingers();
  await touchscreen.pressFingers([restingThumb, start]);
  await touchscreen.moveFingers([restingThumb, addOffset(start, { x: 30, y: distance })]);
  await expect
    .poll(async () => (await getElementCenter(card)).y)
    .toBeCloseTo(start.y + distance, 0);
  await touchscreen.releaseFingers();
  await expectCardUnderLine(page, labels, 3);

  await launchAsReader(page);
  await page.getByRole('button', { name: /Today/ }).first().tap();
  await expectCardUnderLine(page, labels, 3);
  expect((await getPageTransform(page, labels)).scale).toBeCloseTo(scale, 4);
  await expect(card).toHaveCSS('background-color', 'rgb(255, 194, 217)');
  await expect(card).toHaveCSS('opacity', '0.5');
  await expect(card).toHaveCSS('height', '40px');
});

test('the card and the pointer share each line of a spread, zoomed to one page at a time', async ({
  page,
}) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  const labels = await openSamplePage(page, 'spread');
  async function expectCurrentLine(lineIndex) {
    await expectCardUnderLine(page, labels, lineIndex);
    await expectPointerAfterLine(page, labels, lineIndex);
    await expect(page.getByTestId('line-pointer')).toBeInViewport({ ratio: 0.9 });
    const line = toScreenBox(await getPageTransform(page, labels), labels.lines[lineIndex].box);
    expect(line.x).toBeGreaterThan(0);
    expect(line.width).toBeGreaterThan(260);
  }
  await tapButton(page, 'Pointer');
  await tapButton(page, 'Tracker card');
  await expectCurrentLine(0);
  await expectNoAxeViolations(page);

  await tapButton(page, 'Next line');
  for (let step = 0; step < 3; step++) await page.keyboard.press('ArrowDown');
  await expectCurrentLine(4);
  await tapButton(page, 'Up');
  await expectCurrentLine(3);
});

test('the pointer stays where it is dropped, and a step sweeps it along the next line', async ({
  page,
}) => {
  await page.clock.install();
  const labels = await openSamplePage(page, 'story');
  const pointer = page.getByTestId('line-pointer');
  await tapButton(page, 'Pointer');
  await expectPointerAfterLine(page, labels, 0);
  const line = toScreenBox(await getPageTransform(page, labels), labels.lines[1].box);
  const target = { x: 150, y: getCenterY(line) };
  await dragFinger(page, await getElementCenter(pointer), target);
  await waitUntilStill(page);
  expect(await getElementCenter(pointer)).toEqual({
    x: expect.closeTo(target.x, 0),
    y: expect.closeTo(target.y, 0),
  });

  await page.clock.pauseAt(Date.now() + 60_000);
  await page.keyboard.press('ArrowDown');
  await page.clock.runFor(280);
  expect(Math.abs((await getElementBox(pointer)).x - line.x)).toBeLessThan(15);
  await page.clock.resume();
  await expectPointerAfterLine(page, labels, 2);
});

test('before detection ends the card moves in equal steps, and afterwards it finds the lines', async ({
  page,
}) => {
  const { labels, finishDetection } = await openPageBeforeDetection(page, 'story');
  await tapButton(page, 'Tracker card');
  const { y } = await getOverlayBox(page, labels, 'tracker-card');
  for (let step = 0; step < 7; step++) await page.keyboard.press('ArrowDown');
  expect((await getOverlayBox(page, labels, 'tracker-card')).y).toBeCloseTo(y + 7 * 75, 0);

  await finishDetection();
  await waitForLayout(page);
  await tapButton(page, 'Next line');
  await expectCardUnderLine(page, labels, 0);
});

test("a tool's hint is shown and spoken on its first use only", async ({ page }) => {
  const hint = 'Slide the card as you read';
  await installSpeechRecorder(page);
  await openSamplePage(page, 'story');
  await tapButton(page, 'Tracker card');
  await expect.poll(() => getVoicedLabels(page)).toEqual(['Tap a hard word', hint]);
  await expect(page.getByText(hint)).toBeVisible();

  await tapButton(page, 'Tracker card');
  await tapButton(page, 'Tracker card');
  await waitUntilStill(page);
  expect(await page.getByText(hint).count()).toBe(0);
  expect(await getVoicedLabels(page)).toHaveLength(2);
});
