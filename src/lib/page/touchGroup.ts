'worklet';

import { addOffset, getDistance } from './geometry';
import type { Point } from './types';
import { type Viewport, type ViewTransform, zoomAtPoint } from './viewTransform';

/** The fingers on the screen: their centroid, and their mean distance from it. */
export interface TouchGroup extends Point {
  /** At least 1, so that it can be a divisor. */
  radius: number;
  touchCount: number;
}

export function measureTouchGroup(touches: Point[]): TouchGroup {
  const touchCount = touches.length;
  const sum = touches.reduce(addOffset, { x: 0, y: 0 });
  const centroid = { x: sum.x / touchCount, y: sum.y / touchCount };
  const totalDistance = touches.reduce((total, touch) => total + getDistance(touch, centroid), 0);
  return { ...centroid, radius: Math.max(1, totalDistance / touchCount), touchCount };
}

/** Pans and zooms so that the page stays under fingers that have moved from `previous`. */
export function followTouches(
  transform: ViewTransform,
  viewport: Viewport,
  previous: TouchGroup,
  current: TouchGroup,
): ViewTransform {
  // The centroid jumps when a finger lifts.
  if (current.touchCount !== previous.touchCount) return transform;
  const panned = addOffset(transform, { x: current.x - previous.x, y: current.y - previous.y });
  return zoomAtPoint(
    panned,
    viewport,
    current,
    (transform.scale * current.radius) / previous.radius,
  );
}
