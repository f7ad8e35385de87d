import { useEffect } from 'react';

import { logHardWord } from '../../lib/store/hardWords';
import { openPageStore } from '../../lib/store/pages';
import { useServices } from '../useServices';
import { useStudent } from '../useStudent';

/** Logs a found word. It counts as typed unless `pageId` is one of the student's pages. */
export function useHardWordLog(word: string, lemma: string | undefined, pageId?: string): void {
  const { database } = useServices();
  const studentId = useStudent().id;

  useEffect(() => {
    if (lemma === undefined) return;
    const pages = openPageStore(database, studentId).getValue();
    const page = pages.find(({ id }) => id === pageId);
    const source = page?.source ?? 'typing';
    logHardWord(database, { studentId, word, lemma, source, pageId: page?.id ?? null });
  }, [database, studentId, word, lemma, pageId]);
}
