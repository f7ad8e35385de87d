import { z } from 'zod';

import type { DictionaryEntry } from '../dictionary/types';
import { getPronunciation } from '../phonics/pronunciation';
import type { LocalDatabase } from './localDatabase';
import type { PersistedStore } from './persistedStore';
import { updateRecord } from './recordList';
import { getStudentKey } from './storageKeys';
import { defineListFormat } from './valueFormat';

export const MAX_CARD_WORD_COUNT = 200;

const cardWordSchema = z.object({
  id: z.string(),
  studentId: z.string(),
  lemma: z.string(),
  /** The form that the child met. With `pronunciation`, it identifies the word on a card. */
  displayWord: z.string(),
  /** Phonemes rather than an entry index, which a dictionary update could change. */
  pronunciation: z.string(),
  status: z.enum(['practising', 'known']),
  practiseCount: z.int().nonnegative(),
  addedAt: z.iso.datetime(),
});
const cardWordListFormat = defineListFormat(cardWordSchema);

export type CardWord = z.infer<typeof cardWordSchema>;
export type CardWordStore = PersistedStore<CardWord[]>;

/** Opens a student's card words, oldest first. */
export function openCardWordStore(database: LocalDatabase, studentId: string): CardWordStore {
  return database.openStore(getStudentKey(studentId, 'card-words'), cardWordListFormat);
}

export function findCardWord(cardWords: CardWord[], entry: DictionaryEntry): CardWord | undefined {
  const pronunciation = getPronunciation(entry);
  return cardWords.find(
    (cardWord) => cardWord.displayWord === entry.word && cardWord.pronunciation === pronunciation,
  );
}

/** Returns the words with `status` in the card's order, which is newest first. */
export function listWordsByStatus(cardWords: CardWord[], status: CardWord['status']): CardWord[] {
  return cardWords.filter((cardWord) => cardWord.status === status).reverse();
}

/** Returns the practising word below `currentId` on the card, wrapping round to the top. */
export function findNextPracticeWord(
  cardWords: CardWord[],
  currentId: string,
  excludedIds: string[],
): CardWord | undefined {
  const index = cardWords.findIndex(({ id }) => id === currentId);
  const otherWords = [...cardWords.slice(index + 1), ...cardWords.slice(0, index)];
  return listWordsByStatus(otherWords, 'practising').find(({ id }) => !excludedIds.includes(id));
}

export function setWordStatus(
  store: CardWordStore,
  id: string,
  status: CardWord['status'],
): boolean {
  return updateRecord(store, id, () => ({ status }));
}

export function countPractice(store: CardWordStore, id: string): boolean {
  return updateRecord(store, id, ({ practiseCount }) => ({ practiseCount: practiseCount + 1 }));
}

/**
 * Adds `entry` to the card, or returns it to practising if it is there. The word `replacedId` is
 * removed in the same write, so a failure cannot lose it without adding the new one.
 */
export function addCardWord(
  database: LocalDatabase,
  studentId: string,
  entry: DictionaryEntry,
  replacedId?: string,
): 'added' | 'cardFull' | 'writeFailed' {
  const store = openCardWordStore(database, studentId);
  const existingWord = findCardWord(store.getValue(), entry);
  if (existingWord) {
    return setWordStatus(store, existingWord.id, 'practising') ? 'added' : 'writeFailed';
  }
  const keptWords = store.getValue().filter(({ id }) => id !== replacedId);
  if (keptWords.length >= MAX_CARD_WORD_COUNT) return 'cardFull';
  const cardWord: CardWord = {
    id: database.createId(),
    studentId,
    lemma: entry.lemma,
    displayWord: entry.word,
    pronunciation: getPronunciation(entry),
    status: 'practising',
    practiseCount: 0,
    addedAt: database.getCurrentTime().toISOString(),
  };
  return store.updateValue(() => [...keptWords, cardWord]) ? 'added' : 'writeFailed';
}
