// Separable 3×3 filters. Each has its own loop, since a call per pixel is slow without a JIT.

import { createGrayImage, type GrayImage } from '../grayImage';

/** Combines each pixel from `start` to `end` with its neighbors at a distance of `step`. */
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
  for (
    let index = start, previous = input[start], current = previous;
    index <= end;
    index += step
  ) {
    const next = index < end ? input[index + step] : current;
    output[index] = (previous + current + next) / 3;
    previous = current;
    current = next;
  }
};

function applyKernel({ width, height, pixels }: GrayImage, kernel: Kernel): GrayImage {
  const output = createGrayImage(width, height);
  for (let y = 0; y < height; y++) kernel(pixels, output.pixels, y * width, (y + 1) * width - 1, 1);
  for (let x = 0; x < width; x++) {
    kernel(output.pixels, output.pixels, x, (height - 1) * width + x, width);
  }
  return output;
}

export function dilateImage(image: GrayImage): GrayImage {
  return applyKernel(image, writeMaximums);
}

export function erodeImage(image: GrayImage): GrayImage {
  return applyKernel(image, writeMinimums);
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
