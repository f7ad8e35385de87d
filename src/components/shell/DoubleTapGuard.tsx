import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { controlSizes } from '../../design/dimensions';
import { durations } from '../../design/motion';
import { lastTouchStore } from '../../lib/store/lastTouch';

const GUARD_SIZE = controlSizes.dragHandle;

/**
 * Covers the point of the last touch until the double-tap interval has passed. Mounted with a new
 * screen or dialog, it keeps a second tap from pressing whatever has appeared under the finger.
 */
export function DoubleTapGuard(): ReactNode {
  const [touch, setTouch] = useState(() => {
    const lastTouch = lastTouchStore.getState();
    return performance.now() - lastTouch.time < durations.doubleTap ? lastTouch : null;
  });

  useEffect(() => {
    if (!touch) return;
    const remainingTime = touch.time + durations.doubleTap - performance.now();
    const timeoutId = setTimeout(() => setTouch(null), remainingTime);
    return () => clearTimeout(timeoutId);
  }, [touch]);

  if (!touch) return null;
  return (
    <View
      collapsable={false}
      style={[styles.guard, { left: touch.x - GUARD_SIZE / 2, top: touch.y - GUARD_SIZE / 2 }]}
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
