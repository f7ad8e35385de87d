import fc from 'fast-check';
import { expect, test } from 'vitest';

import { planRender } from './renderPlan';

test('planRender turns any crop into whole pixels inside the image, within maxSide', () => {
  const side = fc.integer({ min: 1, max: 8000 });
  const value = fc.double({ min: -9000, max: 9000, noNaN: true });
  const box = fc.record({ x: value, y: value, width: value, height: value });

  fc.assert(
    fc.property(side, side, box, side, (width, height, requestedCrop, maxSide) => {
      const { crop, size } = planRender({ width, height }, { crop: requestedCrop, maxSide });
      expect([crop, size].flatMap(Object.values).every(Number.isInteger)).toBe(true);
      expect(Math.min(crop.x, crop.y)).toBeGreaterThanOrEqual(0);
      expect(crop.x + crop.width).toBeLessThanOrEqual(width);
      expect(crop.y + crop.height).toBeLessThanOrEqual(height);
      expect(Math.min(size.width, size.height)).toBeGreaterThanOrEqual(1);
      expect(size.width).toBeLessThanOrEqual(Math.min(crop.width, maxSide));
      expect(size.height).toBeLessThanOrEqual(Math.min(crop.height, maxSide));
    }),
  );
});

test('planRender keeps the part of a crop that overlaps the image', () => {
  const crop = { x: -10.2, y: 80.4, width: 50, height: 50 };

  expect(planRender({ width: 200, height: 100 }, { crop }).crop).toEqual({
    x: 0,
    y: 80,
    width: 40,
    height: 20,
  });
});
