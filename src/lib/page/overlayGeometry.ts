'worklet';

import { clamp, getBoxDistance, getDistance } from './geometry';
import type { Box, Point, Size } from './types';
import { toScreenBox, toScreenPoint, type ViewTransform } from './viewTransform';

// Screen points.
export const POINTER_SIZE = 28;
export const RESIZE_HANDLE_SIZE = 34;
/** The handle is outside the frame's corner, so that it never hides the last letter. */
const RESIZE_HANDLE_OFFSET = 11;
const HIT_RADIUS = 24;

/** A straight line through (`x`, `y`). */
export interface LineEdge extends Point {
  slope: number;
}

export type DragTarget = 'frame' | 'resizeHandle' | 'pointer' | 'tracker';

/** In image pixels; null for an overlay that is off. */
export interface OverlayPositions {
  frame: Box | null;
  pointer: Point | null;
  trackerEdge: LineEdge | null;
}

export function getEdgeY(edge: LineEdge, x: number): number {
  return edge.y + edge.slope * (x - edge.x);
}

/** Returns the screen y of `edge`, which is in image pixels, at `screenX`. */
export function getScreenEdgeY(transform: ViewTransform, edge: LineEdge, screenX: number): number {
  return getEdgeY({ ...toScreenPoint(transform, edge), slope: edge.slope }, screenX);
}

/** The handle stays within `viewport` for as long as the corner of `screenFrame` does. */
export function getResizeHandleCenter(screenFrame: Box, viewport: Size): Point {
  const placeHandle = (corner: number, limit: number): number =>
    corner +
    clamp(limit - corner - RESIZE_HANDLE_SIZE / 2, -RESIZE_HANDLE_SIZE / 2, RESIZE_HANDLE_OFFSET);
  return {
    x: placeHandle(screenFrame.x + screenFrame.width, viewport.width),
    y: placeHandle(screenFrame.y + screenFrame.height, viewport.height),
  };
}

function findFrameTarget(touch: Point, screenFrame: Box, viewport: Size): DragTarget | null {
  const handleDistance = getDistance(touch, getResizeHandleCenter(screenFrame, viewport));
  const frameDistance = getBoxDistance(screenFrame, touch);
  const handleRadius = frameDistance === 0 ? RESIZE_HANDLE_SIZE / 2 : HIT_RADIUS;
  if (handleDistance <= handleRadius) return 'resizeHandle';
  return frameDistance <= HIT_RADIUS ? 'frame' : null;
}

/** Returns the overlay that a drag from the screen point `touch` moves, if any. */
export function findDragTarget(
  touch: Point,
  { frame, pointer, trackerEdge }: OverlayPositions,
  view: { transform: ViewTransform; viewport: Size; trackerHeight: number },
): DragTarget | null {
  const { transform, viewport, trackerHeight } = view;
  const frameTarget = frame && findFrameTarget(touch, toScreenBox(transform, frame), viewport);
  if (frameTarget) return frameTarget;
  if (pointer) {
    const tip = toScreenPoint(transform, pointer);
    const center = { x: tip.x + POINTER_SIZE / 2, y: tip.y };
    if (getDistance(touch, center) <= Math.SQRT2 * HIT_RADIUS) return 'pointer';
  }
  if (trackerEdge) {
    const centerY = getScreenEdgeY(transform, trackerEdge, touch.x) + trackerHeight / 2;
    if (Math.abs(touch.y - centerY) <= Math.max(HIT_RADIUS, trackerHeight / 2)) return 'tracker';
  }
  return null;
}

/** Returns whether a card of `cardHeight` covers the word in `frame`. All are in image pixels. */
export function isUnderTracker(frame: Box, edge: LineEdge, cardHeight: number): boolean {
  const depth = frame.y + frame.height / 2 - getEdgeY(edge, frame.x + frame.width / 2);
  return depth > 0 && depth < cardHeight + frame.height / 4;
}
