import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { controlSizes } from '../../design/dimensions';
import { durations } from '../../design/motion';
import { recentPressStore, setRecentPress } from '../../lib/store/recentPress';

const GUARD_SIZE = controlSizes.dragHandle;

/**
 * Covers the point of the latest press until the double-tap interval has passed, so that a second
 * tap neither undoes the first nor presses whatever has appeared under the finger.
 */
export function DoubleTapGuard(): ReactNode {
  const point = useStore(recentPressStore, (state) => state.point);

  useEffect(() => {
    if (!point) return;
    const timeoutId = setTimeout(() => setRecentPress(null), durations.doubleTap);
    return () => clearTimeout(timeoutId);
  }, [point]);

  if (!point) return null;
  return (
    <View
      collapsable={false}
      style={[styles.guard, { left: point.x - GUARD_SIZE / 2, top: point.y - GUARD_SIZE / 2 }]}
    />
  );
}

const styles = StyleSheet.create({
  guard: {
    position: 'absolute',
    width: GUARD_SIZE,
    height: GUARD_SIZE,
    // On Android, a gesture handler receives touches through a fully transparent view.
    backgroundColor: '#00000001',
  },
});
