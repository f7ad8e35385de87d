import { expect, test } from 'vitest';

import { followTouches, measureTouchGroup } from './touchGroup';
import { toImagePoint } from './viewTransform';

const pageSize = { width: 2000, height: 2000 };
const viewport = { width: 400, height: 400, pageSize, bottomInset: 0, overscroll: 0 };
const transform = { scale: 0.5, x: -200, y: -200 };
const origins = [
  { x: 100, y: 100 },
  { x: 200, y: 100 },
];

function moveFingers(targets) {
  return followTouches(transform, viewport, measureTouchGroup(origins), measureTouchGroup(targets));
}

test('the page stays under both fingers of a moving pinch', () => {
  const targets = [
    { x: 120, y: 160 },
    { x: 320, y: 160 },
  ];
  expect(targets.map((target) => toImagePoint(moveFingers(targets), target))).toEqual(
    origins.map((origin) => toImagePoint(transform, origin)),
  );
});

test('the page does not jump when one finger lifts', () => {
  expect(moveFingers(origins.slice(1))).toEqual(transform);
});
