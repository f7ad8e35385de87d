import { expect, test } from 'vitest';

import { addTestProfile } from '../../../test/support/addTestProfile';
import { createPageServices } from '../../../test/support/createPageServices';
import { listHardWordEvents, logHardWord } from '../store/hardWords';
import { getPageListKey, openPageStore } from '../store/pages';
import { deletePage, deleteProfile } from './deletion';
import { getLayoutFileName } from './pageFileNames';

test('deletePage removes the record, files and page state, and keeps the hard words', async () => {
  const { addTestPage, services, database, storedFiles, controls } = createPageServices();
  const otherPage = await addTestPage();
  const expectedFiles = new Map(storedFiles);
  const page = await addTestPage();
  const { id: pageId, studentId } = page;
  storedFiles.set(getLayoutFileName(page.localUri), '{}');
  logHardWord(database, { studentId, pageId, word: 'night', lemma: 'night', source: 'library' });

  await deletePage(services, page);

  expect(openPageStore(database, studentId).getValue()).toEqual([otherPage]);
  expect(storedFiles).toEqual(expectedFiles);
  expect(database.listKeys().join()).not.toContain(pageId);
  const interval = { start: controls.currentTime, end: controls.currentTime };
  expect(listHardWordEvents(database, studentId, interval)).toMatchObject([{ word: 'night' }]);
});

test('deletePage keeps the files when the record cannot be removed', async () => {
  const { addTestPage, services, storedFiles, controls } = createPageServices();
  const page = await addTestPage();
  controls.isFull = true;

  await deletePage(services, page);

  expect(storedFiles.has(page.localUri)).toBe(true);
});

test('deleteProfile removes only that student’s files, even with an unreadable page list', async () => {
  const { addTestPage, services, database, student, storedFiles, values } = createPageServices();
  await addTestPage(addTestProfile(database, { name: 'Omar' }).id);
  const expectedFiles = new Map(storedFiles);
  await addTestPage();
  values.set(getPageListKey(student.id), '{"state":');

  await deleteProfile(services, student.id);

  expect(storedFiles).toEqual(expectedFiles);
  expect([...values].join()).not.toContain(student.id);
});
