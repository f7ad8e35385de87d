import { expect, type Page } from '@playwright/test';
import { subDays } from 'date-fns/subDays';

import { listHardWordEvents } from '../../../src/lib/store/hardWords';
import type { ProfileFields } from '../../../src/lib/store/profiles';
import { getButton, startWithReader, tapButton } from './navigation';
import { installSpeechRecorder } from './speechRecorder';
import { readRecords } from './storage';

interface HighlightRecord {
  /** The highlighted letters; separate boxes are joined as in "i_e". */
  letters: string;
  /** What was last given to the speech engine or the clip player when the highlight appeared. */
  audioLabel?: string;
}

declare global {
  interface Window {
    highlightRecords: HighlightRecord[];
  }
}

/** Runs in the page. */
function recordHighlights() {
  window.highlightRecords = [];
  let previousLetters = '';
  new MutationObserver(() => {
    const boxes = document.querySelectorAll('[data-testid="word-highlight"]');
    const letters = [...boxes].map((box) => box.textContent).join('_');
    if (letters !== '' && letters !== previousLetters) {
      window.highlightRecords.push({ letters, audioLabel: window.audioRecords.at(-1)?.label });
    }
    previousLetters = letters;
  }).observe(document, { childList: true, characterData: true, subtree: true });
}

/** Records speech and highlights. Call before `page.goto`. */
export async function installCueRecorder(page: Page, speechOptions = {}) {
  await installSpeechRecorder(page, speechOptions);
  await page.addInitScript(recordHighlights);
}

function getHighlightRecords(page: Page) {
  return page.evaluate(() => window.highlightRecords);
}

function clearHighlightRecords(page: Page) {
  return page.evaluate(() => window.highlightRecords.splice(0));
}

/** Waits until the highlights since the last call are `expectedCues`, each as [letters, audio]. */
export async function expectCues(page: Page, expectedCues: unknown[][]) {
  const getCues = async () =>
    (await getHighlightRecords(page)).map(({ letters, audioLabel }) => [letters, audioLabel]);
  await expect.poll(getCues, { timeout: 40_000, intervals: [100] }).toEqual(expectedCues);
  await clearHighlightRecords(page);
}

export async function openTypeScreen(page: Page) {
  await tapButton(page, 'Type');
  await expect(getButton(page, 'Go')).toBeVisible();
}

export async function startOnTypeScreen(page: Page, fields: Partial<ProfileFields> = {}) {
  const profile = await startWithReader(page, fields);
  await openTypeScreen(page);
  return profile;
}

/** Enters `word` from the hardware keyboard. */
export async function submitWord(page: Page, word: string) {
  await expect(getButton(page, 'Go')).toBeVisible();
  await page.keyboard.type(`${word}\n`);
}

/** Taps a step's name, and forgets the highlights from before the tap. */
export async function selectStep(page: Page, name: string) {
  await getButton(page, name).evaluate((button) =>
    button.addEventListener('click', () => window.highlightRecords.splice(0), { once: true }),
  );
  await tapButton(page, name);
}

export async function readHardWords(page: Page, studentId: string) {
  const { database } = await readRecords(page);
  const end = new Date();
  return listHardWordEvents(database, studentId, { start: subDays(end, 1), end });
}
