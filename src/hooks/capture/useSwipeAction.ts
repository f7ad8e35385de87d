import { useEffect, useMemo, useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { durations } from '../../design/motion';
import { clamp } from '../../lib/page/geometry';
import { type BrowserDragGuard, useBrowserDragGuard } from '../useBrowserDragGuard';

/** The first direction in which a touch moves this far decides between swiping and scrolling. */
const ACTIVATION_RANGE: [number, number] = [-12, 12];
const TIMING = { duration: durations.fade };

interface SwipeAction extends Pick<BrowserDragGuard, 'attachGuard'> {
  gesture: PanGesture;
  revealedWidth: SharedValue<number>;
  /** Stays true until the row has settled. */
  isSwiping: boolean;
}

/** Reveals an action of `actionWidth` points as a row is swiped left, and while `isOpen`. */
export function useSwipeAction(
  actionWidth: number,
  isOpen: boolean,
  onOpenChange: (isOpen: boolean) => void,
): SwipeAction {
  const revealedWidth = useSharedValue(isOpen ? actionWidth : 0);
  const [isSwiping, setIsSwiping] = useState(false);
  const { attachGuard, setIsDragging } = useBrowserDragGuard();

  useEffect(() => {
    if (!isSwiping) revealedWidth.set(withTiming(isOpen ? actionWidth : 0, TIMING));
  }, [actionWidth, isOpen, isSwiping, revealedWidth]);

  const gesture = useMemo(() => {
    function startSwipe(): void {
      setIsDragging(true);
      setIsSwiping(true);
    }
    function finishSwipe(shouldOpen: boolean): void {
      setIsDragging(false);
      onOpenChange(shouldOpen);
      setTimeout(() => setIsSwiping(false), TIMING.duration);
    }
    return Gesture.Pan()
      .activeOffsetX(ACTIVATION_RANGE)
      .failOffsetY(ACTIVATION_RANGE)
      .onStart(() => scheduleOnRN(startSwipe))
      .onChange(({ changeX }) => {
        revealedWidth.set(clamp(revealedWidth.get() - changeX, 0, actionWidth));
      })
      .onEnd(({ translationX }) => {
        const shouldOpen = translationX < 0;
        revealedWidth.set(withTiming(shouldOpen ? actionWidth : 0, TIMING));
        scheduleOnRN(finishSwipe, shouldOpen);
      });
  }, [actionWidth, onOpenChange, revealedWidth, setIsDragging]);

  return { gesture, attachGuard, revealedWidth, isSwiping };
}
