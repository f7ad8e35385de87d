import { z } from 'zod';

import type { LocalDatabase } from './localDatabase';
import { getPageKey } from './pages';
import type { PersistedStore } from './persistedStore';
import { defineListFormat } from './valueFormat';

const MAX_PAGE_WORD_COUNT = 5;

const pageWordListFormat = defineListFormat(z.string());

/** Opens a page's latest hard words, which label it without a search of the hard-word history. */
export function openPageWordStore(
  database: LocalDatabase,
  studentId: string,
  pageId: string,
): PersistedStore<string[]> {
  return database.openStore(getPageKey(studentId, pageId, 'words'), pageWordListFormat);
}

export function addPageWord(store: PersistedStore<string[]>, word: string): boolean {
  return store.updateValue((words) =>
    words.includes(word) ? words : [...words, word].slice(-MAX_PAGE_WORD_COUNT),
  );
}
