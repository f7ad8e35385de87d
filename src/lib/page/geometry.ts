// Gestures call these functions on the UI thread. Worklets are not hoisted: define before use.
'worklet';

import type { Box, Point } from './types';

export function clamp(value: number, minimum: number, maximum: number): number {
  return value < minimum ? minimum : value > maximum ? maximum : value;
}

export function getDistance(first: Point, second: Point): number {
  'worklet';
  return Math.hypot(first.x - second.x, first.y - second.y);
}

/** Returns the distance from `point` to the nearest point of `box`; 0 inside it. */
export function getBoxDistance(box: Box, { x, y }: Point): number {
  return Math.hypot(
    Math.max(box.x - x, 0, x - box.x - box.width),
    Math.max(box.y - y, 0, y - box.y - box.height),
  );
}

export function padBox(box: Box, paddingX: number, paddingY: number): Box {
  return {
    x: box.x - paddingX,
    y: box.y - paddingY,
    width: box.width + 2 * paddingX,
    height: box.height + 2 * paddingY,
  };
}

/** Returns a copy of `shape` whose position is moved by `offset`. */
export function addOffset<Shape extends Point>(shape: Shape, offset: Point): Shape {
  return { ...shape, x: shape.x + offset.x, y: shape.y + offset.y };
}
