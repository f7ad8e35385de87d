// Separable filters. Each has its own loop, since a call per pixel is slow without a JIT.

import { createGrayImage, type GrayImage } from '../grayImage';

const BLUR_RADIUS = 3;

/** Filters one row or column: the pixels from `start` to `end` inclusive, `step` apart. */
type Kernel = (
  input: Uint8ClampedArray,
  output: Uint8ClampedArray,
  start: number,
  end: number,
  step: number,
) => void;

const writeMaximums: Kernel = (input, output, start, end, step) => {
  for (
    let index = start, previous = input[start], current = previous;
    index <= end;
    index += step
  ) {
    const next = index < end ? input[index + step] : current;
    const outer = previous > next ? previous : next;
    output[index] = outer > current ? outer : current;
    previous = current;
    current = next;
  }
};

const writeMinimums: Kernel = (input, output, start, end, step) => {
  for (
    let index = start, previous = input[start], current = previous;
    index <= end;
    index += step
  ) {
    const next = index < end ? input[index + step] : current;
    const outer = previous < next ? previous : next;
    output[index] = outer < current ? outer : current;
    previous = current;
    current = next;
  }
};

const writeMeans: Kernel = (input, output, start, end, step) => {
  const reach = BLUR_RADIUS * step;
  let sum = 0;
  let count = 0;
  for (let index = start - reach; index <= end; index += step) {
    if (index + reach <= end) {
      sum += input[index + reach];
      count++;
    }
    if (index >= start) output[index] = sum / count;
    if (index - reach >= start) {
      sum -= input[index - reach];
      count--;
    }
  }
};

function applyKernel({ width, height, pixels }: GrayImage, kernel: Kernel): GrayImage {
  const filteredRows = new Uint8ClampedArray(pixels.length);
  const output = createGrayImage(width, height);
  for (let y = 0; y < height; y++) kernel(pixels, filteredRows, y * width, (y + 1) * width - 1, 1);
  for (let x = 0; x < width; x++) {
    kernel(filteredRows, output.pixels, x, (height - 1) * width + x, width);
  }
  return output;
}

export function erodeImage(image: GrayImage): GrayImage {
  return applyKernel(image, writeMinimums);
}

/**
 * Fills dark features up to two pixels wide, except on the border, past which they may continue.
 */
export function closeImage(image: GrayImage): GrayImage {
  const { width, pixels } = image;
  const dilated = applyKernel(image, writeMaximums);
  dilated.pixels.set(pixels.subarray(0, width));
  dilated.pixels.set(pixels.subarray(-width), pixels.length - width);
  for (let index = 0; index < pixels.length; index += width) {
    dilated.pixels[index] = pixels[index];
    dilated.pixels[index + width - 1] = pixels[index + width - 1];
  }
  return erodeImage(dilated);
}

export function blurImage(image: GrayImage): GrayImage {
  return applyKernel(image, writeMeans);
}

export function invertImage(image: GrayImage): GrayImage {
  return { ...image, pixels: image.pixels.map((level) => 255 - level) };
}

/** Negative differences become 0. */
export function subtractImage(image: GrayImage, { pixels }: GrayImage): GrayImage {
  return { ...image, pixels: image.pixels.map((level, index) => level - pixels[index]) };
}
