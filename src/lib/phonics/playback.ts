import type { UtteranceResult } from './speechOutput';

export interface PlaybackCallbacks {
  onStart(): void;
  onDone(): void;
  onError(): void;
}

export interface Playback {
  /** Silences a playback that has reported neither `onDone` nor `onError`. */
  stop(): void;
}

interface PlaybackOptions {
  signal: AbortSignal;
  /** Time allowed from `onStart` to `onDone`. */
  maxDurationMs: number;
  onStart(): void;
}

/** Allows for an engine that loads its voice on the first utterance. */
export const START_TIMEOUT_MS = 3000;

/**
 * Runs one playback to its end. Callbacks that arrive late are ignored, and a timeout stands in
 * for one that never arrives: iOS reports no failure, and browsers can drop the end event.
 */
export function runPlayback(
  startPlayback: (callbacks: PlaybackCallbacks) => Playback,
  { signal, maxDurationMs, onStart }: PlaybackOptions,
): Promise<UtteranceResult> {
  if (signal.aborted) return Promise.resolve('interrupted');

  return new Promise((resolve) => {
    let state: 'starting' | 'playing' | 'settled' = 'starting';
    let playback: Playback | undefined;
    let timer = setTimeout(() => stopPlayback('unavailable'), START_TIMEOUT_MS);

    function settleResult(result: UtteranceResult): void {
      state = 'settled';
      clearTimeout(timer);
      signal.removeEventListener('abort', handleAbort);
      resolve(result);
    }

    function stopPlayback(result: UtteranceResult): void {
      settleResult(result);
      playback?.stop();
    }

    function handleAbort(): void {
      stopPlayback('interrupted');
    }

    function handleStart(): void {
      if (state !== 'starting') return;
      state = 'playing';
      clearTimeout(timer);
      timer = setTimeout(() => stopPlayback('completed'), maxDurationMs);
      onStart();
    }

    signal.addEventListener('abort', handleAbort);
    try {
      playback = startPlayback({
        onStart: handleStart,
        onDone: () => settleResult('completed'),
        onError: () => settleResult('unavailable'),
      });
    } catch {
      settleResult('unavailable');
    }
  });
}
