import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { cornerRadii } from '../../design/dimensions';
import { usePalette } from '../../hooks/usePalette';
import { getResizeHandleCenter, RESIZE_HANDLE_SIZE } from '../../lib/page/overlayGeometry';
import type { Box, Size } from '../../lib/page/types';
import { toScreenBox, type ViewTransform } from '../../lib/page/viewTransform';
import { Icon } from '../Icon';

const BORDER_WIDTH = 3;

export interface WindowOverlayProps {
  /** In image pixels. */
  frame: SharedValue<Box>;
  transform: SharedValue<ViewTransform>;
  viewport: Size;
}

export function WindowFrame({ frame, transform, viewport }: WindowOverlayProps): ReactNode {
  const color = usePalette().handle;
  const frameStyle = useAnimatedStyle(() => {
    const { x, y, width, height } = toScreenBox(transform.get(), frame.get());
    return { width, height, transform: [{ translateX: x }, { translateY: y }] };
  });
  const handleStyle = useAnimatedStyle(() => {
    const { x, y } = getResizeHandleCenter(toScreenBox(transform.get(), frame.get()), viewport);
    // The icon's arrows lie along the other diagonal.
    return { transform: [{ translateX: x }, { translateY: y }, { rotate: '90deg' }] };
  });
  return (
    <>
      <Animated.View testID="word-window" style={[styles.frame, frameStyle]}>
        <View style={[styles.border, { borderColor: color }]} />
      </Animated.View>
      <Animated.View
        testID="word-window-handle"
        style={[styles.handle, { backgroundColor: color }, handleStyle]}
      >
        <Icon name="maximize-2" size="sm" color="cardText" />
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', cursor: 'pointer' },
  border: {
    flex: 1,
    margin: -BORDER_WIDTH,
    borderWidth: BORDER_WIDTH,
    borderRadius: 3 * BORDER_WIDTH,
  },
  handle: {
    position: 'absolute',
    left: -RESIZE_HANDLE_SIZE / 2,
    top: -RESIZE_HANDLE_SIZE / 2,
    width: RESIZE_HANDLE_SIZE,
    height: RESIZE_HANDLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: cornerRadii.pill,
    cursor: 'pointer',
  },
});
