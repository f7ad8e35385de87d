import type { Page } from '@playwright/test';

import { type CardWord, openCardWordStore } from '../../../src/lib/store/cardWords';
import { addTestProfile } from '../../support/addTestProfile';
import { launchAsReader } from './navigation';
import { readRecords, seedRecords } from './storage';

/** Opens Read home for a reader whose card holds `words`, oldest first. */
export async function startWithCard(page: Page, words: Partial<CardWord>[]) {
  const profile = await seedRecords(page, ({ database }) => {
    const profile = addTestProfile(database);
    const cardWords = words.map((fields, index) => ({
      id: `word-${index}`,
      studentId: profile.id,
      lemma: fields.displayWord,
      pronunciation: '',
      status: 'practising',
      practiseCount: 0,
      addedAt: profile.createdAt,
      ...fields,
    }));
    openCardWordStore(database, profile.id).updateValue(() => cardWords as CardWord[]);
    return profile;
  });
  await launchAsReader(page);
  return profile;
}

export async function readCardWords(page: Page, studentId: string) {
  return openCardWordStore((await readRecords(page)).database, studentId).getValue();
}
