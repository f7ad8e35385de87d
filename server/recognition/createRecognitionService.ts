import { availableParallelism } from 'node:os';

import pLimit from 'p-limit';
import { Piscina } from 'piscina';

import { HttpError } from '../http/errors';
import { decodeCrop } from './decodeCrop';
import { recognizeCrop } from './recognizeCrop';
import type { RecognitionService, RunModel } from './types';

const MAX_QUEUE_LENGTH = 128;
const WARM_UP_INPUT = { width: 32, height: 32, pixels: new Float32Array(32 * 32) };

export async function createRecognitionService(): Promise<RecognitionService> {
  const threadCount = availableParallelism();
  const pool = new Piscina({
    filename: new URL('./inferenceWorker.js', import.meta.url).href,
    minThreads: threadCount,
    maxThreads: threadCount,
  });
  const runModel: RunModel = (task) => pool.run(task);
  // One task per worker waits until each has loaded the models, so a fault stops the start-up.
  await Promise.all(
    Array.from({ length: threadCount }, () =>
      runModel({ model: 'detector', input: WARM_UP_INPUT }),
    ),
  );
  const limitConcurrency = pLimit(threadCount);

  return {
    async recognizeWord(jpeg, signal) {
      const crop = await decodeCrop(jpeg);
      if (limitConcurrency.pendingCount >= MAX_QUEUE_LENGTH) {
        throw new HttpError(503, `recognition queue is full (${MAX_QUEUE_LENGTH} requests)`);
      }
      return limitConcurrency(() => {
        signal.throwIfAborted();
        return recognizeCrop(crop, runModel);
      });
    },
    close: () => pool.close(),
  };
}
