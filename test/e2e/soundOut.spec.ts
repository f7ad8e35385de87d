import type { Page } from '@playwright/test';

import { expectNoAxeViolations } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { getButton, openSettings, passGate, tapButton, tapTab } from './support/navigation';
import {
  expectCues,
  installCueRecorder,
  openTypeScreen,
  readHardWords,
  selectStep,
  startOnTypeScreen,
  submitWord,
} from './support/soundOut';
import { getAudioRecords, getVoicedLabels } from './support/speechRecorder';
import { dragFinger, getElementBox } from './support/touch';
import { setPageVisibility } from './support/visibility';

/** An utterance this long is still playing when the test takes its next step. */
const LONG_UTTERANCE = { utteranceDurationMs: 60_000 };

function getLetterBounds(page: Page) {
  const letters = page.getByTestId('sound-out-word').locator('> svg text');
  return letters.evaluateAll((elements) =>
    elements.map((element) => element.getBoundingClientRect().toJSON()),
  );
}

test('a typed word is chunked, sounded, blended and said, and its lemma is logged', async ({
  page,
}) => {
  await installCueRecorder(page);
  const profile = await startOnTypeScreen(page);
  for (const key of [...'replied', 'Go']) await tapButton(page, key);
  await expect(page.getByTestId('sound-out-word')).toHaveAccessibleName('re | plied');
  const initialBounds = await getLetterBounds(page);
  expect(initialBounds).toHaveLength(7);

  const chunks = [
    ['re', 'ree'],
    ['plied', 'plied'],
  ];
  await expectCues(page, [
    ...chunks,
    ['r', 'ruh'],
    ['e', 'ee'],
    ['p', 'puh'],
    ['l', 'luh'],
    ['ie', 'eye'],
    ['d', 'duh'],
    ...chunks,
    ['replied', 'replied'],
    ['replied', 'Now you say it.'],
    ['replied', 'replied'],
  ]);
  const [prompt, word] = (await getAudioRecords(page)).slice(-2);
  expect(word.startTime - prompt.endTime).toBeGreaterThan(2000);
  expect(await getLetterBounds(page)).toEqual(initialBounds);
  await expect(getButton(page, 'My page')).toBeHidden();

  await tapButton(page, 'Close');
  await submitWord(page, 'replies');
  await expect(page.getByTestId('sound-out-word')).toHaveAccessibleName('re | plies');
  expect(await readHardWords(page, profile.id)).toMatchObject([
    { word: 'replied', lemma: 'reply', source: 'typing', pageId: null },
  ]);
});

test('"igh" is one unit, and is three letters once Phonograms as unit is off', async ({ page }) => {
  await installCueRecorder(page);
  await startOnTypeScreen(page);
  await submitWord(page, 'night');
  await selectStep(page, 'Sounds');
  await expectCues(page, [
    ['n', 'nuh'],
    ['igh', 'eye'],
    ['t', 'tuh'],
  ]);
  await expect(page.getByTestId('mark-bar')).toHaveCount(1);
  await tapButton(page, 'igh');
  await expectCues(page, [['igh', 'eye']]);

  await tapButton(page, 'Close');
  await tapButton(page, 'Back');
  await openSettings(page);
  await page.getByRole('switch', { name: /^Phonograms as unit/ }).tap();
  await tapTab(page, 'Read');
  await openTypeScreen(page);
  await submitWord(page, 'night');
  await selectStep(page, 'Sounds');
  await expectCues(page, [
    ['n', 'nuh'],
    ['i', 'eye'],
    ['g', 'g'],
    ['h', 'h'],
    ['t', 'tuh'],
  ]);
});

test('one fast slide along the arrow sounds every unit in order', async ({ page }) => {
  await installCueRecorder(page);
  await startOnTypeScreen(page, { phonicsModel: 'synthetic' });
  await submitWord(page, 'shine');
  await selectStep(page, 'Blend');
  await expect(getButton(page, 'Chunks')).toBeHidden();
  await expectCues(page, [['shine', 'shine']]);
  await expectNoAxeViolations(page);

  const { x, y, width, height } = await getElementBox(page.getByTestId('blend-arrow'));
  await dragFinger(page, { x: x + 1, y: y + height / 2 }, { x: x + width, y: y + height / 2 }, 3);
  await expectCues(page, [
    ['sh', 'shuh'],
    ['shi_e', 'eye'],
    ['shine', 'nuh'],
  ]);

  await expect(page.getByTestId('word-highlight')).toBeHidden();
  await page.touchscreen.tap(x + width - 1, y + height / 2);
  await expectCues(page, [['shine', 'nuh']]);
});

test('Next step, Slower and Replay interrupt the speech without overlapping it', async ({
  page,
}) => {
  await installCueRecorder(page, LONG_UTTERANCE);
  await startOnTypeScreen(page, { speechRate: 0.5 });
  await submitWord(page, 'moon');
  await selectStep(page, 'Chunks');
  const expectedRecords = [
    ['Next step', { label: 'muh', rate: 0.5 }],
    ['Slower', { rate: 0.3 }],
    ['Replay', { label: 'moon', rate: 0.3 }],
  ] as const;
  for (const [buttonName, expected] of expectedRecords) {
    await tapButton(page, buttonName);
    await expect
      .poll(() => getAudioRecords(page))
      .toContainEqual(expect.objectContaining(expected));
  }
  await expect(getButton(page, 'Slower')).toHaveAttribute('aria-pressed', 'true');

  await tapButton(page, 'Close');
  await expect(getButton(page, 'Go')).toBeVisible();
  await expect.poll(async () => (await getAudioRecords(page)).at(-1).endTime).toBeDefined();
  const records = await getAudioRecords(page);
  expect(
    records.filter(({ endTime = Infinity }, index) => records[index + 1]?.startTime < endTime),
  ).toEqual([]);
});

test('backgrounding stops the speech and clears the highlight', async ({ page }) => {
  await page.clock.install();
  await installCueRecorder(page, LONG_UTTERANCE);
  await startOnTypeScreen(page);
  await submitWord(page, 'moonlight');
  await expect(page.getByTestId('word-highlight')).toBeVisible();
  await setPageVisibility(page, 'hidden');
  await expect(page.getByTestId('word-highlight')).toBeHidden();
  const labels = await getVoicedLabels(page);
  await page.clock.runFor(10_000);
  expect(await getVoicedLabels(page)).toEqual(labels);
});

test('a heteronym can be said another way, and that reading goes on the card', async ({ page }) => {
  await installCueRecorder(page);
  await startOnTypeScreen(page);
  await submitWord(page, 'read');
  await expect(getButton(page, 'Say it another way')).toContainText('I like to read');
  await tapButton(page, 'Say it another way');
  await expect(getButton(page, 'Say it another way')).toContainText('I read it yesterday');
  await selectStep(page, 'Sounds');
  await expectCues(page, [
    ['r', 'ruh'],
    ['ea', 'clip:EH'],
    ['d', 'duh'],
  ]);

  await tapButton(page, 'Add to my card');
  await expect(getButton(page, 'On my card')).toBeVisible();
  await expectNoAxeViolations(page);
  await tapButton(page, 'Say it another way');
  await expect(getButton(page, 'Add to my card')).toBeVisible();
});

test('with no voice, the steps play on a timer under one notice', async ({ page }) => {
  await installCueRecorder(page, { voices: [] });
  await startOnTypeScreen(page);
  await submitWord(page, 'eye');
  await expect(page.getByTestId('word-highlight')).toBeVisible();
  await expect(getButton(page, 'Word')).toHaveAttribute('aria-pressed', 'true');
  await expect(page.getByText('No voice on this device')).toHaveCount(1);
});

test('30 letters wrap on a screen 320 points wide and are not clipped', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await startOnTypeScreen(page);
  await submitWord(page, 'misunderstanding-uncomfortable');
  await expect(page.getByTestId('sound-out-word')).toBeInViewport({ ratio: 1 });
  const figure = await getElementBox(page.getByTestId('sound-out-word'));
  const letters = await getLetterBounds(page);
  const isInside = ({ left, right }) => left >= figure.x && right <= figure.x + figure.width;
  expect(letters.filter(isInside)).toHaveLength(30);
  expect(new Set(letters.map((letter) => letter.top)).size).toBeGreaterThan(1);
  expect(figure.y + figure.height).toBeLessThan((await getElementBox(getButton(page, 'Replay'))).y);
});

test('the profile editor plays its sample with the unsaved model', async ({ page }) => {
  await installCueRecorder(page);
  await page.goto('/settings/profile');
  await passGate(page);
  await expect(page.getByTestId('sound-out-word')).toHaveAccessibleName('rab | bit');
  await page.getByRole('radio', { name: 'Synthetic' }).tap();
  await tapButton(page, 'Play sample');
  await expectCues(page, [
    ['r', 'ruh'],
    ['a', 'clip:AE'],
    ['bb', 'buh'],
    ['i', 'clip:IH'],
    ['t', 'tuh'],
    ['rab', 'rab'],
    ['bit', 'bit'],
    ['rabbit', 'rabbit'],
  ]);
});
