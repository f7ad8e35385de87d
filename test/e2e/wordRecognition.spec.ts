import type { Page, Route } from '@playwright/test';
import sharp from 'sharp';

import { expectNoAxeViolations } from './support/accessibility';
import { expect, FAILED_REQUEST_PATTERN, test } from './support/fixtures';
import { getButton, tapButton } from './support/navigation';
import { getOverlayBox, openSamplePage, tapWord, waitUntilStill } from './support/pageViewer';
import { dragFinger, getElementBox, getElementCenter, openTouchscreen } from './support/touch';

const getChip = (page: Page) => page.getByTestId('recognized-word');
const getKeyboard = (page: Page) => page.getByRole('group', { name: 'Keyboard' });

/** Leaves each recognition request pending, for the test to answer. */
async function interceptRequests(page: Page) {
  const routes: Route[] = [];
  await page.route('/recognize', (route) => void routes.push(route));
  async function waitForRoute(index: number) {
    await expect.poll(() => routes.length).toBeGreaterThan(index);
    return routes[index];
  }
  return { routes, waitForRoute };
}

async function readUploadMetadata(route: Route) {
  const request = route.request();
  const form = await new Response(request.postDataBuffer(), {
    headers: request.headers(),
  }).formData();
  const parts = [...form.values()];
  expect(parts).toHaveLength(1);
  return sharp(await parts[0].arrayBuffer()).metadata();
}

async function expectTypingFallback(page: Page) {
  await expect(getKeyboard(page)).toBeVisible();
  await expect(getChip(page)).toHaveText('');
  await expect(page.getByTestId('enlarged-word')).toBeInViewport({ ratio: 0.99 });
}

test('the upload is a JPEG of the frame, which cannot grow past a quarter of the page', async ({
  page,
}) => {
  const labels = await openSamplePage(page, 'chapter');
  const { waitForRoute } = await interceptRequests(page);
  await tapWord(page, labels, 'time');
  const frame = await getOverlayBox(page, labels, 'word-window');
  expect(await readUploadMetadata(await waitForRoute(0))).toMatchObject({
    format: 'jpeg',
    width: Math.round(frame.width),
    height: Math.round(frame.height),
  });

  await dragFinger(page, await getElementCenter(page.getByTestId('word-window-handle')), {
    x: 388,
    y: 800,
  });
  const largestFrame = await getOverlayBox(page, labels, 'word-window');
  expect((largestFrame.width * largestFrame.height) / (labels.width * labels.height)).toBeCloseTo(
    0.25,
  );
  const { width, height } = await readUploadMetadata(await waitForRoute(1));
  expect(width * height).toBeLessThanOrEqual((labels.width * labels.height) / 4);
});

test('offline, the keyboard opens with an empty chip, and the typed word is sounded out', async ({
  page,
  context,
  allowConsoleError,
}) => {
  allowConsoleError(FAILED_REQUEST_PATTERN);
  const labels = await openSamplePage(page, 'story');
  await context.setOffline(true);
  await tapWord(page, labels, 'owl');
  await expectTypingFallback(page);
  await expectNoAxeViolations(page);

  // These tests block the service worker that would supply the dictionary.
  await context.setOffline(false);
  for (const letter of 'owl') await tapButton(page, letter);
  await tapButton(page, 'Confirm');
  await expect(page.getByTestId('sound-out-word')).toHaveAccessibleName('owl');
});

test('an error, empty text, a sign-in page or 8 seconds each open the keyboard, with no retry', async ({
  page,
  allowConsoleError,
}) => {
  allowConsoleError(FAILED_REQUEST_PATTERN);
  await page.clock.install();
  const labels = await openSamplePage(page, 'story');
  const { routes, waitForRoute } = await interceptRequests(page);
  const failures = [
    (route: Route) => route.fulfill({ status: 503, json: { message: 'queue is full' } }),
    (route: Route) => route.fulfill({ json: { text: '', confidence: 0 } }),
    (route: Route) => route.fulfill({ contentType: 'text/html', body: '<p>Sign in</p>' }),
    () => page.clock.fastForward(8000),
  ];
  for (const [index, failRequest] of failures.entries()) {
    await tapWord(page, labels, 'rain');
    const route = await waitForRoute(index);
    await expect(getKeyboard(page)).toBeHidden();
    await failRequest(route);
    await expectTypingFallback(page);
    await page.clock.fastForward(60_000);
    await tapButton(page, 'Close');
    await waitUntilStill(page);
  }
  expect(routes).toHaveLength(failures.length);
});

test('the chip shows progress, and a newer frame cancels the older request', async ({ page }) => {
  const labels = await openSamplePage(page, 'story');
  const { waitForRoute } = await interceptRequests(page);
  await tapWord(page, labels, 'rain');
  const olderRequest = (await waitForRoute(0)).request();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await expect(page.getByTestId('enlarged-word')).toBeVisible();
  await expect(getButton(page, 'Confirm')).toBeDisabled();

  await tapWord(page, labels, 'sniffed');
  await (await waitForRoute(1)).continue();
  await expect(getChip(page)).toHaveText('sniffed');
  expect(olderRequest.failure()).toEqual({ errorText: 'net::ERR_ABORTED' });
});

test('when the keyboard opens, the page does not move until a resting hand lifts', async ({
  page,
}) => {
  const labels = await openSamplePage(page, 'story');
  const { waitForRoute } = await interceptRequests(page);
  const getPageY = async () => (await getElementBox(page.getByTestId('page-image'))).y;
  await tapWord(page, labels, 'replied');
  await waitUntilStill(page);
  const initialY = await getPageY();

  const touchscreen = await openTouchscreen(page);
  await touchscreen.pressFingers([
    { x: 200, y: 200 },
    { x: 240, y: 200 },
  ]);
  await (await waitForRoute(0)).fulfill({ json: { text: '', confidence: 0 } });
  await expectTypingFallback(page);
  await waitUntilStill(page);
  expect(await getPageY()).toBe(initialY);
  await touchscreen.releaseFingers();
  await expect.poll(getPageY).toBeLessThan(initialY - 100);
});

test('a word broken at a line end is joined, and the chip can be corrected', async ({ page }) => {
  const labels = await openSamplePage(page, 'chapter');
  await tapWord(page, labels, 'some-');
  await expect(getChip(page)).toHaveText('something');

  await getChip(page).tap();
  for (const key of [...Array(5).fill('Backspace'), ...'one']) await tapButton(page, key);
  await expect(getChip(page)).toHaveText('someone');
});
