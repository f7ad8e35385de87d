import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { controlSizes, cornerRadii } from '../../design/dimensions';
import { type BlendSlideOptions, useBlendSlide } from '../../hooks/sound-out/useBlendSlide';
import { usePalette } from '../../hooks/usePalette';
import { useStudent } from '../../hooks/useStudent';

export const BLEND_ARROW_HEIGHT = controlSizes.dragHandle;
const TRACK_THICKNESS = 5;
const HEAD_SIZE = 11;
const KNOB_SIZE = 32;
const KNOB_BORDER_WIDTH = 3;

/** Hidden from screen readers and the keyboard, which reach the same sounds on the word itself. */
export function BlendArrow(props: BlendSlideOptions): ReactNode {
  const palette = usePalette();
  const { width, lineWidths } = props.layout;
  const trackWidth = Math.max(...lineWidths);
  const left = (width - trackWidth) / 2;
  const { progress, gesture, attachGuard } = useBlendSlide(props, trackWidth);
  const fillStyle = useAnimatedStyle(() => ({ width: progress.get() * trackWidth }));
  const knobStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: progress.get() * trackWidth - KNOB_SIZE / 2 }],
  }));
  const knobColors = { backgroundColor: useStudent().cardColor, borderColor: palette.text };
  const shaft = `M${left + TRACK_THICKNESS} ${BLEND_ARROW_HEIGHT / 2}H${left + trackWidth}`;
  const head = `m${-HEAD_SIZE} ${-HEAD_SIZE}l${HEAD_SIZE} ${HEAD_SIZE}l${-HEAD_SIZE} ${HEAD_SIZE}`;

  return (
    <GestureDetector gesture={gesture}>
      <View ref={attachGuard} testID="blend-arrow" aria-hidden style={styles.arrow}>
        <Svg width={width} height={BLEND_ARROW_HEIGHT}>
          <Path
            d={shaft + head}
            fill="none"
            stroke={palette.guide}
            strokeWidth={TRACK_THICKNESS}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
        <Animated.View style={[styles.fill, { left, backgroundColor: palette.text }, fillStyle]} />
        <Animated.View style={[styles.knob, { left }, knobColors, knobStyle]} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  arrow: { justifyContent: 'center', cursor: 'pointer' },
  fill: { position: 'absolute', height: TRACK_THICKNESS, borderRadius: cornerRadii.pill },
  knob: {
    position: 'absolute',
    width: KNOB_SIZE,
    height: KNOB_SIZE,
    borderWidth: KNOB_BORDER_WIDTH,
    borderRadius: cornerRadii.pill,
  },
});
