import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { Page } from '@playwright/test';

import { getChromiumLaunchOptions } from '../support/chromium';
import { createQuadrantImage, readQuadrantColors, UPRIGHT_COLORS } from '../support/quadrantImage';
import { expectNoAxeViolations } from './support/accessibility';
import { writeCameraVideo } from './support/fakeCamera';
import { expect, test } from './support/fixtures';
import { importSamplePage, waitForPageId } from './support/importPage';
import { getButton, passGate, startWithReader, tapButton } from './support/navigation';
import { readNewestPage, readPages } from './support/pageFiles';
import { dragFinger, getElementBox, getElementCenter, tapPoint } from './support/touch';
import { setPageVisibility } from './support/visibility';

const VIDEO_PATH = join(tmpdir(), `wordsill-camera-${process.pid}.y4m`);
const VIDEO_SIZE = { width: 1280, height: 720 };

test.use({
  permissions: ['camera'],
  launchOptions: getChromiumLaunchOptions([
    '--deny-permission-prompts',
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-video-capture=${VIDEO_PATH}`,
  ]),
});
test.beforeAll(() =>
  writeCameraVideo(VIDEO_PATH, createQuadrantImage(VIDEO_SIZE.width, VIDEO_SIZE.height)),
);
test.afterAll(() => rm(VIDEO_PATH));

async function openCamera(page: Page) {
  const { id } = await startWithReader(page);
  await tapButton(page, 'Camera');
  return id;
}

/** Returns a function that converts fractions of the uncropped photo to a point on the screen. */
async function takePhoto(page: Page) {
  await tapButton(page, 'Take photo');
  const photo = await getElementBox(page.getByTestId('crop-frame'));
  return (x: number, y: number) => ({
    x: photo.x + x * photo.width,
    y: photo.y + y * photo.height,
  });
}

async function acceptPhoto(page: Page, studentId: string) {
  await tapButton(page, 'Use it');
  await waitForPageId(page);
  const { record, jpeg } = await readNewestPage(page, studentId);
  return { ...record, colors: await readQuadrantColors(jpeg) };
}

test('the camera stores an unmirrored page at full resolution, and then turns off', async ({
  page,
}) => {
  const studentId = await openCamera(page);
  await expect(getButton(page, 'Take photo')).toBeEnabled();
  const stream = await page.locator('video').evaluateHandle((video) => video.srcObject);
  await expectNoAxeViolations(page);

  await takePhoto(page);
  expect(await stream.evaluate(({ active }) => active)).toBe(false);
  await expectNoAxeViolations(page);

  expect(await acceptPhoto(page, studentId)).toMatchObject({
    ...VIDEO_SIZE,
    source: 'camera',
    colors: UPRIGHT_COLORS,
  });
  await tapButton(page, 'Back');
  await expect(page.getByTestId('page-row')).toBeVisible();
});

test('the page is the dragged crop, turned by Rotate', async ({ page }) => {
  const studentId = await openCamera(page);
  const getPoint = await takePhoto(page);

  await dragFinger(page, getPoint(0, 0), getPoint(0.5, 0));
  await tapButton(page, 'Rotate');
  await page.setViewportSize({ width: 844, height: 390 });

  expect(await acceptPhoto(page, studentId)).toMatchObject({
    width: VIDEO_SIZE.height,
    height: expect.closeTo(VIDEO_SIZE.width / 2, -1),
    colors: ['yellow', 'lime', 'yellow', 'lime'],
  });
});

test('a crop corner also moves by two taps, or by the arrow keys', async ({ page }) => {
  const studentId = await openCamera(page);
  const getPoint = await takePhoto(page);

  await tapButton(page, 'Bottom right corner');
  await expect(page.getByText('Tap where this corner goes')).toBeVisible();
  await tapPoint(page, getPoint(0.5, 0.5));
  await expect(page.getByText('Tap where this corner goes')).toBeHidden();
  await getButton(page, 'Top left corner').press('Enter');
  for (let step = 0; step < 5; step++) await page.keyboard.press('ArrowRight');

  expect(await acceptPhoto(page, studentId)).toMatchObject({
    width: expect.closeTo(0.4 * VIDEO_SIZE.width, -1),
    height: expect.closeTo(0.5 * VIDEO_SIZE.height, -1),
    colors: ['red', 'red', 'red', 'red'],
  });
});

test('Retake discards the photo and its edits, and a double tap saves one page', async ({
  page,
}) => {
  const studentId = await openCamera(page);
  await takePhoto(page);
  await tapButton(page, 'Rotate');

  await tapButton(page, 'Retake');
  await takePhoto(page);
  await tapPoint(page, await getElementCenter(getButton(page, 'Use it')), 2);

  await waitForPageId(page);
  expect(await readPages(page, studentId)).toMatchObject([VIDEO_SIZE]);
});

test('leaving while the camera is still starting turns it off', async ({ page }) => {
  await page.addInitScript(() => {
    const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    navigator.mediaDevices.getUserMedia = async (constraints) => {
      const stream = await getUserMedia(constraints);
      await new Promise((finishStart) => Object.assign(window, { stream, finishStart }));
      return stream;
    };
  });
  await openCamera(page);
  await page.waitForFunction(() => window.stream?.active);

  await tapButton(page, 'Back');
  await expect(page.locator('video')).toHaveCount(0);
  await page.evaluate(() => window.finishStart());

  await expect.poll(() => page.evaluate(() => window.stream.active)).toBe(false);
});

test('a device with no camera says so, and Photos still works', async ({ page }) => {
  await page.addInitScript(() => {
    navigator.mediaDevices.enumerateDevices = async () => [];
  });
  await openCamera(page);

  await expect(page.getByText('I can’t find a camera')).toBeVisible();
  await importSamplePage(page);
});

test('a camera that another app is using can be tried again', async ({ page }) => {
  await page.addInitScript(() => {
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException('Device in use', 'NotReadableError'));
  });
  await openCamera(page);
  await expect(page.getByText('Another app may be using it')).toBeVisible();

  await page.evaluate(() => delete navigator.mediaDevices.getUserMedia);
  await tapButton(page, 'Try again');

  await expect(getButton(page, 'Take photo')).toBeEnabled();
});

test.describe('with camera permission denied', () => {
  test.use({ permissions: [] });

  test('Camera shows the explanation, and Type still opens', async ({ page }) => {
    await openCamera(page);

    await expect(page.getByText('I need it to take a photo of your page')).toBeVisible();
    await expectNoAxeViolations(page);
    await tapButton(page, 'Type');
    await expect(getButton(page, 'Go')).toBeVisible();
  });

  test('the way to allow it is behind the gate, and the camera starts on return', async ({
    page,
    context,
  }) => {
    await openCamera(page);
    await tapButton(page, 'Open settings');
    await passGate(page);
    await expect(page.getByRole('heading', { name: 'How to allow it' })).toBeVisible();
    await expectNoAxeViolations(page);

    await context.grantPermissions(['camera']);
    await tapButton(page, 'Done');

    await expect(getButton(page, 'Take photo')).toBeEnabled();
  });

  test('permission is checked again when the app returns to the foreground', async ({
    page,
    context,
  }) => {
    await openCamera(page);
    await expect(page.getByText('The camera is turned off')).toBeVisible();

    await setPageVisibility(page, 'hidden');
    await context.grantPermissions(['camera']);
    await setPageVisibility(page, 'visible');

    await expect(getButton(page, 'Take photo')).toBeEnabled();
  });
});
