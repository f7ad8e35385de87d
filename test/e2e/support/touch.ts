import { setTimeout } from 'node:timers/promises';

import type { Locator, Page } from '@playwright/test';

import type { Box, Point } from '../../../src/lib/page/types';

const DEFAULT_STEP_COUNT = 10;
/** Longer than any tap. */
const REST_DURATION_MS = 700;

/** Opens a touchscreen whose fingers stay down between calls. A finger's id is its array index. */
export async function openTouchscreen(page: Page) {
  const session = await page.context().newCDPSession(page);
  let fingers: Point[] = [];

  async function dispatchTouch(type: 'touchStart' | 'touchMove' | 'touchEnd', points: Point[]) {
    fingers = points;
    const touchPoints = points.map(({ x, y }, id) => ({ x, y, id }));
    await session.send('Input.dispatchTouchEvent', { type, touchPoints });
  }

  return {
    pressFingers: (points: Point[]) => dispatchTouch('touchStart', points),
    restFingers: () =>
      page.evaluate(
        (duration) => new Promise((resolve) => window.setTimeout(resolve, duration)),
        REST_DURATION_MS,
      ),
    releaseFingers: () => dispatchTouch('touchEnd', []),
    /** Taps with one more finger, while the others stay down. */
    async tapNextFinger({ x, y }: Point) {
      const touchPoints = [{ x, y, id: fingers.length }];
      await Promise.all([
        session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints }),
        session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints }),
      ]);
    },
    /** Each step waits until the page has handled the last, unless `intervalMs` sets the pace. */
    async moveFingers(targets: Point[], stepCount = DEFAULT_STEP_COUNT, intervalMs?: number) {
      const origins = fingers;
      const dispatches = [];
      for (let step = 1; step <= stepCount; step++) {
        const points = origins.map(({ x, y }, index) => ({
          x: x + ((targets[index].x - x) * step) / stepCount,
          y: y + ((targets[index].y - y) * step) / stepCount,
        }));
        dispatches.push(dispatchTouch('touchMove', points));
        await (intervalMs === undefined ? dispatches.at(-1) : setTimeout(intervalMs));
      }
      await Promise.all(dispatches);
    },
  };
}

async function performGesture(page: Page, origins: Point[], targets: Point[], stepCount?: number) {
  const touchscreen = await openTouchscreen(page);
  await touchscreen.pressFingers(origins);
  await touchscreen.moveFingers(targets, stepCount);
  await touchscreen.releaseFingers();
}

/** Sends every event without waiting for the last, so that a busy machine cannot slow the taps. */
export async function tapPoint(page: Page, point: Point, tapCount = 1) {
  const touchscreen = await openTouchscreen(page);
  await Promise.all(
    Array.from({ length: tapCount }).flatMap(() => [
      touchscreen.pressFingers([point]),
      touchscreen.releaseFingers(),
    ]),
  );
}

export function dragFinger(page: Page, origin: Point, target: Point, stepCount?: number) {
  return performGesture(page, [origin], [target], stepCount);
}

/** Moves two fingers, either side of `center`, from `startDistance` to `endDistance` apart. */
export function pinchFingers(
  page: Page,
  center: Point,
  startDistance: number,
  endDistance: number,
  stepCount?: number,
) {
  const getFingers = (distance: number) =>
    [-1, 1].map((side) => ({ x: center.x + (side * distance) / 2, y: center.y }));
  return performGesture(page, getFingers(startDistance), getFingers(endDistance), stepCount);
}

export async function getElementBox(locator: Locator): Promise<Box> {
  await locator.waitFor();
  return (await locator.boundingBox())!;
}

export async function getElementCenter(locator: Locator): Promise<Point> {
  const { x, y, width, height } = await getElementBox(locator);
  return { x: x + width / 2, y: y + height / 2 };
}
