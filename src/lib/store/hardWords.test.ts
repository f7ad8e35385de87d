import { expect, test } from 'vitest';

import { createTestDatabase } from '../../../test/support/createTestDatabase';
import { type HardWordFields, listHardWordEvents, logHardWord } from './hardWords';
import { openPageWordStore } from './pageWords';

const JANUARY = { start: new Date('2027-01-01T00:00Z'), end: new Date('2027-01-31T00:00Z') };

function createLog() {
  const { database, controls, values } = createTestDatabase();
  return {
    database,
    values,
    logAt(time: string, fields: Partial<HardWordFields> = {}) {
      controls.currentTime = new Date(time);
      const defaults = { studentId: 'mia', word: 'replied', lemma: 'reply', pageId: null };
      logHardWord(database, { ...defaults, source: 'typing', ...fields });
    },
    listWords: (studentId = 'mia', interval = JANUARY) =>
      listHardWordEvents(database, studentId, interval).map((event) => event.word),
  };
}

test('a lemma is logged once in 10 minutes, also across midnight', () => {
  const { logAt, listWords } = createLog();
  logAt('2027-01-05T23:55:00Z');
  logAt('2027-01-06T00:05:00Z', { word: 'replies' });
  logAt('2027-01-06T00:05:01Z', { word: 'replying' });
  expect(listWords()).toEqual(['replied', 'replying']);
});

test('the deduplication window is per student and per lemma', () => {
  const { logAt, listWords } = createLog();
  logAt('2027-01-05T10:00Z');
  logAt('2027-01-05T10:01Z', { word: 'night', lemma: 'night' });
  logAt('2027-01-05T10:02Z', { studentId: 'omar' });
  expect(listWords()).toEqual(['replied', 'night']);
  expect(listWords('omar')).toEqual(['replied']);
});

test('listHardWordEvents includes both ends of the interval and nothing outside it', () => {
  const { logAt, listWords } = createLog();
  const times = ['05T09:59', '05T10:00', '07T10:00', '07T10:01'];
  for (const time of times) logAt(`2027-01-${time}Z`, { word: time, lemma: time });
  const interval = { start: new Date('2027-01-05T10:00Z'), end: new Date('2027-01-07T10:00Z') };
  expect(listWords('mia', interval)).toEqual(['05T10:00', '07T10:00']);
});

test('logging rewrites neither earlier days nor other students', () => {
  const { logAt, values } = createLog();
  logAt('2027-01-05T10:00Z');
  logAt('2027-01-06T10:00Z', { studentId: 'omar' });
  const earlierEntries = [...values];
  logAt('2027-01-06T10:00Z');
  expect([...values].slice(0, -1)).toEqual(earlierEntries);
});

test('a page is labelled with its five latest words', () => {
  const { logAt, database } = createLog();
  for (const word of 'abcdeff') logAt('2027-01-05T10:00Z', { word, lemma: word, pageId: 'page' });
  expect(openPageWordStore(database, 'mia', 'page').getValue()).toEqual([...'bcdef']);
});
