import type { Point, Size } from '../../src/lib/page/types';
import { extractRegion } from './grayImage';
import type { GrayImage, Region, RunModel } from './types';

/** The detector requires each input side to be a multiple of this. */
const DETECTOR_STRIDE = 32;
const DETECTOR_MARGIN = 8;
const MIN_TEXT_PROBABILITY = 0.3;
const MIN_KERNEL_AREA = 12;
/** A kernel with a lower ratio of width to height has no reliable direction. */
const MIN_ORIENTED_ASPECT = 1.6;
const MAX_ANGLE = 0.6;
const UNCLIP_RATIO = 1.8;

/** Returns the 4-connected components of the text pixels, and clears them in `probabilities`. */
function extractComponents(probabilities: Float32Array, { width }: Size): Point[][] {
  const components: Point[][] = [];
  probabilities.forEach((probability, seedIndex) => {
    if (probability < MIN_TEXT_PROBABILITY) return;
    const points: Point[] = [];
    const pendingIndexes = [seedIndex];
    for (const index of pendingIndexes) {
      if (!(probabilities[index] >= MIN_TEXT_PROBABILITY)) continue;
      probabilities[index] = 0;
      const x = index % width;
      points.push({ x: x + 0.5, y: Math.floor(index / width) + 0.5 });
      pendingIndexes.push(index - width, index + width);
      if (x > 0) pendingIndexes.push(index - 1);
      if (x < width - 1) pendingIndexes.push(index + 1);
    }
    components.push(points);
  });
  return components.filter((points) => points.length >= MIN_KERNEL_AREA);
}

/** Returns the rectangle with the same centroid and second moments as `points`. */
function fitRegion(points: Point[]): Region {
  const getMean = (getValue: (point: Point) => number): number =>
    points.reduce((sum, point) => sum + getValue(point), 0) / points.length;
  const centerX = getMean(({ x }) => x);
  const centerY = getMean(({ y }) => y);
  const getExtent = (angle: number): number => {
    const [cosine, sine] = [Math.cos(angle), Math.sin(angle)];
    return Math.sqrt(
      12 * getMean(({ x, y }) => ((x - centerX) * cosine + (y - centerY) * sine) ** 2) + 1,
    );
  };
  const covariance = getMean(({ x, y }) => (x - centerX) * (y - centerY));
  const varianceDifference = getMean(({ x, y }) => (x - centerX) ** 2 - (y - centerY) ** 2);
  const axisAngle = Math.atan2(2 * covariance, varianceDifference) / 2;
  const isOriented =
    Math.abs(axisAngle) < MAX_ANGLE &&
    getExtent(axisAngle) > MIN_ORIENTED_ASPECT * getExtent(axisAngle + Math.PI / 2);
  const angle = isOriented ? axisAngle : 0;
  return {
    centerX,
    centerY,
    width: getExtent(angle),
    height: getExtent(angle + Math.PI / 2),
    angle,
  };
}

/** The detector marks a shrunken kernel of each line; this restores the line's full size. */
function expandKernel(kernel: Region): Region {
  const { width, height } = kernel;
  const growth = (UNCLIP_RATIO * width * height) / (width + height);
  return { ...kernel, width: width + growth, height: height + growth };
}

/** Returns the distance from `point` to the center line of `region`. */
function getAxisDistance({ centerX, centerY, width, angle }: Region, point: Point): number {
  const [deltaX, deltaY] = [point.x - centerX, point.y - centerY];
  const along = deltaX * Math.cos(angle) + deltaY * Math.sin(angle);
  const across = deltaY * Math.cos(angle) - deltaX * Math.sin(angle);
  return Math.hypot(Math.max(0, Math.abs(along) - width / 2), across);
}

/** Finds the text line nearest the center of `crop`, which is scaled to about `pixelCount`. */
export async function detectCenterLine(
  crop: GrayImage,
  pixelCount: number,
  runModel: RunModel,
): Promise<{ region: Region; distance: number } | undefined> {
  const scale = Math.sqrt(pixelCount / crop.pixels.length);
  const [width, height] = [crop.width, crop.height].map(
    (side) => Math.ceil((side * scale + DETECTOR_MARGIN) / DETECTOR_STRIDE) * DETECTOR_STRIDE,
  );
  const center = { x: crop.width / 2, y: crop.height / 2 };
  const input = extractRegion(
    crop,
    {
      centerX: center.x,
      centerY: center.y,
      width: width / scale,
      height: height / scale,
      angle: 0,
    },
    { width, height },
  );
  return extractComponents(await runModel({ model: 'detector', input }), input)
    .map((points) => expandKernel(fitRegion(points)))
    .map((line) => ({
      centerX: center.x + (line.centerX - width / 2) / scale,
      centerY: center.y + (line.centerY - height / 2) / scale,
      width: line.width / scale,
      height: line.height / scale,
      angle: line.angle,
    }))
    .map((region) => ({ region, distance: getAxisDistance(region, center) }))
    .sort((first, second) => first.distance - second.distance)
    .at(0);
}
