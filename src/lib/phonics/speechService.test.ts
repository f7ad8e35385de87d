import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { START_TIMEOUT_MS, type PlaybackCallbacks } from './playback';
import type { Utterance } from './speechOutput';
import { createSpeechService } from './speechService';
import type { Voice } from './voices';

const VOICE_LIST_TIMEOUT_MS = 1000;
const AMERICAN_VOICE = {
  id: 'us',
  name: 'us',
  language: 'en-US',
  needsNetwork: false,
  isEnhanced: false,
};
const BRITISH_VOICE = { ...AMERICAN_VOICE, id: 'gb', language: 'en-GB' };
const HELLO: Utterance = { kind: 'text', text: 'hello' };

function createHarness({
  getVoices = async (): Promise<Voice[]> => [BRITISH_VOICE, AMERICAN_VOICE],
  voiceId = null as string | null,
  canPlayClips = true,
} = {}) {
  const playbacks = [];
  function addPlayback(fields: object, callbacks: PlaybackCallbacks) {
    playbacks.push({ ...fields, ...callbacks, stop: vi.fn() });
    return playbacks.at(-1);
  }
  const speech = createSpeechService({
    engine: { getVoices, voiceListTimeoutMs: VOICE_LIST_TIMEOUT_MS, speakText: addPlayback },
    clipPlayer: {
      playClip(clip, callbacks) {
        if (!canPlayClips) throw new Error('playback is not allowed');
        return addPlayback({ clip }, callbacks);
      },
    },
    getSettings: () => ({ voiceId, usePureSounds: false }),
  });

  /** Starts `utterance`; `result` is set when it settles. */
  async function startUtterance(utterance: Utterance) {
    const state = { onStart: vi.fn(), result: undefined };
    speech
      .speakUtterance(utterance, { rate: 0.8, onStart: state.onStart })
      .then((result) => (state.result = result));
    await vi.advanceTimersByTimeAsync(0);
    return state;
  }

  async function emitCallback(index: number, name: keyof PlaybackCallbacks) {
    playbacks[index][name]();
    await vi.advanceTimersByTimeAsync(0);
  }

  return { speech, playbacks, startUtterance, emitCallback };
}

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

test.each([
  [null, 'us'],
  ['gb', 'gb'],
  ['uninstalled', 'us'],
])('with voiceId %s, text is spoken in the voice %s', async (voiceId, expectedId) => {
  const { playbacks, startUtterance, emitCallback } = createHarness({ voiceId });
  const utterance = await startUtterance(HELLO);
  await emitCallback(0, 'onDone');

  expect(playbacks).toMatchObject([{ text: 'hello', rate: 0.8, voice: { id: expectedId } }]);
  expect(utterance.result).toBe('completed');
});

test('a new utterance stops the current one, whose late callbacks are ignored', async () => {
  const { playbacks, startUtterance, emitCallback } = createHarness();
  const first = await startUtterance(HELLO);
  const second = await startUtterance(HELLO);
  await emitCallback(0, 'onStart');
  await emitCallback(0, 'onError');

  expect(playbacks[0].stop).toHaveBeenCalledOnce();
  expect(first.onStart).not.toHaveBeenCalled();
  expect([first.result, second.result]).toEqual(['interrupted', undefined]);
});

test('an utterance stopped while the voices load never reaches the engine', async () => {
  const { speech, playbacks, startUtterance } = createHarness({
    getVoices: () => new Promise((resolve) => setTimeout(resolve, 500, [AMERICAN_VOICE])),
  });
  const utterance = await startUtterance({ kind: 'phonemes', phonemes: ['B'] });
  speech.stopSpeech();
  await vi.runAllTimersAsync();

  expect(playbacks).toEqual([]);
  expect(utterance.result).toBe('interrupted');
});

test('an engine that never starts is stopped and reported as unavailable', async () => {
  const { playbacks, startUtterance } = createHarness();
  const utterance = await startUtterance(HELLO);
  await vi.advanceTimersByTimeAsync(START_TIMEOUT_MS);

  expect(playbacks[0].stop).toHaveBeenCalledOnce();
  expect(utterance.result).toBe('unavailable');
});

test('an utterance that starts but reports no end completes on a timeout', async () => {
  const { startUtterance, emitCallback } = createHarness();
  const utterance = await startUtterance(HELLO);
  await emitCallback(0, 'onStart');
  await vi.runAllTimersAsync();

  expect(utterance.result).toBe('completed');
});

test('an unanswered voice request delays one utterance, and a late answer is used', async () => {
  const { playbacks, startUtterance } = createHarness({
    getVoices: () => new Promise((resolve) => setTimeout(resolve, 60_000, [AMERICAN_VOICE])),
  });
  const first = await startUtterance(HELLO);
  await vi.advanceTimersByTimeAsync(VOICE_LIST_TIMEOUT_MS);
  const second = await startUtterance(HELLO);
  expect([first.result, second.result]).toEqual(['unavailable', 'unavailable']);

  await vi.runAllTimersAsync();
  await startUtterance(HELLO);
  expect(playbacks).toHaveLength(1);
});

test('a failed voice request is repeated for the next utterance', async () => {
  const getVoices = vi.fn().mockRejectedValueOnce(new Error()).mockResolvedValue([AMERICAN_VOICE]);
  const { playbacks, startUtterance } = createHarness({ getVoices });

  expect((await startUtterance(HELLO)).result).toBe('unavailable');
  await startUtterance(HELLO);
  expect(playbacks).toHaveLength(1);
});

test('with no voice, a sound is played from its clip', async () => {
  const { playbacks, startUtterance } = createHarness({ getVoices: async () => [] });
  await startUtterance({ kind: 'phonemes', phonemes: ['B'] });

  expect(playbacks).toMatchObject([{ clip: 'B' }]);
});

test('a clip that cannot play is replaced by its keyword phrase', async () => {
  const { playbacks, startUtterance } = createHarness({ canPlayClips: false });
  await startUtterance({ kind: 'phonemes', phonemes: ['AE'] });

  expect(playbacks).toMatchObject([{ text: 'the first sound in apple' }]);
});

test('clips in succession start once, and stopSpeech drops the remaining ones', async () => {
  const { speech, playbacks, startUtterance, emitCallback } = createHarness();
  const utterance = await startUtterance({ kind: 'syllable', phonemes: ['P', 'S', 'T'] });
  await vi.dynamicImportSettled();
  await emitCallback(0, 'onStart');
  await emitCallback(0, 'onDone');
  await emitCallback(1, 'onStart');
  speech.stopSpeech();
  await vi.runAllTimersAsync();

  expect(playbacks).toMatchObject([{ clip: 'P' }, { clip: 'S' }]);
  expect(utterance.onStart).toHaveBeenCalledOnce();
  expect(utterance.result).toBe('interrupted');
});
