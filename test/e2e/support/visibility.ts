import type { Page } from '@playwright/test';

/** Backgrounds or foregrounds the app; a headless page is otherwise always visible. */
export async function setPageVisibility(page: Page, visibilityState: DocumentVisibilityState) {
  await page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}
