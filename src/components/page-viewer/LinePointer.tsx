import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { usePalette } from '../../hooks/usePalette';
import { useStudent } from '../../hooks/useStudent';
import { POINTER_SIZE } from '../../lib/page/overlayGeometry';
import type { Point } from '../../lib/page/types';
import { toScreenPoint, type ViewTransform } from '../../lib/page/viewTransform';

interface LinePointerProps {
  /** In image pixels. */
  tip: SharedValue<Point>;
  transform: SharedValue<ViewTransform>;
}

export function LinePointer({ tip, transform }: LinePointerProps): ReactNode {
  const animatedStyle = useAnimatedStyle(() => {
    const { x, y } = toScreenPoint(transform.get(), tip.get());
    return { transform: [{ translateX: x }, { translateY: y }] };
  });
  return (
    <Animated.View testID="line-pointer" aria-hidden style={[styles.pointer, animatedStyle]}>
      <Svg width={POINTER_SIZE} height={POINTER_SIZE} viewBox="0 0 28 28">
        <Path
          d="M2 14L25 4V24Z"
          fill={useStudent().trackerColor}
          stroke={usePalette().cardText}
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  pointer: { position: 'absolute', top: -POINTER_SIZE / 2, cursor: 'pointer' },
});
