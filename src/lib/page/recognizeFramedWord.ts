import { REQUEST_TIMEOUT_MS } from '../api/client';
import type { Recognizer } from '../api/recognizer';
import { MAX_CROP_SIDE } from '../api/schemas';
import type { Dictionary } from '../dictionary/types';
import type { SourceImage } from '../images/types';
import { withResource } from '../images/withResource';
import { constrainFrame } from './frameGeometry';
import type { Box, PageLayout } from './types';
import { findContinuationFrame } from './wordFrames';

const CROP_JPEG_QUALITY = 0.85;

export interface RecognitionContext {
  recognizer: Recognizer;
  dictionary: Pick<Dictionary, 'findEntries'>;
  source: SourceImage;
  layout: PageLayout;
}

/** Uploads the region of `frame` only. Rejects when it holds no word. */
async function recognizeRegion(
  { recognizer, source }: RecognitionContext,
  frame: Box,
  signal: AbortSignal,
): Promise<string> {
  const pendingCrop = source.renderImage({
    crop: constrainFrame(frame, source),
    maxSide: MAX_CROP_SIDE,
    quality: CROP_JPEG_QUALITY,
  });
  const { text } = await withResource(pendingCrop, ({ uri }) =>
    recognizer.recognizeWord(uri, signal),
  );
  if (!/\p{L}/u.test(text)) throw new Error('recognized text has no letter');
  return text.trim();
}

async function recognizeWholeWord(
  context: RecognitionContext,
  frame: Box,
  signal: AbortSignal,
): Promise<string> {
  const { layout, dictionary } = context;
  const text = await recognizeRegion(context, frame, signal);
  const continuationFrame = text.endsWith('-') && findContinuationFrame(layout, frame);
  if (!continuationFrame) return text.replace(/-$/, '');

  const continuation = await recognizeRegion(context, continuationFrame, signal);
  const joinedWord = text.slice(0, -1) + continuation;
  // The hyphen of "well-known" is part of the word, even at the end of a line.
  const entries = await dictionary.findEntries(joinedWord).catch(() => []);
  return entries.length > 0 ? joinedWord : text + continuation;
}

/**
 * Returns the word in `frame`, joined to its second half if it is broken at a line end. Resolves to
 * an empty string after any failure or a timeout, or once `controller` is aborted.
 */
export function recognizeFramedWord(
  context: RecognitionContext,
  frame: Box,
  controller: AbortController,
): Promise<string> {
  // One deadline covers both requests for a broken word.
  const timeoutId = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  return recognizeWholeWord(context, frame, controller.signal)
    .catch(() => '')
    .finally(() => clearTimeout(timeoutId));
}
