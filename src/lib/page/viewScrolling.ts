import { getBottom, getRight } from './boxes';
import { addOffset } from './geometry';
import type { Box } from './types';
import { clampTransform, toScreenBox, type Viewport, type ViewTransform } from './viewTransform';

/** In screen points. */
interface Margins {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

/** The bottom margin has room for the resize handle. */
const FRAME_MARGINS: Margins = { left: 0, right: 0, top: 8, bottom: 36 };

/** Returns the least shift that puts `start`..`end` within `min`..`max`; `start` has priority. */
function getRevealShift(start: number, end: number, min: number, max: number): number {
  return Math.max(min - start, Math.min(0, max - end));
}

/** Scrolls just enough to put `box` within the margins of the uncovered part of `viewport`. */
export function revealBox(
  transform: ViewTransform,
  viewport: Viewport,
  box: Box,
  { left, right, top, bottom }: Margins,
): ViewTransform {
  const screenBox = toScreenBox(transform, box);
  const maxY = viewport.height - viewport.bottomInset - bottom;
  const shift = {
    x: getRevealShift(screenBox.x, getRight(screenBox), left, viewport.width - right),
    y: getRevealShift(screenBox.y, getBottom(screenBox), top, maxY),
  };
  return clampTransform(addOffset(transform, shift), viewport);
}

export function revealFrame(
  transform: ViewTransform,
  viewport: Viewport,
  frame: Box,
): ViewTransform {
  return revealBox(transform, viewport, frame, FRAME_MARGINS);
}
