import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { spacing } from '../../design/dimensions';
import { useStudent } from '../../hooks/useStudent';
import { getScreenEdgeY, isUnderTracker, type LineEdge } from '../../lib/page/overlayGeometry';
import type { Box, Size } from '../../lib/page/types';
import type { ViewTransform } from '../../lib/page/viewTransform';
import { Icon } from '../Icon';
import { TrackerStrip } from '../TrackerStrip';

/** The card fades when it lies on the word that the student has framed. */
const FADED_OPACITY = 0.25;

interface TrackerCardProps {
  edge: SharedValue<LineEdge>;
  /** Null while the Word Window is closed. */
  frame: SharedValue<Box> | null;
  transform: SharedValue<ViewTransform>;
  viewport: Size;
}

export function TrackerCard({ edge, frame, transform, viewport }: TrackerCardProps): ReactNode {
  const student = useStudent();
  const { trackerHeight } = student;
  const animatedStyle = useAnimatedStyle(() => {
    const { slope } = edge.get();
    const halfWidth = viewport.width / 2;
    // A tilted card is longer, so that its ends stay beyond the sides of the viewport.
    const overhang = halfWidth * (Math.hypot(1, slope) - 1) + Math.abs(slope) * trackerHeight;
    const isFaded =
      frame && isUnderTracker(frame.get(), edge.get(), trackerHeight / transform.get().scale);
    return {
      left: -overhang,
      right: -overhang,
      opacity: isFaded ? FADED_OPACITY : 1,
      transform: [
        { translateY: getScreenEdgeY(transform.get(), edge.get(), halfWidth) },
        { rotate: `${Math.atan(slope)}rad` },
      ],
    };
  });
  return (
    <Animated.View style={[styles.card, animatedStyle]}>
      <TrackerStrip testID="tracker-card" profile={student} style={styles.strip}>
        <Icon name="menu" size="sm" color="cardText" />
      </TrackerStrip>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: { position: 'absolute', transformOrigin: 'center top', cursor: 'pointer' },
  strip: { alignItems: 'flex-end', justifyContent: 'center', paddingRight: spacing.lg },
});
