import type { Size } from '../../src/lib/page/types';
import type { GrayImage, Region } from './types';

const QUANTILE_SAMPLE_COUNT = 1000;
const CLIPPED_FRACTION = 0.005;
/** Limits the gain, so that the noise of a blank crop is not stretched into texture. */
const MIN_LEVEL_RANGE = 0.25;
export const PAPER_LEVEL = 0.8;

function getQuantiles(values: Float32Array, fractions: number[]): number[] {
  const stride = values.length / QUANTILE_SAMPLE_COUNT;
  const samples = new Float32Array(QUANTILE_SAMPLE_COUNT)
    .map((_, index) => values[Math.floor((index + ((index * 0.618) % 1)) * stride)])
    .filter((value) => !Number.isNaN(value))
    .sort();
  return fractions.map((fraction) => samples[Math.floor(fraction * (samples.length - 1))]);
}

/** Stretches the contrast and inverts light-on-dark print. NaN pixels become background. */
function normalizeLevels(pixels: Float32Array): Float32Array {
  const [low, median, high] = getQuantiles(pixels, [CLIPPED_FRACTION, 0.5, 1 - CLIPPED_FRACTION]);
  const middle = (low + high) / 2;
  // Most pixels are background, so the median lies on its side of the range.
  const polarity = median < middle ? -1 : 1;
  const gain = (polarity * 2) / Math.max(high - low, MIN_LEVEL_RANGE);
  return pixels.map((level) => {
    const stretchedLevel = ((Number.isNaN(level) ? median : level) - middle) * gain;
    return PAPER_LEVEL * Math.max(-1, Math.min(1, stretchedLevel));
  });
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
      const x = region.centerX + offsetX * cosine - offsetY * sine - 0.5;
      const y = region.centerY + offsetX * sine + offsetY * cosine - 0.5;
      pixels[rowStart + Math.floor(column / oversampling)] +=
        interpolateLevel(image, x, y) / (oversampling * oversampling);
    }
  }
  return { width, height, pixels: normalizeLevels(pixels) };
}
