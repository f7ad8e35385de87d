import { getCenter, getOverlapArea, getRight } from '../boxes';
import type { ScoredSegment } from '../classification/scoreSegments';
import { getSlices } from '../lines/glyphs';
import { getElevation, type Segment } from '../lines/segment';
import { toProbability } from '../models/network';
import type { Scheduler } from '../scheduler';

const MAX_COVERED_FRACTION = 0.4;
const MIN_ELEVATION = -0.3;
const MAX_ELEVATION = 1.1;
/** Of two equal lines, the one on the finer pyramid level wins, since its word spaces are clearer. */
const SCALE_PENALTY_EXPONENT = -0.12;

function getPriority({ score, box, ascent, layer }: ScoredSegment): number {
  return (
    toProbability(score) ** 2 *
    box.width *
    Math.sqrt(ascent) *
    layer.scale ** SCALE_PENALTY_EXPONENT
  );
}

function getCoveredFraction(line: Segment, others: Segment[]): number {
  const overlapping = others.filter(({ box }) => getOverlapArea(box, line.box) > 0);
  const centers = getSlices(line.letters).map(getCenter);
  const covered = centers.filter((center) =>
    overlapping.some((other) => {
      if (center.x < other.box.x || center.x > getRight(other.box)) return false;
      const elevation = getElevation(other, center);
      return elevation > MIN_ELEVATION && elevation < MAX_ELEVATION;
    }),
  );
  return covered.length / centers.length;
}

/** Non-maximum suppression: a line can appear on two pyramid levels, or as its own counters. */
export async function removeDuplicates(
  lines: ScoredSegment[],
  scheduler: Scheduler,
): Promise<Segment[]> {
  const rankedLines = [...lines].sort((first, second) => getPriority(second) - getPriority(first));
  const keptLines: Segment[] = [];
  await scheduler.map(rankedLines, (line) => {
    if (getCoveredFraction(line, keptLines) <= MAX_COVERED_FRACTION) keptLines.push(line);
  });
  return keptLines;
}
