import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { borderWidths, spacing } from '../../design/dimensions';
import { useKeyDown } from '../../hooks/useKeyDown';
import { usePalette } from '../../hooks/usePalette';
import { useSpokenMessage } from '../../hooks/useSpokenMessage';
import { type Corner, getCornerPoint, moveCorner, scaleCrop } from '../../lib/images/cropGeometry';
import { addOffset } from '../../lib/page/geometry';
import type { Box, Point } from '../../lib/page/types';
import { AppText } from '../AppText';
import { CropHandle } from './CropHandle';

const HANDLES: { label: string; corner: Corner }[] = [
  { label: 'Top left corner', corner: { x: 0, y: 0 } },
  { label: 'Top right corner', corner: { x: 1, y: 0 } },
  { label: 'Bottom left corner', corner: { x: 0, y: 1 } },
  { label: 'Bottom right corner', corner: { x: 1, y: 1 } },
];
const KEY_STEP = 0.02;
const KEY_OFFSETS = new Map<string, Point>([
  ['ArrowLeft', { x: -KEY_STEP, y: 0 }],
  ['ArrowRight', { x: KEY_STEP, y: 0 }],
  ['ArrowUp', { x: 0, y: -KEY_STEP }],
  ['ArrowDown', { x: 0, y: KEY_STEP }],
]);
const SELECTION_HINT = 'Tap where this corner goes';
const MAX_HINT_SCALE = 1.25;

interface CropFrameProps {
  crop: SharedValue<Box>;
  /** Where the photo is shown, in points from the parent's origin. */
  photoBox: Box;
}

/** A corner is dragged, or selected and then moved by a tap on the photo or by the arrow keys. */
export function CropFrame({ crop, photoBox }: CropFrameProps): ReactNode {
  const palette = usePalette();
  const [selectedCorner, setSelectedCorner] = useState<Corner | null>(null);
  useSpokenMessage(selectedCorner && SELECTION_HINT);

  useKeyDown((key) => {
    const offset = KEY_OFFSETS.get(key);
    if (!offset || !selectedCorner) return false;
    const target = addOffset(getCornerPoint(crop.get(), selectedCorner), offset);
    crop.set(moveCorner(crop.get(), selectedCorner, target));
    return true;
  });

  const tapGesture = Gesture.Tap().onStart(({ x, y }) => {
    if (!selectedCorner) return;
    const target = { x: (x - photoBox.x) / photoBox.width, y: (y - photoBox.y) / photoBox.height };
    crop.set(moveCorner(crop.get(), selectedCorner, target));
    scheduleOnRN(setSelectedCorner, null);
  });

  // The borders of this view dim the photo outside the crop.
  const maskStyle = useAnimatedStyle(() => {
    const { x, y, width, height } = scaleCrop(crop.get(), photoBox);
    return {
      borderLeftWidth: Math.round(x),
      borderTopWidth: Math.round(y),
      borderRightWidth: Math.round(photoBox.width - x - width),
      borderBottomWidth: Math.round(photoBox.height - y - height),
    };
  });

  const { x: left, y: top, width, height } = photoBox;
  return (
    <>
      <GestureDetector gesture={tapGesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <Animated.View
            style={[{ left, top, width, height, borderColor: palette.scrim }, maskStyle]}
          >
            <View testID="crop-frame" style={[styles.outline, { borderColor: palette.handle }]} />
          </Animated.View>
          {selectedCorner && (
            <AppText role="alert" variant="detail" maxScale={MAX_HINT_SCALE} style={styles.hint}>
              {SELECTION_HINT}
            </AppText>
          )}
        </View>
      </GestureDetector>
      {HANDLES.map(({ label, corner }) => (
        <CropHandle
          key={label}
          label={label}
          corner={corner}
          crop={crop}
          photoBox={photoBox}
          isSelected={corner === selectedCorner}
          onSelect={setSelectedCorner}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  outline: { flex: 1, borderWidth: borderWidths.strong },
  hint: { position: 'absolute', top: spacing.xxs, alignSelf: 'center' },
});
