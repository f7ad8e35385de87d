import { useCallback, useRef } from 'react';
import { Platform, type View } from 'react-native';

export interface BrowserDragGuard {
  /** The `ref` of the view that is dragged. */
  attachGuard: (view: View | null) => void;
  /** Call it, on the JavaScript thread, as a drag starts and ends. */
  setIsDragging: (isDragging: boolean) => void;
}

/**
 * Stops a browser from acting on a drag that a gesture handles. It would click the control under a
 * mouse drag, and Chromium would start an invisible fling that swallows the next tap.
 */
export function useBrowserDragGuard(): BrowserDragGuard {
  const isDraggingRef = useRef(false);

  const attachGuard = useCallback((view: View | null) => {
    if (Platform.OS !== 'web' || !(view instanceof HTMLElement)) return;
    function cancelFling(event: Event): void {
      if (isDraggingRef.current && event.cancelable) event.preventDefault();
    }
    function cancelClick(event: Event): void {
      if (isDraggingRef.current) event.stopPropagation();
    }
    view.addEventListener('touchmove', cancelFling, { passive: false });
    view.addEventListener('click', cancelClick, { capture: true });
  }, []);

  const setIsDragging = useCallback((isDragging: boolean) => {
    if (isDragging) isDraggingRef.current = true;
    // The click is dispatched just after the end of the drag.
    else setTimeout(() => (isDraggingRef.current = false));
  }, []);

  return { attachGuard, setIsDragging };
}
