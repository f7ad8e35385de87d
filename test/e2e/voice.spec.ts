import type { Page } from '@playwright/test';

import { SOUNDS } from '../../src/lib/phonics/phonemes';
import { expectNoAxeViolations } from './support/accessibility';
import { expect, test } from './support/fixtures';
import {
  getButton,
  openSettings,
  passGate,
  startWithReader,
  tapButton,
} from './support/navigation';
import { getAudioRecords, getVoicedLabels, installSpeechRecorder } from './support/speechRecorder';

const VOICES = [
  { name: 'Amelie', lang: 'fr-CA', localService: true },
  { name: 'Bubbles', lang: 'en-US', localService: true },
  { name: 'Daniel', lang: 'en-GB', localService: true },
  { name: 'Karen', lang: 'en-AU', localService: true },
  { name: 'Online', lang: 'en-US', localService: false },
  { name: 'Samantha', lang: 'en-US', localService: true },
  { name: 'Tessa', lang: 'en-ZA', localService: true },
];

async function openVoiceScreen(page: Page) {
  await page.goto('/settings/voice');
  await passGate(page);
}

test('picking a voice plays a sample in it, and the choice survives a restart', async ({
  page,
}) => {
  await installSpeechRecorder(page, { voices: VOICES });
  await openVoiceScreen(page);
  await expect(page.getByRole('radio', { name: 'Samantha' })).toBeChecked();

  await tapButton(page, 'Show all 4 voices');
  await page.getByRole('radio', { name: 'Tessa' }).tap();
  await expect.poll(() => getAudioRecords(page)).toMatchObject([{ voiceId: 'Tessa' }]);
  await expectNoAxeViolations(page);

  await openVoiceScreen(page);
  await expect(page.getByRole('radio', { name: 'Tessa' })).toBeChecked();
});

test('a sound plays before its example word, from a clip when Pure sounds is on', async ({
  page,
}) => {
  await installSpeechRecorder(page);
  await openVoiceScreen(page);
  await expect(getButton(page, / as in /)).toHaveCount(SOUNDS.length);

  await tapButton(page, 's as in sun');
  await expect.poll(() => getVoicedLabels(page)).toEqual(['suh', 'sun']);
  await tapButton(page, 'a as in apple');
  await expect.poll(() => getVoicedLabels(page)).toEqual(['suh', 'sun', 'clip:AE', 'apple']);

  await page.getByRole('switch', { name: 'Pure sounds' }).tap();
  await openVoiceScreen(page);
  await tapButton(page, 's as in sun');
  await expect.poll(() => getVoicedLabels(page)).toEqual(['clip:S', 'sun']);
});

test('a clip that cannot be decoded is replaced by its keyword phrase', async ({
  page,
  allowConsoleError,
}) => {
  // expo-audio does not handle the rejection of HTMLMediaElement.play.
  allowConsoleError(/^uncaught/);
  await page.route('**/sounds/ae.*', (route) => route.fulfill({ body: 'not audio' }));
  await installSpeechRecorder(page);
  await openVoiceScreen(page);

  await tapButton(page, 'a as in apple');
  await expect
    .poll(() => getVoicedLabels(page))
    .toEqual(['clip:AE', 'the first sound in apple', 'apple']);
});

test('leaving the screen stops its sample', async ({ page }) => {
  await installSpeechRecorder(page, { utteranceDurationMs: 60_000 });
  await startWithReader(page);
  await openSettings(page);
  await tapButton(page, 'Voice and sounds');
  await page.getByRole('radio').tap();
  await tapButton(page, 'Back');

  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  expect((await getAudioRecords(page)).at(-1)).toMatchObject({
    label: expect.stringContaining('sound out a word'),
    endTime: expect.any(Number),
  });
});

test('with no voice, the screen says what to do and the sounds play from clips', async ({
  page,
}) => {
  await installSpeechRecorder(page, { voices: [] });
  await openVoiceScreen(page);
  await expect(page.getByText('No offline English voice')).toBeVisible();
  await expectNoAxeViolations(page);

  await tapButton(page, 'm as in map');
  await expect.poll(() => getVoicedLabels(page)).toEqual(['clip:M']);
  await tapButton(page, 'Check again');
  await expect(page.getByText('Still no voice found')).toBeVisible();
});
