import { useEffect, useEffectEvent, useLayoutEffect, useRef } from 'react';
import { type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';

import { durations } from '../../design/motion';
import type { Box } from '../../lib/page/types';
import { revealFrame } from '../../lib/page/viewScrolling';
import {
  toPageZoom,
  toViewTransform,
  type Viewport,
  type ViewTransform,
} from '../../lib/page/viewTransform';
import type { SavedPageView } from './useSavedPageView';

export interface PageTransform {
  viewport: Viewport;
  /** What is on screen in this frame. Gestures write to it directly. */
  animatedTransform: SharedValue<ViewTransform>;
  /** Returns the transform at which the page rests, or towards which it is moving. */
  getTransform: () => ViewTransform;
  /** Animates to `transform`, and remembers it for the page. */
  setTransform: (transform: ViewTransform) => void;
  /** Scrolls the frame, if there is one, back into view. */
  followFrame: () => void;
  /** While the page is locked its animations are deferred, so that nothing moves under a finger. */
  setIsLocked: (isLocked: boolean) => void;
}

/** Holds the page's zoom and position. It scrolls to keep `frame` in view, and back once it is null. */
export function usePageTransform(
  viewport: Viewport,
  frame: Box | null,
  { initialView, saveView }: SavedPageView,
): PageTransform {
  const animatedTransform = useSharedValue(toViewTransform(initialView.zoom, viewport));
  const zoom = useRef(initialView.zoom);
  /** Differs from `zoom` while the page is scrolled to reveal the frame. */
  const savedZoom = useRef(initialView.zoom);
  const lock = useRef<{ deferredTransform?: ViewTransform } | null>(null);

  function getTransform(): ViewTransform {
    return toViewTransform(zoom.current, viewport);
  }

  function animateTransform(transform: ViewTransform): void {
    if (lock.current) lock.current.deferredTransform = transform;
    else animatedTransform.set(withTiming({ ...transform }, { duration: durations.fade }));
  }

  function setTransform(transform: ViewTransform): void {
    zoom.current = savedZoom.current = toPageZoom(transform, viewport);
    saveView({ zoom: zoom.current });
    animateTransform(getTransform());
  }

  function followFrame(): void {
    zoom.current = frame
      ? toPageZoom(revealFrame(getTransform(), viewport, frame), viewport)
      : savedZoom.current;
    animateTransform(getTransform());
  }

  function setIsLocked(isLocked: boolean): void {
    const deferredTransform = lock.current?.deferredTransform;
    lock.current = isLocked ? { deferredTransform } : null;
    if (deferredTransform) animateTransform(deferredTransform);
  }

  const handleResize = useEffectEvent(() => animatedTransform.set(getTransform()));
  useLayoutEffect(() => handleResize(), [viewport.width, viewport.height]);

  const handleFrameChange = useEffectEvent(followFrame);
  useEffect(() => handleFrameChange(), [frame, viewport]);

  return { viewport, animatedTransform, getTransform, setTransform, followFrame, setIsLocked };
}
