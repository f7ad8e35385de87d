import { MAX_CARD_WORD_COUNT } from '../../src/lib/store/cardWords';
import { expectNoAxeViolations } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { getButton, tapButton, tapDialogButton, tapTab } from './support/navigation';
import { openTypeScreen, startOnTypeScreen, submitWord } from './support/soundOut';
import { getVoicedLabels, installSpeechRecorder } from './support/speechRecorder';
import { readCardWords, startWithCard } from './support/wordCard';

function createFillerWords(count: number) {
  return Array.from({ length: count }, (_, index) => ({ displayWord: `word${index}` }));
}

test('an added word appears once on the card, in the reader’s colour', async ({ page }) => {
  await startOnTypeScreen(page, { cardColor: '#FFE680' });
  await submitWord(page, 'sunshine');
  for (const name of ['Add to my card', 'On my card', 'Close', 'Back']) await tapButton(page, name);
  await tapTab(page, 'Words');
  const card = getButton(page, 'sunshine').locator('..');
  await expect(card).toHaveCSS('background-color', 'rgb(255, 230, 128)');
  await expectNoAxeViolations(page);
});

test('practice voices the chunks in order, and the word only on Reveal', async ({ page }) => {
  await installSpeechRecorder(page);
  const profile = await startWithCard(page, [
    { displayWord: 'read', pronunciation: 'R EH D' },
    { displayWord: 'moonlight' },
  ]);
  const expectedLabels = await getVoicedLabels(page);
  async function tapAndExpectAudio(buttonName: string, ...labels: string[]) {
    await tapButton(page, buttonName);
    expectedLabels.push(...labels);
    await expect.poll(() => getVoicedLabels(page)).toEqual(expectedLabels);
  }

  await tapTab(page, 'Words');
  await tapButton(page, 'moonlight');
  await tapAndExpectAudio('light', 'Tap this one first.');
  await expect(page.getByTestId('next-tile-pointer')).toBeVisible();
  await tapAndExpectAudio('moon', 'moon');
  await expect(getButton(page, 'Reveal')).toBeDisabled();
  await expectNoAxeViolations(page);
  await tapAndExpectAudio('light', 'light', 'Say the word, then tap Reveal.');
  await tapAndExpectAudio('Reveal', 'moonlight');
  await tapAndExpectAudio('moonlight', 'moonlight');
  const cardWords = await readCardWords(page, profile.id);
  expect(cardWords.map((word) => word.practiseCount)).toEqual([0, 1]);

  await tapButton(page, 'Next word');
  await tapAndExpectAudio('r', 'ruh');
  await tapAndExpectAudio('ea', 'clip:EH');
  for (const name of ['d', 'Reveal', 'Back to my card']) await tapButton(page, name);
  await expect(page.getByRole('heading', { name: 'My word card' })).toBeVisible();
});

test('Mark as known can be undone, and Remove asks first', async ({ page }) => {
  const profile = await startWithCard(page, [{ displayWord: 'rabbit' }, { displayWord: 'night' }]);
  await tapTab(page, 'Words');
  for (const name of ['night', 'Mark as known', 'Close']) await tapButton(page, name);
  const sectionTitles = page.getByRole('heading', { level: 2 });
  await expect(sectionTitles).toHaveText(['Practising', 'I know these']);
  await expect(getButton(page, /^(rabbit|night)$/)).toHaveText([/rabbit/, /night/]);

  for (const name of ['night', 'Keep practising', 'Remove']) await tapButton(page, name);
  await tapDialogButton(page, 'Keep it');
  expect((await readCardWords(page, profile.id))[1].status).toBe('practising');

  await tapButton(page, 'Remove');
  await tapDialogButton(page, 'Remove');
  await expect(sectionTitles).toHaveText(['Practising']);
  expect(await readCardWords(page, profile.id)).toMatchObject([{ displayWord: 'rabbit' }]);
});

test('a card word that has left the dictionary can still be removed', async ({ page }) => {
  await startWithCard(page, [{ displayWord: 'zorblat' }]);
  await tapTab(page, 'Words');
  await tapButton(page, 'zorblat');
  await expect(page.getByText('I can’t sound out “zorblat” now')).toBeVisible();
  await tapButton(page, 'Remove');
  await tapDialogButton(page, 'Remove');
  await expect(page.getByText('No words yet')).toBeVisible();
});

test('a full card takes the new word once a known word is removed', async ({ page }) => {
  const fillerWords = createFillerWords(MAX_CARD_WORD_COUNT - 1);
  const profile = await startWithCard(page, [
    { displayWord: 'night', status: 'known' },
    ...fillerWords,
  ]);
  await openTypeScreen(page);
  await submitWord(page, 'sunshine');
  await tapButton(page, 'Add to my card');
  await expect(page.getByRole('heading', { name: 'Your card is full' })).toBeVisible();
  await expectNoAxeViolations(page);
  await tapButton(page, 'night');
  await tapDialogButton(page, 'Remove');
  await expect(getButton(page, 'On my card')).toBeVisible();
  expect(await readCardWords(page, profile.id)).toMatchObject([
    ...fillerWords,
    { displayWord: 'sunshine' },
  ]);
});

test('a full card with no known word says so and offers the card, which scrolls to its end', async ({
  page,
}) => {
  await startWithCard(page, createFillerWords(MAX_CARD_WORD_COUNT));
  await openTypeScreen(page);
  await submitWord(page, 'sunshine');
  await tapButton(page, 'Add to my card');
  await expect(page.getByText(/no known words to remove yet/)).toBeVisible();
  await tapButton(page, 'Open my card');
  await expect(getButton(page, `word${MAX_CARD_WORD_COUNT - 1}`)).toBeVisible();

  await getButton(page, `word${MAX_CARD_WORD_COUNT - 1}`).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    await expect(getButton(page, 'word0')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });
});
