import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { cornerRadii, spacing } from '../../design/dimensions';
import { HINTS, useFirstUseHint } from '../../hooks/page-viewer/useFirstUseHint';
import type { PageViewerState } from '../../hooks/page-viewer/usePageViewer';
import { usePalette } from '../../hooks/usePalette';
import { toScreenPoint } from '../../lib/page/viewTransform';
import { AppText } from '../AppText';

const MIN_TOP_CLEARANCE = 110;

/** A tool's first-use hint, over the page. The page's own hint is always among the controls. */
export function ToolHint({ viewer }: { viewer: PageViewerState }): ReactNode {
  const { selection } = viewer.wordWindow;
  const { viewport, animatedTransform } = viewer.pageTransform;
  const { animatedEdge } = viewer.guide;
  const palette = usePalette();
  const hintId = useFirstUseHint({
    wordWindow: selection !== null && !selection.isKeyboardOpen,
    tracker: viewer.tools.isTrackerOn,
    pointer: viewer.tools.isPointerOn,
  });
  // The hint keeps clear of the framed word or the current line.
  const frame = selection?.frame;
  const positionStyle = useAnimatedStyle(() => {
    const { y } = toScreenPoint(animatedTransform.get(), frame ?? animatedEdge.get());
    return { justifyContent: y > MIN_TOP_CLEARANCE ? 'flex-start' : 'flex-end' };
  });
  return (
    <Animated.View
      aria-live="polite"
      style={[styles.region, { bottom: viewport.bottomInset }, positionStyle]}
    >
      {hintId !== null && hintId !== 'page' && (
        <AppText
          color="handle"
          maxScale={1.25}
          isCentered
          style={[styles.hint, { backgroundColor: palette.cardText }]}
        >
          {HINTS[hintId]}
        </AppText>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  region: {
    position: 'absolute',
    top: 0,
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
