import { getCenter, getRight } from '../boxes';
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
import { clamp, getSimilarity, getSum } from '../statistics';

/** A doubtful segment, such as a lone "a", is text if it continues a segment that is. */
const MIN_JOINED_SCORE = -2.5;
const MIN_ASCENT_SIMILARITY = 0.55;
const MIN_INK_SIMILARITY = 0.5;
// Multiples of the ascent.
const MAX_OVERLAP = 1.5;
const MAX_UNSPANNED_GAP = 2.2;
const MAX_SPANNED_GAP = 5;
const MAX_MISALIGNMENT = 0.5;
const ADJACENT_ROW_DISTANCE = 3.5;
const GUTTER_ROW_DISTANCE = 7;
const MARGIN_TOLERANCE = 0.6;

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

/** Tells a wide word space from a gutter, by whether the rows above and below cross it. */
function isWordSpace(left: Segment, right: Segment, textSegments: Segment[]): boolean {
  const ascent = Math.max(left.ascent, right.ascent);
  const gapStart = getRight(left.box);
  const gapEnd = right.box.x;
  const y = getBaselineY(right.baseline, gapEnd);
  const spannedSides = new Set<number>();
  let marginRowCount = 0;
  for (const { box, baseline, layer } of textSegments) {
    if (layer !== left.layer) continue;
    const offset = (getBaselineY(baseline, clamp(gapEnd, box.x, getRight(box))) - y) / ascent;
    const distance = Math.abs(offset);
    if (distance < 1 || distance > GUTTER_ROW_DISTANCE) continue;
    if (Math.abs(box.x - gapEnd) < MARGIN_TOLERANCE * ascent) marginRowCount++;
    if (distance < ADJACENT_ROW_DISTANCE && box.x < gapStart && getRight(box) > gapEnd) {
      spannedSides.add(Math.sign(offset));
    }
  }
  const gap = (gapEnd - gapStart) / ascent;
  if (gap > 1 && marginRowCount > spannedSides.size) return false;
  return gap < (spannedSides.size > 0 ? MAX_SPANNED_GAP : MAX_UNSPANNED_GAP);
}

function canJoin(left: ScoredSegment, right: ScoredSegment): boolean {
  if (left.layer !== right.layer) return false;
  const gap = (right.box.x - getRight(left.box)) / Math.max(left.ascent, right.ascent);
  return (
    gap > -MAX_OVERLAP &&
    gap < (Math.min(left.score, right.score) > 0 ? MAX_SPANNED_GAP : MAX_UNSPANNED_GAP) &&
    getMisalignment(left, right) < MAX_MISALIGNMENT &&
    // An emphasized word differs in size or weight, so only doubtful or distant segments must match.
    ((Math.min(left.score, right.score) > 0 && gap < 1) ||
      (getSimilarity(left.ascent, right.ascent) >= MIN_ASCENT_SIMILARITY &&
        getInkSimilarity(left.letters[left.letters.length - 1], right.letters[0]) >=
          MIN_INK_SIMILARITY))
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
  const textSegments = segments.filter(({ score }) => score > 0);
  const candidates = segments
    .filter(({ score }) => score > MIN_JOINED_SCORE)
    .sort((first, second) => first.box.x - second.box.x);
  const rows: ScoredSegment[][] = [];
  await scheduler.map(candidates, (right) => {
    const row = rows.find(
      ([left]) => canJoin(left, right) && isWordSpace(left, right, textSegments),
    );
    if (row) row.unshift(right);
    else rows.push([right]);
  });
  return scheduler.map(
    rows.filter((row) => row.some(({ score }) => score > 0)),
    mergeSegments,
  );
}
