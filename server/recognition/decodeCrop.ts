import sharp from 'sharp';

import { MAX_CROP_SIDE } from '../../src/lib/api/schemas';
import { HttpError } from '../http/errors';
import type { GrayImage } from './types';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);
const WORKING_WIDTH = 512;
const WORKING_HEIGHT = 256;

// The libvips operation cache would keep recent crops in memory after their requests.
sharp.cache(false);

function rejectCorruptJpeg(cause: unknown): never {
  throw new HttpError(400, 'JPEG is truncated or corrupt', { cause });
}

function toGrayLevels(rgb: Buffer): Float32Array {
  const levels = new Float32Array(rgb.length / 3);
  for (let index = 0; index < levels.length; index++) {
    const luma = 0.3 * rgb[3 * index] + 0.59 * rgb[3 * index + 1] + 0.11 * rgb[3 * index + 2];
    levels[index] = luma / 127.5 - 1;
  }
  return levels;
}

/** Decodes an uploaded crop at the working size. Throws a 4xx `HttpError` for an invalid file. */
export async function decodeCrop(jpeg: Buffer): Promise<GrayImage> {
  if (jpeg.length === 0) throw new HttpError(400, 'file is empty');
  // Checked before sharp sees the file, so that its other decoders never parse an upload.
  if (!JPEG_SIGNATURE.equals(jpeg.subarray(0, JPEG_SIGNATURE.length))) {
    throw new HttpError(415, 'file is not a JPEG');
  }
  const image = sharp(jpeg, { autoOrient: true });
  const { width, height } = await image.metadata().catch(rejectCorruptJpeg);
  if (Math.max(width, height) > MAX_CROP_SIDE) {
    throw new HttpError(413, `image size ${width}x${height} exceeds ${MAX_CROP_SIDE} px a side`);
  }
  const { data, info } = await image
    .resize(WORKING_WIDTH, WORKING_HEIGHT, { fit: 'inside', withoutEnlargement: true })
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(rejectCorruptJpeg);
  return { width: info.width, height: info.height, pixels: toGrayLevels(data) };
}
