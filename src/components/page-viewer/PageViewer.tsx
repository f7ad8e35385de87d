import { type ReactNode, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { OpenPage } from '../../hooks/page-viewer/useOpenPage';
import { usePageLayout } from '../../hooks/page-viewer/usePageLayout';
import { usePageTouchHandlers } from '../../hooks/page-viewer/usePageTouchHandlers';
import { usePageViewer } from '../../hooks/page-viewer/usePageViewer';
import { useViewerDimensions } from '../../hooks/page-viewer/useViewerDimensions';
import { useViewerKeys } from '../../hooks/page-viewer/useViewerKeys';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { usePalette } from '../../hooks/usePalette';
import { editWord } from '../../lib/page/wordSelection';
import { WordKeyboard } from '../keyboard/WordKeyboard';
import { Screen } from '../Screen';
import { PageCanvas } from './PageCanvas';
import { ToolHint } from './ToolHint';
import { ViewerControls } from './ViewerControls';
import { ViewerToolbar } from './ViewerToolbar';

/** The controls are under the page in portrait and beside it in landscape. */
export function PageViewer({ page }: { page: OpenPage }): ReactNode {
  const { background } = usePalette();
  const dimensions = useViewerDimensions();
  const { sidePanelWidth, bottomBarHeight, dockHeight } = dimensions;
  const [isImageLoaded, setIsImageLoaded] = useState(false);
  const handleImageLoad = useCallback(() => setIsImageLoaded(true), []);
  const viewer = usePageViewer(page, usePageLayout(page, isImageLoaded), dimensions.pageArea);
  const { isAwaitingSecondTap, ...touchHandlers } = usePageTouchHandlers(viewer);
  const { selection, setSelection, confirmWord } = viewer.wordWindow;
  useViewerKeys(viewer);
  useHardwareBack(() => setSelection(null), selection !== null);

  const controls = <ViewerControls viewer={viewer} />;
  return (
    <Screen layout="fill" contentStyle={styles.row}>
      <View style={styles.fill}>
        <ViewerToolbar viewer={viewer} />
        <View
          onLayout={dimensions.onPageAreaLayout}
          style={[styles.fill, { marginBottom: bottomBarHeight }]}
        >
          <PageCanvas viewer={viewer} touchHandlers={touchHandlers} onImageLoad={handleImageLoad} />
          <ToolHint viewer={viewer} />
        </View>
      </View>
      {sidePanelWidth > 0 && (
        <View style={{ width: sidePanelWidth, marginBottom: dockHeight }}>{controls}</View>
      )}
      <View
        onLayout={dimensions.onDockLayout}
        style={[styles.dock, { backgroundColor: background }, isAwaitingSecondTap && styles.inert]}
      >
        {sidePanelWidth === 0 && controls}
        {selection?.isKeyboardOpen && (
          <WordKeyboard
            submitLabel="Confirm"
            word={selection.word}
            onChangeWord={(word) => setSelection(editWord(selection, word))}
            onSubmit={confirmWord}
          />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  fill: { flex: 1 },
  dock: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  // The second tap of a double tap must not press a control that the first put under the finger.
  inert: { pointerEvents: 'none' },
});
