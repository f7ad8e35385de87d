import { createGrayImage, type GrayImage } from '../grayImage';
import type { Scheduler } from '../scheduler';

const REDUCTION_FACTOR = 3;
const LEVEL_COUNT = 3;
/** Thresholds are computed once per square cell of this many pixels a side. */
export const CELL_SIZE = 2 * REDUCTION_FACTOR;

/** Images with one pixel per cell. */
export interface CellStatistics {
  minimum: GrayImage;
  maximum: GrayImage;
  mean: GrayImage;
}

export interface PyramidLevel {
  image: GrayImage;
  /** Working-image pixels per pixel of `image`. */
  scale: number;
  cells: CellStatistics;
}

/** Fills row `y` of `reduced` with the means of 3×3 blocks, and adds those blocks to `cells`. */
function reduceRow(image: GrayImage, y: number, reduced: GrayImage, cells: CellStatistics): void {
  const { pixels, width } = image;
  const minimums = cells.minimum.pixels;
  const maximums = cells.maximum.pixels;
  const means = cells.mean.pixels;
  const cellRowOffset = (y >> 1) * cells.mean.width;
  for (let x = 0; x < reduced.width; x++) {
    const cellIndex = cellRowOffset + (x >> 1);
    let minimum = minimums[cellIndex];
    let maximum = maximums[cellIndex];
    let sum = 0;
    for (let index = (y * width + x) * 3, end = index + 3 * width; index < end; index += width) {
      const left = pixels[index];
      const middle = pixels[index + 1];
      const right = pixels[index + 2];
      sum += left + middle + right;
      if (left < minimum) minimum = left;
      if (left > maximum) maximum = left;
      if (middle < minimum) minimum = middle;
      if (middle > maximum) maximum = middle;
      if (right < minimum) minimum = right;
      if (right > maximum) maximum = right;
    }
    minimums[cellIndex] = minimum;
    maximums[cellIndex] = maximum;
    means[cellIndex] += sum / 36;
    reduced.pixels[y * reduced.width + x] = sum / 9;
  }
}

/** Returns `image` and its reductions; on a reduction, display type is as thin as body text. */
export async function buildPyramid(
  image: GrayImage,
  scheduler: Scheduler,
): Promise<PyramidLevel[]> {
  const levels: PyramidLevel[] = [];
  while (levels.length < LEVEL_COUNT && Math.min(image.width, image.height) >= 2 * CELL_SIZE) {
    const columnCount = Math.floor(image.width / CELL_SIZE);
    const rowCount = Math.floor(image.height / CELL_SIZE);
    const cells = {
      minimum: createGrayImage(columnCount, rowCount),
      maximum: createGrayImage(columnCount, rowCount),
      mean: createGrayImage(columnCount, rowCount),
    };
    cells.minimum.pixels.fill(255);
    const reduced = createGrayImage(2 * columnCount, 2 * rowCount);
    await scheduler.repeat(reduced.height, (y) => reduceRow(image, y, reduced, cells));
    levels.push({ image, scale: REDUCTION_FACTOR ** levels.length, cells });
    image = reduced;
  }
  return levels;
}
