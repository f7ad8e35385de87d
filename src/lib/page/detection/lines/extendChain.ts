import type { Box, Point } from '../../types';
import { getCenterX, getCenterY, getRight } from '../boxes';
import { type LinearFit, predictY } from '../statistics';
import {
  clipGlyph,
  type DeskewedLayer,
  getInkSimilarity,
  getSlices,
  type Glyph,
  type SearchGlyphs,
} from './glyphs';
import { fitCenterline, getLetterHeight } from './segment';

export interface TraceContext {
  layer: DeskewedLayer;
  searchGlyphs: SearchGlyphs;
  /** Glyphs that belong to a segment. */
  assigned: Set<Glyph>;
  /** Glyphs that span several lines, of which a segment has taken its part. */
  clipped: Set<Glyph>;
}

/** Where a line is expected to continue. */
interface Band {
  centerline: LinearFit;
  letterHeight: number;
}

type Direction = -1 | 1;

/** How many letters at the end of a chain predict its continuation. */
const FIT_LETTER_COUNT = 14;
const MIN_SLICE_COUNT_TO_CLIP = 4;
const MIN_LETTER_INK_SIMILARITY = 0.45;
const MIN_CLIPPED_INK_SIMILARITY = 0.65;
export const MIN_MARK_CONTRAST_RATIO = 0.4;
// Multiples of the letter height.
const MAX_GAP = 1.15;
const MAX_MARK_SPAN = 2.5;
const MIN_LETTER_HEIGHT = 0.45;
const MAX_LETTER_HEIGHT = 1.9;
const MAX_CLIPPED_HEIGHT = 7;
const MAX_LETTER_OFFSET = 0.45;
const BAND_RADIUS = 0.85;

function getOffset(box: Box, { centerline, letterHeight }: Band): number {
  return Math.abs(getCenterY(box) - predictY(centerline, getCenterX(box))) / letterHeight;
}

function isOversized({ slices }: Glyph, { letterHeight }: Band): boolean {
  return slices.some((slice) => slice.height > MAX_LETTER_HEIGHT * letterHeight);
}

function isLetterInBand(glyph: Glyph, band: Band, direction: Direction): boolean {
  const nearSlice = glyph.slices[direction > 0 ? 0 : glyph.slices.length - 1];
  return (
    nearSlice.height >= MIN_LETTER_HEIGHT * band.letterHeight &&
    getOffset(nearSlice, band) <= MAX_LETTER_OFFSET
  );
}

function isInBand({ x, y }: Point, { centerline, letterHeight }: Band): boolean {
  return Math.abs(y - predictY(centerline, x)) <= BAND_RADIUS * letterHeight;
}

/** Returns the x of the edge of `box` that faces `direction`, negated for leftward. */
function getLeadingEdge(box: Box, direction: Direction): number {
  return direction > 0 ? getRight(box) : -box.x;
}

/** Assigns and returns the letters that follow `last`, stepping over punctuation. */
function takeNextLetters(
  last: Glyph,
  band: Band,
  direction: Direction,
  canClip: boolean,
  context: TraceContext,
): Glyph[] {
  const { centerline, letterHeight } = band;
  const start = getLeadingEdge(last, direction);
  const width = (MAX_MARK_SPAN + MAX_GAP) * letterHeight;
  const x = direction > 0 ? start : -start - width;
  const y = predictY(centerline, x + width / 2) - BAND_RADIUS * letterHeight;
  const candidates = context
    .searchGlyphs({ x, y, width, height: 2 * BAND_RADIUS * letterHeight })
    .filter((glyph) => !context.assigned.has(glyph))
    .sort((first, second) =>
      direction > 0 ? first.x - second.x : getRight(second) - getRight(first),
    );

  const letters: Glyph[] = [];
  let edge = start;
  for (const glyph of candidates) {
    if (getLeadingEdge(glyph, direction) - glyph.width - edge > MAX_GAP * letterHeight) break;
    const inkSimilarity = getInkSimilarity(glyph, last);
    let passed = [glyph];
    if (isOversized(glyph, band)) {
      if (
        !canClip ||
        inkSimilarity < MIN_CLIPPED_INK_SIMILARITY ||
        glyph.height > MAX_CLIPPED_HEIGHT * letterHeight
      )
        continue;
      passed = clipGlyph(glyph, context.layer, (point) => isInBand(point, band)).filter(
        (part) => isLetterInBand(part, band, direction) && direction * getCenterX(part) > start,
      );
      if (passed.length > 0) context.clipped.add(glyph);
      letters.push(...passed);
    } else if (isLetterInBand(glyph, band, direction)) {
      if (inkSimilarity < MIN_LETTER_INK_SIMILARITY) continue;
      context.assigned.add(glyph);
      letters.push(glyph);
    } else if (
      getOffset(glyph, band) > BAND_RADIUS ||
      glyph.contrast < MIN_MARK_CONTRAST_RATIO * last.contrast
    ) {
      continue;
    }
    edge = Math.max(edge, ...passed.map((part) => getLeadingEdge(part, direction)));
  }
  return letters.sort(
    (first, second) => getLeadingEdge(first, direction) - getLeadingEdge(second, direction),
  );
}

/** Follows the line of `chain` in one direction, as far as the first gap wider than a word space. */
export function extendChain(chain: Glyph[], direction: Direction, context: TraceContext): Glyph[] {
  const letters = direction > 0 ? [...chain] : [...chain].reverse();
  let letterHeight = getLetterHeight(getSlices(chain));
  for (;;) {
    const slices = getSlices(letters.slice(-FIT_LETTER_COUNT));
    if (letters.length <= FIT_LETTER_COUNT) letterHeight = getLetterHeight(slices);
    const last = letters[letters.length - 1];
    const lastX = direction * getLeadingEdge(last, direction);
    const nearSlices = slices.filter(
      (slice) => Math.abs(slice.x - lastX) < FIT_LETTER_COUNT * letterHeight,
    );
    const band = { centerline: fitCenterline(nearSlices, letterHeight), letterHeight };
    const nextLetters = takeNextLetters(
      last,
      band,
      direction,
      slices.length >= MIN_SLICE_COUNT_TO_CLIP,
      context,
    );
    if (nextLetters.length === 0) return direction > 0 ? letters : letters.reverse();
    letters.push(...nextLetters);
  }
}
