import type { Page } from '@playwright/test';
import { subDays } from 'date-fns/subDays';
import sharp from 'sharp';

import { getImageFileName, getThumbnailFileName } from '../../../src/lib/images/pageFileNames';
import { logHardWord } from '../../../src/lib/store/hardWords';
import { addPage } from '../../../src/lib/store/pages';
import { addTestProfile } from '../../support/addTestProfile';
import { getSamplePagePath } from './importPage';
import { setPageFiles } from './pageFiles';
import { seedRecords } from './storage';

const IMAGE_SIZE = { width: 240, height: 320 };

/** Stores Mia with one small page a day, oldest first and ending today, each with a hard word. */
export async function seedPages(page: Page, pageCount: number) {
  const records = await seedRecords(page, ({ database, controls }) => {
    const fields = { studentId: addTestProfile(database).id, source: 'library' } as const;
    return Array.from({ length: pageCount }, (_, index) => {
      controls.currentTime = subDays(new Date(), pageCount - 1 - index);
      const localUri = getImageFileName(fields.studentId, database.createId());
      const record = addPage(database, { ...fields, ...IMAGE_SIZE, localUri })!;
      logHardWord(database, { ...fields, pageId: record.id, word: 'replied', lemma: 'reply' });
      return record;
    });
  });
  const fileNames = records.flatMap(({ localUri }) => [localUri, getThumbnailFileName(localUri)]);
  const jpeg = await sharp(getSamplePagePath('story')).resize(IMAGE_SIZE).toBuffer();
  await setPageFiles(page, fileNames, jpeg);
  return records;
}
