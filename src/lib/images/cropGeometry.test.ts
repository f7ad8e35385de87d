import fc from 'fast-check';
import { expect, test } from 'vitest';

import { FULL_CROP, MIN_CROP_FRACTION, moveCorner, rotateCrop, toSourceCrop } from './cropGeometry';

const TOLERANCE = 1e-9;

test('moveCorner keeps the crop inside the photo and above the minimum size', () => {
  const edge = fc.constantFrom(0, 1);
  const coordinate = fc.double({ min: -2, max: 3, noNaN: true });
  const move = fc.tuple(
    fc.record({ x: edge, y: edge }),
    fc.record({ x: coordinate, y: coordinate }),
  );

  fc.assert(
    fc.property(fc.array(move), (moves) => {
      const { x, y, width, height } = moves.reduce(
        (crop, step) => moveCorner(crop, ...step),
        FULL_CROP,
      );
      expect(Math.min(x, y)).toBeGreaterThan(-TOLERANCE);
      expect(Math.max(x + width, y + height)).toBeLessThan(1 + TOLERANCE);
      expect(Math.min(width, height)).toBeGreaterThan(MIN_CROP_FRACTION - TOLERANCE);
    }),
  );
});

test('rotateCrop moves the top left corner to the top right', () => {
  const crop = rotateCrop({ x: 0, y: 0, width: 0.5, height: 0.25 });

  expect(crop).toEqual({ x: 0.75, y: 0, width: 0.25, height: 0.5 });
});

test('toSourceCrop gives the same pixels after each quarter turn', () => {
  let crop = { x: 0.125, y: 0.25, width: 0.5, height: 0.25 };
  for (const quarterTurns of [0, 1, 2, 3]) {
    const sourceCrop = toSourceCrop(crop, quarterTurns, { width: 800, height: 600 });
    expect(sourceCrop).toEqual({ x: 100, y: 150, width: 400, height: 150 });
    crop = rotateCrop(crop);
  }
});
