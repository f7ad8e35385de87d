import { useEffect, useEffectEvent, useRef, useState } from 'react';
import {
  Easing,
  type SharedValue,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { durations } from '../../design/motion';
import { padBox } from '../../lib/page/geometry';
import {
  followDrop,
  followStep,
  type ScrollContext,
  zoomToGuide,
} from '../../lib/page/guideScrolling';
import {
  dropPointer,
  dropTracker,
  getInitialGuide,
  getLineStart,
  type LineGuide,
  stepGuide,
} from '../../lib/page/lineGuide';
import type { ViewerLayout } from '../../lib/page/loadPageLayout';
import type { LineEdge } from '../../lib/page/overlayGeometry';
import type { Box, Point } from '../../lib/page/types';
import { getVisibleBox } from '../../lib/page/viewTransform';
import type { PageTransform } from './usePageTransform';
import type { SavedPageView } from './useSavedPageView';

const MOVE_TIMING = { duration: durations.fade };
const POINTER_SWEEP_TIMING = { duration: 600, easing: Easing.inOut(Easing.sin) };

export interface LineGuideControls {
  animatedEdge: SharedValue<LineEdge>;
  animatedPointer: SharedValue<Point>;
  /** `direction` is 1 for the next line and -1 for the previous. */
  canStep: (direction: number) => boolean;
  stepLine: (direction: number) => void;
  releaseTracker: (edge: LineEdge) => void;
  releasePointer: (pointer: Point) => void;
}

interface LineGuideOptions {
  layout: ViewerLayout;
  activeToolCount: number;
  /** A page's first guide starts on the line of this frame, if there is one. */
  frame: Box | null;
  pageTransform: PageTransform;
  savedView: SavedPageView;
}

/** Holds the line that the tracker card and the pointer share, and keeps it in view. */
export function useLineGuide(options: LineGuideOptions): LineGuideControls {
  const { layout, activeToolCount, frame, savedView } = options;
  const { viewport, getTransform, setTransform, followFrame } = options.pageTransform;

  const [savedGuide, setSavedGuide] = useState(savedView.initialView.guide);
  const guide = savedGuide ?? getInitialGuide(layout, { x: 0, y: 0, ...viewport.pageSize });
  const animatedEdge = useSharedValue(guide.edge);
  const animatedPointer = useSharedValue(guide.pointer);

  function getVisiblePageBox(): Box {
    return getVisibleBox(getTransform(), viewport);
  }

  function getScrollContext(): ScrollContext {
    return { transform: getTransform(), viewport, layout };
  }

  function moveGuide(nextGuide: LineGuide): void {
    setSavedGuide(nextGuide);
    savedView.saveView({ guide: nextGuide });
    animatedEdge.set(withTiming({ ...nextGuide.edge }, MOVE_TIMING));
    animatedPointer.set(withTiming({ ...nextGuide.pointer }, MOVE_TIMING));
  }

  function stepLine(direction: number): void {
    const nextGuide = stepGuide(layout, guide, direction);
    if (!nextGuide) return;
    moveGuide(nextGuide);
    // The pointer models the eyes' return to the start of the line, and their path along it.
    animatedPointer.set(
      withSequence(
        withTiming({ ...getLineStart(layout, nextGuide) }, MOVE_TIMING),
        withTiming({ ...nextGuide.pointer }, POINTER_SWEEP_TIMING),
      ),
    );
    setTransform(followStep(getScrollContext(), guide, nextGuide));
  }

  function releaseTracker(edge: LineEdge): void {
    const nextGuide = dropTracker(layout, guide, edge, getVisiblePageBox());
    moveGuide(nextGuide);
    setTransform(followDrop(getScrollContext(), nextGuide));
  }

  function focusGuide(): void {
    // Only the middle of the frame is used, since its padding reaches into the adjacent lines.
    const startBox = frame ? padBox(frame, 0, -frame.height / 3) : getVisiblePageBox();
    const nextGuide = savedGuide ?? getInitialGuide(layout, startBox);
    moveGuide(nextGuide);
    // The saved position is the one to which the page returns when the word panel closes.
    const restingViewport = frame ? { ...viewport, bottomInset: 0 } : viewport;
    setTransform(zoomToGuide({ ...getScrollContext(), viewport: restingViewport }, nextGuide));
    followFrame();
  }

  // The zoom is set when a tool is turned on or the device is rotated, but not on reopening a page.
  const previous = useRef({ activeToolCount, width: viewport.width });
  const handleChange = useEffectEvent(() => {
    const isTurnedOn = activeToolCount > previous.current.activeToolCount;
    const isResized = viewport.width !== previous.current.width;
    previous.current = { activeToolCount, width: viewport.width };
    if (activeToolCount > 0 && (isTurnedOn || isResized || !savedGuide)) focusGuide();
  });
  useEffect(() => {
    if (!layout.isPending) handleChange();
  }, [layout, activeToolCount, viewport.width]);

  return {
    animatedEdge,
    animatedPointer,
    canStep: (direction) => stepGuide(layout, guide, direction) !== null,
    stepLine,
    releaseTracker,
    releasePointer: (pointer) =>
      moveGuide(dropPointer(layout, guide, pointer, getVisiblePageBox())),
  };
}
