import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { constrainFrame, moveFrame, resizeFrame } from '../../lib/page/frameGeometry';
import { addOffset, clamp } from '../../lib/page/geometry';
import { type DragTarget, findDragTarget, type LineEdge } from '../../lib/page/overlayGeometry';
import type { Box, Point } from '../../lib/page/types';
import { toImagePoint } from '../../lib/page/viewTransform';
import { selectFrame } from '../../lib/page/wordSelection';
import { useStudent } from '../useStudent';
import type { PageViewerState } from './usePageViewer';

/** In screen points. */
const MIN_FRAME_SIDE = 16;

/** Worklets. Each `touch` is a screen point. */
export interface OverlayDrag {
  /** Returns whether there is an overlay under `touch`. */
  grabOverlay: (touch: Point) => boolean;
  moveOverlay: (touch: Point) => void;
  releaseOverlay: () => void;
}

/** Positions when the finger went down, in image pixels. */
interface DragOrigin {
  target: DragTarget;
  touch: Point;
  frame: Box;
  edge: LineEdge;
  pointer: Point;
}

export function useOverlayDrag({
  pageTransform,
  wordWindow,
  guide,
  tools,
}: PageViewerState): OverlayDrag {
  const { trackerHeight } = useStudent();
  const { viewport, animatedTransform } = pageTransform;
  const { animatedFrame, selection, setSelection } = wordWindow;
  const { animatedEdge, animatedPointer, releaseTracker, releasePointer } = guide;
  const { isTrackerOn, isPointerOn } = tools;
  const { pageSize } = viewport;
  const isWindowOpen = selection !== null;
  const dragOrigin = useSharedValue<DragOrigin | null>(null);

  function releaseFrame(frame: Box): void {
    setSelection(selectFrame(selection, constrainFrame(frame, pageSize)));
  }

  function grabOverlay(touch: Point): boolean {
    'worklet';
    const transform = animatedTransform.get();
    const [frame, edge, pointer] = [animatedFrame.get(), animatedEdge.get(), animatedPointer.get()];
    const overlays = {
      frame: isWindowOpen ? frame : null,
      trackerEdge: isTrackerOn ? edge : null,
      pointer: isPointerOn ? pointer : null,
    };
    const target = findDragTarget(touch, overlays, { transform, viewport, trackerHeight });
    dragOrigin.set(
      target && { target, touch: toImagePoint(transform, touch), frame, edge, pointer },
    );
    return target !== null;
  }

  function moveOverlay(touch: Point): void {
    'worklet';
    const origin = dragOrigin.get();
    if (!origin) return;
    const transform = animatedTransform.get();
    // A finger that leaves the viewport does not take the overlay with it.
    const { x, y } = toImagePoint(transform, {
      x: clamp(touch.x, 0, viewport.width),
      y: clamp(touch.y, 0, viewport.height - viewport.bottomInset),
    });
    const offset = { x: x - origin.touch.x, y: y - origin.touch.y };
    if (origin.target === 'frame') {
      animatedFrame.set(moveFrame(origin.frame, offset, pageSize));
    } else if (origin.target === 'resizeHandle') {
      const minSide = MIN_FRAME_SIDE / transform.scale;
      animatedFrame.set(resizeFrame(origin.frame, offset, minSide, pageSize));
    } else if (origin.target === 'tracker') {
      animatedEdge.set({ ...origin.edge, y: clamp(origin.edge.y + offset.y, 0, pageSize.height) });
    } else {
      const tip = addOffset(origin.pointer, offset);
      animatedPointer.set({
        x: clamp(tip.x, 0, pageSize.width),
        y: clamp(tip.y, 0, pageSize.height),
      });
    }
  }

  function releaseOverlay(): void {
    'worklet';
    const target = dragOrigin.get()?.target;
    if (target === 'tracker') scheduleOnRN(releaseTracker, animatedEdge.get());
    else if (target === 'pointer') scheduleOnRN(releasePointer, animatedPointer.get());
    else scheduleOnRN(releaseFrame, animatedFrame.get());
  }

  return { grabOverlay, moveOverlay, releaseOverlay };
}
