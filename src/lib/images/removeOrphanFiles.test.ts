import { expect, test, vi } from 'vitest';

import { createPageServices } from '../../../test/support/createPageServices';
import { addPage, getPageListKey } from '../store/pages';
import { PROFILE_LIST_KEY } from '../store/profiles';
import { getImageFileName, getLayoutFileName, getPageFileNames } from './pageFileNames';
import { removeOrphanFiles } from './removeOrphanFiles';

const UNREADABLE_VALUES = [
  ['corrupt', '{"state":'],
  ['from a newer version', '{"state":{"value":[]},"version":99}'],
];

/** Calls `duringWait` after the files are listed and before the records are read. */
async function runRemoval(services, duringWait = () => {}) {
  vi.useFakeTimers();
  const pendingRemoval = removeOrphanFiles(services);
  await vi.advanceTimersByTimeAsync(1000);
  duringWait();
  await vi.runAllTimersAsync();
  vi.useRealTimers();
  await pendingRemoval;
}

test('removeOrphanFiles removes files with no record, and keeps every file of a page', async () => {
  const { addTestPage, services, student, storedFiles } = createPageServices();
  storedFiles.set(getLayoutFileName((await addTestPage()).localUri), '{}');
  const expectedFiles = new Map(storedFiles);
  for (const studentId of [student.id, 'deleted-id']) {
    for (const name of getPageFileNames(getImageFileName(studentId, 'orphan')))
      storedFiles.set(name, '');
  }

  await runRemoval(services);

  expect(storedFiles).toEqual(expectedFiles);
});

test('removeOrphanFiles keeps the files of imports that are under way', async () => {
  const { services, database, student, storedFiles } = createPageServices();
  const [localUri, laterUri] = ['first', 'second'].map((id) => getImageFileName(student.id, id));
  storedFiles.set(localUri, '');

  await runRemoval(services, () => {
    addPage(database, { studentId: student.id, source: 'camera', localUri, width: 1, height: 1 });
    storedFiles.set(laterUri, '');
  });

  expect([...storedFiles.keys()]).toEqual([localUri, laterUri]);
});

test.each(UNREADABLE_VALUES)('removeOrphanFiles skips a page list that is %s', async (_, text) => {
  const { addTestPage, services, student, storedFiles, values } = createPageServices();
  await addTestPage();
  const expectedFiles = new Map(storedFiles);
  storedFiles.set(getImageFileName('deleted-id', 'orphan'), '');
  values.set(getPageListKey(student.id), text);

  await runRemoval(services);
  await runRemoval(services);

  expect(storedFiles).toEqual(expectedFiles);
});

test.each(UNREADABLE_VALUES)(
  'removeOrphanFiles stops at a profile list that is %s',
  async (_, text) => {
    const { services, storedFiles, values } = createPageServices();
    storedFiles.set(getImageFileName('unknown-id', 'image'), '');
    values.set(PROFILE_LIST_KEY, text);

    await runRemoval(services);

    expect(storedFiles.size).toBe(1);
  },
);
