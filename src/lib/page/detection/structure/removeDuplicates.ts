import { getCenter, getOverlapArea, getRight } from '../../boxes';
import type { ScoredSegment } from '../classification/scoreSegments';
import { getSlices } from '../lines/glyphs';
import { getElevation, type Segment } from '../lines/segment';
import type { Scheduler } from '../scheduler';

/** A line that better lines cover by more than this fraction adds nothing to them. */
const MIN_DUPLICATE_COVERAGE = 0.8;
/** A line that larger lines cover by more than this fraction is a piece of them. */
const MIN_FRAGMENT_COVERAGE = 0.4;
/** In pixels of a pyramid level: smaller words run together, and larger strokes come out hollow. */
const IDEAL_ASCENT = 32;
/** In log-odds, per e-fold difference from `IDEAL_ASCENT`. */
const SIZE_PENALTY = 5;
/** Higher scores are all equally certain. */
const MAX_SCORE = 5;
// The extent of a line, in multiples of its ascent.
const MIN_ELEVATION = -0.3;
const MAX_ELEVATION = 1.1;

function getQuality({ score, ascent, layer }: ScoredSegment): number {
  const sizeError = Math.abs(Math.log(ascent / layer.scale / IDEAL_ASCENT));
  return Math.min(score, MAX_SCORE) - SIZE_PENALTY * sizeError;
}

function getArea({ box, ascent }: Segment): number {
  return box.width * ascent;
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

/** Non-maximum suppression: drops each line that those of a higher priority cover. */
async function suppressCoveredLines(
  lines: ScoredSegment[],
  getPriority: (line: ScoredSegment) => number,
  minCoverage: number,
  scheduler: Scheduler,
): Promise<ScoredSegment[]> {
  const rankedLines = [...lines].sort((first, second) => getPriority(second) - getPriority(first));
  const keptLines: ScoredSegment[] = [];
  await scheduler.map(rankedLines, (line) => {
    if (getCoveredFraction(line, keptLines) < minCoverage) keptLines.push(line);
  });
  return keptLines;
}

/** Keeps one version of a line that was found on several pyramid levels or in both polarities. */
export async function removeDuplicates(
  lines: ScoredSegment[],
  scheduler: Scheduler,
): Promise<ScoredSegment[]> {
  const bestLines = await suppressCoveredLines(
    lines,
    getQuality,
    MIN_DUPLICATE_COVERAGE,
    scheduler,
  );
  return suppressCoveredLines(bestLines, getArea, MIN_FRAGMENT_COVERAGE, scheduler);
}
