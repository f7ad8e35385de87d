import { expect, test } from 'vitest';

import { createTestLayout } from '../../../test/support/createTestLayout';
import { followStep, zoomToGuide } from './guideScrolling';
import { getLineGuide } from './lineGuide';
import { POINTER_SIZE } from './overlayGeometry';
import { toScreenBox, toScreenPoint, toViewTransform, WHOLE_PAGE_ZOOM } from './viewTransform';

function createContext(layout) {
  const viewport = { width: 390, height: 600, pageSize: layout, bottomInset: 0, overscroll: 40 };
  return { layout, viewport, transform: toViewTransform(WHOLE_PAGE_ZOOM, viewport) };
}

/** Returns the transform at each line while the page is read from start to end. */
function readPage(layout) {
  const context = createContext(layout);
  const guides = layout.lines.map(getLineGuide);
  let transform = zoomToGuide(context, guides[0]);
  return guides.map((guide, index) => {
    if (index > 0) transform = followStep({ ...context, transform }, guides[index - 1], guide);
    return transform;
  });
}

const LAYOUTS = {
  'facing pages': createTestLayout(
    { x: 100, y: 100, wordCounts: Array(30).fill(8) },
    { x: 1200, y: 900, wordCounts: [4, 4] },
  ),
  'a tilted column': createTestLayout({
    x: 300,
    y: 100,
    wordCounts: Array(30).fill(9),
    slope: 0.25,
  }),
  'text up to the edges': createTestLayout({ x: 10, y: 20, wordCounts: Array(40).fill(20) }),
};

test.each(Object.entries(LAYOUTS))(
  'each line of %s is in view with its pointer and card',
  (_name, layout) => {
    readPage(layout).forEach((transform, index) => {
      const { x, y, height } = toScreenBox(transform, layout.lines[index].box);
      const tip = toScreenPoint(transform, getLineGuide(layout.lines[index]).pointer);
      expect(Math.min(x, y)).toBeGreaterThanOrEqual(0);
      expect(tip.x + POINTER_SIZE).toBeLessThanOrEqual(390);
      expect(y + height).toBeLessThanOrEqual(600 - 20);
    });
  },
);

test('each facing page is zoomed to the width of its own text', () => {
  const layout = LAYOUTS['facing pages'];
  readPage(layout).forEach(({ scale }, index) =>
    expect(layout.lines[index].box.width * scale).toBeCloseTo(338),
  );
});

test('a heading has the zoom of the paragraph under it', () => {
  const layout = createTestLayout(
    { x: 500, y: 100, wordCounts: [1] },
    { x: 100, y: 300, wordCounts: [9, 9] },
  );
  expect(new Set(readPage(layout).map(({ scale }) => scale)).size).toBe(1);
});

test("a step keeps the student's own zoom, and shows the start of the line", () => {
  const layout = LAYOUTS['facing pages'];
  const [firstGuide, secondGuide] = layout.lines.map(getLineGuide);
  const context = { ...createContext(layout), transform: { scale: 2, x: -1400, y: 0 } };
  const transform = followStep(context, firstGuide, secondGuide);
  expect(transform.scale).toBe(2);
  expect(toScreenBox(transform, layout.lines[1].box).x).toBe(12);
});
