import { z } from 'zod';

import type { LocalDatabase } from './localDatabase';
import { getStudentKey } from './storageKeys';
import { defineListFormat } from './valueFormat';

const hintListFormat = defineListFormat(z.string());

/** Records that the student has seen a hint, and returns whether this is the first time. */
export function markHintSeen(database: LocalDatabase, studentId: string, hintId: string): boolean {
  const store = database.openStore(getStudentKey(studentId, 'seen-hints'), hintListFormat);
  return !store.getValue().includes(hintId) && store.updateValue((hintIds) => [...hintIds, hintId]);
}
