import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layoutSizes, spacing } from '../../design/dimensions';
import type { PageViewerState } from '../../hooks/page-viewer/usePageViewer';
import { useGoBack } from '../../hooks/useGoBack';
import { getCenter } from '../../lib/page/boxes';
import { getVisibleBox } from '../../lib/page/viewTransform';
import { getDefaultFrame } from '../../lib/page/wordFrames';
import { createPlacingSelection } from '../../lib/page/wordSelection';
import { IconButton } from '../IconButton';
import { ToolButton } from '../ToolButton';

const MIN_WIDTH_FOR_FULL_GAPS = 390;

export function ViewerToolbar({ viewer }: { viewer: PageViewerState }): ReactNode {
  const { viewport, getTransform } = viewer.pageTransform;
  const { selection, setSelection } = viewer.wordWindow;
  const { isTrackerOn, isPointerOn, toggleTool } = viewer.tools;
  const gap = viewport.width < MIN_WIDTH_FOR_FULL_GAPS ? spacing.xxs : spacing.xs;

  function toggleWordWindow(): void {
    const transform = getTransform();
    const center = { ...getCenter(getVisibleBox(transform, viewport)), scale: transform.scale };
    const frame = getDefaultFrame(viewer.layout, center);
    setSelection(selection ? null : createPlacingSelection(frame));
  }

  return (
    <View style={[styles.toolbar, { gap, paddingHorizontal: 1.5 * gap }]}>
      <IconButton icon="arrow-left" label="Back" onPress={useGoBack()} />
      <View style={[styles.tools, { gap }]}>
        <ToolButton
          label="Word Window"
          icon="crop"
          labelVariant="caption"
          isActive={selection !== null}
          onPress={toggleWordWindow}
          style={[styles.button, styles.windowButton]}
        />
        <ToolButton
          label="Tracker card"
          icon="credit-card"
          labelVariant="caption"
          isActive={isTrackerOn}
          onPress={() => toggleTool('isTrackerOn')}
          style={[styles.button, styles.trackerButton]}
        />
        <ToolButton
          label="Pointer"
          icon="navigation"
          labelVariant="caption"
          isActive={isPointerOn}
          onPress={() => toggleTool('isPointerOn')}
          style={[styles.button, styles.pointerButton]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    maxWidth: layoutSizes.maxContentWidth,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.xs,
  },
  tools: { flex: 1, flexDirection: 'row' },
  // The icons stay level when only some of the labels wrap.
  button: { justifyContent: 'flex-start', paddingTop: 6 },
  // Widths are fixed shares, or a label that turns bold would move its neighbors.
  // None has a minimum width, which a phone would add to its share.
  windowButton: { flex: 38 },
  trackerButton: { flex: 36 },
  pointerButton: { flex: 26 },
});
