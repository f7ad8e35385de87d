import type { Point } from '../../types';
import { createGrayImage, getPixel, type GrayImage } from '../grayImage';
import { blurImage, closeImage, erodeImage, invertImage, subtractImage } from './filters';
import { CELL_SIZE, type CellStatistics, type PyramidLevel } from './imagePyramid';

/** XORed with a pixel so that ink is darker than paper. */
export const Polarity = { darkInk: 0, lightInk: 255 } as const;

/** The strokes of one polarity on one pyramid level. Levels are after the XOR with `polarity`. */
export interface InkLayer {
  image: GrayImage;
  scale: number;
  polarity: number;
  /** Per cell, the level of the background. */
  paper: GrayImage;
  /** Per cell, the level below which a pixel is ink; 0 where the cell has none. */
  thresholds: GrayImage;
  /** The range of levels in a blank cell. */
  noise: number;
}

/** Even on a page full of print, this fraction of the cells is blank. */
const BLANK_CELL_FRACTION = 0.35;
const MIN_CONTRAST = 12;
const MIN_CONTRAST_TO_NOISE = 2.2;
/** Where the threshold lies between paper (0) and ink (1); under a half, to keep hairlines. */
const THRESHOLD_DEPTH = 0.45;
/** Above this, the supposed ink is the paper between strokes of the other polarity. */
const MAX_INK_COVERAGE = 0.62;

function estimateNoise({ pixels }: GrayImage): number {
  const histogram = new Int32Array(256);
  for (let index = 0; index < pixels.length; index++) histogram[pixels[index]]++;
  let remainingCount = BLANK_CELL_FRACTION * pixels.length;
  return histogram.findIndex((count) => (remainingCount -= count) <= 0);
}

function invertCells({ minimum, maximum, mean }: CellStatistics): CellStatistics {
  return { minimum: invertImage(maximum), maximum: invertImage(minimum), mean: invertImage(mean) };
}

/**
 * Thresholds against a morphological closing, which erases strokes but keeps the edges of shadows,
 * highlighter and pictures, so that those edges are not ink.
 */
export function createInkLayer({ image, scale, cells }: PyramidLevel, polarity: number): InkLayer {
  const { minimum, maximum, mean } = polarity === Polarity.darkInk ? cells : invertCells(cells);
  // The erosion gives a cell that straddles an edge the level of its darker side.
  const paper = erodeImage(closeImage(maximum));
  const inkLevels = erodeImage(erodeImage(minimum)).pixels;
  const localMeans = blurImage(mean).pixels;
  const noise = estimateNoise(subtractImage(paper, minimum));
  const minContrast = Math.max(MIN_CONTRAST, MIN_CONTRAST_TO_NOISE * noise);

  const thresholds = createGrayImage(paper.width, paper.height);
  for (let index = 0; index < inkLevels.length; index++) {
    if (paper.pixels[index] - inkLevels[index] < minContrast) continue;
    // `paper` follows the peaks of the noise.
    const paperLevel = paper.pixels[index] - noise / 2;
    const contrast = paperLevel - inkLevels[index];
    const threshold = paperLevel - THRESHOLD_DEPTH * contrast;
    const isSparse = paperLevel - localMeans[index] < MAX_INK_COVERAGE * contrast;
    if (isSparse && minimum.pixels[index] < threshold) thresholds.pixels[index] = threshold;
  }
  return { image, scale, polarity, paper, thresholds, noise };
}

export function getLevel(layer: InkLayer, point: Point): number {
  return getPixel(layer.image, point) ^ layer.polarity;
}

export function getPaperLevel(layer: InkLayer, { x, y }: Point): number {
  return getPixel(layer.paper, { x: x / CELL_SIZE, y: y / CELL_SIZE }) - layer.noise / 2;
}
