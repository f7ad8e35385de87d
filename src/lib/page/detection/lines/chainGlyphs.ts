import { getCenterX, getCenterY, getOverlapY, getRight } from '../../boxes';
import { collectChains } from '../collectChains';
import type { Scheduler } from '../scheduler';
import { getSimilarity } from '../../statistics';
import { getInkSimilarity, type Glyph, type SearchGlyphs } from './glyphs';

/** In pixels of the glyph's layer. */
const MIN_LETTER_HEIGHT = 6;
const MIN_HEIGHT_SIMILARITY = 0.52;
const MIN_INK_SIMILARITY = 0.5;
// Fractions of the glyph's height.
const MIN_OVERLAP = 0.55;
const MAX_GAP = 0.9;

interface Link {
  left: Glyph;
  right: Glyph;
  distance: number;
}

function isLetterSized(glyph: Glyph): boolean {
  return glyph.component.height >= MIN_LETTER_HEIGHT;
}

function findRightLink(left: Glyph, searchGlyphs: SearchGlyphs): Link | null {
  const end = left.slices[left.slices.length - 1];
  const region = { x: getRight(end), y: end.y, width: MAX_GAP * end.height, height: end.height };
  let nearest: Link | null = null;
  for (const right of searchGlyphs(region)) {
    const start = right.slices[0];
    if (getCenterX(start) <= getCenterX(end) || !isLetterSized(right)) continue;
    const distance = start.x - region.x + Math.abs(getCenterY(start) - getCenterY(end));
    if (
      (!nearest || distance < nearest.distance) &&
      getSimilarity(start.height, end.height) >= MIN_HEIGHT_SIMILARITY &&
      getSimilarity(left.height, right.height) >= MIN_HEIGHT_SIMILARITY &&
      getOverlapY(start, end) >= MIN_OVERLAP * Math.min(start.height, end.height) &&
      getInkSimilarity(left, right) >= MIN_INK_SIMILARITY
    ) {
      nearest = { left, right, distance };
    }
  }
  return nearest;
}

/** Partitions the letter-sized glyphs into left-to-right chains of similar nearest neighbors. */
export async function chainGlyphs(
  glyphs: Glyph[],
  searchGlyphs: SearchGlyphs,
  scheduler: Scheduler,
): Promise<Glyph[][]> {
  const letters = glyphs.filter(isLetterSized);
  const linksByRight = new Map<Glyph, Link>();
  await scheduler.map(letters, (letter) => {
    const link = findRightLink(letter, searchGlyphs);
    if (link && link.distance < (linksByRight.get(link.right)?.distance ?? Infinity)) {
      linksByRight.set(link.right, link);
    }
  });

  const successors = new Map<Glyph, Glyph>();
  linksByRight.forEach(({ left, right }) => successors.set(left, right));
  return collectChains(letters, successors);
}
