import type { Page } from '@playwright/test';
import sharp, { type Sharp } from 'sharp';

import { createQuadrantImage, readQuadrantColors, UPRIGHT_COLORS } from '../support/quadrantImage';
import { expect, test } from './support/fixtures';
import {
  choosePhoto,
  getSamplePagePath,
  importPhoto,
  importSamplePage,
  waitForPageId,
} from './support/importPage';
import { getButton, startWithReader, tapDialogButton } from './support/navigation';
import { listPageFiles, readNewestPage, readPages } from './support/pageFiles';
import { getElementCenter, tapPoint } from './support/touch';

/** For each EXIF orientation from 1, the upright quadrant that each stored quadrant holds. */
const STORED_QUADRANTS = ['0123', '1032', '3210', '2301', '0213', '1302', '3120', '2031'];

async function createFile(image: Sharp) {
  const { data, info } = await image.toBuffer({ resolveWithObject: true });
  return { name: `photo.${info.format}`, mimeType: `image/${info.format}`, buffer: data };
}

async function inspectNewestPage(page: Page, studentId: string) {
  const { record, jpeg } = await readNewestPage(page, studentId);
  const { format, width, height, exif } = await sharp(jpeg).metadata();
  expect({ format, exif }).toEqual({ format: 'jpeg', exif: undefined });
  expect(record).toMatchObject({ source: 'library', width, height });
  return { width, height, colors: await readQuadrantColors(jpeg) };
}

/** Imports `image`, returns to Read home, and describes what was stored. */
async function importImage(page: Page, studentId: string, image: Sharp) {
  await importPhoto(page, await createFile(image));
  await page.goBack();
  return inspectNewestPage(page, studentId);
}

test('a JPEG in any EXIF orientation is stored upright, without its location', async ({ page }) => {
  const { id } = await startWithReader(page);

  for (const [index, quadrants] of STORED_QUADRANTS.entries()) {
    const orientation = index + 1;
    const [width, height] = orientation <= 4 ? [120, 160] : [160, 120];
    const colors = [...quadrants].map((quadrant) => UPRIGHT_COLORS[Number(quadrant)]);
    const image = createQuadrantImage(width, height, colors)
      .withMetadata({ orientation })
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
      .jpeg();

    expect(await importImage(page, id, image), `orientation ${orientation}`).toEqual({
      width: 120,
      height: 160,
      colors: UPRIGHT_COLORS,
    });
  }
});

test('a transparent PNG, WebP, greyscale and a screenshot all give a page', async ({ page }) => {
  const { id } = await startWithReader(page);
  const printColors = ['black', 'white', 'white', 'white'];
  const cases = [
    { inputColors: ['black', 'none', 'none', '#0002'], colors: printColors, format: 'png' },
    { colors: UPRIGHT_COLORS, format: 'webp' },
    { colors: printColors, format: 'jpeg', colorspace: 'b-w' },
    { colors: UPRIGHT_COLORS, format: 'png', width: 1170, height: 2532 },
  ];

  for (const {
    colors,
    inputColors = colors,
    format,
    colorspace = 'srgb',
    width = 300,
    height = 400,
  } of cases) {
    const image = createQuadrantImage(width, height, inputColors).toColorspace(colorspace);
    expect(await importImage(page, id, image.toFormat(format))).toEqual({ width, height, colors });
  }
});

test('a 48-megapixel photo shows progress and is stored at 3000 px', async ({ page }) => {
  const { id } = await startWithReader(page);

  await choosePhoto(page, await createFile(createQuadrantImage(8000, 6000).jpeg()));
  await page.getByRole('progressbar', { name: 'Getting your page ready' }).waitFor();
  await waitForPageId(page);

  expect(await inspectNewestPage(page, id)).toEqual({
    width: 3000,
    height: 2250,
    colors: UPRIGHT_COLORS,
  });
});

test('a file that cannot be a page gets a message with the cause, and stores nothing', async ({
  page,
}) => {
  const { id } = await startWithReader(page);
  const photo = await createFile(sharp(getSamplePagePath('story')).jpeg());
  const text = Buffer.from('Once upon a time');
  const cases = [
    ['can’t open', { name: 'story.txt', mimeType: 'text/plain', buffer: text }],
    ['can’t open', { ...photo, buffer: text }],
    ['can’t open', { ...photo, buffer: Buffer.alloc(0) }],
    [
      'can’t open',
      { name: 'a.heic', mimeType: 'image/heic', buffer: Buffer.from('\0\0\0\x18ftypheic') },
    ],
    ['is missing', { ...photo, buffer: photo.buffer.subarray(0, photo.buffer.length / 2) }],
    ['too small', await createFile(createQuadrantImage(1, 1).png())],
    ['too long', await createFile(createQuadrantImage(100, 30_000).png())],
  ] as const;

  for (const [expectedText, file] of cases) {
    await choosePhoto(page, file);
    await expect(page.getByRole('dialog')).toContainText(expectedText);
    await tapDialogButton(page, 'OK');
  }

  expect(await readPages(page, id)).toEqual([]);
  expect(await listPageFiles(page)).toEqual([]);
});

test('a full disk gets a message and leaves no half-saved page', async ({ page, baseURL }) => {
  const session = await page.context().newCDPSession(page);
  await session.send('Storage.overrideQuotaForOrigin', { origin: baseURL, quotaSize: 20_000 });
  const { id } = await startWithReader(page);

  await choosePhoto(page, getSamplePagePath('story'));
  await expect(page.getByRole('dialog')).toContainText('storage on this device is full');
  await tapDialogButton(page, 'OK');
  expect(await readPages(page, id)).toEqual([]);
  expect(await listPageFiles(page)).toEqual([]);

  await session.send('Storage.overrideQuotaForOrigin', { origin: baseURL });
  await importSamplePage(page);
});

test('a double tap opens one picker, and cancelling it returns to Read home', async ({ page }) => {
  await startWithReader(page);
  page.on('filechooser', () => {});
  const photosButton = getButton(page, 'Photos');
  await photosButton.tap({ trial: true });

  await tapPoint(page, await getElementCenter(photosButton), 2);
  await expect(page.getByTestId('file-input')).toHaveCount(1);
  await page.getByTestId('file-input').dispatchEvent('cancel');

  await expect(page.getByText('No pages yet')).toBeVisible();
  await importSamplePage(page);
});
