// The Arai-Agui-Nakajima inverse DCT in fixed point, because interpreters box floating-point values.

export const BLOCK_SIZE = 8;

/** The row-major index of each coefficient, in the order of the file. */
export const ZIGZAG_INDEXES = Uint8Array.from([
  0, 1, 8, 16, 9, 2, 3, 10, 17, 24, 32, 25, 18, 11, 4, 5, 12, 19, 26, 33, 40, 48, 41, 34, 27, 20,
  13, 6, 7, 14, 21, 28, 35, 42, 49, 56, 57, 50, 43, 36, 29, 22, 15, 23, 30, 37, 44, 51, 58, 59, 52,
  45, 38, 31, 39, 46, 53, 60, 61, 54, 47, 55, 62, 63,
]);

const FRACTION_BITS = 6;
/** Removes the fraction, and the factor of 8 that the two passes introduce. */
const OUTPUT_SHIFT = FRACTION_BITS + 3;
/** Undoes the encoder's level shift of 128, and rounds. */
const OUTPUT_BIAS = 128.5 * (1 << OUTPUT_SHIFT);

function getScaleFactor(frequency: number): number {
  return frequency === 0 ? 1 : Math.SQRT2 * Math.cos((frequency * Math.PI) / 16);
}

/** Folds the transform's scale factors into a quantization table; both are in zigzag order. */
export function getCoefficientMultipliers(quantizationTable: Uint8Array): Int32Array {
  return Int32Array.from(ZIGZAG_INDEXES, (index, zigzagIndex) => {
    const scale =
      getScaleFactor(index % BLOCK_SIZE) * getScaleFactor(Math.floor(index / BLOCK_SIZE));
    return Math.round(quantizationTable[zigzagIndex] * scale * (1 << FRACTION_BITS));
  });
}

/** Transforms each column of `input` into a row of `output`. Multipliers are cosine terms × 256. */
function transformColumns(
  input: Int32Array,
  output: Int32Array | Uint8ClampedArray,
  offset: number,
  stride: number,
  shift: number,
): void {
  for (let column = 0; column < 8; column++, offset += stride) {
    const c0 = input[column];
    const c1 = input[column + 8];
    const c2 = input[column + 16];
    const c3 = input[column + 24];
    const c4 = input[column + 32];
    const c5 = input[column + 40];
    const c6 = input[column + 48];
    const c7 = input[column + 56];
    if ((c1 | c2 | c3 | c4 | c5 | c6 | c7) === 0) {
      output.fill(c0 >> shift, offset, offset + 8);
      continue;
    }

    const evenSum = c2 + c6;
    const evenRotation = (((c2 - c6) * 362) >> 8) - evenSum;
    const even0 = c0 + c4 + evenSum;
    const even1 = c0 - c4 + evenRotation;
    const even2 = c0 - c4 - evenRotation;
    const even3 = c0 + c4 - evenSum;

    const oddRotation = ((c5 - c3 + c1 - c7) * 473) >> 8;
    const odd0 = c1 + c7 + c5 + c3;
    const odd1 = oddRotation - (((c5 - c3) * 669) >> 8) - odd0;
    const odd2 = (((c1 + c7 - c5 - c3) * 362) >> 8) - odd1;
    const odd3 = oddRotation - (((c1 - c7) * 277) >> 8) - odd2;

    output[offset] = (even0 + odd0) >> shift;
    output[offset + 1] = (even1 + odd1) >> shift;
    output[offset + 2] = (even2 + odd2) >> shift;
    output[offset + 3] = (even3 + odd3) >> shift;
    output[offset + 4] = (even3 - odd3) >> shift;
    output[offset + 5] = (even2 - odd2) >> shift;
    output[offset + 6] = (even1 - odd1) >> shift;
    output[offset + 7] = (even0 - odd0) >> shift;
  }
}

const transposedBlock = new Int32Array(BLOCK_SIZE * BLOCK_SIZE);

/**
 * Writes the pixels of one block of multiplied `coefficients` at `offset`, with rows `stride`
 * apart.
 */
export function applyInverseDct(
  coefficients: Int32Array,
  pixels: Uint8ClampedArray,
  offset: number,
  stride: number,
): void {
  coefficients[0] += OUTPUT_BIAS;
  transformColumns(coefficients, transposedBlock, 0, BLOCK_SIZE, 0);
  transformColumns(transposedBlock, pixels, offset, stride, OUTPUT_SHIFT);
}
