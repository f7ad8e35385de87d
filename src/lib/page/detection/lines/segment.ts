import { clamp } from '../../geometry';
import type { Box, Point } from '../../types';
import { getBottom, getCenter, getCenterX, getUnion } from '../../boxes';
import { fitLine, getQuantile, type LinearFit, predictY } from '../../statistics';
import { type DeskewedLayer, getSlices, type Glyph, type InkStyle } from './glyphs';

/** A row of glyphs that may be a line of text or part of one, in deskewed coordinates. */
export interface Segment extends InkStyle {
  layer: DeskewedLayer;
  /** Left to right; never empty. */
  letters: Glyph[];
  /** Dots, punctuation and fragments of letters. */
  marks: Glyph[];
  box: Box;
  /** At least two vertices, evenly spaced in x. */
  baseline: Point[];
  /** Heights above the baseline of the tall and the short letters. */
  ascent: number;
  xHeight: number;
}

// Multiples of the letter height.
const VERTEX_SPACING = 4;
const FIT_RADIUS = 6;
const BASELINE_TOLERANCE = 0.15;

export function getLetterHeight(slices: Box[]): number {
  return getQuantile(
    slices.map((slice) => slice.height),
    0.75,
  );
}

export function fitCenterline(slices: Box[], letterHeight: number): LinearFit {
  return fitLine(slices.map(getCenter), 0, 2 * letterHeight ** 2);
}

/** Fits the bottoms of `slices`, without those of descenders. */
function fitLocalBaseline(slices: Box[], letterHeight: number): LinearFit {
  const centerline = fitCenterline(slices, letterHeight);
  const bottoms = slices.map((slice) => ({ x: getCenterX(slice), y: getBottom(slice) }));
  const offsets = bottoms.map(({ x, y }) => y - predictY(centerline, x));
  const baselineOffset = getQuantile(offsets, 0.4);
  const inliers = bottoms.filter(
    (_, index) => Math.abs(offsets[index] - baselineOffset) <= BASELINE_TOLERANCE * letterHeight,
  );
  return fitLine(inliers, centerline.slope, letterHeight ** 2 / 2);
}

/** Fits a polyline, because lines bend where a page curls. */
function fitBaseline(slices: Box[]): Point[] {
  const letterHeight = getLetterHeight(slices);
  const { x: left, width } = getUnion(slices);
  const intervalCount = Math.ceil(width / (VERTEX_SPACING * letterHeight));
  const centers = slices.map(getCenterX);
  return Array.from({ length: intervalCount + 1 }, (_, vertexIndex) => {
    const x = left + (width * vertexIndex) / intervalCount;
    const minX = x - FIT_RADIUS * letterHeight;
    const maxX = x + FIT_RADIUS * letterHeight;
    const nearby = slices.filter((_, index) => centers[index] >= minX && centers[index] <= maxX);
    return {
      x,
      y: predictY(fitLocalBaseline(nearby.length > 2 ? nearby : slices, letterHeight), x),
    };
  });
}

/** Interpolates `baseline` at `x`, or extrapolates it past its ends. */
export function getBaselineY(baseline: Point[], x: number): number {
  const position = (x - baseline[0].x) / (baseline[1].x - baseline[0].x);
  const index = clamp(position | 0, 0, baseline.length - 2);
  return baseline[index].y + (position - index) * (baseline[index + 1].y - baseline[index].y);
}

/** Returns how far `point` is above the segment's baseline, as a multiple of its ascent. */
export function getElevation({ baseline, ascent }: Segment, point: Point): number {
  return (getBaselineY(baseline, point.x) - point.y) / ascent;
}

export function createSegment(layer: DeskewedLayer, letters: Glyph[]): Segment {
  const slices = getSlices(letters);
  const baseline = fitBaseline(slices);
  const heights = slices.map((slice) =>
    Math.max(1, getBaselineY(baseline, getCenterX(slice)) - slice.y),
  );
  return {
    layer,
    letters: [...letters].sort((first, second) => first.x - second.x),
    marks: [],
    box: getUnion(letters),
    baseline,
    ascent: getQuantile(heights, 0.9),
    xHeight: getQuantile(heights, 0.25),
    strokeWidth: getQuantile(
      letters.map((letter) => letter.strokeWidth),
      0.5,
    ),
    contrast: getQuantile(
      letters.map((letter) => letter.contrast),
      0.5,
    ),
  };
}

export function addMarks(segment: Segment, marks: Glyph[]): Segment {
  return { ...segment, marks: segment.marks.concat(marks), box: getUnion([segment.box, ...marks]) };
}
