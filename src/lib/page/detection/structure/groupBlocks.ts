import { getOverlapX } from '../../boxes';
import { collectChains } from '../collectChains';
import { getBaselineY, type Segment } from '../lines/segment';
import type { Scheduler } from '../scheduler';

/** Baseline to baseline, in ascents of the smaller line. */
const MAX_LINE_PITCH = 4.6;
/** Lines whose distances differ by less than this many ascents are side by side. */
const ROW_TOLERANCE = 0.7;

/** Returns how far the baseline of `lower` is under that of `upper`, where they overlap in x. */
function getLinePitch(upper: Segment, lower: Segment): number {
  const x = Math.max(upper.box.x, lower.box.x) + getOverlapX(upper.box, lower.box) / 2;
  return getBaselineY(lower.baseline, x) - getBaselineY(upper.baseline, x);
}

/** Returns the adjacent line below (1) or above (-1), unless two columns are equally adjacent. */
function findAdjacentLine<Line extends Segment>(
  line: Line,
  lines: Line[],
  direction: 1 | -1,
): Line | undefined {
  const reach = line.box.height + MAX_LINE_PITCH * line.ascent;
  const [nearest, secondNearest] = lines
    .filter(
      ({ box }) =>
        Math.abs(box.y - line.box.y) < reach + box.height && getOverlapX(box, line.box) > 0,
    )
    .map((other) => ({ other, pitch: direction * getLinePitch(line, other) }))
    .filter(
      ({ other, pitch }) =>
        pitch > 0 && pitch < MAX_LINE_PITCH * Math.min(line.ascent, other.ascent),
    )
    .sort((first, second) => first.pitch - second.pitch);
  const isAmbiguous =
    secondNearest && secondNearest.pitch - nearest.pitch < ROW_TOLERANCE * line.ascent;
  return isAmbiguous ? undefined : nearest?.other;
}

/** Groups `lines` into blocks of vertically adjacent lines, each ordered from top to bottom. */
export async function groupBlocks<Line extends Segment>(
  lines: Line[],
  scheduler: Scheduler,
): Promise<Line[][]> {
  const successors = new Map<Line, Line>();
  await scheduler.map(lines, (line) => {
    const below = findAdjacentLine(line, lines, 1);
    if (below && findAdjacentLine(below, lines, -1) === line) successors.set(line, below);
  });
  return collectChains(lines, successors);
}
