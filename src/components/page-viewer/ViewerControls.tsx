import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layoutSizes, spacing } from '../../design/dimensions';
import { HINTS } from '../../hooks/page-viewer/useFirstUseHint';
import type { PageViewerState } from '../../hooks/page-viewer/usePageViewer';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { PageControls } from './PageControls';
import { WordPanel } from './WordPanel';

const MIN_TABLET_SIDE = 600;

/** The word panel and the line arrows. A phone has room for only one of them at a time. */
export function ViewerControls({ viewer }: { viewer: PageViewerState }): ReactNode {
  const { width, height, isLandscape } = useWindowLayout();
  const isTablet = Math.min(width, height) >= MIN_TABLET_SIDE;
  const isTallPanel = isTablet && isLandscape;
  const { selection } = viewer.wordWindow;
  const hasWordPanel = selection !== null && selection.status !== 'placing';
  const hasLineArrows = viewer.tools.activeCount > 0;
  const style = [styles.controls, isLandscape && styles.sidePanel, isTallPanel && styles.tallPanel];

  if (hasWordPanel) {
    return (
      <View style={style}>
        <WordPanel viewer={viewer} selection={selection} isTall={isTallPanel} />
        {isTablet && hasLineArrows && !selection.isKeyboardOpen && (
          <PageControls viewer={viewer} nextLineVariant="secondary" />
        )}
      </View>
    );
  }

  const prompt = (
    <AppText color="secondaryText" maxScale={1.25} isCentered>
      {HINTS.page}
    </AppText>
  );
  return (
    <View style={style}>
      {isLandscape && (
        <View style={styles.placeholder}>
          <Icon name="crop" size="xl" color="secondaryText" />
          {prompt}
        </View>
      )}
      <PageControls
        viewer={viewer}
        nextLineVariant="primary"
        placeholder={!isLandscape && prompt}
      />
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
  tallPanel: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  placeholder: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
});
