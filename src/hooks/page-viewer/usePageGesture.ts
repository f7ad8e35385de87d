import {
  type ComposedGesture,
  Gesture,
  type GestureTouchEvent,
  type TouchData,
} from 'react-native-gesture-handler';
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
  setIsDragging: (isDragging: boolean) => void;
}

interface Press {
  time: number;
  /** A finger `besideRestingHand` can drag an overlay, but cannot tap: it may be part of that hand. */
  kind: 'single' | 'pinch' | 'besideRestingHand';
}

function classifyPress({ allTouches, changedTouches }: GestureTouchEvent, previous: Press): Press {
  'worklet';
  const time = Date.now();
  if (allTouches.length === 1) return { time, kind: 'single' };
  const isHandResting =
    allTouches.length > changedTouches.length && time - previous.time > MAX_TAP_DURATION_MS;
  return { time, kind: isHandResting ? 'besideRestingHand' : 'pinch' };
}

function getFocus(touches: TouchData[]): Point & { touchCount: number } {
  'worklet';
  const sum = touches.reduce(addOffset, { x: 0, y: 0 });
  return { x: sum.x / touches.length, y: sum.y / touches.length, touchCount: touches.length };
}

/**
 * Returns the one gesture of the page and its overlays, which runs on the UI thread. Overlays are
 * hit-tested instead of having nested gestures, so that a tap or a pinch also works on top of them.
 */
export function usePageGesture(options: PageGestureOptions): ComposedGesture {
  const { viewport, animatedTransform, onTouchStart, onTouchEnd, onTap } = options;
  const { grabOverlay, moveOverlay, releaseOverlay, setIsDragging } = options;
  const isDragging = useSharedValue(false);
  /** The finger that is on an overlay; null when a drag moves the page. */
  const overlayTouchId = useSharedValue<number | null>(null);
  const latestPress = useSharedValue<Press>({ time: 0, kind: 'single' });
  /** Unlike a pinch event's focal point, this is relative to the viewport on every platform. */
  const focus = useSharedValue({ x: 0, y: 0, touchCount: 0 });

  function startDrag(): void {
    'worklet';
    isDragging.set(true);
    scheduleOnRN(setIsDragging, true);
  }

  function movePage(touches: TouchData[]): void {
    'worklet';
    const [previous, current] = [focus.get(), getFocus(touches)];
    focus.set(current);
    // The focus jumps when a finger lifts.
    if (current.touchCount !== previous.touchCount) return;
    const offset = { x: current.x - previous.x, y: current.y - previous.y };
    animatedTransform.set(clampTransform(addOffset(animatedTransform.get(), offset), viewport));
  }

  const pan = Gesture.Pan()
    .minDistance(TAP_SLOP)
    .averageTouches(true)
    .onBegin(() => scheduleOnRN(onTouchStart))
    .onTouchesDown((event) => {
      latestPress.set(classifyPress(event, latestPress.get()));
      focus.set(getFocus(event.allTouches));
      if (isDragging.get()) return;
      const [touch] = event.changedTouches;
      overlayTouchId.set(
        latestPress.get().kind !== 'pinch' && grabOverlay(touch) ? touch.id : null,
      );
    })
    .onStart(startDrag)
    .onTouchesMove(({ allTouches }) => {
      if (!isDragging.get()) return;
      const overlayTouch = allTouches.find(({ id }) => id === overlayTouchId.get());
      if (overlayTouch) moveOverlay(overlayTouch);
      else if (overlayTouchId.get() === null) movePage(allTouches);
    })
    .onFinalize(() => {
      const isOnPage = overlayTouchId.get() === null;
      if (isDragging.get() && !isOnPage) releaseOverlay();
      scheduleOnRN(onTouchEnd, isDragging.get() && isOnPage ? animatedTransform.get() : null);
      scheduleOnRN(setIsDragging, false);
      isDragging.set(false);
    });

  const pinch = Gesture.Pinch()
    .onStart(startDrag)
    .onChange(({ scaleChange }) => {
      if (overlayTouchId.get() !== null) return;
      const transform = animatedTransform.get();
      const scale = transform.scale * scaleChange;
      animatedTransform.set(zoomAtPoint(transform, viewport, focus.get(), scale));
    });

  const tap = Gesture.Tap()
    .maxDistance(TAP_SLOP)
    .maxDuration(MAX_TAP_DURATION_MS)
    .onStart(({ x, y }) => {
      if (latestPress.get().kind === 'single')
        scheduleOnRN(onTap, { x, y }, animatedTransform.get());
    });

  return Gesture.Simultaneous(pan, pinch, tap);
}
