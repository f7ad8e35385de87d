import { REQUEST_TIMEOUT_MS } from '../api/client';
import type { Recognizer } from '../api/recognizer';
import { MAX_CROP_SIDE } from '../api/schemas';
import type { Dictionary, DictionaryEntry } from '../dictionary/types';
import type { SourceImage } from '../images/types';
import { withResource } from '../images/withResource';
import { constrainFrame } from './frameGeometry';
import type { Box, PageLayout } from './types';
import { findContinuationFrame, findPrecedingFrame } from './wordFrames';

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

function findEntries({ dictionary }: RecognitionContext, word: string): Promise<DictionaryEntry[]> {
  return dictionary.findEntries(word).catch(() => []);
}

/** `firstHalf` ends in a hyphen. That of "well-known" is part of the word, even at a line end. */
async function joinHalves(
  context: RecognitionContext,
  firstHalf: string,
  secondHalf: string,
): Promise<string> {
  const joinedWord = firstHalf.slice(0, -1) + secondHalf;
  return (await findEntries(context, joinedWord)).length > 0 ? joinedWord : firstHalf + secondHalf;
}

/** Returns whether `text` is in lower case but is no ordinary word, as "ing" is. */
async function isWordFragment(context: RecognitionContext, text: string): Promise<boolean> {
  return /^\p{Ll}/u.test(text) && (await findEntries(context, text)).every(({ isName }) => isName);
}

async function recognizeWholeWord(
  context: RecognitionContext,
  frame: Box,
  signal: AbortSignal,
): Promise<string> {
  const text = await recognizeRegion(context, frame, signal);
  if (text.endsWith('-')) {
    const continuationFrame = findContinuationFrame(context.layout, frame);
    if (!continuationFrame) return text.slice(0, -1);
    return joinHalves(context, text, await recognizeRegion(context, continuationFrame, signal));
  }

  const precedingFrame = findPrecedingFrame(context.layout, frame);
  if (!precedingFrame || !(await isWordFragment(context, text))) return text;
  const precedingText = await recognizeRegion(context, precedingFrame, signal).catch(() => '');
  return precedingText.endsWith('-') ? joinHalves(context, precedingText, text) : text;
}

/**
 * Returns the word in `frame`, joined to its other half if it is broken at a line end. Resolves to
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
