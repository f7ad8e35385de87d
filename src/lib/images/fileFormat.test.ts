import { expect, test } from 'vitest';

import { createQuadrantImage } from '../../../test/support/quadrantImage';
import { isTruncated } from './fileFormat';

const SIGNATURE_LENGTH = 4;
const PNG_CHECKSUM_LENGTH = 4;

const image = createQuadrantImage(64, 64);

async function createJpegWithThumbnail() {
  const jpeg = await image.clone().jpeg().toBuffer();
  const segmentHeader = Buffer.from([0xff, 0xe1, 0, 0]);
  segmentHeader.writeUInt16BE(jpeg.length + 2, 2);
  return Buffer.concat([jpeg.subarray(0, 2), segmentHeader, jpeg, jpeg.subarray(2)]);
}

const files = Object.entries({
  JPEG: await image.clone().jpeg().toBuffer(),
  'progressive JPEG': await image.clone().jpeg({ progressive: true }).toBuffer(),
  'JPEG with a thumbnail': await createJpegWithThumbnail(),
  PNG: await image.clone().png().toBuffer(),
  WebP: await image.clone().webp().toBuffer(),
});

test.each(files)('isTruncated accepts a whole %s, also with trailing data', (_name, bytes) => {
  expect(isTruncated(bytes)).toBe(false);
  expect(isTruncated(Buffer.concat([bytes, Buffer.from([0, 0xff, 0xda, 0xff])]))).toBe(false);
});

test.each(files)('isTruncated detects a %s that is cut at any length', (_name, bytes) => {
  for (let length = SIGNATURE_LENGTH; length < bytes.length - PNG_CHECKSUM_LENGTH; length++) {
    expect(isTruncated(bytes.subarray(0, length)), `length ${length}`).toBe(true);
  }
});

test.each(['', 'plain text', '\0\0\0\x18ftypheic'])(
  'isTruncated leaves %j to the decoder',
  (text) => {
    expect(isTruncated(Buffer.from(text))).toBe(false);
  },
);
