import type { Page } from '@playwright/test';
import sharp from 'sharp';

import { runInBrowser } from '../../bench/browser';
import { getButton, tapButton } from '../../test/e2e/support/navigation';
import { openSamplePage, tapWord, waitUntilStill } from '../../test/e2e/support/pageViewer';
import { installSpeechRecorder } from '../../test/e2e/support/speechRecorder';

const OUTPUT_PATH = 'docs/images/screens.png';
const BACKGROUND_COLOR = '#E8E4DD';
const MARGIN = 48;
// Keeps each highlight on screen while its screenshot is taken.
const UTTERANCE_DURATION_MS = 1500;
const HINT_DURATION_MS = 5500;

async function captureHighlight(page: Page, letters: string): Promise<Buffer> {
  await getButton(page, letters).first().tap();
  await page.getByTestId('word-highlight').first().waitFor();
  return page.screenshot();
}

async function captureScreens(page: Page): Promise<Buffer[]> {
  await installSpeechRecorder(page, { utteranceDurationMs: UTTERANCE_DURATION_MS });
  const labels = await openSamplePage(page, 'story');

  await tapWord(page, labels, 'replied');
  await page.waitForTimeout(HINT_DURATION_MS);
  const wordWindow = await page.screenshot();
  await tapButton(page, 'Confirm');
  const chunks = await captureHighlight(page, 'plied');
  await tapButton(page, 'Close');

  await waitUntilStill(page);
  await tapWord(page, labels, 'sunshine');
  await tapButton(page, 'Confirm');
  await page.emulateMedia({ colorScheme: 'dark' });
  await tapButton(page, 'Sounds');
  const sounds = await captureHighlight(page, 'i_e');
  await tapButton(page, 'Close');

  await page.emulateMedia({ colorScheme: 'light' });
  for (const label of ['Tracker card', 'Pointer', 'Next line', 'Next line', 'Next line']) {
    await tapButton(page, label);
  }
  await page.waitForTimeout(HINT_DURATION_MS);
  return [await page.screenshot(), wordWindow, chunks, sounds];
}

const screens = await runInBrowser(async (openPage) =>
  captureScreens(await openPage({ deviceScaleFactor: 2 })),
);
await sharp(screens, {
  join: { across: screens.length, shim: MARGIN, background: BACKGROUND_COLOR },
})
  .extend({
    top: MARGIN,
    right: MARGIN,
    bottom: MARGIN,
    left: MARGIN,
    background: BACKGROUND_COLOR,
  })
  .png({ palette: true })
  .toFile(OUTPUT_PATH);
