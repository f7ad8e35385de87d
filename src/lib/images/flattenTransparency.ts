import type { SourceImage } from './types';
import { withResource } from './withResource';

const PROBE_SIDE = 128;
/** Lower than a page's limit, because a phone blends and encodes these pixels without a JIT. */
const MAX_FLATTENED_SIDE = 2000;
const CHANNEL_COUNT = 4;
const ALPHA_INDEX = 3;
const MAX_VALUE = 255;

/** Blends RGBA `pixels` onto white in place, and returns whether any was not opaque. */
function blendOntoWhite(pixels: Uint8ClampedArray): boolean {
  let hasTransparency = false;
  for (let offset = 0; offset < pixels.length; offset += CHANNEL_COUNT) {
    const opacity = pixels[offset + ALPHA_INDEX] / MAX_VALUE;
    if (opacity === 1) continue;
    hasTransparency = true;
    for (let index = offset; index < offset + ALPHA_INDEX; index++) {
      pixels[index] = MAX_VALUE - (MAX_VALUE - pixels[index]) * opacity;
    }
    pixels[offset + ALPHA_INDEX] = MAX_VALUE;
  }
  return hasTransparency;
}

async function renderOnWhite(source: SourceImage, maxSide: number): Promise<ArrayBuffer | null> {
  const { default: pngCodec } = await import('@pdf-lib/upng');
  const bytes = await withResource(source.renderImage({ maxSide, format: 'png' }), (image) =>
    image.readBytes(),
  );
  const png = pngCodec.decode(bytes.buffer);
  const [pixels] = pngCodec.toRGBA8(png);
  if (!blendOntoWhite(new Uint8ClampedArray(pixels))) return null;
  return pngCodec.encode([pixels], png.width, png.height, 0);
}

/**
 * Returns `source` on white as a PNG, or null when it is already opaque. The JPEG encoders of
 * Android and browsers turn transparent pixels black, which would hide black print.
 */
export async function flattenTransparency(source: SourceImage): Promise<ArrayBuffer | null> {
  const hasTransparency = (await renderOnWhite(source, PROBE_SIDE)) !== null;
  return hasTransparency ? renderOnWhite(source, MAX_FLATTENED_SIDE) : null;
}
