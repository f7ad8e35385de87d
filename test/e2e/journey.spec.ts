import { expect, test } from './support/fixtures';
import { importSamplePage } from './support/importPage';
import { getButton, passGate, tapButton } from './support/navigation';
import { readSampleLabels, tapWord, waitForLayout, waitUntilStill } from './support/pageViewer';
import { getVoicedLabels, installSpeechRecorder } from './support/speechRecorder';
import { getElementBox } from './support/touch';

test('from a fresh install, a child frames a word on a photo, hears it sounded out and returns to the line', async ({
  page,
}) => {
  await installSpeechRecorder(page);
  await page.goto('/');
  await tapButton(page, 'Add');
  await passGate(page);
  await page.getByLabel('Name').fill('Mia');
  await tapButton(page, 'Save');
  await tapButton(page, 'Mia');
  await importSamplePage(page, 'story');
  await waitForLayout(page);
  await tapButton(page, 'Tracker card');
  for (let step = 0; step < 7; step++) await tapButton(page, 'Next line');
  await waitUntilStill(page);
  const getPositions = () =>
    Promise.all(['page-image', 'tracker-card'].map((id) => getElementBox(page.getByTestId(id))));
  const positions = await getPositions();

  await tapWord(page, readSampleLabels('story'), 'night');
  await expect(page.getByTestId('recognized-word')).toHaveText('night');
  await tapButton(page, 'Confirm');
  await expect(page.getByTestId('sound-out-word')).toHaveAccessibleName('night');
  await getButton(page, 'My page').waitFor({ timeout: 60_000 });
  await expect.poll(async () => (await getVoicedLabels(page)).at(-1)).toBe('night');
  expect(await getVoicedLabels(page)).toContain('eye');
  await tapButton(page, 'My page');

  await expect(getButton(page, 'Next line')).toBeVisible();
  await expect(page.getByTestId('word-window')).toBeHidden();
  await expect.poll(getPositions).toEqual(positions);
});
