import type { Box } from '../../types';
import { getBottom } from '../../boxes';
import { clipGlyph, type DeskewedLayer, type Glyph } from './glyphs';

const MIN_BARE_SLICE_COUNT = 3;
/** A slice under this fraction of the glyph's height holds the underline and no letter. */
const MAX_BARE_SLICE_HEIGHT = 0.3;

/** Returns the letters that a rule or a pen stroke joins into `glyph`, or else `glyph` itself. */
export function removeUnderline(glyph: Glyph, layer: DeskewedLayer): Glyph[] {
  if (glyph.slices.length < MIN_BARE_SLICE_COUNT) return [glyph];
  const bareSlices = glyph.slices.filter(
    ({ height }) => height <= MAX_BARE_SLICE_HEIGHT * glyph.height,
  );
  if (bareSlices.length < MIN_BARE_SLICE_COUNT) return [glyph];

  const findBareSlice = (x: number): Box =>
    bareSlices.find((slice) => slice.x + slice.width >= x) ?? bareSlices[bareSlices.length - 1];
  return clipGlyph(glyph, layer, ({ x, y }) => {
    const slice = findBareSlice(x);
    return y < slice.y - layer.scale || y > getBottom(slice);
  });
}
