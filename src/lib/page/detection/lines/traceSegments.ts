import { padBox } from '../../geometry';
import { getCenter } from '../../boxes';
import type { Scheduler } from '../scheduler';
import { getSum } from '../../statistics';
import { chainGlyphs } from './chainGlyphs';
import { extendChain, MIN_MARK_CONTRAST_RATIO, type TraceContext } from './extendChain';
import { type DeskewedLayer, getSlices, type Glyph, indexGlyphs } from './glyphs';
import { addMarks, createSegment, getElevation, getLetterHeight, type Segment } from './segment';

/** Bounds the time spent on texture; the shortest and faintest chains are dropped. */
const MAX_SEGMENT_COUNT = 400;
/** A chained glyph taller than this many letter heights may belong to two lines. */
const MAX_SEED_HEIGHT = 1.7;
/** A shorter segment may be part of a picture, and its marks the letters of a word next to it. */
const MIN_LETTER_COUNT_TO_OWN_MARKS = 5;
// Multiples of the ascent.
const MARK_MARGIN = 0.7;
const MAX_MARK_HEIGHT = 1.5;
const MAX_MARK_WIDTH = 2.5;
const MIN_MARK_ELEVATION = -0.35;
const MAX_MARK_ELEVATION = 1.3;
/** In x-heights, for segments whose only tall feature is the dot of an i. */
const MAX_DOT_ELEVATION = 1.55;

/** Returns the number of vertical strokes in `chain`, weighted by their contrast. */
function getRank(chain: Glyph[]): number {
  return getSum(
    chain.map(({ component: { contrast, runs, height } }) => (contrast * runs.length) / height),
  );
}

/** Returns the longest stretch of `chain` that is unassigned and of even height. */
function getSeed(chain: Glyph[], { assigned, clipped }: TraceContext): Glyph[] {
  if (chain.every((glyph) => assigned.has(glyph))) return [];
  const maxHeight = MAX_SEED_HEIGHT * getLetterHeight(getSlices(chain));
  let longest: Glyph[] = [];
  let current: Glyph[] = [];
  for (const glyph of chain) {
    const isOversized = glyph.slices.some((slice) => slice.height > maxHeight);
    if (isOversized || assigned.has(glyph) || clipped.has(glyph)) current = [];
    else current.push(glyph);
    if (current.length > longest.length) longest = current;
  }
  return longest;
}

function findMarks(segment: Segment, { searchGlyphs, assigned }: TraceContext): Glyph[] {
  const { box, ascent, xHeight, contrast } = segment;
  const margin = MARK_MARGIN * ascent;
  const maxElevation = Math.max(MAX_MARK_ELEVATION, (MAX_DOT_ELEVATION * xHeight) / ascent);
  return searchGlyphs(padBox(box, margin, margin)).filter((glyph) => {
    if (assigned.has(glyph) || glyph.contrast < MIN_MARK_CONTRAST_RATIO * contrast) return false;
    const elevation = getElevation(segment, getCenter(glyph));
    return (
      elevation >= MIN_MARK_ELEVATION &&
      elevation + glyph.height / ascent / 4 <= maxElevation &&
      glyph.height <= MAX_MARK_HEIGHT * ascent &&
      glyph.width <= MAX_MARK_WIDTH * ascent
    );
  });
}

function assignMarks(segment: Segment, context: TraceContext): Segment {
  const marks = findMarks(segment, context).filter((glyph) => !segment.marks.includes(glyph));
  if (segment.letters.length >= MIN_LETTER_COUNT_TO_OWN_MARKS) {
    marks.forEach((glyph) => context.assigned.add(glyph));
  }
  return addMarks(segment, marks);
}

function traceSegment(seed: Glyph[], context: TraceContext): Segment {
  seed.forEach((glyph) => context.assigned.add(glyph));
  const letters = extendChain(extendChain(seed, 1, context), -1, context);
  const bareSegment = createSegment(context.layer, letters);
  const segment = assignMarks(bareSegment, context);
  // A second round reaches the quotation mark after a final comma.
  return segment.box.width > bareSegment.box.width ? assignMarks(segment, context) : segment;
}

/** Grows the chains of one layer into segments, the most text-like chain first. */
export async function traceSegments(
  layer: DeskewedLayer,
  glyphs: Glyph[],
  scheduler: Scheduler,
): Promise<Segment[]> {
  const searchGlyphs = indexGlyphs(glyphs);
  const context: TraceContext = { layer, searchGlyphs, assigned: new Set(), clipped: new Set() };
  const rankedChains = (await chainGlyphs(glyphs, searchGlyphs, scheduler))
    .map((chain) => ({ chain, rank: getRank(chain) }))
    .sort((first, second) => second.rank - first.rank);

  const segments: Segment[] = [];
  await scheduler.map(rankedChains, ({ chain }) => {
    const seed = segments.length < MAX_SEGMENT_COUNT ? getSeed(chain, context) : [];
    if (seed.length > 0) segments.push(traceSegment(seed, context));
  });
  return segments;
}
