import type { Box, Point } from '../../types';
import { getCenterX, getCenterY, getRight } from '../../boxes';
import { type LinearFit, predictY } from '../../statistics';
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

type Direction = -1 | 1;

/** Where and how a line is expected to continue. */
interface Band {
  direction: Direction;
  lastLetter: Glyph;
  centerline: LinearFit;
  letterHeight: number;
  /** Whether the line is long enough for its band to be trusted to cut a glyph. */
  canClip: boolean;
}

/** How many letters at the end of a chain predict its continuation. */
const FIT_LETTER_COUNT = 11;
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

function isLetterInBand(glyph: Glyph, band: Band): boolean {
  const nearSlice = glyph.slices[band.direction > 0 ? 0 : glyph.slices.length - 1];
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

/** Returns the unassigned glyphs just ahead in `band`, nearest first. */
function findCandidates(
  { direction, lastLetter, centerline, letterHeight }: Band,
  { searchGlyphs, assigned }: TraceContext,
): Glyph[] {
  const width = (MAX_MARK_SPAN + MAX_GAP) * letterHeight;
  const x = direction > 0 ? getRight(lastLetter) : lastLetter.x - width;
  const y = predictY(centerline, x + width / 2) - BAND_RADIUS * letterHeight;
  return searchGlyphs({ x, y, width, height: 2 * BAND_RADIUS * letterHeight })
    .filter((glyph) => !assigned.has(glyph))
    .sort((first, second) =>
      direction > 0 ? first.x - second.x : getRight(second) - getRight(first),
    );
}

/** Cuts this line's letters out of a glyph that spans lines, as when a p touches the l below it. */
function takeClippedLetters(glyph: Glyph, band: Band, { layer, clipped }: TraceContext): Glyph[] {
  const { direction, lastLetter, letterHeight, canClip } = band;
  const isLikeText =
    glyph.height <= MAX_CLIPPED_HEIGHT * letterHeight &&
    getInkSimilarity(glyph, lastLetter) >= MIN_CLIPPED_INK_SIMILARITY;
  if (!canClip || !isLikeText) return [];
  const letters = clipGlyph(glyph, layer, (point) => isInBand(point, band))
    .filter((part) => isLetterInBand(part, band))
    .filter((part) => direction * getCenterX(part) > getLeadingEdge(lastLetter, direction));
  if (letters.length > 0) clipped.add(glyph);
  return letters;
}

/** Returns the letters that `glyph` adds to the line, and records them in `context`. */
function takeLetters(glyph: Glyph, band: Band, context: TraceContext): Glyph[] {
  if (isOversized(glyph, band)) return takeClippedLetters(glyph, band, context);
  if (!isLetterInBand(glyph, band)) return [];
  if (getInkSimilarity(glyph, band.lastLetter) < MIN_LETTER_INK_SIMILARITY) return [];
  context.assigned.add(glyph);
  return [glyph];
}

function isPunctuation(glyph: Glyph, band: Band): boolean {
  return (
    !isOversized(glyph, band) &&
    !isLetterInBand(glyph, band) &&
    getOffset(glyph, band) <= BAND_RADIUS &&
    glyph.contrast >= MIN_MARK_CONTRAST_RATIO * band.lastLetter.contrast
  );
}

/** Returns the next few letters in `band`, stepping over punctuation. */
function takeNextLetters(band: Band, context: TraceContext): Glyph[] {
  const getEdge = (box: Box): number => getLeadingEdge(box, band.direction);
  const nextLetters: Glyph[] = [];
  let edge = getEdge(band.lastLetter);
  for (const glyph of findCandidates(band, context)) {
    if (getEdge(glyph) - glyph.width - edge > MAX_GAP * band.letterHeight) break;
    const letters = takeLetters(glyph, band, context);
    nextLetters.push(...letters);
    if (letters.length > 0) edge = Math.max(edge, ...letters.map(getEdge));
    else if (isPunctuation(glyph, band)) edge = Math.max(edge, getEdge(glyph));
  }
  return nextLetters.sort((first, second) => getEdge(first) - getEdge(second));
}

/** `letters` are ordered in `direction`. */
function predictBand(letters: Glyph[], direction: Direction, letterHeight: number): Band {
  const lastLetter = letters[letters.length - 1];
  const lastX = direction * getLeadingEdge(lastLetter, direction);
  const slices = getSlices(letters.slice(-FIT_LETTER_COUNT));
  const nearSlices = slices.filter(
    ({ x }) => Math.abs(x - lastX) < FIT_LETTER_COUNT * letterHeight,
  );
  return {
    direction,
    lastLetter,
    centerline: fitCenterline(nearSlices, letterHeight),
    letterHeight,
    canClip: slices.length >= MIN_SLICE_COUNT_TO_CLIP,
  };
}

/**
 * Follows the line of `chain` in one direction, as far as the first gap wider than a word space.
 */
export function extendChain(chain: Glyph[], direction: Direction, context: TraceContext): Glyph[] {
  const letters = direction > 0 ? [...chain] : [...chain].reverse();
  let letterHeight = getLetterHeight(getSlices(chain));
  for (;;) {
    const nextLetters = takeNextLetters(predictBand(letters, direction, letterHeight), context);
    if (nextLetters.length === 0) return direction > 0 ? letters : letters.reverse();
    letters.push(...nextLetters);
    if (letters.length <= FIT_LETTER_COUNT) letterHeight = getLetterHeight(getSlices(letters));
  }
}
