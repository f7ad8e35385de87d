import type { Scheduler } from '../scheduler';
import { CELL_SIZE } from './imagePyramid';
import type { InkLayer } from './inkLayer';

/** Consecutive ink pixels of one row, from `start` up to but excluding `end`. */
export interface Run {
  y: number;
  start: number;
  end: number;
  /** How many runs of the row above touch this one, and along how many pixels. */
  contactCount: number;
  contactLength: number;
  /** Union-find link; null on the representative of a component. */
  parent: Run | null;
}

/**
 * About twice the runs of a newspaper page. A layer with more is texture, and is slow to analyze.
 */
const MAX_RUN_COUNT = 250_000;

export function createRun(y: number, start: number, end: number): Run {
  return { y, start, end, contactCount: 0, contactLength: 0, parent: null };
}

function appendRowRuns({ image, thresholds, polarity }: InkLayer, y: number, runs: Run[]): void {
  const { pixels } = image;
  const { pixels: cellThresholds, width: columnCount } = thresholds;
  const rowOffset = y * image.width;
  const cellOffset = Math.floor(y / CELL_SIZE) * columnCount;
  let start = -1;
  for (let column = 0; column < columnCount; column++) {
    const threshold = cellThresholds[cellOffset + column];
    if (threshold === 0 && start < 0) continue;
    for (let x = column * CELL_SIZE, end = x + CELL_SIZE; x < end; x++) {
      if ((pixels[rowOffset + x] ^ polarity) < threshold) {
        if (start < 0) start = x;
      } else if (start >= 0) {
        runs.push(createRun(y, start, x));
        start = -1;
      }
    }
  }
  if (start >= 0) runs.push(createRun(y, start, columnCount * CELL_SIZE));
}

/** Returns the layer's runs in raster order. */
export async function findRuns(layer: InkLayer, scheduler: Scheduler): Promise<Run[]> {
  const runs: Run[] = [];
  await scheduler.repeat(layer.thresholds.height * CELL_SIZE, (y) => {
    if (runs.length <= MAX_RUN_COUNT) appendRowRuns(layer, y, runs);
  });
  return runs.length <= MAX_RUN_COUNT ? runs : [];
}

function findRoot(run: Run): Run {
  while (run.parent) {
    run.parent = run.parent.parent ?? run.parent;
    run = run.parent;
  }
  return run;
}

function connectRuns(run: Run, above: Run): void {
  run.contactCount++;
  run.contactLength += Math.min(run.end, above.end) - Math.max(run.start, above.start);
  const root = findRoot(run);
  const aboveRoot = findRoot(above);
  if (root !== aboveRoot) root.parent = aboveRoot;
}

/** Groups unlinked `runs`, given in raster order, into 8-connected sets. */
export function groupRuns(runs: Run[]): Run[][] {
  let firstIndex = 0;
  runs.forEach((run) => {
    const y = run.y - 1;
    while (
      runs[firstIndex].y < y ||
      (runs[firstIndex].y === y && runs[firstIndex].end < run.start)
    ) {
      firstIndex++;
    }
    for (let index = firstIndex; runs[index].y === y && runs[index].start <= run.end; index++) {
      connectRuns(run, runs[index]);
    }
  });

  const groups = new Map<Run, Run[]>();
  runs.forEach((run) => {
    const root = findRoot(run);
    const group = groups.get(root);
    if (group) group.push(run);
    else groups.set(root, [run]);
  });
  return [...groups.values()];
}
