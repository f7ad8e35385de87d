import { clamp } from '../../geometry';
import { getCenterX, getRight } from '../../boxes';
import type { Glyph } from '../lines/glyphs';
import { getBaselineY, type Segment } from '../lines/segment';

/** The white space between two consecutive glyphs. Widths are multiples of the line's ascent. */
export interface Gap {
  left: Glyph;
  right: Glyph;
  /** Between the bounding boxes; negative under an overhang, as after an f. */
  boxWidth: number;
  /** Between the ink that lies within the x-height. */
  coreWidth: number;
  /** The least distance at any one height, which slanted type does not reduce. */
  clearance: number;
  /** A blend of the three, for comparing gaps. */
  width: number;
}

// Horizontal zones: descenders, three within the x-height, and ascenders.
const CORE_ZONE_COUNT = 3;
const ZONE_COUNT = CORE_ZONE_COUNT + 2;
const MIN_WIDTH = -0.5;
const MAX_WIDTH = 1.6;
/** Limits how much the space over a period or under a T widens a gap. */
const MAX_KERNING = 0.25;

interface Profile {
  lefts: number[];
  rights: number[];
}

/** Returns the leftmost and rightmost ink of `glyph` in each zone. */
function getProfile(
  glyph: Glyph,
  { baseline, xHeight, layer: { cos, sin, scale } }: Segment,
): Profile {
  const lefts = new Array<number>(ZONE_COUNT).fill(Infinity);
  const rights = new Array<number>(ZONE_COUNT).fill(-Infinity);
  const zonesPerPixel = CORE_ZONE_COUNT / xHeight;
  const centerX = getCenterX(glyph);
  const leftBaselineY = getBaselineY(baseline, glyph.x) - scale / 2;
  const rightBaselineY = getBaselineY(baseline, getRight(glyph)) - scale / 2;
  const { runs } = glyph.component;
  for (let index = 0; index < runs.length; index++) {
    const { y, start, end } = runs[index];
    const left = cos * start + sin * y;
    const right = cos * end + sin * y;
    const height = (left < centerX ? leftBaselineY : rightBaselineY) - (cos * y - sin * start);
    const zone =
      height < 0 ? 0 : height >= xHeight ? ZONE_COUNT - 1 : 1 + ((height * zonesPerPixel) | 0);
    if (left < lefts[zone]) lefts[zone] = left;
    if (right > rights[zone]) rights[zone] = right;
  }
  return { lefts, rights };
}

/** Extends each profile's `rights` over all earlier glyphs, and its `lefts` over all later ones. */
function accumulateProfiles(profiles: Profile[]): void {
  for (let index = 1; index < profiles.length; index++) {
    const { rights } = profiles[index];
    const earlierRights = profiles[index - 1].rights;
    const { lefts } = profiles[profiles.length - 1 - index];
    const laterLefts = profiles[profiles.length - index].lefts;
    for (let zone = 0; zone < ZONE_COUNT; zone++) {
      if (earlierRights[zone] > rights[zone]) rights[zone] = earlierRights[zone];
      if (laterLefts[zone] < lefts[zone]) lefts[zone] = laterLefts[zone];
    }
  }
}

/** Returns the letters and marks of `line` from left to right. */
function getOrderedGlyphs({ letters, marks }: Segment): Glyph[] {
  return letters.concat(marks).sort((first, second) => getCenterX(first) - getCenterX(second));
}

export function measureGaps(line: Segment): Gap[] {
  const glyphs = getOrderedGlyphs(line);
  const profiles = glyphs.map((glyph) => getProfile(glyph, line));
  accumulateProfiles(profiles);
  const normalizeWidth = (width: number): number =>
    clamp(width / line.ascent, MIN_WIDTH, MAX_WIDTH);
  return glyphs.slice(1).map((right, index) => {
    const { rights } = profiles[index];
    const { lefts } = profiles[index + 1];
    const boxWidth = normalizeWidth(Math.min(...lefts) - Math.max(...rights));
    const coreWidth = normalizeWidth(
      Math.min(...lefts.slice(1, -1)) - Math.max(...rights.slice(1, -1)),
    );
    const clearance = normalizeWidth(Math.min(...lefts.map((left, zone) => left - rights[zone])));
    const width =
      (boxWidth + Math.min((coreWidth + clearance) / 2, Math.max(0, boxWidth) + MAX_KERNING)) / 2;
    return { left: glyphs[index], right, boxWidth, coreWidth, clearance, width };
  });
}
