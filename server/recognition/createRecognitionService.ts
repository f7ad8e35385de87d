import { availableParallelism } from 'node:os';

import { createRecognitionQueue } from './createRecognitionQueue';
import { loadLexicon } from './decoding/lexicon';
import { recognizeCrop } from './recognizeCrop';
import { startModelPool } from './startModelPool';
import type { RecognitionService } from './types';

/** Each thread holds its own copy of the models; a fourth takes the process close to 500 MB. */
const MAX_DEFAULT_THREAD_COUNT = 3;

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
