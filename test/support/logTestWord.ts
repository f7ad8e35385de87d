import { logHardWord } from '../../src/lib/store/hardWords';
import type { LocalDatabase } from '../../src/lib/store/localDatabase';

export function logTestWord(
  database: LocalDatabase,
  studentId: string,
  word: string,
  lemma = word,
) {
  logHardWord(database, { studentId, word, lemma, source: 'typing', pageId: null });
}
