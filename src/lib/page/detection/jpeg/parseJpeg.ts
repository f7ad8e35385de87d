import type { Size } from '../../types';

/** Maps the next 16 bits of the scan to `codeLength << 8 | symbol`, or to 0 for no valid code. */
export type HuffmanTable = Uint16Array;

export interface JpegChannel {
  /** Blocks per minimum coded unit (MCU), across and down. */
  columnCount: number;
  rowCount: number;
  /** In zigzag order. */
  quantizationTable: Uint8Array;
  dcTable: HuffmanTable;
  acTable: HuffmanTable;
}

export interface BaselineJpeg extends Size {
  /** Luminance first. */
  channels: JpegChannel[];
  /** MCUs between restart markers; 0 if there are none. */
  restartInterval: number;
  /** The entropy-coded data, without stuffed bytes and restart markers. */
  scan: Uint8Array;
}

const MARKER_PREFIX = 0xff;
const START_OF_IMAGE = 0xd8;
const BASELINE_FRAME = 0xc0;
const HUFFMAN_TABLES = 0xc4;
const QUANTIZATION_TABLES = 0xdb;
const RESTART_INTERVAL = 0xdd;
const START_OF_SCAN = 0xda;
const AC_TABLE_CLASS = 0x10;
const MAX_CODE_LENGTH = 16;
const COEFFICIENT_COUNT = 64;

function readUint16(bytes: Uint8Array, offset: number): number {
  return (bytes[offset] << 8) | bytes[offset + 1];
}

function readHuffmanTables(segment: Uint8Array, tablesById: HuffmanTable[]): void {
  for (let offset = 0; offset < segment.length;) {
    const table = new Uint16Array(1 << MAX_CODE_LENGTH);
    let symbolOffset = offset + 1 + MAX_CODE_LENGTH;
    let start = 0;
    for (let codeLength = 1; codeLength <= MAX_CODE_LENGTH; codeLength++) {
      const span = 1 << (MAX_CODE_LENGTH - codeLength);
      for (let count = segment[offset + codeLength]; count > 0; count--, start += span) {
        table.fill((codeLength << 8) | segment[symbolOffset++], start, start + span);
      }
    }
    tablesById[segment[offset]] = table;
    offset = symbolOffset;
  }
}

function readQuantizationTables(segment: Uint8Array, tablesById: Uint8Array[]): void {
  for (let offset = 0; offset < segment.length; offset += 1 + COEFFICIENT_COUNT) {
    tablesById[segment[offset]] = segment.subarray(offset + 1, offset + 1 + COEFFICIENT_COUNT);
  }
}

function removeMarkers(data: Uint8Array): Uint8Array {
  const scan = new Uint8Array(data.length);
  let length = 0;
  let start = 0;
  for (let end; (end = data.indexOf(MARKER_PREFIX, start)) >= 0; start = end + 2) {
    const isStuffedByte = data[end + 1] === 0;
    const chunk = data.subarray(start, isStuffedByte ? end + 1 : end);
    scan.set(chunk, length);
    length += chunk.length;
  }
  return scan.subarray(0, length);
}

/**
 * Parses a single-scan baseline JPEG (ITU-T T.81), the kind that iOS, Android and browsers write.
 */
export function parseJpeg(bytes: Uint8Array): BaselineJpeg {
  if (bytes[0] !== MARKER_PREFIX || bytes[1] !== START_OF_IMAGE) {
    throw new Error('image is not a JPEG: it has no start-of-image marker');
  }
  const huffmanTables: HuffmanTable[] = [];
  const quantizationTables: Uint8Array[] = [];
  const segments = new Map<number, Uint8Array>();
  let offset = 2;
  while (bytes[offset] === MARKER_PREFIX && !segments.has(START_OF_SCAN)) {
    const marker = bytes[offset + 1];
    const end = offset + 2 + readUint16(bytes, offset + 2);
    const segment = bytes.subarray(offset + 4, end);
    if (marker === HUFFMAN_TABLES) readHuffmanTables(segment, huffmanTables);
    else if (marker === QUANTIZATION_TABLES) readQuantizationTables(segment, quantizationTables);
    else segments.set(marker, segment);
    offset = end;
  }

  const frame = segments.get(BASELINE_FRAME);
  const scanHeader = segments.get(START_OF_SCAN);
  const restartSegment = segments.get(RESTART_INTERVAL);
  if (!frame || !scanHeader || scanHeader[0] !== frame[5]) {
    throw new Error('JPEG has no baseline frame with all channels in one scan');
  }
  return {
    height: readUint16(frame, 1),
    width: readUint16(frame, 3),
    channels: Array.from({ length: frame[5] }, (_, index) => {
      // Sampling factors do not apply to a scan of one channel.
      const samplingFactors = frame[5] === 1 ? 0x11 : frame[7 + 3 * index];
      const tableIds = scanHeader[2 + 2 * index];
      return {
        columnCount: samplingFactors >> 4,
        rowCount: samplingFactors & 15,
        quantizationTable: quantizationTables[frame[8 + 3 * index]],
        dcTable: huffmanTables[tableIds >> 4],
        acTable: huffmanTables[AC_TABLE_CLASS | (tableIds & 15)],
      };
    }),
    restartInterval: restartSegment ? readUint16(restartSegment, 0) : 0,
    scan: removeMarkers(bytes.subarray(offset)),
  };
}
