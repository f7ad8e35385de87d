import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { createCuePlayer } from './cuePlayer';
import type { Cue } from './types';

const PACE = { speechRate: 0.8 };

function createCue(text: string, letterIndex = 0, fields: Partial<Cue> = {}): Cue {
  return { letterIndexes: [letterIndex], utterance: { kind: 'text', text }, ...fields };
}

/** Without `automaticResult`, the test starts and settles each utterance itself. */
function createTestPlayer(automaticResult?) {
  const calls = [];
  const speech = {
    stopSpeech: vi.fn(),
    speakUtterance: ({ text }, options) =>
      new Promise((resolve) => {
        calls.push({ text, ...options, resolve, time: Date.now() });
        if (automaticResult) resolve(automaticResult);
      }),
  };
  const player = createCuePlayer(speech);
  const highlights = [];
  player.store.subscribe(({ highlight }, previous) => {
    if (highlight && highlight !== previous.highlight) highlights.push(highlight);
  });
  const getTexts = () => calls.map((call) => call.text);
  return { player, speech, calls, highlights, getTexts, getState: player.store.getState };
}

beforeEach(() => void vi.useFakeTimers({ now: 0 }));
afterEach(() => void vi.useRealTimers());

test('the highlight appears when the audio starts and clears when it ends', async () => {
  const { player, calls, getState } = createTestPlayer();
  player.playCues([createCue('re', 3, { step: 'chunks' })], PACE);
  await vi.runAllTimersAsync();
  expect(getState()).toMatchObject({ isPlaying: true, step: 'chunks', highlight: undefined });

  calls[0].onStart();
  await vi.runAllTimersAsync();
  expect(getState().highlight.letterIndexes).toEqual([3]);

  calls[0].resolve('completed');
  await vi.advanceTimersByTimeAsync(0);
  expect(getState().highlight).toBeUndefined();
  await vi.runAllTimersAsync();
  expect(getState()).toMatchObject({ isPlaying: false, step: 'chunks' });
});

test('playCues stops the current speech and ignores its late callbacks', async () => {
  const { player, speech, calls, highlights, getTexts, getState } = createTestPlayer();
  player.playCues([createCue('old', 0), createCue('skipped', 1)], PACE);
  await vi.runAllTimersAsync();
  player.playCues([createCue('new', 2)], PACE);
  expect(speech.stopSpeech).toHaveBeenCalledOnce();
  await vi.runAllTimersAsync();

  calls[1].onStart();
  calls[0].onStart();
  calls[0].resolve('completed');
  await vi.runAllTimersAsync();
  expect(getTexts()).toEqual(['old', 'new']);
  expect(highlights).toEqual([{ letterIndexes: [2] }]);
  expect(getState().highlight).toBe(highlights[0]);
});

test('stopCues during a delay prevents the utterance', async () => {
  const { player, calls } = createTestPlayer('completed');
  player.playCues([createCue('late', 0, { delayMs: 1000 })], PACE);
  await vi.advanceTimersByTimeAsync(500);
  player.stopCues();
  await vi.runAllTimersAsync();
  expect(calls).toEqual([]);
});

test('stopCues on an idle player leaves other speech playing', () => {
  const { player, speech } = createTestPlayer();
  player.stopCues();
  expect(speech.stopSpeech).not.toHaveBeenCalled();
});

test('an interruption by other speech ends the playback', async () => {
  const { player, getTexts, getState } = createTestPlayer('interrupted');
  player.playCues([createCue('first'), createCue('second')], PACE);
  await vi.runAllTimersAsync();
  expect(getTexts()).toEqual(['first']);
  expect(getState()).toMatchObject({ isPlaying: false, highlight: undefined });
});

test('enqueueCues plays after the current cue without stopping it', async () => {
  const { player, speech, calls, getTexts } = createTestPlayer();
  player.enqueueCues([createCue('first')], PACE);
  player.enqueueCues([createCue('second')], PACE);
  await vi.runAllTimersAsync();
  expect(getTexts()).toEqual(['first']);
  calls[0].resolve('completed');
  await vi.runAllTimersAsync();
  expect(getTexts()).toEqual(['first', 'second']);
  expect(speech.stopSpeech).not.toHaveBeenCalled();
});

test('with no voice, each cue is highlighted on a timer', async () => {
  const { player, highlights, getState } = createTestPlayer('unavailable');
  player.playCues([createCue('first', 0), createCue('second', 1)], PACE);
  await vi.advanceTimersByTimeAsync(500);
  expect(getState().highlight.letterIndexes).toEqual([0]);
  await vi.runAllTimersAsync();
  expect(highlights).toEqual([{ letterIndexes: [0] }, { letterIndexes: [1] }]);
  expect(getState()).toMatchObject({ isPlaying: false, isVoiceUnavailable: true });
});

test('isVoiceUnavailable is cleared by a completed text, not by a completed clip', async () => {
  const { player, calls, getState } = createTestPlayer();
  const soundCue: Cue = { letterIndexes: [0], utterance: { kind: 'phonemes', phonemes: ['AE'] } };
  player.playCues([createCue('first'), soundCue, createCue('last')], PACE);
  const flags = [];
  for (const result of ['unavailable', 'completed', 'completed']) {
    await vi.runAllTimersAsync();
    calls.at(-1).resolve(result);
    await vi.runAllTimersAsync();
    flags.push(getState().isVoiceUnavailable);
  }
  expect(flags).toEqual([true, true, false]);
});

test('isSlower multiplies the rate by 0.6 and lengthens each pause', async () => {
  const cues = [createCue('first', 0, { delayMs: 600, holdMs: 900 }), createCue('second')];
  const [normal, slower] = [createTestPlayer('completed'), createTestPlayer('completed')];
  normal.player.playCues(cues, PACE);
  slower.player.playCues(cues, { ...PACE, isSlower: true });
  await vi.runAllTimersAsync();
  expect([normal.calls[0].rate, slower.calls[0].rate]).toEqual([0.8, 0.48]);
  expect(normal.calls.map((call) => call.time)).toEqual([600, 1800]);
  expect(slower.calls.map((call) => call.time)).toEqual([1000, 3000]);
});

test('a sweep is voiced more slowly, and its highlight has a duration', async () => {
  const { player, calls, highlights } = createTestPlayer('unavailable');
  player.playCues([createCue('night', 0, { isSweep: true })], PACE);
  await vi.runAllTimersAsync();
  expect(calls[0].rate).toBeLessThan(PACE.speechRate);
  expect(highlights[0].sweepDurationMs).toBeGreaterThan(0);
});
