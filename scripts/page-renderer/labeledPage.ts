import sharp, { type Sharp } from 'sharp';

import { getPointBounds } from '../../src/lib/page/boxes';
import type { Box, Point, Size } from '../../src/lib/page/types';

export const CHANNEL_COUNT = 3;

export interface LabeledWord {
  text: string;
  /** Points that enclose the ink. Unlike a box, they stay tight when the page is warped. */
  outline: Point[];
}

/** An RGB image with the position of every word on it. */
export interface LabeledPage extends Size {
  pixels: Uint8Array;
  /** In reading order. */
  lines: LabeledWord[][];
}

/** Returns the bounds of `outline` in whole pixels. */
export function getBounds(outline: Point[]): Box {
  return getPointBounds(outline.map(({ x, y }) => ({ x: Math.round(x), y: Math.round(y) })));
}

export function getCorners({ x, y, width, height }: Box): Point[] {
  return [
    { x, y },
    { x: x + width, y },
    { x: x + width, y: y + height },
    { x, y: y + height },
  ];
}

/** Returns the lines of `page` with every outline point moved by `transform`. */
export function transformLabels(
  page: LabeledPage,
  transform: (point: Point) => Point,
): LabeledWord[][] {
  return page.lines.map((words) =>
    words.map(({ text, outline }) => ({ text, outline: outline.map(transform) })),
  );
}

export function openImage({ pixels, width, height }: LabeledPage): Sharp {
  return sharp(pixels, { raw: { width, height, channels: CHANNEL_COUNT } });
}
