import { expect, test } from 'vitest';

import { createTestDatabase } from '../../../test/support/createTestDatabase';
import { findTestEntry } from '../../../test/support/findTestEntry';
import {
  addCardWord,
  countPractice,
  findNextPracticeWord,
  MAX_CARD_WORD_COUNT,
  openCardWordStore,
  setWordStatus,
} from './cardWords';

const STUDENT_ID = 'student-1';

async function createCard(words: string[] = []) {
  const { database, controls } = createTestDatabase();
  const addEntry = (entry, replacedId?) => addCardWord(database, STUDENT_ID, entry, replacedId);
  for (const word of words) addEntry(await findTestEntry(word));
  return { store: openCardWordStore(database, STUDENT_ID), controls, addEntry };
}

async function createFullCard() {
  const card = await createCard(['night']);
  const entry = await findTestEntry('word');
  for (let index = 1; index < MAX_CARD_WORD_COUNT; index++) {
    card.addEntry({ ...entry, word: `word${index}` });
  }
  return card;
}

test('a card word keeps the form that the child met, so "went" does not block "go"', async () => {
  const { store } = await createCard(['went', 'go']);
  expect(store.getValue()).toMatchObject([
    { displayWord: 'went', lemma: 'go', pronunciation: 'W EH N T', status: 'practising' },
    { displayWord: 'go', lemma: 'go', practiseCount: 0, studentId: STUDENT_ID },
  ]);
});

test('each reading of a heteronym is added once', async () => {
  const { store, addEntry } = await createCard(['read', 'read']);
  addEntry(await findTestEntry('read', 1));
  expect(store.getValue().map((word) => word.pronunciation)).toEqual(['R IY D', 'R EH D']);
});

test('adding a known word returns it to practising with its count, even on a full card', async () => {
  const { store, addEntry } = await createFullCard();
  const [{ id }] = store.getValue();
  countPractice(store, id);
  setWordStatus(store, id, 'known');
  expect(addEntry(await findTestEntry('night'))).toBe('added');
  expect(store.getValue()[0]).toMatchObject({ id, status: 'practising', practiseCount: 1 });
  expect(store.getValue()).toHaveLength(MAX_CARD_WORD_COUNT);
});

test('a full card takes a new word only in place of another', async () => {
  const { store, addEntry } = await createFullCard();
  const [replacedWord, ...keptWords] = store.getValue();
  const entry = await findTestEntry('sunshine');
  expect(addEntry(entry)).toBe('cardFull');
  expect(addEntry(entry, replacedWord.id)).toBe('added');
  expect(store.getValue()).toMatchObject([...keptWords, { displayWord: 'sunshine' }]);
});

test('a failed write keeps the word that was to be replaced', async () => {
  const { store, controls, addEntry } = await createCard(['night']);
  const cardWords = store.getValue();
  controls.isFull = true;
  expect(addEntry(await findTestEntry('day'), cardWords[0].id)).toBe('writeFailed');
  expect(store.getValue()).toEqual(cardWords);
});

test('findNextPracticeWord moves down the card, wraps, and skips known and excluded words', async () => {
  const { store } = await createCard(['one', 'two', 'three', 'four']);
  const [one, two, three, four] = store.getValue().map(({ id }) => id);
  setWordStatus(store, two, 'known');
  expect(findNextPracticeWord(store.getValue(), three, []).id).toBe(one);
  expect(findNextPracticeWord(store.getValue(), one, [three]).id).toBe(four);
  expect(findNextPracticeWord(store.getValue(), four, [three, one])).toBeUndefined();
});
