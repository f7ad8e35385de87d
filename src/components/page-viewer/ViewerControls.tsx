import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layoutSizes, spacing } from '../../design/dimensions';
import type { PageViewerState } from '../../hooks/page-viewer/usePageViewer';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { EmptyState } from '../EmptyState';
import { PageControls } from './PageControls';
import { WordPanel } from './WordPanel';

const MIN_TABLET_SIDE = 600;
const PROMPT = 'Tap a hard word';

/** The word panel and the line arrows. A phone has room for only one of them at a time. */
export function ViewerControls({ viewer }: { viewer: PageViewerState }): ReactNode {
  const { width, height, isLandscape } = useWindowLayout();
  const isTablet = Math.min(width, height) >= MIN_TABLET_SIDE;
  const { selection } = viewer.wordWindow;
  const hasPanel = selection !== null && selection.status !== 'placing';
  const hasPageControls = !hasPanel || (isTablet && !selection.isKeyboardOpen);
  return (
    <View
      style={[
        styles.controls,
        isLandscape && styles.sidePanel,
        isLandscape && isTablet && styles.tabletSidePanel,
      ]}
    >
      {hasPanel && <WordPanel viewer={viewer} selection={selection} />}
      {!hasPanel && isLandscape && <EmptyState icon="crop" title={PROMPT} />}
      {hasPageControls && (
        <PageControls
          viewer={viewer}
          isPrimary={!hasPanel}
          prompt={hasPanel || isLandscape ? undefined : PROMPT}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    width: '100%',
    maxWidth: layoutSizes.maxContentWidth,
    alignSelf: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
  },
  sidePanel: { flex: 1 },
  tabletSidePanel: { padding: spacing.lg },
});
