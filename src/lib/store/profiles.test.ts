import { expect, test } from 'vitest';

import { addTestProfile } from '../../../test/support/addTestProfile';
import { createTestDatabase } from '../../../test/support/createTestDatabase';
import { logHardWord } from './hardWords';
import { openProfileStore, removeProfileRecords } from './profiles';

test('the first 12 profiles get 12 different card colors', () => {
  const { database } = createTestDatabase();
  const colors = Array.from({ length: 12 }, () => addTestProfile(database).cardColor);
  expect(new Set(colors).size).toBe(12);
});

test("a new profile takes a deleted profile's card color", () => {
  const { database } = createTestDatabase();
  const profiles = Array.from({ length: 12 }, () => addTestProfile(database));
  removeProfileRecords(database, profiles[4].id);
  expect(addTestProfile(database).cardColor).toBe(profiles[4].cardColor);
});

test("removeProfileRecords removes one student's records and keeps the others'", () => {
  const { database, values } = createTestDatabase();
  const [mia, omar] = ['Mia', 'Omar'].map((name) => addTestProfile(database, { name }));
  const fields = { source: 'camera', pageId: 'page' } as const;
  logHardWord(database, { ...fields, studentId: mia.id, word: 'night', lemma: 'night' });
  logHardWord(database, { ...fields, studentId: omar.id, word: 'owl', lemma: 'owl' });

  removeProfileRecords(database, mia.id);

  const storedText = [...values].join();
  expect(storedText).not.toMatch(new RegExp(`${mia.id}|Mia|night`));
  expect(storedText).toContain('owl');
  expect(openProfileStore(database).getValue()).toEqual([omar]);
});
