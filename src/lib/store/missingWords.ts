import { z } from 'zod';

import { normalizeWord } from '../dictionary/normalizeWord';
import { deliverySchema, type Delivery } from '../reports/delivery';
import type { LocalDatabase } from './localDatabase';
import type { PersistedStore } from './persistedStore';
import { appendRecord, updateRecord } from './recordList';
import { getStudentKey } from './storageKeys';
import { defineListFormat } from './valueFormat';

const missingWordSchema = z.object({
  id: z.string(),
  word: z.string(),
  studentId: z.string(),
  state: z.enum(['queued', 'sent']),
  createdAt: z.iso.datetime(),
  /** Null until an adult taps Send. */
  delivery: deliverySchema.nullable(),
});
const missingWordListFormat = defineListFormat(missingWordSchema);

export type MissingWord = z.infer<typeof missingWordSchema>;

export function openMissingWordStore(
  database: LocalDatabase,
  studentId: string,
): PersistedStore<MissingWord[]> {
  return database.openStore(getStudentKey(studentId, 'missing-words'), missingWordListFormat);
}

/** Ignores case, accents and outer punctuation, as a dictionary lookup does. */
export function hasMissingWord(missingWords: readonly MissingWord[], word: string): boolean {
  const key = normalizeWord(word);
  return missingWords.some((missingWord) => normalizeWord(missingWord.word) === key);
}

/** Adds `word` to the student's queue unless it is there. Returns false when the write failed. */
export function queueMissingWord(
  database: LocalDatabase,
  studentId: string,
  word: string,
): boolean {
  const store = openMissingWordStore(database, studentId);
  if (hasMissingWord(store.getValue(), word)) return true;
  return appendRecord(store, {
    id: database.createId(),
    word,
    studentId,
    state: 'queued',
    createdAt: database.getCurrentTime().toISOString(),
    delivery: null,
  });
}

export function saveMissingWordDelivery(
  database: LocalDatabase,
  { id, studentId }: MissingWord,
  delivery: Delivery,
): void {
  const state: MissingWord['state'] = delivery.state === 'sent' ? 'sent' : 'queued';
  updateRecord(openMissingWordStore(database, studentId), id, () => ({ state, delivery }));
}
