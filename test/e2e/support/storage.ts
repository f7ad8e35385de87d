import type { Page } from '@playwright/test';

import { createTestDatabase, type TestDatabase } from '../../support/createTestDatabase';

/** MMKV's browser implementation stores each key in localStorage under this prefix. */
const STORAGE_PREFIX = 'wordsill\\';

/** Opens a document that shares the app's storage without running the app. */
async function openBlankPage(page: Page) {
  await page.route('/blank.html', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto('/blank.html');
  await page.unroute('/blank.html');
}

/** Runs `populate` on an empty database, and gives its records to the app at its next launch. */
export async function seedRecords<Result>(page: Page, populate: (seed: TestDatabase) => Result) {
  const seed = createTestDatabase();
  const result = populate(seed);
  await openBlankPage(page);
  await page.evaluate(
    ({ prefix, entries }) => {
      for (const [key, value] of entries) localStorage.setItem(prefix + key, value);
    },
    { prefix: STORAGE_PREFIX, entries: [...seed.values] },
  );
  return result;
}

/** Returns a database on a copy of the browser's current records. */
export async function readRecords(page: Page) {
  const entries = await page.evaluate(() => Object.entries<string>(localStorage));
  return createTestDatabase(
    new Map(
      entries
        .filter(([key]) => key.startsWith(STORAGE_PREFIX))
        .map(([key, value]) => [key.slice(STORAGE_PREFIX.length), value]),
    ),
  );
}
