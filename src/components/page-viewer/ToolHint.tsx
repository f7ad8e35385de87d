import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { cornerRadii, spacing } from '../../design/dimensions';
import type { PageViewerState } from '../../hooks/page-viewer/usePageViewer';
import { useToolHint } from '../../hooks/page-viewer/useToolHint';
import { usePalette } from '../../hooks/usePalette';
import { AppText } from '../AppText';

export function ToolHint({ viewer }: { viewer: PageViewerState }): ReactNode {
  const { selection } = viewer.wordWindow;
  const { bottomInset, pageSize } = viewer.pageTransform.viewport;
  const palette = usePalette();
  const hint = useToolHint({
    wordWindow: selection !== null && !selection.isKeyboardOpen,
    tracker: viewer.tools.isTrackerOn,
    pointer: viewer.tools.isPointerOn,
  });
  // The hint keeps away from the framed word, and from the first line, where the other tools start.
  const isAtTop = selection !== null && selection.frame.y > pageSize.height / 3;
  return (
    <View
      aria-live="polite"
      style={[styles.region, isAtTop ? { top: 0 } : { bottom: bottomInset }]}
    >
      {hint !== null && (
        <AppText
          color="background"
          maxScale={1.25}
          isCentered
          style={[styles.hint, { backgroundColor: palette.text }]}
        >
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  region: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    padding: spacing.sm,
    pointerEvents: 'none',
  },
  hint: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: cornerRadii.button,
  },
});
