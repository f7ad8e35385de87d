import { expect, test } from 'vitest';

import { findDragTarget, getResizeHandleCenter, RESIZE_HANDLE_SIZE } from './overlayGeometry';

const viewport = { width: 400, height: 800 };
const view = { viewport, transform: { scale: 0.5, x: 0, y: 0 }, trackerHeight: 20 };
const overlays = {
  frame: { x: 200, y: 200, width: 40, height: 20 },
  pointer: { x: 600, y: 1000 },
  trackerEdge: { x: 400, y: 1000, slope: 0.2 },
};

test.each([
  ['a tiny frame', { x: 110, y: 105 }, 'frame'],
  ['the edge of a tiny frame', { x: 85, y: 95 }, 'frame'],
  ['the handle', { x: 140, y: 130 }, 'resizeHandle'],
  ['the pointer, over the card', { x: 315, y: 520 }, 'pointer'],
  ['the raised end of a thin, tilted card', { x: 0, y: 450 }, 'tracker'],
  ['the page', { x: 0, y: 510 }, null],
])('findDragTarget finds %s', (_name, touch, expectedTarget) => {
  expect(findDragTarget(touch, overlays, view)).toBe(expectedTarget);
});

test('the handle of a frame at the edge of the viewport stays in view', () => {
  const { x } = getResizeHandleCenter({ x: 300, y: 100, width: 100, height: 40 }, viewport);
  expect(x + RESIZE_HANDLE_SIZE / 2).toBe(400);
});
