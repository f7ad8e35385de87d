import { useRef, useState } from 'react';

import { controlSizes } from '../../design/dimensions';
import { durations } from '../../design/motion';
import { getDistance } from '../../lib/page/geometry';
import type { Point } from '../../lib/page/types';
import { toggleZoom, toImagePoint, type ViewTransform } from '../../lib/page/viewTransform';
import { applyTap, type WordSelection } from '../../lib/page/wordSelection';
import { playPressHaptic } from '../../lib/platform/haptics';
import type { PageTouchHandlers } from './usePageGesture';
import type { PageViewerState } from './usePageViewer';

interface FirstTap {
  screenPoint: Point;
  previousSelection: WordSelection | null;
  /** Ends the wait for a second tap, even if a resting hand keeps the touch from ending. */
  timeoutId: ReturnType<typeof setTimeout>;
}

/**
 * A tap takes effect at once, without waiting to rule out a double tap. A second tap undoes the
 * first and zooms; until it can no longer come, the page stays where it is.
 */
export function usePageTouchHandlers({
  layout,
  pageTransform,
  wordWindow: { selection, setSelection },
}: PageViewerState): PageTouchHandlers & { isAwaitingSecondTap: boolean } {
  const { viewport, setTransform, setIsLocked } = pageTransform;
  const [isAwaitingSecondTap, setIsAwaitingSecondTap] = useState(false);
  const firstTap = useRef<FirstTap | null>(null);
  const timeoutId = useRef<ReturnType<typeof setTimeout>>(undefined);

  function forgetFirstTap(): void {
    firstTap.current = null;
    setIsAwaitingSecondTap(false);
  }

  function endInteraction(): void {
    clearTimeout(timeoutId.current);
    forgetFirstTap();
    setIsLocked(false);
  }

  function onTouchStart(): void {
    clearTimeout(timeoutId.current);
    clearTimeout(firstTap.current?.timeoutId);
    setIsLocked(true);
  }

  function onTouchEnd(transform: ViewTransform | null): void {
    if (transform) setTransform(transform);
    timeoutId.current = setTimeout(endInteraction, durations.doubleTap);
  }

  function onTap(screenPoint: Point, transform: ViewTransform): void {
    const first = firstTap.current;
    if (first && getDistance(first.screenPoint, screenPoint) <= controlSizes.dragHandle / 2) {
      setSelection(first.previousSelection);
      setTransform(toggleZoom(transform, viewport, screenPoint));
      endInteraction();
      return;
    }
    firstTap.current = {
      screenPoint,
      previousSelection: selection,
      timeoutId: setTimeout(forgetFirstTap, durations.doubleTap),
    };
    setIsAwaitingSecondTap(true);
    const tap = { ...toImagePoint(transform, screenPoint), scale: transform.scale };
    const nextSelection = applyTap(selection, tap, layout);
    if (nextSelection && nextSelection !== selection) playPressHaptic();
    setSelection(nextSelection);
  }

  return { onTouchStart, onTouchEnd, onTap, isAwaitingSecondTap };
}
