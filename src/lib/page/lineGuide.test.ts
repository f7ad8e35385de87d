import { describe, expect, test } from 'vitest';

import { createTestLayout, LINE_HEIGHT } from '../../../test/support/createTestLayout';
import {
  dropPointer,
  dropTracker,
  findGuideLine,
  getInitialGuide,
  getLineGuide,
  stepGuide,
} from './lineGuide';

const spread = createTestLayout(
  { x: 100, y: 200, wordCounts: [6, 6, 2] },
  { x: 1100, y: 210, wordCounts: [5, 5] },
);
const wholePage = { x: 0, y: 0, width: spread.width, height: spread.height };
const guides = spread.lines.map(getLineGuide);

function collectSteps(layout, initialGuide, direction) {
  const steps = [];
  for (let guide = initialGuide; guide; guide = stepGuide(layout, guide, direction))
    steps.push(guide);
  return steps;
}

test('the edge lies just under a tilted line, and the pointer just past its last word', () => {
  const [line] = createTestLayout({ x: 100, y: 200, wordCounts: [4], slope: 0.2 }).lines;
  const { edge, pointer } = getLineGuide(line);
  expect(edge).toEqual({ x: 290, y: expect.closeTo(259.6), slope: 0.2 });
  expect(pointer).toEqual({ x: 485, y: 287 });
});

test('the first guide is on the first line in view', () => {
  expect(getInitialGuide(spread, wholePage)).toEqual(guides[0]);
  expect(getInitialGuide(spread, { ...wholePage, x: 1000 })).toEqual(guides[3]);
});

describe('stepGuide', () => {
  test('visits every line once in reading order, in both directions', () => {
    expect(collectSteps(spread, guides[0], 1).slice(0, 5)).toEqual(guides);
    expect(collectSteps(spread, guides[4], -1).slice(0, 5)).toEqual(guides.toReversed());
  });

  test('moves by the typical line height past the last line, and never back to the facing page', () => {
    const steps = collectSteps(spread, guides[4], 1);
    steps.forEach(({ edge }, index) =>
      expect(edge.y).toBeCloseTo(guides[4].edge.y + index * LINE_HEIGHT),
    );
    expect(spread.height - steps.at(-1).edge.y).toBeLessThan(LINE_HEIGHT);
    expect(stepGuide(spread, steps[1], -1)).toEqual(guides[4]);
  });

  test('ignores the lines of a longer facing page', () => {
    const layout = createTestLayout(
      { x: 100, y: 200, wordCounts: [6, 6, 6, 6, 6] },
      { x: 1100, y: 210, wordCounts: [5] },
    );
    const pastLastLine = stepGuide(layout, getLineGuide(layout.lines[5]), 1);
    expect(findGuideLine(layout, stepGuide(layout, pastLastLine, 1))).toBeUndefined();
  });

  test('crosses a page with no detected line in equal steps', () => {
    const layout = createTestLayout();
    const positions = collectSteps(layout, getInitialGuide(layout, wholePage), 1).map(
      ({ edge }) => edge.y,
    );
    const distances = positions.slice(1).map((y, index) => Math.round(y - positions[index]));
    expect(new Set(distances)).toEqual(new Set([83]));
  });
});

describe('dropTracker', () => {
  const dropAtY = (guide, y) => dropTracker(spread, guide, { ...guide.edge, y }, wholePage);

  test('settles under a close line of its own page, although the facing page has a closer one', () => {
    expect(dropAtY(guides[0], 281)).toEqual(guides[1]);
    expect(dropAtY(guides[3], 269)).toEqual(guides[4]);
  });

  test('stays where it is released when no line is close', () => {
    const guide = dropAtY(guides[0], 900);
    expect(guide.edge.y).toBe(900);
    expect(findGuideLine(spread, guide)).toBeUndefined();
  });
});

test('a dropped pointer stays where it is, and its line becomes the current one', () => {
  const pointer = { x: 1250, y: 222 };
  const guide = dropPointer(spread, guides[0], pointer, wholePage);
  expect(guide).toEqual({ edge: guides[3].edge, pointer });
  expect(stepGuide(spread, guide, 1)).toEqual(guides[4]);
});
