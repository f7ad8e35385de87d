import fc from 'fast-check';
import { expect, test } from 'vitest';

import { MAX_CROP_SIDE } from '../api/schemas';
import { planRender } from '../images/renderPlan';
import { constrainFrame, moveFrame, resizeFrame } from './frameGeometry';
import { toImagePoint, toScreenBox, toViewTransform } from './viewTransform';
import { getDefaultFrame } from './wordFrames';

const createNumberArbitrary = (min, max) => fc.double({ min, max, noNaN: true });
const createPointArbitrary = (min, max) =>
  fc.record({ x: createNumberArbitrary(min, max), y: createNumberArbitrary(min, max) });
const createSizeArbitrary = (min, max) =>
  fc.record({ width: fc.integer({ min, max }), height: fc.integer({ min, max }) });

const PAGE_SIZE = { width: 1000, height: 2000 };

test('the crop is the framed region, on the page and at most a quarter of it, at any zoom and pan', () => {
  const scenarios = fc.record({
    pageSize: createSizeArbitrary(64, 3000),
    screenSize: createSizeArbitrary(200, 1400),
    zoom: fc.record({
      factor: createNumberArbitrary(0.5, 20),
      center: createPointArbitrary(-1, 2),
    }),
    tap: createPointArbitrary(0, 1400),
    drags: fc.array(
      fc.record({ isResize: fc.boolean(), offset: createPointArbitrary(-1400, 1400) }),
    ),
  });
  fc.assert(
    fc.property(scenarios, ({ pageSize, screenSize, zoom, tap, drags }) => {
      const viewport = { ...screenSize, pageSize, bottomInset: 0, overscroll: 0 };
      const transform = toViewTransform(zoom, viewport);
      const { scale } = transform;
      let frame = getDefaultFrame(
        { ...pageSize, lines: [] },
        { ...toImagePoint(transform, tap), scale },
      );
      for (const { isResize, offset } of drags) {
        const imageOffset = { x: offset.x / scale, y: offset.y / scale };
        frame = isResize
          ? resizeFrame(frame, imageOffset, 16 / scale, pageSize)
          : moveFrame(frame, imageOffset, pageSize);
      }

      const releasedFrame = constrainFrame(frame, pageSize);
      const { crop, size } = planRender(pageSize, { crop: releasedFrame, maxSide: MAX_CROP_SIDE });

      const [screenFrame, screenCrop] = [frame, crop].map((box) => toScreenBox(transform, box));
      for (const key of ['x', 'y', 'width', 'height']) {
        expect(crop[key]).toBeCloseTo(releasedFrame[key]);
        // Rounding the width up at the area limit costs a narrow frame some of its height.
        const tolerance = scale * (1 + frame.height / frame.width);
        expect(Math.abs(screenCrop[key] - screenFrame[key])).toBeLessThanOrEqual(tolerance);
      }
      expect(Math.min(releasedFrame.x, releasedFrame.y)).toBeGreaterThanOrEqual(0);
      expect(releasedFrame.x + releasedFrame.width).toBeLessThanOrEqual(pageSize.width);
      expect(releasedFrame.y + releasedFrame.height).toBeLessThanOrEqual(pageSize.height);
      expect(crop.width * crop.height).toBeLessThanOrEqual((pageSize.width * pageSize.height) / 4);
      expect(Math.max(size.width, size.height)).toBeLessThanOrEqual(1024);
    }),
    { numRuns: 500 },
  );
});

test('a word that fills the page keeps its width and loses height', () => {
  expect(constrainFrame({ x: 0, y: 0, ...PAGE_SIZE }, PAGE_SIZE)).toEqual({
    x: 0,
    y: 750,
    width: 1000,
    height: 500,
  });
});

test('resizing stops at the minimum side, and does not enlarge a frame that is already smaller', () => {
  const frame = { x: 100, y: 100, width: 200, height: 10 };
  expect(resizeFrame(frame, { x: -500, y: -500 }, 30, PAGE_SIZE)).toEqual({ ...frame, width: 30 });
});
