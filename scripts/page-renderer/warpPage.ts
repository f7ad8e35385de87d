import type { Point, Size } from '../../src/lib/page/types';
import {
  CHANNEL_COUNT,
  getBounds,
  getCorners,
  type LabeledPage,
  transformLabels,
} from './labeledPage';

export interface Warp {
  /** Clockwise rotation. */
  tiltDegrees?: number;
  /** How much smaller the top edge is than the center, as a fraction. */
  keystone?: number;
  /** How far the top and bottom edges bow outward, as a fraction of the height. */
  curl?: number;
}

/** Page points are in pixels; photo points are relative to the page's center. */
interface Projection {
  project(pagePoint: Point): Point;
  unproject(photoPoint: Point): Point;
}

const BACKGROUND_RGB = [104, 82, 62];

function createProjection({ width, height }: Size, warp: Warp): Projection {
  const { tiltDegrees = 0, keystone = 0, curl = 0 } = warp;
  const cos = Math.cos((tiltDegrees * Math.PI) / 180);
  const sin = Math.sin((tiltDegrees * Math.PI) / 180);
  const depthPerPixel = (2 * keystone) / height;
  // Steepest at the left edge, as a page is next to the spine.
  const getStretch = (x: number): number => 1 + 13.5 * curl * (x / width) * (1 - x / width) ** 2;
  return {
    project({ x, y }) {
      const curledY = (y - height / 2) * getStretch(x);
      const depth = 1 - depthPerPixel * curledY;
      const [u, v] = [(x - width / 2) / depth, curledY / depth];
      return { x: u * cos - v * sin, y: u * sin + v * cos };
    },
    unproject({ x, y }) {
      const u = x * cos + y * sin;
      const v = y * cos - x * sin;
      const depth = 1 / (1 + depthPerPixel * v);
      const pageX = u * depth + width / 2;
      return { x: pageX, y: (v * depth) / getStretch(pageX) + height / 2 };
    },
  };
}

function sampleBilinear(page: LabeledPage, { x, y }: Point, channel: number): number {
  const { pixels, width, height } = page;
  if (!(x >= 0 && y >= 0 && x < width - 1 && y < height - 1)) return BACKGROUND_RGB[channel];
  const upperIndex = (Math.floor(y) * width + Math.floor(x)) * CHANNEL_COUNT + channel;
  const lowerIndex = upperIndex + width * CHANNEL_COUNT;
  const weightX = x - Math.floor(x);
  const upper = pixels[upperIndex] * (1 - weightX) + pixels[upperIndex + CHANNEL_COUNT] * weightX;
  const lower = pixels[lowerIndex] * (1 - weightX) + pixels[lowerIndex + CHANNEL_COUNT] * weightX;
  return Math.round(upper + (lower - upper) * (y - Math.floor(y)));
}

/** Warps the pixels and the labels of `page`, on a canvas that grows to hold its corners. */
export function warpPage(page: LabeledPage, warp: Warp): LabeledPage {
  const { project, unproject } = createProjection(page, warp);
  const outline = getCorners({ x: 0, y: 0, width: page.width, height: page.height }).map(project);
  const { x: left, y: top, width, height } = getBounds(outline);
  const pixels = new Uint8Array(width * height * CHANNEL_COUNT);
  for (let y = 0, index = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const source = unproject({ x: x + left, y: y + top });
      for (let channel = 0; channel < CHANNEL_COUNT; channel++) {
        pixels[index++] = sampleBilinear(page, source, channel);
      }
    }
  }
  const lines = transformLabels(page, (point) => {
    const { x, y } = project(point);
    return { x: x - left, y: y - top };
  });
  return { width, height, pixels, lines };
}
