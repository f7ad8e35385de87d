import { type RefObject, useLayoutEffect, useRef, useState } from 'react';
import type { LayoutChangeEvent, View } from 'react-native';

import type { Size } from '../lib/page/types';

interface MeasuredViewProps {
  ref: RefObject<View | null>;
  onLayout: (event: LayoutChangeEvent) => void;
}

/** Returns the size of the view that is given the props, from before its first frame is drawn. */
export function useMeasuredSize(): [Size | null, MeasuredViewProps] {
  const ref = useRef<View>(null);
  const [size, setSize] = useState<Size | null>(null);

  function updateSize(bounds: Size): void {
    const [width, height] = [Math.round(bounds.width), Math.round(bounds.height)];
    // A browser reports a screen that is covered by another as empty.
    if (width === 0) return;
    setSize((old) => (old?.width === width && old.height === height ? old : { width, height }));
  }

  // The first `onLayout` arrives a frame later than this.
  useLayoutEffect(() => {
    if (ref.current) updateSize(ref.current.getBoundingClientRect());
  }, []);

  return [size, { ref, onLayout: ({ nativeEvent }) => updateSize(nativeEvent.layout) }];
}
