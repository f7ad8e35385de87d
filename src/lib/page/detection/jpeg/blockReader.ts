import { getCoefficientMultipliers, ZIGZAG_INDEXES } from './inverseDct';
import type { BaselineJpeg } from './parseJpeg';

const END_OF_BLOCK = 0;

export interface BlockReader {
  /** Returns the next block's multiplied coefficients, in an array that the next call reuses. */
  readBlock(channelIndex: number): Int32Array;
  /** Moves to the next byte and resets the DC predictions, as a restart marker requires. */
  restartInterval(): void;
}

/** Creates the Huffman decoder of a JPEG's scan. */
export function createBlockReader({ scan, channels }: BaselineJpeg): BlockReader {
  const multiplierTables = channels.map((channel) =>
    getCoefficientMultipliers(channel.quantizationTable),
  );
  const coefficients = new Int32Array(ZIGZAG_INDEXES.length);
  const dcPredictions = new Int32Array(channels.length);
  let bitOffset = 0;

  function peek16Bits(): number {
    const index = bitOffset >> 3;
    const bits = (scan[index] << 16) | (scan[index + 1] << 8) | scan[index + 2];
    return (bits >> (8 - (bitOffset & 7))) & 0xffff;
  }

  function readSymbol(table: Uint16Array): number {
    const entry = table[peek16Bits()];
    if (entry === 0) throw new Error(`JPEG scan has an invalid Huffman code at bit ${bitOffset}`);
    bitOffset += entry >> 8;
    return entry & 0xff;
  }

  function readSignedValue(bitCount: number): number {
    const bits = peek16Bits();
    const value = bits >> (16 - bitCount);
    bitOffset += bitCount;
    return bits & 0x8000 ? value : value + 1 - (1 << bitCount);
  }

  return {
    readBlock(channelIndex) {
      const { dcTable, acTable } = channels[channelIndex];
      const multipliers = multiplierTables[channelIndex];
      dcPredictions[channelIndex] += readSignedValue(readSymbol(dcTable));
      coefficients.fill(0);
      coefficients[0] = dcPredictions[channelIndex] * multipliers[0];
      for (let index = 1; index < 64; index++) {
        const symbol = readSymbol(acTable);
        if (symbol === END_OF_BLOCK) break;
        index += symbol >> 4;
        coefficients[ZIGZAG_INDEXES[index]] = readSignedValue(symbol & 15) * multipliers[index];
      }
      if (bitOffset > scan.length * 8) {
        throw new Error(`JPEG scan is truncated after ${scan.length} bytes`);
      }
      return coefficients;
    },
    restartInterval() {
      bitOffset = (bitOffset + 7) & ~7;
      dcPredictions.fill(0);
    },
  };
}
