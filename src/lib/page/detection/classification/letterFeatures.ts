import type { Component } from '../ink/components';

const GRID_SIZE = 6;
/** Of touching letters, only a leading part with this aspect ratio is sampled. */
const MAX_SAMPLED_ASPECT_RATIO = 1.4;
const MAX_HOLE_COUNT = 4;

/** Returns the fraction of ink in each cell of a grid over the component. */
function getOccupancyGrid({ x, y, width, height, runs }: Component): number[] {
  const grid = new Array<number>(GRID_SIZE * GRID_SIZE).fill(0);
  const columnsPerPixel = GRID_SIZE / Math.min(width, MAX_SAMPLED_ASPECT_RATIO * height);
  const rowsPerPixel = GRID_SIZE / height;
  for (let index = 0; index < runs.length; index++) {
    const run = runs[index];
    const rowOffset = (((run.y - y + 0.5) * rowsPerPixel) | 0) * GRID_SIZE;
    const end = (run.end - x) * columnsPerPixel;
    let start = (run.start - x) * columnsPerPixel;
    for (let column = start | 0; column < end && column < GRID_SIZE; start = ++column) {
      grid[rowOffset + column] += ((end < column + 1 ? end : column + 1) - start) * rowsPerPixel;
    }
  }
  return grid;
}

/** Returns the input of the network that tells letters from other shapes. */
export function getLetterFeatures(component: Component): number[] {
  const { width, height, area, strokeWidth, holeCount, runs } = component;
  const longSide = Math.max(width, height);
  return getOccupancyGrid(component).concat(
    Math.log(height),
    Math.log(width / height),
    Math.log(strokeWidth / height),
    area / (width * height),
    Math.log(area / strokeWidth / longSide),
    runs.length / longSide,
    Math.min((holeCount * height) / longSide, MAX_HOLE_COUNT),
  );
}
