import { getCenter, getOverlapY, getRight } from '../../boxes';
import type { ScoredSegment } from '../classification/scoreSegments';
import { getInkSimilarity } from '../lines/glyphs';
import {
  addMarks,
  createSegment,
  getBaselineY,
  getElevation,
  type Segment,
} from '../lines/segment';
import type { Scheduler } from '../scheduler';
import { getSimilarity, getSum } from '../../statistics';

/** Above even odds, because real pictures are more varied than those of the training pages. */
const MIN_TEXT_SCORE = 1.5;
/** A doubtful segment, such as a lone "a", is text if it continues a segment that is. */
const MIN_DOUBTFUL_SCORE = -2;
const MIN_ASCENT_SIMILARITY = 0.5;
const MIN_TEXT_INK_SIMILARITY = 0.3;
const MIN_DOUBTFUL_INK_SIMILARITY = 0.5;
// Multiples of the ascent.
const MIN_GUTTER_WIDTH = 1.1;
const MAX_UNSPANNED_GAP = 2.2;
const MAX_SPANNED_GAP = 5;
const MAX_MISALIGNMENT = 0.5;
const MAX_CLOSE_MISALIGNMENT = 0.7;
const PROBE_RADIUS = 0.3;
const ADJACENT_ROW_DISTANCE = 3.5;
const GUTTER_ROW_DISTANCE = 10;

function isText({ score }: ScoredSegment): boolean {
  return score > MIN_TEXT_SCORE;
}

function getGap(left: Segment, right: Segment): number {
  return (right.box.x - getRight(left.box)) / Math.max(left.ascent, right.ascent);
}

/** Returns the vertical offset between the facing ends of two segments. */
function getMisalignment(left: Segment, right: Segment): number {
  const { slices } = left.letters[left.letters.length - 1];
  const [longer, facingSlice] =
    left.box.width > right.box.width
      ? [left, right.letters[0].slices[0]]
      : [right, slices[slices.length - 1]];
  const x = (getRight(left.box) + right.box.x) / 2;
  return Math.min(
    Math.abs(getElevation(longer, getCenter(facingSlice)) - 0.4),
    Math.abs(getBaselineY(left.baseline, x) - getBaselineY(right.baseline, x)) / longer.ascent,
  );
}

/**
 * Tells a wide word space from a gutter, which stays open through the rows above and below and has
 * those rows starting along its right side.
 */
function isWordSpace(left: Segment, right: Segment, textSegments: Segment[]): boolean {
  const gap = getGap(left, right);
  if (gap < MIN_GUTTER_WIDTH) return true;
  const ascent = Math.max(left.ascent, right.ascent);
  const probeX = right.box.x - (Math.min(gap, MAX_UNSPANNED_GAP) * ascent) / 2;
  const y = getBaselineY(right.baseline, right.box.x);
  const rows = textSegments
    .filter(
      ({ layer, box }) =>
        layer === left.layer &&
        box.x < right.box.x + ascent &&
        getRight(box) > probeX - PROBE_RADIUS * ascent,
    )
    .map(({ box, baseline }) => ({
      offset: (getBaselineY(baseline, probeX) - y) / ascent,
      isCrossing: box.x < probeX + PROBE_RADIUS * ascent,
    }))
    .filter(({ offset }) => Math.abs(offset) > 1 && Math.abs(offset) < GUTTER_ROW_DISTANCE);
  const crossingOffsets = rows.filter((row) => row.isCrossing).map((row) => row.offset);
  const top = Math.max(...crossingOffsets.filter((offset) => offset < 0));
  const bottom = Math.min(...crossingOffsets.filter((offset) => offset > 0));
  const openRowCount = rows.filter(({ offset }) => offset > top + 1 && offset < bottom - 1).length;
  const closedEndCount = [top, bottom].filter(Number.isFinite).length;

  // In justified text, the spaces of a few consecutive rows can line up by chance.
  if (gap < MAX_UNSPANNED_GAP) return openRowCount <= 2 * closedEndCount;
  return openRowCount <= closedEndCount && Math.min(-top, bottom) < ADJACENT_ROW_DISTANCE;
}

function canJoin(left: ScoredSegment, right: ScoredSegment): boolean {
  if (left.layer !== right.layer || getOverlapY(left.box, right.box) < -left.ascent) return false;
  if (getRight(right.box) <= getRight(left.box)) return false;
  const gap = getGap(left, right);
  const areBothText = isText(left) && isText(right);
  if (gap > (areBothText ? MAX_SPANNED_GAP : MAX_UNSPANNED_GAP)) return false;
  // An emphasized word differs from its neighbor in size or weight.
  if (areBothText && gap < MIN_GUTTER_WIDTH)
    return getMisalignment(left, right) < MAX_CLOSE_MISALIGNMENT;
  return (
    getMisalignment(left, right) < MAX_MISALIGNMENT &&
    getSimilarity(left.ascent, right.ascent) >= MIN_ASCENT_SIMILARITY &&
    getInkSimilarity(left.letters[left.letters.length - 1], right.letters[0]) >=
      (areBothText ? MIN_TEXT_INK_SIMILARITY : MIN_DOUBTFUL_INK_SIMILARITY)
  );
}

function mergeSegments(row: ScoredSegment[]): ScoredSegment {
  if (row.length === 1) return row[0];
  const segment = createSegment(
    row[0].layer,
    row.flatMap(({ letters }) => letters),
  );
  const score =
    getSum(row.map(({ score, box }) => score * box.width)) /
    getSum(row.map(({ box }) => box.width));
  return {
    ...addMarks(
      segment,
      row.flatMap(({ marks }) => marks),
    ),
    score,
  };
}

/** Drops the segments that are not text, and joins those of one printed line. */
export async function joinSegments(
  segments: ScoredSegment[],
  scheduler: Scheduler,
): Promise<ScoredSegment[]> {
  const textSegments = segments.filter(isText);
  const candidates = segments
    .filter(({ score }) => score > MIN_DOUBTFUL_SCORE)
    .sort((first, second) => first.box.x - second.box.x);
  // Each row lists its segments from right to left.
  const rows: ScoredSegment[][] = [];
  await scheduler.map(candidates, (right) => {
    const [nearestRow] = rows
      .filter((row) => canJoin(row[0], right))
      .sort((first, second) => getRight(second[0].box) - getRight(first[0].box));
    if (nearestRow && isWordSpace(nearestRow[0], right, textSegments)) nearestRow.unshift(right);
    else rows.push([right]);
  });
  return scheduler.map(
    rows.filter((row) => row.some(isText)),
    mergeSegments,
  );
}
