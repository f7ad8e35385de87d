import type { Box, Point } from './types';

export function getRight(box: Box): number {
  return box.x + box.width;
}

export function getBottom(box: Box): number {
  return box.y + box.height;
}

export function getCenterX(box: Box): number {
  return box.x + box.width / 2;
}

export function getCenterY(box: Box): number {
  return box.y + box.height / 2;
}

/** Returns the smallest box that contains all of `boxes`, which must not be empty. */
export function getUnion(boxes: readonly Box[]): Box {
  let left = Infinity;
  let top = Infinity;
  let right = -Infinity;
  let bottom = -Infinity;
  for (const { x, y, width, height } of boxes) {
    if (x < left) left = x;
    if (y < top) top = y;
    if (x + width > right) right = x + width;
    if (y + height > bottom) bottom = y + height;
  }
  return { x: left, y: top, width: right - left, height: bottom - top };
}

export function getPointBounds(points: readonly Point[]): Box {
  return getUnion(points.map(({ x, y }) => ({ x, y, width: 0, height: 0 })));
}

/** Returns the shared extent along x; a negative value is the gap between the boxes. */
export function getOverlapX(first: Box, second: Box): number {
  return Math.min(getRight(first), getRight(second)) - Math.max(first.x, second.x);
}

/** Returns the shared extent along y; a negative value is the gap between the boxes. */
export function getOverlapY(first: Box, second: Box): number {
  return Math.min(getBottom(first), getBottom(second)) - Math.max(first.y, second.y);
}

export function getOverlapArea(first: Box, second: Box): number {
  return Math.max(0, getOverlapX(first, second)) * Math.max(0, getOverlapY(first, second));
}

export function getCenter(box: Box): Point {
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}
