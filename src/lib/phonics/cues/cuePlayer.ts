import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SpeechOutput, UtteranceResult } from '../speechOutput';
import type { Cue, StepName } from './types';

const SLOWER_RATE_FACTOR = 0.6;
const SWEEP_RATE_FACTOR = 0.75;
const CUE_GAP_MS = 300;
/** The clip of a stop consonant is too short for a child to see its highlight. */
const MIN_HIGHLIGHT_DURATION_MS = 250;
/** Engines clamp lower rates. */
const MIN_EFFECTIVE_RATE = 0.3;
const BASE_DURATION_MS = 240;
const LETTER_DURATION_MS = 40;

export interface Pace {
  speechRate: number;
  isSlower?: boolean;
}

export interface Highlight {
  letterIndexes: number[];
  /** Present while the highlight sweeps across its letters. */
  sweepDurationMs?: number;
}

export interface CuePlayerState {
  isPlaying: boolean;
  /** The step of the latest cue that had one. */
  step?: StepName;
  focusIndexes?: number[];
  highlight?: Highlight;
  isVoiceUnavailable: boolean;
}

export interface CuePlayer {
  store: StoreApi<CuePlayerState>;
  /** Interrupts whatever is playing, and plays `cues` in order. */
  playCues(cues: Cue[], pace: Pace): void;
  /** Plays `cues` after those that have not finished. */
  enqueueCues(cues: Cue[], pace: Pace): void;
  stopCues(): void;
}

const IDLE_STATE = { isPlaying: false, focusIndexes: undefined, highlight: undefined };

function waitForDuration(durationMs: number): Promise<void> {
  return new Promise((resolve) => (durationMs > 0 ? setTimeout(resolve, durationMs) : resolve()));
}

function getRate(cue: Cue, { speechRate, isSlower }: Pace): number {
  return speechRate * (isSlower ? SLOWER_RATE_FACTOR : 1) * (cue.isSweep ? SWEEP_RATE_FACTOR : 1);
}

/** Engines report no duration in advance, and no dependable position within an utterance. */
function estimateDuration(cue: Cue, rate: number): number {
  const durationMs = BASE_DURATION_MS + cue.letterIndexes.length * LETTER_DURATION_MS;
  return durationMs / Math.max(rate, MIN_EFFECTIVE_RATE);
}

export function createCuePlayer(speech: SpeechOutput): CuePlayer {
  const store = createStore<CuePlayerState>(() => ({ ...IDLE_STATE, isVoiceUnavailable: false }));
  /** The cues yet to start. Its identity tells the current playback from a stale one. */
  let currentQueue: Cue[] | null = null;

  function recordResult({ utterance }: Cue, result: UtteranceResult): void {
    if (result === 'unavailable') store.setState({ isVoiceUnavailable: true });
    // Other kinds can complete from clips, which says nothing about the voice.
    else if (utterance.kind === 'text') store.setState({ isVoiceUnavailable: false });
  }

  function endPlayback(): void {
    currentQueue = null;
    store.setState(IDLE_STATE);
  }

  async function playCue(cue: Cue, pace: Pace, isCurrent: () => boolean): Promise<void> {
    const { letterIndexes, focusIndexes, step = store.getState().step } = cue;
    const pauseScale = pace.isSlower ? 1 / SLOWER_RATE_FACTOR : 1;
    const rate = getRate(cue, pace);
    const durationMs = estimateDuration(cue, rate);
    const highlight = { letterIndexes, sweepDurationMs: cue.isSweep ? durationMs : undefined };
    let highlightTimer = Promise.resolve();

    function showHighlight(minDurationMs: number): void {
      if (isCurrent()) store.setState({ highlight });
      highlightTimer = waitForDuration(minDurationMs);
    }

    store.setState({ isPlaying: true, step, focusIndexes });
    await waitForDuration((cue.delayMs ?? 0) * pauseScale);
    if (!isCurrent()) return;

    const onStart = (): void => showHighlight(MIN_HIGHLIGHT_DURATION_MS);
    const result = await speech.speakUtterance(cue.utterance, { rate, onStart });
    if (!isCurrent()) return;
    if (result === 'interrupted') return endPlayback();
    recordResult(cue, result);
    if (result === 'unavailable') showHighlight(durationMs + MIN_HIGHLIGHT_DURATION_MS);

    await highlightTimer;
    await waitForDuration((cue.holdMs ?? 0) * pauseScale);
    if (isCurrent()) store.setState({ highlight: undefined });
    await waitForDuration((cue.gapMs ?? CUE_GAP_MS) * pauseScale);
  }

  async function playQueue(queue: Cue[], pace: Pace): Promise<void> {
    currentQueue = queue;
    const isCurrent = (): boolean => currentQueue === queue;
    for (let cue = queue.shift(); cue && isCurrent(); cue = queue.shift()) {
      await playCue(cue, pace, isCurrent);
    }
    if (isCurrent()) endPlayback();
  }

  function stopCues(): void {
    // When this player is idle, any current utterance belongs to another screen.
    if (!currentQueue) return;
    endPlayback();
    speech.stopSpeech();
  }

  function enqueueCues(cues: Cue[], pace: Pace): void {
    if (currentQueue) currentQueue.push(...cues);
    else void playQueue([...cues], pace);
  }

  function playCues(cues: Cue[], pace: Pace): void {
    stopCues();
    enqueueCues(cues, pace);
  }

  return { store, playCues, enqueueCues, stopCues };
}
