import {
  type ComposedGesture,
  Gesture,
  type GestureTouchEvent,
  type TouchData,
} from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { getDistance } from '../../lib/page/geometry';
import { followTouches, measureTouchGroup, type TouchGroup } from '../../lib/page/touchGroup';
import type { Point } from '../../lib/page/types';
import type { Viewport, ViewTransform } from '../../lib/page/viewTransform';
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
  kind: 'single' | 'pinch' | 'besideRestingHand';
  touch?: TouchData;
}

function classifyPress({ allTouches, changedTouches }: GestureTouchEvent, previous: Press): Press {
  'worklet';
  const time = Date.now();
  if (allTouches.length === 1) return { time, kind: 'single' };
  const isHandResting =
    allTouches.length > changedTouches.length && time - previous.time > MAX_TAP_DURATION_MS;
  return { time, kind: isHandResting ? 'besideRestingHand' : 'pinch', touch: changedTouches[0] };
}

/** `Gesture.Tap` cannot see this tap. A finger that lifts with the hand is part of that hand. */
function isTapBesideHand(event: GestureTouchEvent, { kind, time, touch }: Press): boolean {
  'worklet';
  const [liftedTouch] = event.changedTouches;
  return (
    kind === 'besideRestingHand' &&
    event.numberOfTouches > 0 &&
    liftedTouch.id === touch?.id &&
    Date.now() - time <= MAX_TAP_DURATION_MS &&
    getDistance(touch, liftedTouch) <= TAP_SLOP
  );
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
  const touchGroup = useSharedValue<TouchGroup>({ x: 0, y: 0, radius: 1, touchCount: 0 });

  function startDrag(): void {
    'worklet';
    isDragging.set(true);
    scheduleOnRN(setIsDragging, true);
  }

  // `Gesture.Pinch` ignores the first 45 points in a browser, and would update every style twice.
  function movePage(touches: TouchData[]): void {
    'worklet';
    const [previous, current] = [touchGroup.get(), measureTouchGroup(touches)];
    if (!isDragging.get() && Math.abs(current.radius - previous.radius) > TAP_SLOP) startDrag();
    if (!isDragging.get()) return;
    touchGroup.set(current);
    animatedTransform.set(followTouches(animatedTransform.get(), viewport, previous, current));
  }

  const pan = Gesture.Pan()
    .minDistance(TAP_SLOP)
    .averageTouches(true)
    .onBegin(() => scheduleOnRN(onTouchStart))
    .onTouchesDown((event) => {
      latestPress.set(classifyPress(event, latestPress.get()));
      touchGroup.set(measureTouchGroup(event.allTouches));
      if (isDragging.get()) return;
      const [touch] = event.changedTouches;
      overlayTouchId.set(
        latestPress.get().kind !== 'pinch' && grabOverlay(touch) ? touch.id : null,
      );
    })
    .onStart(startDrag)
    .onTouchesMove(({ allTouches }) => {
      const overlayTouch = allTouches.find(({ id }) => id === overlayTouchId.get());
      if (overlayTouchId.get() === null) movePage(allTouches);
      else if (overlayTouch && isDragging.get()) moveOverlay(overlayTouch);
    })
    .onTouchesUp((event) => {
      if (isDragging.get() || !isTapBesideHand(event, latestPress.get())) return;
      scheduleOnRN(onTap, event.changedTouches[0], animatedTransform.get());
    })
    .onFinalize(() => {
      const isOnPage = overlayTouchId.get() === null;
      if (isDragging.get() && !isOnPage) releaseOverlay();
      scheduleOnRN(onTouchEnd, isDragging.get() && isOnPage ? animatedTransform.get() : null);
      scheduleOnRN(setIsDragging, false);
      isDragging.set(false);
    });

  const tap = Gesture.Tap()
    .maxDistance(TAP_SLOP)
    .maxDuration(MAX_TAP_DURATION_MS)
    .onStart(({ x, y }) => {
      if (latestPress.get().kind === 'single')
        scheduleOnRN(onTap, { x, y }, animatedTransform.get());
    });

  return Gesture.Simultaneous(pan, tap);
}
