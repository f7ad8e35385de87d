import { type ReactNode, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useAnimatedStyle } from 'react-native-reanimated';

import { useOverlayDrag } from '../../hooks/page-viewer/useOverlayDrag';
import { type PageTouchHandlers, usePageGesture } from '../../hooks/page-viewer/usePageGesture';
import type { PageViewerState } from '../../hooks/page-viewer/usePageViewer';
import { useWheelZoom } from '../../hooks/page-viewer/useWheelZoom';
import { useBrowserDragGuard } from '../../hooks/useBrowserDragGuard';
import { usePalette } from '../../hooks/usePalette';
import { LinePointer } from './LinePointer';
import { getPageImageStyle, PageImage } from './PageImage';
import { TrackerCard } from './TrackerCard';
import { WindowFrame } from './WindowFrame';
import { WindowMask } from './WindowMask';

interface PageCanvasProps {
  viewer: PageViewerState;
  touchHandlers: PageTouchHandlers;
  onImageLoad: () => void;
}

/** The page and its overlays. Shared values move them, so a gesture causes no render. */
export function PageCanvas({ viewer, touchHandlers, onImageLoad }: PageCanvasProps): ReactNode {
  const { page, pageTransform, tools, guide } = viewer;
  const { viewport, animatedTransform } = pageTransform;
  const frame = viewer.wordWindow.selection && viewer.wordWindow.animatedFrame;
  const overlayDrag = useOverlayDrag(viewer);
  const { attachGuard, setIsDragging } = useBrowserDragGuard();
  const gesture = usePageGesture({
    viewport,
    animatedTransform,
    setIsDragging,
    ...touchHandlers,
    ...overlayDrag,
  });
  const imageStyle = useAnimatedStyle(() => getPageImageStyle(animatedTransform.get()));
  const canvasRef = useRef<View>(null);
  useWheelZoom(canvasRef, pageTransform);

  return (
    <View ref={canvasRef} style={[styles.canvas, { backgroundColor: usePalette().surface }]}>
      <GestureDetector gesture={gesture}>
        <View ref={attachGuard} style={styles.canvas}>
          <PageImage
            testID="page-image"
            label="Your page"
            page={page}
            style={imageStyle}
            onLoadEnd={onImageLoad}
          />
          {frame && <WindowMask frame={frame} transform={animatedTransform} viewport={viewport} />}
          {tools.isTrackerOn && (
            <TrackerCard
              edge={guide.animatedEdge}
              frame={frame}
              transform={animatedTransform}
              viewport={viewport}
            />
          )}
          {tools.isPointerOn && (
            <LinePointer tip={guide.animatedPointer} transform={animatedTransform} />
          )}
          {frame && <WindowFrame frame={frame} transform={animatedTransform} viewport={viewport} />}
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, overflow: 'hidden' },
});
