const JPEG_SIGNATURE = [0xff, 0xd8];
const JPEG_MARKER_PREFIX = 0xff;
const JPEG_START_OF_SCAN = [0xff, 0xda];
const JPEG_END_OF_IMAGE = [0xff, 0xd9];
const PNG_SIGNATURE = [0x89, 0x50, 0x4e, 0x47];
const PNG_END_CHUNK_TYPE = [0x49, 0x45, 0x4e, 0x44];
/** WebP's container. */
const RIFF_SIGNATURE = [0x52, 0x49, 0x46, 0x46];
const RIFF_HEADER_LENGTH = 8;

function matchesAt(bytes: Uint8Array, pattern: number[], offset = 0): boolean {
  return pattern.every((byte, index) => bytes[offset + index] === byte);
}

/** Searches from the end, where a complete file has its end marker. Returns -1 if there is none. */
function findLastOffset(bytes: Uint8Array, pattern: number[]): number {
  let offset = bytes.length;
  while (offset > 0) {
    offset = bytes.lastIndexOf(pattern[0], offset - 1);
    if (matchesAt(bytes, pattern, offset)) return offset;
  }
  return -1;
}

/** Skips whole segments, because an EXIF thumbnail inside one has markers of its own. */
function findJpegScanOffset(bytes: Uint8Array): number {
  let offset = JPEG_SIGNATURE.length;
  while (bytes[offset] === JPEG_MARKER_PREFIX && !matchesAt(bytes, JPEG_START_OF_SCAN, offset)) {
    const isFillByte = bytes[offset + 1] === JPEG_MARKER_PREFIX;
    offset += isFillByte ? 1 : 2 + ((bytes[offset + 2] << 8) | bytes[offset + 3]);
  }
  return offset;
}

export function isJpeg(bytes: Uint8Array): boolean {
  return matchesAt(bytes, JPEG_SIGNATURE);
}

/**
 * Returns whether a JPEG, PNG or WebP file ends early. Decoders accept such a file and leave the
 * missing rows blank. Data after the image, such as a motion photo's video, is allowed.
 */
export function isTruncated(bytes: Uint8Array): boolean {
  if (isJpeg(bytes)) return findLastOffset(bytes, JPEG_END_OF_IMAGE) < findJpegScanOffset(bytes);
  if (matchesAt(bytes, PNG_SIGNATURE)) return findLastOffset(bytes, PNG_END_CHUNK_TYPE) < 0;
  if (!matchesAt(bytes, RIFF_SIGNATURE)) return false;
  const contentLength = bytes.length - RIFF_HEADER_LENGTH;
  const view = new DataView(bytes.buffer, bytes.byteOffset);
  return contentLength < 0 || contentLength < view.getUint32(RIFF_SIGNATURE.length, true);
}
