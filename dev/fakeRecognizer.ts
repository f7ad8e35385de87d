import { z } from 'zod';

import type { Recognizer } from '../src/lib/api/recognizer';

const modeSchema = z.enum(['word', 'empty', 'delay']).default('word');

const RESPONSES = {
  word: { text: 'night', delayMs: 300 },
  empty: { text: '', delayMs: 300 },
  /** Longer than the app's timeout. */
  delay: { text: 'night', delayMs: 10_000 },
};

/** Answers every crop alike, without a backend. `mode` is `word`, `empty` or `delay`. */
export function createFakeRecognizer(mode: string | undefined): Recognizer {
  const { text, delayMs } = RESPONSES[modeSchema.parse(mode)];
  return {
    recognizeWord: (_cropUri, signal) =>
      new Promise((resolve, reject) => {
        setTimeout(() => resolve({ text, confidence: text === '' ? 0 : 1 }), delayMs);
        signal.addEventListener('abort', () => reject(new Error('recognition was aborted')));
      }),
  };
}
