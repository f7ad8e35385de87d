// A crop is a box in fractions of the photo as shown, so it survives any change of layout.
// Gestures call these functions on the UI thread. Worklets are not hoisted: define before use.
'worklet';

import { clamp } from '../page/geometry';
import type { Box, Point, Size } from '../page/types';

export const QUARTER_TURN_COUNT = 4;
export const QUARTER_TURN_DEGREES = 90;
export const FULL_CROP: Box = { x: 0, y: 0, width: 1, height: 1 };
export const MIN_CROP_FRACTION = 0.2;

/** 0 is the left or top edge, and 1 the right or bottom edge. */
export interface Corner {
  x: 0 | 1;
  y: 0 | 1;
}

export function getCornerPoint(crop: Box, corner: Corner): Point {
  return { x: crop.x + corner.x * crop.width, y: crop.y + corner.y * crop.height };
}

function moveEdge(start: number, length: number, edge: 0 | 1, target: number): [number, number] {
  if (edge === 1) return [start, clamp(target, start + MIN_CROP_FRACTION, 1) - start];
  const end = start + length;
  const newStart = clamp(target, 0, end - MIN_CROP_FRACTION);
  return [newStart, end - newStart];
}

/** Moves `corner` as close to `target` as the limits allow; the opposite corner stays. */
export function moveCorner(crop: Box, corner: Corner, target: Point): Box {
  const [x, width] = moveEdge(crop.x, crop.width, corner.x, target.x);
  const [y, height] = moveEdge(crop.y, crop.height, corner.y, target.y);
  return { x, y, width, height };
}

/** Returns the crop of the same content after the photo has turned 90° clockwise. */
export function rotateCrop({ x, y, width, height }: Box): Box {
  return { x: 1 - y - height, y: x, width: height, height: width };
}

export function rotateSize({ width, height }: Size, quarterTurns: number): Size {
  return quarterTurns % 2 === 0 ? { width, height } : { width: height, height: width };
}

export function scaleCrop(crop: Box, { width, height }: Size): Box {
  return {
    x: crop.x * width,
    y: crop.y * height,
    width: crop.width * width,
    height: crop.height * height,
  };
}

/** Converts a crop of the photo turned by `quarterTurns` to pixels of the unturned photo. */
export function toSourceCrop(crop: Box, quarterTurns: number, sourceSize: Size): Box {
  let sourceCrop = crop;
  for (let turnCount = quarterTurns; turnCount % QUARTER_TURN_COUNT !== 0; turnCount++) {
    sourceCrop = rotateCrop(sourceCrop);
  }
  return scaleCrop(sourceCrop, sourceSize);
}
