import { resolve } from 'node:path';

import { expect, type FileChooser, type Page } from '@playwright/test';

import { tapButton } from './navigation';

export type SamplePageName = 'story' | 'spread' | 'chapter';

/** A path, or a name, MIME type and buffer. */
type PhotoFile = Parameters<FileChooser['setFiles']>[0];

export function getSamplePagePath(name: SamplePageName, extension: 'jpg' | 'json' = 'jpg') {
  return resolve(import.meta.dirname, `../../../dev/sample-pages/${name}.${extension}`);
}

/** Taps Photos, and gives `file` to the file chooser. */
export async function choosePhoto(page: Page, file: PhotoFile) {
  const pendingChooser = page.waitForEvent('filechooser');
  await tapButton(page, 'Photos');
  await (await pendingChooser).setFiles(file);
}

/** Waits until the page viewer's route is open, and returns the id of its page. */
export async function waitForPageId(page: Page) {
  await expect(page).toHaveURL(/\/page\//, { timeout: 60_000 });
  return new URL(page.url()).pathname.split('/').at(-1)!;
}

/** Imports `file` from Read home, and returns the id of the page, which is then open. */
export async function importPhoto(page: Page, file: PhotoFile) {
  await choosePhoto(page, file);
  return waitForPageId(page);
}

export function importSamplePage(page: Page, name: SamplePageName = 'story') {
  return importPhoto(page, getSamplePagePath(name));
}
