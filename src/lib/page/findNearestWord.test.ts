import { expect, test } from 'vitest';

import { getUnion } from './boxes';
import { findNearestWord } from './findNearestWord';

function createLayout(boxesByLine, slope = 0) {
  const lines = boxesByLine.map((boxes) => ({
    box: getUnion(boxes),
    words: boxes.map((box) => ({ box })),
    slope,
  }));
  return { width: 1000, height: 1000, lines };
}

const LEVEL_LAYOUT = createLayout([
  [
    { x: 100, y: 100, width: 20, height: 40 },
    { x: 140, y: 100, width: 300, height: 40 },
  ],
  [{ x: 100, y: 170, width: 200, height: 40 }],
]);

test('findNearestWord returns the word under the point with its indexes', () => {
  expect(findNearestWord(LEVEL_LAYOUT, { x: 145, y: 120 }, 0)).toEqual({
    word: LEVEL_LAYOUT.lines[0].words[1],
    lineIndex: 0,
    wordIndex: 1,
  });
});

test('findNearestWord returns the nearer word for a point between two', () => {
  expect(findNearestWord(LEVEL_LAYOUT, { x: 126, y: 120 }, 30)).toMatchObject({ wordIndex: 0 });
  expect(findNearestWord(LEVEL_LAYOUT, { x: 200, y: 160 }, 30)).toMatchObject({ lineIndex: 1 });
});

test('findNearestWord returns null beyond maxDistance and on a page without lines', () => {
  expect(findNearestWord(LEVEL_LAYOUT, { x: 470, y: 120 }, 30)).not.toBeNull();
  expect(findNearestWord(LEVEL_LAYOUT, { x: 471, y: 120 }, 30)).toBeNull();
  expect(findNearestWord(createLayout([]), { x: 0, y: 0 }, Infinity)).toBeNull();
});

test('findNearestWord follows the slope where the boxes of tilted lines overlap', () => {
  const layout = createLayout(
    [[{ x: 100, y: 100, width: 400, height: 130 }], [{ x: 100, y: 140, width: 400, height: 130 }]],
    0.25,
  );
  // Each point is inside both boxes, and nearer to the center of the wrong one.
  expect(findNearestWord(layout, { x: 480, y: 210 }, 0)).toMatchObject({ lineIndex: 0 });
  expect(findNearestWord(layout, { x: 120, y: 160 }, 0)).toMatchObject({ lineIndex: 1 });
});
