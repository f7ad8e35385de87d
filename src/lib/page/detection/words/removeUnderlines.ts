import { clipGlyph, type Glyph } from '../lines/glyphs';
import { getElevation, type Segment } from '../lines/segment';
import { getSum } from '../statistics';

// Multiples of the ascent.
const MIN_UNDERLINE_WIDTH = 2.5;
const MIN_LETTER_HEIGHT = 0.3;
/** Descenders alone leave less ink than this under the baseline, in stroke widths per pixel. */
const MIN_UNDERLINE_THICKNESS = 0.5;

function removeUnderline(glyph: Glyph, line: Segment): Glyph[] {
  if (glyph.width < MIN_UNDERLINE_WIDTH * line.ascent) return [glyph];
  const parts = clipGlyph(glyph, line.layer, (point) => getElevation(line, point) > 0).filter(
    ({ height }) => height >= MIN_LETTER_HEIGHT * line.ascent,
  );
  const { area, width, strokeWidth } = glyph.component;
  const removedArea = area - getSum(parts.map(({ component }) => component.area));
  return parts.length > 0 && removedArea >= MIN_UNDERLINE_THICKNESS * strokeWidth * width
    ? parts
    : [glyph];
}

/** Cuts underlines off the letters that they touch, since they would join those words into one. */
export function removeUnderlines(line: Segment): Segment {
  return { ...line, letters: line.letters.flatMap((glyph) => removeUnderline(glyph, line)) };
}
