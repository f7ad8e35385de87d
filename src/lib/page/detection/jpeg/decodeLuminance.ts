import { createGrayImage, type GrayImage } from '../grayImage';
import type { Scheduler } from '../scheduler';
import { type BlockReader, createBlockReader } from './blockReader';
import { applyInverseDct, BLOCK_SIZE } from './inverseDct';
import { type JpegChannel, parseJpeg } from './parseJpeg';

function decodeMcu(
  reader: BlockReader,
  channels: JpegChannel[],
  strip: GrayImage,
  x: number,
): void {
  for (let channelIndex = 0; channelIndex < channels.length; channelIndex++) {
    const { rowCount, columnCount } = channels[channelIndex];
    for (let row = 0; row < rowCount; row++) {
      for (let column = 0; column < columnCount; column++) {
        const coefficients = reader.readBlock(channelIndex);
        if (channelIndex > 0) continue;
        const offset = (row * strip.width + column) * BLOCK_SIZE + x;
        applyInverseDct(coefficients, strip.pixels, offset, strip.width);
      }
    }
  }
}

/**
 * Decodes the luminance channel of a baseline JPEG. JavaScript JPEG libraries decode all three
 * channels in one blocking call, which without a JIT takes longer than all of detection.
 */
export async function decodeLuminance(bytes: Uint8Array, scheduler: Scheduler): Promise<GrayImage> {
  const jpeg = parseJpeg(bytes);
  const { width, height, channels, restartInterval } = jpeg;
  const mcuWidth = channels[0].columnCount * BLOCK_SIZE;
  const mcuHeight = channels[0].rowCount * BLOCK_SIZE;
  const reader = createBlockReader(jpeg);
  const image = createGrayImage(width, height);
  const strip = createGrayImage(Math.ceil(width / mcuWidth) * mcuWidth, mcuHeight);
  let mcuCount = 0;

  await scheduler.repeat(Math.ceil(height / mcuHeight), (stripIndex) => {
    for (let x = 0; x < width; x += mcuWidth) {
      decodeMcu(reader, channels, strip, x);
      if (restartInterval > 0 && ++mcuCount % restartInterval === 0) reader.restartInterval();
    }
    for (let row = 0, y = stripIndex * mcuHeight; row < mcuHeight && y < height; row++, y++) {
      const start = row * strip.width;
      image.pixels.set(strip.pixels.subarray(start, start + width), y * width);
    }
  });
  return image;
}
