import type { PageLayout, Size } from '../types';
import { scoreSegments } from './classification/scoreSegments';
import { createTextLine } from './createTextLine';
import type { GrayImage } from './grayImage';
import { decodeLuminance } from './jpeg/decodeLuminance';
import { findSegments } from './lines/findSegments';
import type { Segment } from './lines/segment';
import { createScheduler, type Scheduler } from './scheduler';
import { groupBlocks } from './structure/groupBlocks';
import { inferAscents } from './structure/inferAscents';
import { isTextBlock } from './structure/isTextBlock';
import { joinSegments } from './structure/joinSegments';
import { orderBlocks } from './structure/orderBlocks';
import { removeDuplicates } from './structure/removeDuplicates';
import { measureLine } from './words/spacing';
import { splitWords } from './words/splitWords';

/**
 * Stored with a cached layout. Increment it when detection changes, so that pages are analyzed
 * again.
 */
export const LAYOUT_VERSION = 1;

/** From 0 to 1. A higher quality keeps more sensor noise and takes longer to decode. */
export const WORKING_JPEG_QUALITY = 0.7;

const WORKING_PIXEL_COUNT = 2_000_000;
const MAX_WORKING_SIDE = 4000;
/** Enlarging a small page keeps one-pixel strokes and gaps apart after thresholding. */
const MAX_ENLARGEMENT = 2;

/** Returns the size to which a page is resized before detection. */
export function getWorkingSize({ width, height }: Size): Size {
  const scale = Math.min(
    Math.sqrt(WORKING_PIXEL_COUNT / (width * height)),
    MAX_WORKING_SIDE / Math.max(width, height),
    MAX_ENLARGEMENT,
  );
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

async function findTextBlocks(image: GrayImage, scheduler: Scheduler): Promise<Segment[][]> {
  const segments = await scoreSegments(await findSegments(image, scheduler), scheduler);
  const lines = await removeDuplicates(await joinSegments(segments, scheduler), scheduler);
  const blocks = await groupBlocks(lines, scheduler);
  return orderBlocks(blocks.filter(isTextBlock), scheduler);
}

/**
 * Finds the lines and words of a page, in pixels of `pageSize`, yielding to the event loop
 * throughout. `workingJpeg` is the page as a baseline JPEG of `getWorkingSize(pageSize)`. Rejects
 * if it cannot be decoded or if `signal` is aborted.
 */
export async function detectPageLayout(
  workingJpeg: Uint8Array,
  pageSize: Size,
  signal?: AbortSignal,
): Promise<PageLayout> {
  const scheduler = createScheduler(signal);
  const image = await decodeLuminance(workingJpeg, scheduler);
  const blocks = await findTextBlocks(image, scheduler);
  const contexts = blocks.map(inferAscents).flatMap((block, blockIndex) =>
    block.map((line, index) => ({
      line,
      above: block[index - 1],
      below: block[index + 1],
      blockIndex,
    })),
  );
  const measuredLines = await scheduler.map(contexts, ({ line }) => measureLine(line));
  const lines = await scheduler.map(contexts, (context, index) =>
    createTextLine(context, splitWords(measuredLines[index], measuredLines), image, pageSize),
  );
  return { width: pageSize.width, height: pageSize.height, lines };
}
