import type { Box } from '../../types';
import type { Scheduler } from '../scheduler';
import { getPaperLevel, type InkLayer } from './inkLayer';
import { findRuns, groupRuns, type Run } from './runs';

/** A connected set of ink pixels, in the pixels of its layer. */
export interface Component extends Box {
  runs: Run[];
  area: number;
  strokeWidth: number;
  holeCount: number;
  paperLevel: number;
  /** The difference between the paper and the darkest ink. */
  contrast: number;
}

/** Taller letters are found on the next pyramid level. */
const MAX_HEIGHT = 170;
const MIN_AREA = 3;
/** Bounds the time spent on texture; the faintest and smallest components are dropped. */
const MAX_COMPONENT_COUNT = 8000;

export function measureComponent(runs: Run[], layer: InkLayer): Component {
  const { pixels, width: imageWidth } = layer.image;
  let left = imageWidth;
  let right = 0;
  let area = 0;
  let contactCount = 0;
  let contactLength = 0;
  let inkLevel = 255;
  let darkestRun = runs[0];
  for (let index = 0; index < runs.length; index++) {
    const run = runs[index];
    const { start, end } = run;
    if (start < left) left = start;
    if (end > right) right = end;
    area += end - start;
    contactCount += run.contactCount;
    contactLength += run.contactLength;
    const level = pixels[run.y * imageWidth + ((start + end) >> 1)] ^ layer.polarity;
    if (level < inkLevel) {
      inkLevel = level;
      darkestRun = run;
    }
  }
  const halfPerimeter = runs.length + area - contactLength;
  const paperLevel = getPaperLevel(layer, {
    x: (darkestRun.start + darkestRun.end) / 2,
    y: darkestRun.y,
  });
  return {
    x: left,
    y: runs[0].y,
    width: right - left,
    height: runs[runs.length - 1].y - runs[0].y + 1,
    runs,
    area,
    strokeWidth: area / halfPerimeter,
    // Each contact beyond a spanning tree of the runs closes a loop.
    holeCount: contactCount - runs.length + 1,
    paperLevel,
    contrast: Math.max(1, paperLevel - inkLevel),
  };
}

/**
 * Returns the components of `layer` that have the size of a letter, a word or a punctuation mark.
 */
export async function findComponents(layer: InkLayer, scheduler: Scheduler): Promise<Component[]> {
  const groups = groupRuns(await findRuns(layer, scheduler));
  const components = await scheduler.map(groups, (runs) => measureComponent(runs, layer));
  return components
    .filter(({ area, height }) => area >= MIN_AREA && height <= MAX_HEIGHT)
    .sort((first, second) => second.contrast * second.height - first.contrast * first.height)
    .slice(0, MAX_COMPONENT_COUNT);
}
