import { type ComposedGesture, Gesture, type TouchData } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { addOffset } from '../../lib/page/geometry';
import type { Point } from '../../lib/page/types';
import {
  clampTransform,
  type Viewport,
  type ViewTransform,
  zoomAtPoint,
} from '../../lib/page/viewTransform';
import type { OverlayDrag } from './useOverlayDrag';

/** A finger that moves further than this is dragging, not tapping. */
const TAP_SLOP = 10;
/** A longer touch is a resting hand. */
const MAX_TAP_DURATION_MS = 500;

export interface PageTouchHandlers {
  onTouchStart: () => void;
  /** `transform` is null unless the touch panned or zoomed the page. */
  onTouchEnd: (transform: ViewTransform | null) => void;
  onTap: (screenPoint: Point, transform: ViewTransform) => void;
}

interface PageGestureOptions extends PageTouchHandlers, OverlayDrag {
  viewport: Viewport;
  animatedTransform: SharedValue<ViewTransform>;
}

function getCentroid(touches: TouchData[]): Point {
  'worklet';
  const sum = touches.reduce(addOffset, { x: 0, y: 0 });
  return { x: sum.x / touches.length, y: sum.y / touches.length };
}

/**
 * Returns the one gesture of the page and its overlays. Overlays are hit-tested instead of having
 * nested gestures, so that a tap or a pinch works the same on top of them. All runs on the UI thread.
 */
export function usePageGesture(options: PageGestureOptions): ComposedGesture {
  const { viewport, animatedTransform, onTouchStart, onTouchEnd, onTap } = options;
  const { grabOverlay, moveOverlay, releaseOverlay } = options;
  const mode = useSharedValue<'undecided' | 'page' | 'overlay'>('undecided');
  /** The finger that is on an overlay, if any. */
  const overlayTouchId = useSharedValue<number | null>(null);
  const isMultiTouch = useSharedValue(false);
  /** Unlike a pinch event's focal point, this is relative to the viewport on every platform. */
  const centroid = useSharedValue({ x: 0, y: 0 });

  const pan = Gesture.Pan()
    .minDistance(TAP_SLOP)
    .averageTouches(true)
    .onBegin(() => scheduleOnRN(onTouchStart))
    .onTouchesDown(({ numberOfTouches, changedTouches: [touch] }) => {
      isMultiTouch.set(numberOfTouches > 1);
      // A hand that comes to rest on the screen does not interrupt a drag.
      if (mode.get() !== 'undecided') return;
      overlayTouchId.set(numberOfTouches === 1 && grabOverlay(touch) ? touch.id : null);
    })
    .onStart(() => mode.set(overlayTouchId.get() === null ? 'page' : 'overlay'))
    .onTouchesMove(({ allTouches }) => {
      centroid.set(getCentroid(allTouches));
      const touch = allTouches.find(({ id }) => id === overlayTouchId.get());
      if (touch && mode.get() === 'overlay') moveOverlay(touch);
    })
    .onChange(({ changeX: x, changeY: y }) => {
      if (mode.get() !== 'page') return;
      animatedTransform.set(clampTransform(addOffset(animatedTransform.get(), { x, y }), viewport));
    })
    .onFinalize(() => {
      if (mode.get() === 'overlay') releaseOverlay();
      scheduleOnRN(onTouchEnd, mode.get() === 'page' ? animatedTransform.get() : null);
      mode.set('undecided');
    });

  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
    if (mode.get() === 'overlay') return;
    mode.set('page');
    const transform = animatedTransform.get();
    const scale = transform.scale * scaleChange;
    animatedTransform.set(zoomAtPoint(transform, viewport, centroid.get(), scale));
  });

  const tap = Gesture.Tap()
    .maxDistance(TAP_SLOP)
    .maxDuration(MAX_TAP_DURATION_MS)
    .onStart(({ x, y }) => {
      if (!isMultiTouch.get()) scheduleOnRN(onTap, { x, y }, animatedTransform.get());
    });

  return Gesture.Simultaneous(pan, pinch, tap);
}
