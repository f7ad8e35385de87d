import { expect, test } from 'vitest';

import { createPageServices } from '../../../test/support/createPageServices';
import { readQuadrantColors } from '../../../test/support/quadrantImage';
import { openPageStore } from '../store/pages';
import { deletePage } from './deletion';
import { getLayoutFileName, getThumbnailFileName } from './pageFileNames';
import { rotatePage } from './rotatePage';

test('rotatePage turns the image clockwise, and removes the old image and layout', async () => {
  const { addTestPage, services, storedFiles, cachedFiles } = createPageServices();
  const page = await addTestPage();
  storedFiles.set(getLayoutFileName(page.localUri), '{}');

  const { localUri, ...rotatedPage } = await rotatePage(services, page);

  expect(rotatedPage).toMatchObject({ id: page.id, width: page.height, height: page.width });
  expect([...storedFiles.keys()]).toEqual([localUri, getThumbnailFileName(localUri)]);
  for (const image of storedFiles.values()) {
    expect(await readQuadrantColors(image)).toEqual(['blue', 'red', 'yellow', 'lime']);
  }
  expect(cachedFiles.size).toBe(0);
});

test('rotatePage changes the record only while both images exist', async () => {
  const { addTestPage, services, database, storedFiles } = createPageServices();
  const page = await addTestPage();
  const fileNames = [];
  openPageStore(database, page.studentId).subscribe(() => fileNames.push(...storedFiles.keys()));

  const rotatedPage = await rotatePage(services, page);

  expect(fileNames).toEqual(expect.arrayContaining([page.localUri, rotatedPage.localUri]));
});

test.each(['storageFull', 'recordRejected'])('rotatePage changes nothing on %s', async (code) => {
  const { addTestPage, services, database, storedFiles, limits, controls } = createPageServices();
  const page = await addTestPage();
  const expectedFiles = new Map(storedFiles);
  if (code === 'storageFull') limits.maxFileCount = storedFiles.size + 1;
  else controls.isFull = true;

  await expect(rotatePage(services, page)).rejects.toMatchObject({ code });

  expect(openPageStore(database, page.studentId).getValue()).toEqual([page]);
  expect(storedFiles).toEqual(expectedFiles);
});

test('rotatePage leaves no file when the page is deleted meanwhile', async () => {
  const { addTestPage, services, storedFiles } = createPageServices();
  const page = await addTestPage();

  await Promise.allSettled([rotatePage(services, page), deletePage(services, page)]);

  expect(storedFiles.size).toBe(0);
});
