import sharp from 'sharp';

const COLOR_NAMES = ['black', 'blue', 'lime', 'cyan', 'red', 'magenta', 'yellow', 'white'];

/** Top left, top right, bottom left, bottom right. */
export const UPRIGHT_COLORS = ['red', 'lime', 'blue', 'yellow'];

/** Draws four colored quadrants, which reveal any rotation or mirroring. `none` is transparent. */
export function createQuadrantImage(width: number, height: number, colors = UPRIGHT_COLORS) {
  const quadrants = colors.map(
    (color, index) =>
      `<rect x="${index % 2}" y="${index >> 1}" width="1" height="1" fill="${color}"/>`,
  );
  return sharp(
    Buffer.from(
      `<svg width="${width}" height="${height}" viewBox="0 0 2 2" preserveAspectRatio="none">${quadrants.join('')}</svg>`,
    ),
  );
}

/** Returns the name of the color at the center of each quadrant. */
export async function readQuadrantColors(image: Uint8Array) {
  const { data, info } = await sharp(image)
    .toColorspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });
  return [0.25, 0.75].flatMap((y) =>
    [0.25, 0.75].map((x) => {
      const offset =
        (Math.floor(y * info.height) * info.width + Math.floor(x * info.width)) * info.channels;
      const [red, green, blue] = data.subarray(offset, offset + 3).map((value) => value >> 7);
      return COLOR_NAMES[red * 4 + green * 2 + blue];
    }),
  );
}
