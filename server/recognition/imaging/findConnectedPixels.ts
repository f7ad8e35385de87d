import type { Point } from '../../../src/lib/page/types';

/** Returns the 4-connected components of the pixels that pass `isForeground`. */
export function findConnectedPixels(
  { width, pixels }: { width: number; pixels: Float32Array },
  isForeground: (value: number) => boolean,
): Point[][] {
  const components: Point[][] = [];
  const visited = new Uint8Array(pixels.length);
  for (let seedIndex = 0; seedIndex < pixels.length; seedIndex++) {
    if (visited[seedIndex] || !isForeground(pixels[seedIndex])) continue;
    const points: Point[] = [];
    const pendingIndexes = [seedIndex];
    for (const index of pendingIndexes) {
      if (visited[index] || !isForeground(pixels[index])) continue;
      visited[index] = 1;
      const x = index % width;
      points.push({ x: x + 0.5, y: Math.floor(index / width) + 0.5 });
      if (x > 0) pendingIndexes.push(index - 1);
      if (x < width - 1) pendingIndexes.push(index + 1);
      if (index >= width) pendingIndexes.push(index - width);
      if (index + width < pixels.length) pendingIndexes.push(index + width);
    }
    components.push(points);
  }
  return components;
}
