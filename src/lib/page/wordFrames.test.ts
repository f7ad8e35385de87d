import { expect, test } from 'vitest';

import { createTestLayout } from '../../../test/support/createTestLayout';
import { getCenter } from './boxes';
import { findAdjacentFrame, findWordFrame, getLevelRegion } from './wordFrames';

function getFrame(layout, lineIndex, wordIndex) {
  return findWordFrame(layout, {
    ...getCenter(layout.lines[lineIndex].words[wordIndex].box),
    scale: 1,
  });
}

const layout = createTestLayout({ x: 100, y: 200, wordCounts: [3, 3] });

test('the reach of a tap is constant on screen', () => {
  const point = { x: 40, y: 210 };
  expect(findWordFrame(layout, { ...point, scale: 0.25 })).toEqual(getFrame(layout, 0, 0));
  expect(findWordFrame(layout, { ...point, scale: 1 })).toBeNull();
});

test.each([
  { from: [0, 1], direction: { x: 1, y: 0 }, to: [0, 2] },
  { from: [0, 2], direction: { x: 1, y: 0 }, to: [1, 0] },
  { from: [1, 0], direction: { x: -1, y: 0 }, to: [0, 2] },
  { from: [0, 1], direction: { x: 0, y: 1 }, to: [1, 1] },
])('findAdjacentFrame goes from word $from to word $to', ({ from, direction, to }) => {
  expect(findAdjacentFrame(layout, getFrame(layout, ...from), direction)).toEqual(
    getFrame(layout, ...to),
  );
});

test('findAdjacentFrame stays on the last word of the page', () => {
  const frame = getFrame(layout, 1, 2);
  expect(findAdjacentFrame(layout, frame, { x: 1, y: 0 })).toEqual(frame);
});

test('a snapped word is turned level, and a frame set by hand is shown as set', () => {
  const tiltedLayout = createTestLayout({ x: 100, y: 200, wordCounts: [3], slope: 0.25 });
  const frame = getFrame(tiltedLayout, 0, 1);
  const region = getLevelRegion(tiltedLayout, frame);
  expect(region.angle).toBeCloseTo(Math.atan(0.25));
  expect(region.height).toBeLessThan(0.7 * frame.height);
  expect(region.width).toBeGreaterThan(80);

  for (const handSetFrame of [
    { ...frame, x: frame.x + 3 },
    { ...frame, width: frame.width + 20 },
  ]) {
    expect(getLevelRegion(tiltedLayout, handSetFrame)).toEqual({ ...handSetFrame, angle: 0 });
  }
});
