import type { Page } from '@playwright/test';

import { getRecentRange } from '../../src/lib/reports/dateRange';
import { queueReport } from '../../src/lib/reports/queueReport';
import { queueMissingWord } from '../../src/lib/store/missingWords';
import { addTestProfile } from '../support/addTestProfile';
import { logTestWord } from '../support/logTestWord';
import { expect, test } from './support/fixtures';
import { importSamplePage } from './support/importPage';
import {
  getButton,
  launchAsReader,
  openSettings,
  tapButton,
  tapDialogButton,
  tapTab,
} from './support/navigation';
import { listPageFiles } from './support/pageFiles';
import { openTypeScreen, submitWord } from './support/soundOut';
import { readRecords, seedRecords } from './support/storage';

/** Gives Mia a record of every type, and leaves her on Read home. */
async function startWithTwoReaders(page: Page) {
  const studentId = await seedRecords(page, ({ database }) => {
    const [mia, omar] = ['Mia', 'Omar'].map((name) => addTestProfile(database, { name }));
    logTestWord(database, omar.id, 'owl');
    logTestWord(database, mia.id, 'night');
    queueMissingWord(database, mia.id, 'zorblat');
    const range = getRecentRange(7, new Date());
    queueReport(database, { studentId: mia.id, email: 'isolation@school.test', ...range });
    return mia.id;
  });
  await launchAsReader(page);
  const pageId = await importSamplePage(page);
  await tapButton(page, 'Back');
  await openTypeScreen(page);
  await submitWord(page, 'sunshine');
  await tapButton(page, 'Add to my card');
  await tapButton(page, 'Close');
  await tapButton(page, 'Back');
  return { studentId, pageId };
}

test('deleting a profile removes its pages and card words from every screen and from storage', async ({
  page,
}) => {
  const { studentId } = await startWithTwoReaders(page);
  expect(await listPageFiles(page)).not.toEqual([]);
  await openSettings(page);
  await tapButton(page, 'Mia');
  await tapButton(page, 'Delete profile');
  await tapDialogButton(page, 'Delete');

  await expect(page.getByRole('button')).toHaveText([/Omar/, /Add/]);
  await tapButton(page, 'Omar');
  await expect(getButton(page, 'Camera')).toBeVisible();
  await expect(page.getByText('Today')).toHaveCount(0);
  await tapTab(page, 'Words');
  await expect(page.getByText('No words yet')).toBeVisible();

  const storedText = [...(await readRecords(page)).values].join();
  expect(storedText).not.toMatch(new RegExp(`${studentId}|Mia|sunshine|night|zorblat`));
  expect(storedText).toContain('owl');
  await expect.poll(() => listPageFiles(page)).toEqual([]);
});

test("a reader cannot reach another's page by Back or by its address", async ({ page }) => {
  const { pageId } = await startWithTwoReaders(page);
  await tapButton(page, /^Page from Today/);
  await expect(page.getByTestId('page-image')).toBeVisible();
  await launchAsReader(page, 'Omar');

  // A change of address that does not reload keeps Omar as the active reader.
  await page.evaluate((path) => {
    history.pushState(null, '', path);
    dispatchEvent(new PopStateEvent('popstate'));
  }, `/page/${pageId}`);
  await expect(getButton(page, 'Camera')).toBeHidden();
  await expect(page.getByTestId('page-image')).toHaveCount(0);

  for (let stepCount = 0; stepCount < 3; stepCount++) await page.goBack();
  await expect(page.getByRole('heading', { name: 'Who is reading?' })).toBeVisible();
  await expect(page.getByTestId('page-image')).toHaveCount(0);
});
