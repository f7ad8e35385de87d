import { clamp } from '../page/geometry';
import type { Box, Size } from '../page/types';
import type { RenderOptions } from './types';

const DEFAULT_QUALITY = 0.9;

export interface RenderPlan extends Required<Omit<RenderOptions, 'maxSide'>> {
  /** Whole pixels inside the source, since phones reject or truncate anything else. */
  crop: Box;
  /** The size after scaling and before rotation. */
  size: Size;
}

function clampSpan(start: number, length: number, limit: number): [number, number] {
  const clampedStart = clamp(Math.round(start), 0, limit - 1);
  const clampedEnd = clamp(Math.round(start + length), clampedStart + 1, limit);
  return [clampedStart, clampedEnd - clampedStart];
}

function scaleToWholePixels({ width, height }: Size, scale: number): Size {
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

export function planRender(sourceSize: Size, options: RenderOptions): RenderPlan {
  const { crop = { x: 0, y: 0, ...sourceSize }, maxSide = Infinity, size } = options;
  const [x, width] = clampSpan(crop.x, crop.width, sourceSize.width);
  const [y, height] = clampSpan(crop.y, crop.height, sourceSize.height);
  const scale = Math.min(1, maxSide / Math.max(width, height));
  return {
    crop: { x, y, width, height },
    size: size ? scaleToWholePixels(size, 1) : scaleToWholePixels({ width, height }, scale),
    quarterTurns: options.quarterTurns ?? 0,
    format: options.format ?? 'jpeg',
    quality: options.quality ?? DEFAULT_QUALITY,
  };
}
