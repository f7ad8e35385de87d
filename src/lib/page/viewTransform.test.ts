import { expect, test } from 'vitest';

import { revealFrame } from './viewScrolling';
import {
  clampTransform,
  toggleZoom,
  toImagePoint,
  toPageZoom,
  toScreenBox,
  toViewTransform,
  WHOLE_PAGE_ZOOM,
  zoomAtPoint,
} from './viewTransform';

const viewport = {
  width: 400,
  height: 800,
  pageSize: { width: 1600, height: 2400 },
  bottomInset: 0,
  overscroll: 0,
};
const wholePage = toViewTransform(WHOLE_PAGE_ZOOM, viewport);

test('a page opens whole and centered, and cannot be dragged away or shrunk', () => {
  expect(wholePage).toEqual({ scale: 0.25, x: 0, y: 100 });
  expect(clampTransform({ scale: 0.01, x: 900, y: -900 }, viewport)).toEqual(wholePage);
});

test('zooming keeps the page fixed under the focus', () => {
  const focus = { x: 300, y: 500 };
  const zoomed = zoomAtPoint(wholePage, viewport, focus, 1);
  expect(zoomed.scale).toBe(1);
  expect(toImagePoint(zoomed, focus)).toEqual(toImagePoint(wholePage, focus));
});

test('toggleZoom zooms in, then back to the whole page', () => {
  const zoomed = toggleZoom(wholePage, viewport, { x: 100, y: 300 });
  expect(zoomed.scale).toBeGreaterThan(2 * wholePage.scale);
  expect(toggleZoom(zoomed, viewport, { x: 350, y: 20 })).toEqual(wholePage);
});

test('the same point stays at the center when the device is rotated', () => {
  const zoomed = zoomAtPoint(wholePage, viewport, { x: 250, y: 450 }, 1.5);
  const landscapeViewport = { ...viewport, width: 800, height: 400 };
  const rotated = toViewTransform(toPageZoom(zoomed, viewport), landscapeViewport);
  const { x, y } = toImagePoint(zoomed, { x: 200, y: 400 });
  expect(toImagePoint(rotated, { x: 400, y: 200 })).toEqual({
    x: expect.closeTo(x),
    y: expect.closeTo(y),
  });
});

test('a panel moves the page only when it covers the frame', () => {
  const coveredViewport = { ...viewport, bottomInset: 400 };
  const topFrame = { x: 100, y: 100, width: 200, height: 80 };
  const bottomFrame = { ...topFrame, y: 2320 };
  expect(revealFrame(wholePage, coveredViewport, topFrame)).toEqual(wholePage);
  const revealed = revealFrame(wholePage, coveredViewport, bottomFrame);
  expect(toScreenBox(revealed, bottomFrame)).toEqual({ x: 25, y: 380, width: 50, height: 20 });
});
