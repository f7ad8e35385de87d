import { type ReactNode, useState } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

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
  /** Where the photo is shown, in points; it is centred in the parent. */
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

  function moveCornerToTouch(corner: Corner, event: GestureResponderEvent): void {
    // A browser would go on to click the handle that has arrived under the finger.
    event.preventDefault();
    const x = (event.nativeEvent.locationX - photoBox.x) / photoBox.width;
    const y = (event.nativeEvent.locationY - photoBox.y) / photoBox.height;
    crop.set(moveCorner(crop.get(), corner, { x, y }));
    setSelectedCorner(null);
  }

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

  const { width, height } = photoBox;
  return (
    <>
      <Animated.View
        style={[{ width, height, borderColor: palette.scrim }, styles.mask, maskStyle]}
      >
        <View testID="crop-frame" style={[styles.outline, { borderColor: palette.handle }]} />
      </Animated.View>
      {selectedCorner && (
        <>
          <AppText role="alert" variant="detail" maxScale={MAX_HINT_SCALE} style={styles.hint}>
            {SELECTION_HINT}
          </AppText>
          <View
            style={StyleSheet.absoluteFill}
            onStartShouldSetResponder={() => true}
            onResponderRelease={(event) => moveCornerToTouch(selectedCorner, event)}
          />
        </>
      )}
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
  mask: { position: 'absolute' },
  outline: { flex: 1, borderWidth: borderWidths.strong },
  hint: { position: 'absolute', top: spacing.xxs, alignSelf: 'center' },
});
