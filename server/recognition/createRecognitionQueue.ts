import pLimit from 'p-limit';

import { HttpError } from '../http/errors';
import { decodeCrop } from './decodeCrop';
import type { GrayImage, RecognitionResult, RecognitionService } from './types';

/** A thread clears this many even of the slowest crops within the app's 8 s timeout. */
export const MAX_REQUESTS_PER_THREAD = 64;

/** Decodes each upload at once, so that an invalid file is rejected without waiting in the queue. */
export function createRecognitionQueue(
  threadCount: number,
  recognizeCrop: (crop: GrayImage) => Promise<RecognitionResult>,
): RecognitionService['recognizeWord'] {
  const limitConcurrency = pLimit(threadCount);
  let requestCount = 0;

  return async (jpeg, signal) => {
    if (requestCount >= threadCount * MAX_REQUESTS_PER_THREAD) {
      throw new HttpError(503, `recognition queue is full (${requestCount} requests)`);
    }
    requestCount++;
    try {
      const crop = await decodeCrop(jpeg);
      return await limitConcurrency(() => {
        signal.throwIfAborted();
        return recognizeCrop(crop);
      });
    } finally {
      requestCount--;
    }
  };
}
