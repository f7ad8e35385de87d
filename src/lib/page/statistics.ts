import type { Point } from './types';

/** A straight line through (`x`, `y`). */
export interface LinearFit extends Point {
  slope: number;
}

export function getSum(values: readonly number[]): number {
  let sum = 0;
  for (let index = 0; index < values.length; index++) sum += values[index];
  return sum;
}

export function getMean(values: readonly number[]): number {
  return getSum(values) / values.length;
}

/** Returns the value that a `fraction` of `values` lie below. */
export function getQuantile(values: readonly number[], fraction: number): number {
  return new Float64Array(values).sort()[Math.round(fraction * (values.length - 1))];
}

/** Returns the mean absolute deviation of `values` from their mean. */
export function getDeviation(values: readonly number[]): number {
  const mean = getMean(values);
  return getMean(values.map((value) => Math.abs(value - mean)));
}

/** Returns the smaller of two positive values divided by the larger. */
export function getSimilarity(first: number, second: number): number {
  return first < second ? first / second : second / first;
}

/**
 * Ridge regression: `priorWeight`, in squared pixels, pulls a short line's slope to `priorSlope`.
 */
export function fitLine(
  points: readonly Point[],
  priorSlope: number,
  priorWeight: number,
): LinearFit {
  let sumX = 0;
  let sumY = 0;
  let sumXX = 0;
  let sumXY = 0;
  for (let index = 0; index < points.length; index++) {
    const { x, y } = points[index];
    sumX += x;
    sumY += y;
    sumXX += x * x;
    sumXY += x * y;
  }
  const x = sumX / points.length;
  const y = sumY / points.length;
  const slope = (sumXY - sumX * y + priorSlope * priorWeight) / (sumXX - sumX * x + priorWeight);
  return { x, y, slope };
}

export function predictY(fit: LinearFit, x: number): number {
  return fit.y + fit.slope * (x - fit.x);
}
