import sharp from 'sharp';
import { expect, test } from 'vitest';

import { createPageServices } from '../../../test/support/createPageServices';
import { createQuadrantImage, readQuadrantColors } from '../../../test/support/quadrantImage';
import { openPageStore } from '../store/pages';
import { getThumbnailFileName } from './pageFileNames';

test('importPage stores at most 3000 px with a thumbnail, and leaves no temporary file', async () => {
  const { addTestPage, database, student, storedFiles, cachedFiles } = createPageServices();

  const page = await addTestPage(student.id, createQuadrantImage(4000, 1000).jpeg());

  expect(openPageStore(database, student.id).getValue()).toEqual([page]);
  expect(page).toMatchObject({ width: 3000, height: 750, source: 'library' });
  const thumbnail = storedFiles.get(getThumbnailFileName(page.localUri));
  expect(await sharp(thumbnail).metadata()).toMatchObject({ width: 320, height: 80 });
  expect(cachedFiles.size).toBe(0);
});

test.each(['png', 'webp', 'gif'])('importPage puts a transparent %s on white', async (format) => {
  const { addTestPage, student, storedFiles, cachedFiles } = createPageServices();
  const image = createQuadrantImage(200, 200, ['none', 'black', '#0002', 'red']).toFormat(format);

  const page = await addTestPage(student.id, image);

  const colors = await readQuadrantColors(storedFiles.get(page.localUri));
  expect(colors).toEqual(['white', 'black', 'white', 'red']);
  expect(cachedFiles.size).toBe(0);
});

test.each([
  [1, 1, 'tooSmall'],
  [400, 20, 'tooSmall'],
  [200, 4000, 'tooLong'],
])('importPage rejects a %i × %i image as %s', async (width, height, code) => {
  const { addTestPage, student } = createPageServices();
  const image = createQuadrantImage(width, height).jpeg();

  await expect(addTestPage(student.id, image)).rejects.toMatchObject({ code });
});

test('importPage rejects 200 megapixels before rendering them', async () => {
  const { addTestPage, services } = createPageServices();
  services.imageEditor.openImage = async () => ({ width: 16_320, height: 12_240, release() {} });

  await expect(addTestPage()).rejects.toMatchObject({ code: 'tooLarge' });
});

test('importPage accepts a strip of one line, which needs no scaling', async () => {
  const { addTestPage, student } = createPageServices();

  const page = await addTestPage(student.id, createQuadrantImage(1200, 60).jpeg());

  expect(page).toMatchObject({ width: 1200, height: 60 });
});

test.each([
  ['image', 0, 'storageFull'],
  ['thumbnail', 1, 'storageFull'],
  ['record', 2, 'recordRejected'],
])('importPage leaves nothing when the %s does not fit', async (_part, maxFileCount, code) => {
  const { addTestPage, database, student, storedFiles, cachedFiles, limits, controls } =
    createPageServices();
  limits.maxFileCount = maxFileCount;
  controls.isFull = code === 'recordRejected';

  await expect(addTestPage()).rejects.toMatchObject({ code });

  expect(openPageStore(database, student.id).getValue()).toEqual([]);
  expect([...storedFiles, ...cachedFiles]).toEqual([]);
});

test('importPage stores nothing for a student who was deleted meanwhile', async () => {
  const { addTestPage, database, storedFiles } = createPageServices();

  await expect(addTestPage('deleted-id')).rejects.toMatchObject({ code: 'recordRejected' });

  expect(database.listKeys()).toEqual(['profiles']);
  expect(storedFiles.size).toBe(0);
});
