import type { Point } from '../../src/lib/page/types';
import { extractRegion } from './imaging/extractRegion';
import { findConnectedPixels } from './imaging/findConnectedPixels';
import {
  findNearest,
  fitRegion,
  getAxisPoint,
  getCenteredRegion,
  getImageCenter,
  getPrincipalAngle,
  toRegionPoint,
} from './imaging/regions';
import type { GrayImage, Region, RunModel } from './types';

/** The detector requires each input side to be a multiple of this. */
const DETECTOR_STRIDE = 32;
const DETECTOR_MARGIN = 8;
const MIN_TEXT_PROBABILITY = 0.3;
const MIN_KERNEL_AREA = 12;
/** A kernel with a lower ratio of width to height has no reliable direction. */
const MIN_ORIENTED_ASPECT = 1.6;
const MAX_LINE_ANGLE = 0.6;
/** The detector marks a shrunken kernel of each line; this ratio restores the line's height. */
const UNCLIP_RATIO = 2.1;
/** In line heights. The detector often stops short of a hyphen, an "I" or a capital. */
const LINE_EXTENSION = 3.5;
/** In line heights. */
const MAX_CROP_OVERHANG = 0.15;

function fitKernel(points: Point[]): Region {
  const kernel = fitRegion(points, getPrincipalAngle(points));
  const isOriented =
    Math.abs(kernel.angle) < MAX_LINE_ANGLE && kernel.width > MIN_ORIENTED_ASPECT * kernel.height;
  return isOriented ? kernel : fitRegion(points, 0);
}

function getAxisDistance(region: Region, point: Point): number {
  const { x, y } = toRegionPoint(region, point);
  return Math.hypot(Math.max(0, Math.abs(x) - region.width / 2), y);
}

function expandKernel(kernel: Region, cropWidth: number): Region {
  const { center, angle } = kernel;
  const height =
    kernel.height * (1 + (UNCLIP_RATIO * kernel.width) / (kernel.width + kernel.height));
  const [leftLength, rightLength] = [center.x, cropWidth - center.x].map((edgeDistance) =>
    Math.min(
      kernel.width / 2 + LINE_EXTENSION * height,
      edgeDistance / Math.cos(angle) + MAX_CROP_OVERHANG * height,
    ),
  );
  return {
    center: getAxisPoint(kernel, (rightLength - leftLength) / 2),
    width: leftLength + rightLength,
    height,
    angle,
  };
}

/** Finds the text line nearest the center of `crop`, which is scaled to about `pixelCount`. */
export async function detectCenterLine(
  crop: GrayImage,
  pixelCount: number,
  runModel: RunModel,
): Promise<Region | undefined> {
  const scale = Math.sqrt(pixelCount / crop.pixels.length);
  const [width, height] = [crop.width, crop.height].map(
    (side) => Math.ceil((side * scale + DETECTOR_MARGIN) / DETECTOR_STRIDE) * DETECTOR_STRIDE,
  );
  const center = getImageCenter(crop);
  const paddedCrop = getCenteredRegion(crop, width / scale, height / scale);
  const input = extractRegion(crop, paddedCrop, { width, height });
  const pixels = await runModel({ model: 'detector', input });
  const kernels = findConnectedPixels(
    { width, pixels },
    (probability) => probability > MIN_TEXT_PROBABILITY,
  )
    .filter((points) => points.length >= MIN_KERNEL_AREA)
    .map(fitKernel)
    .map((kernel) => ({
      center: {
        x: center.x + (kernel.center.x - width / 2) / scale,
        y: center.y + (kernel.center.y - height / 2) / scale,
      },
      width: kernel.width / scale,
      height: kernel.height / scale,
      angle: kernel.angle,
    }));
  const nearestKernel = findNearest(kernels, (kernel) => getAxisDistance(kernel, center));
  return nearestKernel && expandKernel(nearestKernel, crop.width);
}
