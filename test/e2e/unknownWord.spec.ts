import { openMissingWordStore } from '../../src/lib/store/missingWords';
import { expectNoAxeViolations } from './support/accessibility';
import { expect, FAILED_REQUEST_PATTERN, test } from './support/fixtures';
import { tapButton } from './support/navigation';
import {
  expectCues,
  installCueRecorder,
  readHardWords,
  startOnTypeScreen,
  submitWord,
} from './support/soundOut';
import { getVoicedLabels } from './support/speechRecorder';
import { readRecords } from './support/storage';

const NOT_FOUND_MESSAGE = "I don't know this word yet";

test('an unknown word is spelled aloud, queued once for a grown-up and not logged', async ({
  page,
}) => {
  await installCueRecorder(page);
  const profile = await startOnTypeScreen(page);
  await submitWord(page, 'zorblat');
  await expect(page.getByText(NOT_FOUND_MESSAGE)).toBeVisible();
  await expect.poll(() => getVoicedLabels(page)).toContain(NOT_FOUND_MESSAGE);

  await tapButton(page, 'Spell it aloud');
  await expectCues(
    page,
    [...'zorblat'].map((letter) => [letter, letter === 'a' ? 'eigh' : letter]),
  );

  await tapButton(page, 'Tell a grown-up');
  await tapButton(page, 'Saved for a grown-up');
  await expect.poll(() => getVoicedLabels(page)).toContain('Saved for a grown-up');
  const { database } = await readRecords(page);
  expect(openMissingWordStore(database, profile.id).getValue()).toMatchObject([
    { word: 'zorblat', state: 'queued' },
  ]);
  expect(await readHardWords(page, profile.id)).toEqual([]);
});

test('a suggestion is sounded out and logged in place of the misspelling', async ({ page }) => {
  const profile = await startOnTypeScreen(page);
  await submitWord(page, 'bragon');
  await expect(page.getByText('Is it one of these?')).toBeVisible();
  await expectNoAxeViolations(page);
  await tapButton(page, 'dragon');
  await expect(page.getByTestId('sound-out-word')).toHaveAccessibleName('drag | on');
  await expect.poll(() => readHardWords(page, profile.id)).toMatchObject([{ lemma: 'dragon' }]);
});

test('a dictionary that fails to load offers a retry, not "not found"', async ({
  page,
  allowConsoleError,
}) => {
  allowConsoleError(FAILED_REQUEST_PATTERN);
  await startOnTypeScreen(page);
  await page.context().setOffline(true);
  await submitWord(page, 'sunshine');
  await expect(page.getByText('I could not open my dictionary')).toBeVisible();
  await expect(page.getByText(NOT_FOUND_MESSAGE)).toBeHidden();

  await page.context().setOffline(false);
  await tapButton(page, 'Try again');
  await expect(page.getByTestId('sound-out-word')).toHaveAccessibleName('sun | shine');
});
