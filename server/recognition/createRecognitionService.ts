import { availableParallelism } from 'node:os';

import { createRecognitionQueue } from './createRecognitionQueue';
import { loadLexicon } from './lexicon';
import { recognizeCrop } from './recognizeCrop';
import { startModelPool } from './startModelPool';
import type { RecognitionService } from './types';

/** Each thread holds its own copy of the models. */
const MAX_DEFAULT_THREAD_COUNT = 4;

export async function createRecognitionService(
  threadCount = Math.min(availableParallelism(), MAX_DEFAULT_THREAD_COUNT),
): Promise<RecognitionService> {
  const [lexicon, { runModel, close }] = await Promise.all([
    loadLexicon(),
    startModelPool(threadCount),
  ]);
  const recognizeWord = createRecognitionQueue(threadCount, (crop) =>
    recognizeCrop(crop, { runModel, lexicon }),
  );
  return { recognizeWord, close };
}
