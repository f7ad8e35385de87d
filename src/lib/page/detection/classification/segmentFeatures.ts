import type { Box, Point, Size } from '../../types';
import { getBottom, getCenterX, getRight } from '../../boxes';
import { CELL_SIZE } from '../ink/imagePyramid';
import { getLevel, Polarity } from '../ink/inkLayer';
import { getSlices, type Glyph, toLayerPoint } from '../lines/glyphs';
import { getBaselineY, type Segment } from '../lines/segment';
import { getDeviation, getMean, getQuantile, getSum } from '../../statistics';

/** Features of a long segment are measured on this many of its letters. */
const SAMPLE_SIZE = 16;
// Multiples of the ascent.
const ALIGNMENT_TOLERANCE = 0.08;
const BACKGROUND_ELEVATIONS = [-0.45, 1.25];
const SIDE_DISTANCES = [0.3, 0.7, 1.1];
const SIDE_ELEVATIONS = [0.1, 0.5, 0.9];

/** Returns at most `count` evenly spaced letters. */
export function sampleLetters({ letters }: Segment, count: number): Glyph[] {
  if (letters.length <= count) return letters;
  return Array.from(
    { length: count },
    (_, index) => letters[Math.floor(((index + 0.5) * letters.length) / count)],
  );
}

/**
 * Returns the contrast as a fraction of the lighter of ink and paper, which shadow does not change.
 */
export function getRelativeContrast({ letters, layer }: Segment): number {
  const { contrast, paperLevel } = letters[letters.length >> 1].component;
  const lighterLevel =
    layer.polarity === Polarity.darkInk ? paperLevel : 255 - paperLevel + contrast;
  return contrast / Math.max(contrast, lighterLevel);
}

/** Letters stand on a baseline and reach one of two heights. */
function getAlignmentFeatures({ baseline, ascent, xHeight }: Segment, letters: Glyph[]): number[] {
  const bottomErrors: number[] = [];
  const topErrors: number[] = [];
  getSlices(letters).forEach((slice) => {
    const baselineY = getBaselineY(baseline, getCenterX(slice));
    const height = baselineY - slice.y;
    bottomErrors.push(Math.abs(baselineY - getBottom(slice)) / ascent);
    topErrors.push(Math.min(Math.abs(height - ascent), Math.abs(height - xHeight)) / ascent);
  });
  const getAlignedFraction = (errors: number[]): number =>
    errors.filter((error) => error < ALIGNMENT_TOLERANCE).length / errors.length;
  return [
    getMean(bottomErrors),
    getAlignedFraction(bottomErrors),
    getMean(topErrors),
    getAlignedFraction(topErrors),
    xHeight / ascent,
  ];
}

/** Letters share one stroke width and one color. */
function getInkFeatures(segment: Segment, letters: Glyph[]): number[] {
  const { strokeWidth, contrast, ascent, layer } = segment;
  return [
    Math.log(strokeWidth / ascent),
    getDeviation(letters.map((letter) => letter.strokeWidth)) / strokeWidth,
    Math.log(contrast),
    getDeviation(letters.map((letter) => letter.contrast)) / contrast,
    getRelativeContrast(segment),
    Number(layer.polarity === Polarity.lightInk),
  ];
}

function getSizeFeatures({ letters, marks, box, ascent, layer }: Segment): number[] {
  const inkWidth = getSum(letters.map((letter) => letter.width));
  const runCount = getSum(letters.map((letter) => letter.component.runs.length));
  const holeCount = getSum(letters.map((letter) => letter.component.holeCount));
  return [
    Math.log(letters.length),
    1 / letters.length,
    Math.log(box.width / ascent),
    Math.log(ascent / layer.scale),
    inkWidth / box.width,
    Math.log(inkWidth / letters.length / ascent),
    (getDeviation(letters.map((letter) => letter.width)) * letters.length) / inkWidth,
    Math.log((runCount * layer.scale) / inkWidth),
    Math.log1p((holeCount * ascent) / inkWidth),
    Math.log1p((marks.length * ascent) / box.width),
  ];
}

function isOnBorder(box: Box, { width, height }: Size): boolean {
  return Math.min(box.x, box.y, width - getRight(box), height - getBottom(box)) < CELL_SIZE;
}

/** Text has plain paper around it; a part of a picture has the rest of the picture. */
function getBackgroundFeatures(segment: Segment, letters: Glyph[]): number[] {
  const { layer, baseline, ascent, box } = segment;
  const getClutter = ({ component }: Glyph, x: number, elevation: number): number => {
    const point: Point = { x, y: getBaselineY(baseline, x) - elevation * ascent };
    const difference = component.paperLevel - getLevel(layer, toLayerPoint(layer, point));
    return Math.min(1, Math.abs(difference) / component.contrast);
  };
  const getSideClutter = (letter: Glyph, x: number, step: number): number =>
    getMean(
      SIDE_DISTANCES.map((distance) =>
        getMean(
          SIDE_ELEVATIONS.map((elevation) => getClutter(letter, x + distance * step, elevation)),
        ),
      ),
    );
  const [below, above] = BACKGROUND_ELEVATIONS.map((elevation) =>
    letters
      .map((letter) => getClutter(letter, letter.x, elevation))
      .concat(
        letters.map((letter) => getClutter(letter, letter.x + 0.7 * letter.width, elevation)),
      ),
  );
  const left = getSideClutter(letters[0], box.x, -ascent);
  const right = getSideClutter(letters[letters.length - 1], getRight(box), ascent);
  return [
    getMean(below),
    getMean(above),
    getQuantile(below.concat(above), 0.5),
    Math.min(left, right),
    Math.max(left, right),
    letters.filter(({ component }) => isOnBorder(component, layer.image)).length / letters.length,
  ];
}

/** Returns the features that depend on `segment` alone. */
export function getSegmentFeatures(segment: Segment): number[] {
  const letters = sampleLetters(segment, SAMPLE_SIZE);
  return getSizeFeatures(segment).concat(
    getAlignmentFeatures(segment, letters),
    getInkFeatures(segment, letters),
    getBackgroundFeatures(segment, letters),
  );
}
