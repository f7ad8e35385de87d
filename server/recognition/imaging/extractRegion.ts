import { getQuantile } from '../../../src/lib/page/statistics';
import { clamp } from '../../../src/lib/page/geometry';
import type { Size } from '../../../src/lib/page/types';
import type { GrayImage, Region } from '../types';

const SAMPLE_COUNT = 600;
const CLIPPED_FRACTION = 0.005;
const BORDER_ROW_FRACTION = 0.15;
/** Limits the gain, so that the noise of a blank crop is not stretched into texture. */
const MIN_LEVEL_RANGE = 0.2;
const PAPER_LEVEL = 0.8;
/** Multiples of the golden ratio spread evenly and never line up with the image's rows. */
const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;

function sampleLevels(pixels: Float32Array, sampleCount: number): number[] {
  const levels: number[] = [];
  for (let index = 0; index < sampleCount; index++) {
    const level = pixels[Math.floor(index * GOLDEN_RATIO * pixels.length) % pixels.length];
    if (!Number.isNaN(level)) levels.push(level);
  }
  return levels;
}

/** Stretches the contrast and inverts light-on-dark print, in place. NaN becomes background. */
function normalizeLevels(pixels: Float32Array): void {
  const levels = sampleLevels(pixels, SAMPLE_COUNT);
  const low = getQuantile(levels, CLIPPED_FRACTION);
  const high = getQuantile(levels, 1 - CLIPPED_FRACTION);
  // Bold print can cover most of a line, so the rows above and below it get extra weight.
  const borderLength = Math.ceil(BORDER_ROW_FRACTION * pixels.length);
  const topLevels = sampleLevels(pixels.subarray(0, borderLength), SAMPLE_COUNT / 2);
  const bottomLevels = sampleLevels(pixels.subarray(-borderLength), SAMPLE_COUNT / 2);
  const background = getQuantile(levels.concat(topLevels, bottomLevels), 0.5);

  const middle = (low + high) / 2;
  const gain = (background < middle ? -2 : 2) / Math.max(high - low, MIN_LEVEL_RANGE);
  for (let index = 0; index < pixels.length; index++) {
    const level = Number.isNaN(pixels[index]) ? background : pixels[index];
    pixels[index] = PAPER_LEVEL * clamp((level - middle) * gain, -1, 1);
  }
}

/** Returns the bilinearly interpolated level at (`x`, `y`), or NaN outside the image. */
function interpolateLevel({ width, height, pixels }: GrayImage, x: number, y: number): number {
  if (x < 0 || y < 0 || x > width - 1 || y > height - 1) return NaN;
  const left = Math.floor(x);
  const right = Math.ceil(x);
  const top = Math.floor(y) * width;
  const bottom = Math.ceil(y) * width;
  const upper = pixels[top + left] + (pixels[top + right] - pixels[top + left]) * (x - left);
  const lower =
    pixels[bottom + left] + (pixels[bottom + right] - pixels[bottom + left]) * (x - left);
  return upper + (lower - upper) * (y - Math.floor(y));
}

/** Resamples `region` of `image` to an upright model input of `size`, as dark print on light. */
export function extractRegion(image: GrayImage, region: Region, size: Size): GrayImage {
  const { width, height } = size;
  // Several samples per output pixel keep thin strokes when the region is reduced.
  const oversampling = Math.max(1, Math.round(region.height / height));
  const columnCount = width * oversampling;
  const rowCount = height * oversampling;
  const cosine = Math.cos(region.angle);
  const sine = Math.sin(region.angle);
  const pixels = new Float32Array(width * height);
  for (let row = 0; row < rowCount; row++) {
    const offsetY = ((row + 0.5) / rowCount - 0.5) * region.height;
    const rowStart = Math.floor(row / oversampling) * width;
    for (let column = 0; column < columnCount; column++) {
      const offsetX = ((column + 0.5) / columnCount - 0.5) * region.width;
      const x = region.center.x + offsetX * cosine - offsetY * sine - 0.5;
      const y = region.center.y + offsetX * sine + offsetY * cosine - 0.5;
      pixels[rowStart + Math.floor(column / oversampling)] +=
        interpolateLevel(image, x, y) / (oversampling * oversampling);
    }
  }
  normalizeLevels(pixels);
  return { width, height, pixels };
}
