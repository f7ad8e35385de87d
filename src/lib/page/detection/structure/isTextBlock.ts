import type { ScoredSegment } from '../classification/scoreSegments';

/** In multiples of the ascent: about six letters. */
const MIN_LONG_LINE_WIDTH = 4;
const MIN_SHORT_LINE_SCORE = 3.5;

/**
 * An eye or a button can pass for a short word, so a block with no long line needs a higher score.
 */
export function isTextBlock(lines: ScoredSegment[]): boolean {
  return lines.some(
    ({ box, ascent, score }) =>
      box.width >= MIN_LONG_LINE_WIDTH * ascent || score >= MIN_SHORT_LINE_SCORE,
  );
}
