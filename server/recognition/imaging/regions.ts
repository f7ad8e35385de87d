import { getMean } from '../../../src/lib/page/statistics';
import type { Point, Size } from '../../../src/lib/page/types';
import type { Region } from '../types';

export function findNearest<Item>(
  items: Item[],
  measureDistance: (item: Item) => number,
): Item | undefined {
  return items.toSorted((first, second) => measureDistance(first) - measureDistance(second))[0];
}

export function getImageCenter({ width, height }: Size): Point {
  return { x: width / 2, y: height / 2 };
}

export function getCenteredRegion(image: Size, width: number, height: number): Region {
  return { center: getImageCenter(image), width, height, angle: 0 };
}

/** Returns `point` in the coordinates of `region`: from its center, along its rotated axes. */
export function toRegionPoint(
  { center, angle }: Pick<Region, 'center' | 'angle'>,
  point: Point,
): Point {
  const [deltaX, deltaY] = [point.x - center.x, point.y - center.y];
  return {
    x: deltaX * Math.cos(angle) + deltaY * Math.sin(angle),
    y: deltaY * Math.cos(angle) - deltaX * Math.sin(angle),
  };
}

/** Returns the image point that lies `offset` pixels from the center of `region`, along its axis. */
export function getAxisPoint({ center, angle }: Region, offset: number): Point {
  return { x: center.x + offset * Math.cos(angle), y: center.y + offset * Math.sin(angle) };
}

function getCentroid(points: Point[]): Point {
  return { x: getMean(points.map(({ x }) => x)), y: getMean(points.map(({ y }) => y)) };
}

/** Returns the direction in which `points` spread most, from -π/2 to π/2. */
export function getPrincipalAngle(points: Point[]): number {
  const center = getCentroid(points);
  const covariance = getMean(points.map(({ x, y }) => (x - center.x) * (y - center.y)));
  const varianceDifference = getMean(
    points.map(({ x, y }) => (x - center.x) ** 2 - (y - center.y) ** 2),
  );
  return Math.atan2(2 * covariance, varianceDifference) / 2;
}

/** Returns the rectangle at `angle` that has the centroid and the variances of `points`. */
export function fitRegion(points: Point[], angle: number): Region {
  const center = getCentroid(points);
  const offsets = points.map((point) => toRegionPoint({ center, angle }, point));
  // A run of n pixels has the variance (n² - 1) / 12.
  const getLength = (axis: keyof Point): number =>
    Math.sqrt(12 * getMean(offsets.map((offset) => offset[axis] ** 2)) + 1);
  return { center, angle, width: getLength('x'), height: getLength('y') };
}
