import type { Page } from '@playwright/test';

import {
  getImageFileName,
  getPageFileNames,
  getThumbnailFileName,
} from '../../src/lib/images/pageFileNames';
import { expectNoAxeViolations } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { waitForPageId } from './support/importPage';
import { getButton, launchAsReader, tapButton, tapDialogButton } from './support/navigation';
import { listPageFiles, readPages, setPageFiles } from './support/pageFiles';
import { seedPages } from './support/seedPages';
import { readRecords } from './support/storage';
import { dragFinger, getElementCenter } from './support/touch';

const getRows = (page: Page) => page.getByTestId('page-row');

test('Read home lists pages newest first, with thumbnail, date and words', async ({ page }) => {
  const [olderPage] = await seedPages(page, 2);
  await launchAsReader(page);

  await expect(getRows(page)).toContainText([/Today\s*replied/, /Yesterday\s*replied/]);
  await expect(getRows(page).locator('img')).toHaveCount(2);
  await expectNoAxeViolations(page);

  await tapButton(page, /Yesterday/);
  expect(await waitForPageId(page)).toBe(olderPage.id);
});

test('a swipe deletes a page after a confirm: its image goes and its words stay', async ({
  page,
}) => {
  const [olderPage, newerPage] = await seedPages(page, 2);
  await launchAsReader(page);
  const { x, y } = await getElementCenter(getRows(page).first());

  await dragFinger(page, { x, y }, { x: x - 120, y });
  await tapButton(page, 'Delete');
  await tapDialogButton(page, 'Cancel');
  await expect(getRows(page)).toHaveCount(2);
  await tapButton(page, 'Delete');
  await tapDialogButton(page, 'Delete');

  await expect(getRows(page)).toHaveText([/Yesterday/]);
  await expect
    .poll(() => listPageFiles(page))
    .toEqual([olderPage.localUri, getThumbnailFileName(olderPage.localUri)]);
  expect(await readPages(page, olderPage.studentId)).toEqual([olderPage]);
  expect([...(await readRecords(page)).values].join()).toContain(`"pageId":"${newerPage.id}"`);
});

test('a mouse drag shows and hides Delete without opening the page', async ({ page }) => {
  await seedPages(page, 1);
  await launchAsReader(page);
  const { x, y } = await getElementCenter(getRows(page));

  for (const offsetX of [-120, 60]) {
    await getRows(page).hover();
    await page.mouse.down();
    await page.mouse.move(x + offsetX, y, { steps: 8 });
    await page.mouse.up();
    await expect(getButton(page, 'Delete')).toBeVisible({ visible: offsetX < 0 });
  }
  await expect(page).toHaveURL('/read');
});

test('Edit deletes a page from the keyboard, with no swipe', async ({ page }) => {
  await seedPages(page, 1);
  await launchAsReader(page);

  await getButton(page, 'Edit').press('Enter');
  await expectNoAxeViolations(page);
  await getButton(page, 'Delete').press('Enter');
  await getButton(page.getByRole('dialog'), 'Delete').press('Enter');

  await expect(page.getByText('No pages yet')).toBeVisible();
  await expectNoAxeViolations(page);
});

test('a page whose image is gone says so, and can still be deleted', async ({ page }) => {
  const [{ localUri }] = await seedPages(page, 1);
  await setPageFiles(page, getPageFileNames(localUri), null);
  await launchAsReader(page);

  await expect(getRows(page)).toContainText('Picture gone');
  await tapButton(page, 'Edit');
  await tapButton(page, 'Delete');
  await tapDialogButton(page, 'Delete');
  await expect(getRows(page)).toHaveCount(0);
});

test('image files with no record are removed after launch', async ({ page }) => {
  const [{ studentId }] = await seedPages(page, 1);
  const expectedFileNames = await listPageFiles(page);
  await setPageFiles(page, [getImageFileName(studentId, 'orphan')], Buffer.from('image'));
  await page.clock.install();
  await launchAsReader(page);

  await expect(async () => {
    await page.clock.fastForward(5000);
    expect(await listPageFiles(page)).toEqual(expectedFileNames);
  }).toPass();
});

test('a long list mounts only the rows near the screen', async ({ page }) => {
  await seedPages(page, 500);
  await launchAsReader(page);

  await expect(getRows(page).locator('img').nth(15)).toBeAttached();
  expect(await getRows(page).count()).toBeLessThan(50);
});
