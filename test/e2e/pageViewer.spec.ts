import sharp from 'sharp';

import { addTestProfile } from '../support/addTestProfile';
import { expectNoAxeViolations } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { getSamplePagePath, importPhoto, importSamplePage } from './support/importPage';
import { launchAsReader, startWithReader, tapButton } from './support/navigation';
import { listPageFiles, setPageFiles } from './support/pageFiles';
import {
  getScreenCenter,
  getWordBox,
  openSamplePage,
  readSampleLabels,
  tapWord,
  waitUntilStill,
} from './support/pageViewer';
import { seedRecords } from './support/storage';
import { dragFinger, getElementBox, pinchFingers } from './support/touch';

const SCREEN_WIDTH = 390;

async function getPageBox(page) {
  await waitUntilStill(page);
  return getElementBox(page.getByTestId('page-image'));
}

test('a double tap, a pinch, the wheel and the keys zoom the page, and a drag pans it', async ({
  page,
}) => {
  const labels = await openSamplePage(page, 'story');
  await expectNoAxeViolations(page);
  // The first tap of a double tap on this word opens the panel under the finger.
  const word = getWordBox(labels, 'night');
  const focus = await getScreenCenter(page, labels, word);
  const zoomActions = [
    () => tapWord(page, labels, 'night', 2),
    () => pinchFingers(page, focus, 40, 300),
    async () => {
      await page.mouse.move(focus.x, focus.y);
      for (let notch = 0; notch < 4; notch++) await page.mouse.wheel(0, -100);
    },
  ];
  for (const zoomIn of zoomActions) {
    await zoomIn();
    expect((await getPageBox(page)).width).toBeGreaterThan(2 * SCREEN_WIDTH);
    expect(await getScreenCenter(page, labels, word)).toEqual({
      x: expect.closeTo(focus.x, -1),
      y: expect.closeTo(focus.y, -1),
    });
    await expect(page.getByTestId('word-window')).toBeHidden();
    await tapWord(page, labels, 'night', 2);
    expect((await getPageBox(page)).width).toBeCloseTo(SCREEN_WIDTH);
  }

  await page.keyboard.press('+');
  const { x, width } = await getPageBox(page);
  expect(width).toBeCloseTo(1.5 * SCREEN_WIDTH);
  await dragFinger(page, { x: 200, y: 400 }, { x: 120, y: 400 });
  expect((await getPageBox(page)).x).toBeLessThan(x - 60);
});

test('Rotate turns a sideways page upright, and its words can then be tapped', async ({ page }) => {
  const buffer = await sharp(getSamplePagePath('story')).rotate(-90).toBuffer();
  await startWithReader(page);
  await importPhoto(page, { name: 'sideways.jpg', mimeType: 'image/jpeg', buffer });
  await tapButton(page, 'Rotate');
  await expect.poll(async () => (await getPageBox(page)).height).toBeCloseTo(1.5 * SCREEN_WIDTH);
  await tapWord(page, readSampleLabels('story'), 'sniffed');
  await expect(page.getByTestId('recognized-word')).toHaveText('sniffed');
});

test("another reader's page, or one whose picture is gone, says so", async ({ page }) => {
  await seedRecords(page, ({ database }) =>
    ['Mia', 'Leo'].map((name) => addTestProfile(database, { name })),
  );
  await launchAsReader(page, 'Mia');
  const pageId = await importSamplePage(page);
  // Loading the address would return to the profile picker.
  const openPageAddress = () =>
    page.evaluate((path) => {
      history.pushState(null, '', path);
      dispatchEvent(new PopStateEvent('popstate'));
    }, `/page/${pageId}`);

  await launchAsReader(page, 'Leo');
  await openPageAddress();
  await expect(page.getByText('I can’t find this page')).toBeVisible();

  await setPageFiles(page, await listPageFiles(page), null);
  await launchAsReader(page, 'Mia');
  await openPageAddress();
  await expect(page.getByText('The picture of this page is gone')).toBeVisible();
  await expectNoAxeViolations(page);
});
