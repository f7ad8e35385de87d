import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { borderWidths, controlSizes, cornerRadii } from '../../design/dimensions';
import { useBrowserDragGuard } from '../../hooks/useBrowserDragGuard';
import { usePalette } from '../../hooks/usePalette';
import { useStudent } from '../../hooks/useStudent';
import { type Corner, getCornerPoint, moveCorner, scaleCrop } from '../../lib/images/cropGeometry';
import { addOffset } from '../../lib/page/geometry';
import type { Box } from '../../lib/page/types';
import { Touchable } from '../Touchable';

const HIT_SIZE = controlSizes.dragHandle;
const DOT_SIZE = 28;
const SELECTED_DOT_SCALE = 1.3;
const MIN_DRAG_DISTANCE = 6;

interface CropHandleProps {
  label: string;
  corner: Corner;
  crop: SharedValue<Box>;
  photoBox: Box;
  isSelected: boolean;
  onSelect: (corner: Corner | null) => void;
}

export function CropHandle({
  label,
  corner,
  crop,
  photoBox,
  isSelected,
  onSelect,
}: CropHandleProps): ReactNode {
  const palette = usePalette();
  const { cardColor } = useStudent();
  const { attachGuard, setIsDragging } = useBrowserDragGuard();
  // From the finger to the corner, in fractions of the photo.
  const grabOffset = useSharedValue({ x: 0, y: 0 });

  const panGesture = Gesture.Pan()
    .minDistance(MIN_DRAG_DISTANCE)
    .onBegin(({ absoluteX, absoluteY }) => {
      const { x, y } = getCornerPoint(crop.get(), corner);
      grabOffset.set({ x: x - absoluteX / photoBox.width, y: y - absoluteY / photoBox.height });
    })
    .onStart(() => scheduleOnRN(setIsDragging, true))
    .onUpdate(({ absoluteX, absoluteY }) => {
      const finger = { x: absoluteX / photoBox.width, y: absoluteY / photoBox.height };
      crop.set(moveCorner(crop.get(), corner, addOffset(finger, grabOffset.get())));
    })
    .onEnd(() => scheduleOnRN(setIsDragging, false));

  const positionStyle = useAnimatedStyle(() => {
    const { x, y } = addOffset(getCornerPoint(scaleCrop(crop.get(), photoBox), corner), photoBox);
    return { left: x - HIT_SIZE / 2, top: y - HIT_SIZE / 2 };
  });

  const dotColors = {
    backgroundColor: isSelected ? cardColor : palette.handle,
    borderColor: palette.scrim,
  };
  return (
    <GestureDetector gesture={panGesture}>
      <Animated.View ref={attachGuard} style={[styles.handle, positionStyle]}>
        <Touchable
          label={label}
          isActive={isSelected}
          onPress={() => onSelect(isSelected ? null : corner)}
          style={styles.hitArea}
        >
          <View style={[styles.dot, dotColors, isSelected && styles.selectedDot]} />
        </Touchable>
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  handle: { position: 'absolute' },
  hitArea: { width: HIT_SIZE, height: HIT_SIZE, alignItems: 'center', justifyContent: 'center' },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: cornerRadii.pill,
    borderWidth: borderWidths.hairline,
  },
  selectedDot: { transform: [{ scale: SELECTED_DOT_SCALE }] },
});
