import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { importSamplePage } from './support/importPage';
import { getButton, startWithReader, tapButton } from './support/navigation';
import { readHardWords } from './support/soundOut';

/** Changes the address without a reload, which would return to the profile picker. */
async function openSoundOutAddress(page: Page, query: string) {
  await page.evaluate((url) => {
    history.pushState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, `/sound-out?${query}`);
}

test('a word from a page is logged with its source, and its last step offers My page', async ({
  page,
}) => {
  const profile = await startWithReader(page);
  const pageId = await importSamplePage(page);
  await openSoundOutAddress(page, `word=Said&pageId=${pageId}`);
  await tapButton(page, 'Sounds');
  await expect(page.getByTestId('mark-heart')).toHaveCount(1);
  await expect(getButton(page, 'My page')).toBeHidden();
  await tapButton(page, 'Word');
  await expect(getButton(page, 'My page')).toBeVisible();
  expect(await readHardWords(page, profile.id)).toMatchObject([
    { word: 'Said', lemma: 'say', source: 'library', pageId },
  ]);
});

test('an address that holds no word says so and logs nothing', async ({ page }) => {
  const profile = await startWithReader(page);
  await openSoundOutAddress(page, 'word=4%3Cb%3E2&word=night&pageId=missing');
  await expect(page.getByText('That does not look like a word')).toBeVisible();
  expect(await readHardWords(page, profile.id)).toEqual([]);
});
