import { constrainFrame } from '../../lib/page/frameGeometry';
import { addOffset, padBox } from '../../lib/page/geometry';
import type { Box, Point } from '../../lib/page/types';
import { zoomAtPoint } from '../../lib/page/viewTransform';
import { findAdjacentFrame } from '../../lib/page/wordFrames';
import { selectFrame, type WordSelection } from '../../lib/page/wordSelection';
import { useKeyDown } from '../useKeyDown';
import type { PageViewerState } from './usePageViewer';

const ARROW_DIRECTIONS: Record<string, Point | undefined> = {
  ArrowLeft: { x: -1, y: 0 },
  ArrowRight: { x: 1, y: 0 },
  ArrowUp: { x: 0, y: -1 },
  ArrowDown: { x: 0, y: 1 },
};
const ZOOM_STEP = 1.5;
const ZOOM_FACTORS: Record<string, number | undefined> = {
  '+': ZOOM_STEP,
  '=': ZOOM_STEP,
  '-': 1 / ZOOM_STEP,
};
const RESIZE_DIRECTIONS: Record<string, number | undefined> = { '[': -1, ']': 1 };

/** In screen points. */
const PAN_STEP = 64;
// Multiples of the frame's height.
const FRAME_MOVE_STEP = 0.5;
const FRAME_RESIZE_STEP = 0.15;

/** Gives each gesture of the page viewer an alternative on a hardware keyboard. */
export function useViewerKeys(viewer: PageViewerState): void {
  const { layout, tools, guide } = viewer;
  const { viewport, getTransform, setTransform } = viewer.pageTransform;
  const { selection, setSelection, confirmWord } = viewer.wordWindow;

  function setFrame(frame: Box): void {
    setSelection(selectFrame(selection, constrainFrame(frame, viewport.pageSize)));
  }

  function handleWindowKey(
    key: string,
    { frame, status, word, isKeyboardOpen }: WordSelection,
  ): boolean {
    const direction = ARROW_DIRECTIONS[key];
    const resizeDirection = RESIZE_DIRECTIONS[key];
    if (direction) {
      const step = FRAME_MOVE_STEP * frame.height;
      const adjacentFrame = findAdjacentFrame(layout, frame, direction);
      setFrame(adjacentFrame ?? addOffset(frame, { x: direction.x * step, y: direction.y * step }));
    } else if (resizeDirection) {
      setFrame(padBox(frame, resizeDirection * FRAME_RESIZE_STEP * frame.height, 0));
    } else if (key === 'Escape') setSelection(null);
    else if (key !== 'Enter' || isKeyboardOpen) return false;
    else if (status === 'placing') setFrame(frame);
    else if (status === 'recognized') confirmWord(word);
    return true;
  }

  function handlePageKey(key: string): boolean {
    const direction = ARROW_DIRECTIONS[key];
    const zoomFactor = ZOOM_FACTORS[key];
    const transform = getTransform();
    if (direction?.y && tools.activeCount > 0) {
      guide.stepLine(direction.y);
    } else if (direction) {
      setTransform(
        addOffset(transform, { x: -direction.x * PAN_STEP, y: -direction.y * PAN_STEP }),
      );
    } else if (zoomFactor && !selection?.isKeyboardOpen) {
      const center = { x: viewport.width / 2, y: (viewport.height - viewport.bottomInset) / 2 };
      setTransform(zoomAtPoint(transform, viewport, center, transform.scale * zoomFactor));
    } else return false;
    return true;
  }

  useKeyDown(
    (key) => (selection !== null && handleWindowKey(key, selection)) || handlePageKey(key),
  );
}
