import { writeFile } from 'node:fs/promises';

import type { Sharp } from 'sharp';

/** The BT.601 offset and red, green and blue weights of Y, Cb and Cr, and each plane's sampling. */
const PLANES = [
  { step: 1, offset: 16, weights: [0.257, 0.504, 0.098] },
  { step: 2, offset: 128, weights: [-0.148, -0.291, 0.439] },
  { step: 2, offset: 128, weights: [0.439, -0.368, -0.071] },
];

/** Writes `image` as the one-frame Y4M video that Chromium's fake camera plays. */
export async function writeCameraVideo(path: string, image: Sharp) {
  const { data, info } = await image.raw().toBuffer({ resolveWithObject: true });
  const planes = PLANES.map(({ step, offset, weights }) => {
    const columnCount = info.width / step;
    return Uint8Array.from({ length: (columnCount * info.height) / step }, (_, index) => {
      const pixelIndex =
        step * (Math.floor(index / columnCount) * info.width + (index % columnCount));
      return weights.reduce(
        (sum, weight, channel) => sum + weight * data[pixelIndex * info.channels + channel],
        offset,
      );
    });
  });
  const header = `YUV4MPEG2 W${info.width} H${info.height} F10:1 Ip A1:1 C420jpeg\nFRAME\n`;
  await writeFile(path, [header, ...planes]);
}
