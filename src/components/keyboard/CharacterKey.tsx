import { memo, type MouseEvent, type ReactNode, useMemo, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, PointerType } from 'react-native-gesture-handler';

import { borderWidths, cornerRadii } from '../../design/dimensions';
import { useKeyRepeat } from '../../hooks/keyboard/useKeyRepeat';
import { usePalette } from '../../hooks/usePalette';
import { useStudent } from '../../hooks/useStudent';
import { playPressHaptic } from '../../lib/platform/haptics';
import { BACKSPACE_KEY } from '../../lib/typing/keyRows';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

const LABEL_SIZE = 26;
const MAX_LABEL_SCALE = 1.15;
const MAX_PRESS_DURATION_MS = 60_000;

/** The gap between keys is inside each key's touch target, so no touch falls between two. */
export const keyGapStyle = { marginHorizontal: 2.5, marginVertical: 3.5 };

interface CharacterKeyProps {
  /** A character, or `BACKSPACE_KEY`. */
  value: string;
  onPress: (value: string) => void;
}

/**
 * Types on touch-down through a gesture of its own. `Pressable` has one responder for the whole
 * screen, so it would lose a key pressed before the other thumb has lifted.
 */
export const CharacterKey = memo(function CharacterKey({
  value,
  onPress,
}: CharacterKeyProps): ReactNode {
  const palette = usePalette();
  const { cardColor } = useStudent();
  const [isPressed, setIsPressed] = useState(false);
  const gesture = useMemo(
    () =>
      Gesture.Tap()
        .runOnJS(true)
        .maxDuration(MAX_PRESS_DURATION_MS)
        .onBegin(({ pointerType }) => {
          if (pointerType === PointerType.KEY) return;
          setIsPressed(true);
          playPressHaptic();
          onPress(value);
        })
        .onFinalize(() => setIsPressed(false)),
    [value, onPress],
  );

  useKeyRepeat(isPressed && value === BACKSPACE_KEY, () => onPress(value));

  // A keyboard or a screen reader activates the key without a touch; its click has `detail` 0.
  const activationProps =
    Platform.OS === 'web'
      ? { onClick: (event: MouseEvent) => event.detail === 0 && onPress(value) }
      : {
          accessible: true,
          accessibilityActions: [{ name: 'activate' }],
          onAccessibilityAction: () => onPress(value),
        };
  const faceColors = {
    backgroundColor: isPressed ? cardColor : palette.raisedSurface,
    borderColor: palette.border,
  };
  const labelColor = isPressed ? 'cardText' : 'text';

  return (
    <GestureDetector gesture={gesture}>
      <View role="button" aria-label={value} style={styles.target} {...activationProps}>
        <View style={[styles.face, keyGapStyle, faceColors]}>
          {value === BACKSPACE_KEY ? (
            <Icon name="delete" color={labelColor} />
          ) : (
            <AppText size={LABEL_SIZE} maxScale={MAX_LABEL_SCALE} color={labelColor}>
              {value === "'" ? '’' : value}
            </AppText>
          )}
        </View>
      </View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({
  target: { flex: 1, cursor: 'pointer' },
  face: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: cornerRadii.key,
    borderBottomWidth: borderWidths.hairline,
  },
});
