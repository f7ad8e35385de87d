'worklet';

import { addOffset, clamp } from './geometry';
import type { Box, Point, Size } from './types';

/** The frame's contents are uploaded, so this limit is what keeps a full page on the device. */
const MAX_PAGE_AREA_SHARE = 0.25;

function getMaxFrameArea(pageSize: Size): number {
  return MAX_PAGE_AREA_SHARE * pageSize.width * pageSize.height;
}

function keepOnPage(frame: Box, pageSize: Size): Box {
  return {
    ...frame,
    x: clamp(frame.x, 0, pageSize.width - frame.width),
    y: clamp(frame.y, 0, pageSize.height - frame.height),
  };
}

/**
 * Returns the frame nearest to `box` that is whole pixels, on the page and within the area limit.
 * A box that is too large loses height, since losing width would drop letters from its word.
 */
export function constrainFrame(box: Box, pageSize: Size): Box {
  const width = clamp(Math.round(box.width), 1, pageSize.width);
  const maxHeight = Math.min(pageSize.height, Math.floor(getMaxFrameArea(pageSize) / width));
  const height = clamp(Math.round(box.height), 1, maxHeight);
  const x = Math.round(box.x + (box.width - width) / 2);
  const y = Math.round(box.y + (box.height - height) / 2);
  return keepOnPage({ x, y, width, height }, pageSize);
}

export function moveFrame(frame: Box, offset: Point, pageSize: Size): Box {
  return keepOnPage(addOffset(frame, offset), pageSize);
}

/** Moves the bottom-right corner by `offset`. Neither side shrinks below `minSide`. */
export function resizeFrame(frame: Box, offset: Point, minSide: number, pageSize: Size): Box {
  const resizeSide = (side: number, change: number, room: number): number =>
    clamp(side + change, Math.min(minSide, side), room);
  const width = resizeSide(frame.width, offset.x, pageSize.width - frame.x);
  const height = resizeSide(frame.height, offset.y, pageSize.height - frame.y);
  const scale = Math.min(1, Math.sqrt(getMaxFrameArea(pageSize) / (width * height)));
  return { x: frame.x, y: frame.y, width: width * scale, height: height * scale };
}
