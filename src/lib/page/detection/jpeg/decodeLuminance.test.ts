import fc from 'fast-check';
import sharp from 'sharp';
import { expect, test } from 'vitest';

import { createScheduler } from '../scheduler';
import { decodeLuminance } from './decodeLuminance';

const START_OF_FRAME = Buffer.from([0xff, 0xc0]);
const START_OF_SCAN = Buffer.from([0xff, 0xda]);
const END_OF_IMAGE = Buffer.from([0xff, 0xd9]);

/** Mid-range colors, so that a reference decoder does not clip them. */
function createImage(width, height) {
  const pixels = Uint8Array.from(
    { length: width * height * 3 },
    (_, index) => 96 + ((index * index) % 61),
  );
  return sharp(pixels, { raw: { width, height, channels: 3 } });
}

function decodeJpeg(jpeg) {
  return decodeLuminance(new Uint8Array(jpeg), createScheduler());
}

async function expectSameAsLibjpeg(jpeg) {
  const { data, info } = await sharp(jpeg).raw().toBuffer({ resolveWithObject: true });
  const image = await decodeJpeg(jpeg);
  const errors = Array.from(image.pixels, (level, index) => {
    const [red, green, blue] = data.subarray(3 * index, 3 * index + 3);
    return Math.abs(0.299 * red + 0.587 * green + 0.114 * blue - level);
  });
  expect(image).toMatchObject({ width: info.width, height: info.height });
  expect(Math.max(...errors)).toBeLessThan(3);
}

test('decodeLuminance matches libjpeg for any size, quality, subsampling and Huffman tables', () =>
  fc.assert(
    fc.asyncProperty(
      fc.integer({ min: 1, max: 70 }),
      fc.integer({ min: 1, max: 70 }),
      fc.constantFrom('srgb', 'b-w'),
      fc.record({
        quality: fc.integer({ min: 40, max: 100 }),
        chromaSubsampling: fc.constantFrom('4:2:0', '4:4:4'),
        optimizeCoding: fc.boolean(),
      }),
      async (width, height, colorspace, options) =>
        expectSameAsLibjpeg(
          await createImage(width, height)
            .toColorspace(colorspace)
            .jpeg({ ...options })
            .toBuffer(),
        ),
    ),
    { numRuns: 40 },
  ));

test('decodeLuminance reads restart markers, which iOS writes', async () => {
  // sharp writes no restart markers, so the scan of a one-MCU image is repeated around one.
  const source = await createImage(16, 16).jpeg().toBuffer();
  source.writeUInt16BE(32, source.indexOf(START_OF_FRAME) + 7);
  const scanOffset = source.indexOf(START_OF_SCAN);
  const dataOffset = scanOffset + 2 + source.readUInt16BE(scanOffset + 2);
  const restartInterval = Buffer.from([0xff, 0xdd, 0, 4, 0, 1]);
  const restartMarker = Buffer.from([0xff, 0xd0]);

  await expectSameAsLibjpeg(
    Buffer.concat([
      source.subarray(0, scanOffset),
      restartInterval,
      source.subarray(scanOffset, -END_OF_IMAGE.length),
      restartMarker,
      source.subarray(dataOffset),
    ]),
  );
});

test('decodeLuminance names the cause for a PNG, a progressive JPEG and a truncated JPEG', async () => {
  const png = await createImage(64, 64).png().toBuffer();
  const progressive = await createImage(64, 64).jpeg({ progressive: true }).toBuffer();
  const baseline = await createImage(64, 64).jpeg().toBuffer();

  await expect(decodeJpeg(png)).rejects.toThrow('not a JPEG');
  await expect(decodeJpeg(progressive)).rejects.toThrow('no baseline frame');
  await expect(decodeJpeg(baseline.subarray(0, -200))).rejects.toThrow('truncated');
});
