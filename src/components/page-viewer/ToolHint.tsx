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

/** Lies at the top of the page, unless the framed word or the current line is there. */
function HintBanner({ viewer, text }: { viewer: PageViewerState; text: string }): ReactNode {
  const { viewport, animatedTransform } = viewer.pageTransform;
  const { animatedEdge } = viewer.guide;
  const frame = viewer.wordWindow.selection?.frame;
  const backgroundColor = usePalette().cardText;
  const positionStyle = useAnimatedStyle(() => {
    const { y } = toScreenPoint(animatedTransform.get(), frame ?? animatedEdge.get());
    return { justifyContent: y > MIN_TOP_CLEARANCE ? 'flex-start' : 'flex-end' };
  });
  return (
    <Animated.View style={[styles.region, { bottom: viewport.bottomInset }, positionStyle]}>
      <AppText color="handle" maxScale={1.25} isCentered style={[styles.hint, { backgroundColor }]}>
        {text}
      </AppText>
    </Animated.View>
  );
}

export function ToolHint({ viewer }: { viewer: PageViewerState }): ReactNode {
  const { selection } = viewer.wordWindow;
  const hintId = useFirstUseHint({
    wordWindow: selection?.status === 'placing',
    framedWord: selection?.status === 'recognized' && !selection.isKeyboardOpen,
    tracker: viewer.tools.isTrackerOn,
    pointer: viewer.tools.isPointerOn,
  });
  // The page's own hint is always shown, among the controls.
  return (
    hintId !== null && hintId !== 'page' && <HintBanner viewer={viewer} text={HINTS[hintId]} />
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
