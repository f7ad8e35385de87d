import { type RefObject, useEffect, useEffectEvent } from 'react';
import { Platform, type View } from 'react-native';

import { clamp } from '../../lib/page/geometry';
import { zoomAtPoint } from '../../lib/page/viewTransform';
import type { PageTransform } from './usePageTransform';

const ZOOM_PER_PIXEL = 0.01;
/** A wheel notch is about 100 pixels, while a trackpad's pinch sends a few at a time. */
const MAX_WHEEL_DELTA = 25;

/** In a browser, zooms the page at the cursor when the wheel turns over `viewRef`. */
export function useWheelZoom(viewRef: RefObject<View | null>, pageTransform: PageTransform): void {
  const zoomPage = useEffectEvent((event: WheelEvent, { left, top }: DOMRect) => {
    const { viewport, animatedTransform, getTransform, setTransform } = pageTransform;
    const delta = clamp(event.deltaY, -MAX_WHEEL_DELTA, MAX_WHEEL_DELTA);
    const scale = getTransform().scale * Math.exp(-delta * ZOOM_PER_PIXEL);
    const focus = { x: event.clientX - left, y: event.clientY - top };
    setTransform(zoomAtPoint(getTransform(), viewport, focus, scale));
    // An animation that restarts at every event would lag behind the wheel.
    animatedTransform.set(getTransform());
  });

  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const element = viewRef.current as unknown as HTMLElement;
    function handleWheel(event: WheelEvent): void {
      event.preventDefault();
      zoomPage(event, element.getBoundingClientRect());
    }
    // React's `onWheel` is passive, so it cannot stop the browser from zooming the whole app.
    element.addEventListener('wheel', handleWheel, { passive: false });
    return () => element.removeEventListener('wheel', handleWheel);
  }, [viewRef]);
}
