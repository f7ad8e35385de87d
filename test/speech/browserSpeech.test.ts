import { chromium } from '@playwright/test';
import { expect, onTestFinished, test } from 'vitest';

import { ATTEMPT_PROMPT } from '../../src/lib/phonics/cues/planCues';
import { WEB_DIRECTORY } from '../e2e/support/fixtures';
import { startWithReader, tapButton } from '../e2e/support/navigation';
import { getAudioRecords, installAudioRecorder } from '../e2e/support/speechRecorder';
import { getChromiumLaunchOptions, PHONE_CONTEXT_OPTIONS } from '../support/chromium';
import { startTestBackend } from '../support/startTestBackend';
import { startSpeechDispatcher } from './startSpeechDispatcher';

/** An utterance that failed would end at once. */
const MIN_AUDIO_DURATION_MS = 150;

async function openPageWithSpeechEngine() {
  const dispatcher = await startSpeechDispatcher();
  onTestFinished(() => dispatcher.close());
  const backend = await startTestBackend({ webDirectory: WEB_DIRECTORY });
  onTestFinished(() => backend.close());
  const browser = await chromium.launch({
    ...getChromiumLaunchOptions(['--enable-speech-dispatcher']),
    env: dispatcher.environment,
  });
  onTestFinished(() => browser.close());
  return browser.newPage({
    ...PHONE_CONTEXT_OPTIONS,
    baseURL: backend.url,
    serviceWorkers: 'block',
  });
}

test('a typed word is sounded out through eSpeak NG and a clip, without overlap', async () => {
  const page = await openPageWithSpeechEngine();
  await installAudioRecorder(page);
  await startWithReader(page);
  for (const label of ['Type', 'c', 'a', 't', 'Go']) await tapButton(page, label);

  const expectedLabels = ['cat', 'kuh', 'clip:AE', 'tuh', 'cat', ATTEMPT_PROMPT, 'cat'];
  await expect
    .poll(() => getAudioRecords(page), { timeout: 60_000 })
    .toMatchObject(expectedLabels.map((label) => ({ label, endTime: expect.any(Number) })));

  const records = await getAudioRecords(page);
  expect(records[0]).toMatchObject({ voiceId: 'English (America) espeak-ng' });
  for (const [index, { startTime, endTime }] of records.entries()) {
    expect(endTime - startTime).toBeGreaterThan(MIN_AUDIO_DURATION_MS);
    expect(startTime).toBeGreaterThanOrEqual(records[index - 1]?.endTime ?? 0);
  }
  expect(await page.getByText('No voice on this device').count()).toBe(0);
});
