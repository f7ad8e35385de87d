import type { Point, Size } from '../types';

/** An 8-bit single-channel image in row-major order. */
export interface GrayImage extends Size {
  pixels: Uint8ClampedArray;
}

export function createGrayImage(width: number, height: number): GrayImage {
  return { width, height, pixels: new Uint8ClampedArray(width * height) };
}

/** Returns the pixel that contains `point`, or the nearest one on the border. */
export function getPixel({ width, height, pixels }: GrayImage, { x, y }: Point): number {
  const column = x < 0 ? 0 : x >= width ? width - 1 : x | 0;
  const row = y < 0 ? 0 : y >= height ? height - 1 : y | 0;
  return pixels[row * width + column];
}
