import { Platform } from 'react-native';

import { getDistance } from '../page/geometry';
import type { Point } from '../page/types';

const CONTROL_SELECTOR = '[role=button], [role=tab], [role=radio], [role=switch]';
/** In CSS pixels. Every browser clicks for a lone finger that moves less than `min`. */
const SLIP_RANGE = { min: 8, max: 32 };
/** A longer touch is a resting hand. */
const MAX_PRESS_DURATION_MS = 1000;

interface TouchOrigin extends Point {
  time: number;
  isBesideOtherTouch: boolean;
}

function isDroppedPress(origin: TouchOrigin, touch: Touch, time: number): boolean {
  const distance = getDistance(origin, { x: touch.clientX, y: touch.clientY });
  const isPress = distance <= SLIP_RANGE.max && time - origin.time <= MAX_PRESS_DURATION_MS;
  return isPress && (origin.isBesideOtherTouch || distance >= SLIP_RANGE.min);
}

/**
 * A browser sends no click for a finger that slips, or that taps while a hand rests on the screen.
 * This dispatches those clicks, until the returned function is called.
 */
export function startClickRecovery(): (() => void) | undefined {
  if (Platform.OS !== 'web') return;
  const originsByTouchId = new Map<number, TouchOrigin>();

  function recordOrigins({ touches, changedTouches, timeStamp: time }: TouchEvent): void {
    const isBesideOtherTouch = touches.length > changedTouches.length;
    for (const { identifier, clientX: x, clientY: y } of changedTouches) {
      originsByTouchId.set(identifier, { x, y, time, isBesideOtherTouch });
    }
  }

  function dispatchDroppedClick(event: TouchEvent): void {
    const [touch] = event.changedTouches;
    const origin = originsByTouchId.get(touch.identifier);
    originsByTouchId.delete(touch.identifier);
    const control = touch.target instanceof Element && touch.target.closest(CONTROL_SELECTOR);
    if (!control || !origin || !isDroppedPress(origin, touch, event.timeStamp)) return;
    // Browsers differ in how far a tap may move; this keeps one from clicking as well.
    if (event.cancelable) event.preventDefault();
    const { clientX, clientY } = touch;
    control.dispatchEvent(new MouseEvent('click', { bubbles: true, detail: 1, clientX, clientY }));
  }

  const controller = new AbortController();
  const options = { capture: true, signal: controller.signal };
  document.addEventListener('touchstart', recordOrigins, options);
  document.addEventListener('touchend', dispatchDroppedClick, options);
  document.addEventListener('scroll', () => originsByTouchId.clear(), options);
  return () => controller.abort();
}
