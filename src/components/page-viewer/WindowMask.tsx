import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { usePalette } from '../../hooks/usePalette';
import { toScreenBox } from '../../lib/page/viewTransform';
import type { WindowOverlayProps } from './WindowFrame';

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** Dims everything but the frame. */
export function WindowMask({ frame, transform, viewport }: WindowOverlayProps): ReactNode {
  const outline = `M0 0H${viewport.width}V${viewport.height}H0Z`;
  const animatedProps = useAnimatedProps(() => {
    const { x, y, width, height } = toScreenBox(transform.get(), frame.get());
    return { d: `${outline}M${x} ${y}h${width}v${height}h${-width}Z` };
  });
  return (
    <View aria-hidden style={styles.mask}>
      <Svg width={viewport.width} height={viewport.height}>
        <AnimatedPath animatedProps={animatedProps} fill={usePalette().scrim} fillRule="evenodd" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  mask: { position: 'absolute', pointerEvents: 'none' },
});
