import { type KeyboardEvent, type ReactNode, useState } from 'react';
import {
  type GestureResponderEvent,
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { durations, PRESSED_SCALE } from '../design/motion';
import { playPressHaptic } from '../lib/platform/haptics';
import { setRecentPress } from '../lib/store/recentPress';

const DISABLED_OPACITY = 0.35;
const PRESSED_OPACITY = 0.6;

// A browser runs the style's transition itself, and Reanimated's wrapper is costly to mount.
const AnimatedPressable =
  Platform.OS === 'web'
    ? Pressable
    : (Animated.createAnimatedComponent(Pressable) as typeof Pressable);

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress' | 'disabled'> {
  /** The accessible name. */
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
  /** Set it, to either value, on a button that toggles. */
  isActive?: boolean;
  /** Counts both taps of a double tap, which is otherwise one press. */
  isRepeatable?: boolean;
  /** A full-width row fades, because scaling would pull it away from its neighbours. */
  feedback?: 'scale' | 'fade';
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: role, label, press feedback and keyboard activation. */
export function Touchable({
  label,
  onPress,
  isDisabled = false,
  isActive,
  isRepeatable = false,
  feedback = 'scale',
  role = 'button',
  style,
  ...pressableProps
}: TouchableProps): ReactNode {
  const [isPressed, setIsPressed] = useState(false);
  const shouldScale = !useReducedMotion() && feedback === 'scale';
  const enabledOpacity = isPressed && !shouldScale ? PRESSED_OPACITY : 1;

  // A press from a keyboard or a screen reader has no position, or no `nativeEvent` at all.
  function handlePress({ nativeEvent }: Partial<GestureResponderEvent>): void {
    if (!isRepeatable && nativeEvent?.pageX) {
      setRecentPress({ x: nativeEvent.pageX, y: nativeEvent.pageY });
    }
    playPressHaptic();
    onPress();
  }

  // react-native-web activates only the button role with Space.
  function handleKeyDown(event: KeyboardEvent): void {
    if (event.key !== ' ' || role === 'button' || isDisabled) return;
    event.preventDefault();
    onPress();
  }

  const platformProps =
    Platform.OS === 'web'
      ? { 'aria-pressed': isActive, onKeyDown: handleKeyDown, delayPressIn: 0 }
      : {
          accessibilityState: { selected: isActive },
          // Android otherwise fades the label and the fill separately, which halves their contrast.
          needsOffscreenAlphaCompositing: true,
        };

  return (
    <AnimatedPressable
      role={role}
      aria-label={label}
      disabled={isDisabled}
      onPress={handlePress}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={[
        style,
        {
          userSelect: 'none',
          opacity: isDisabled ? DISABLED_OPACITY : enabledOpacity,
          transform: [{ scale: isPressed && shouldScale ? PRESSED_SCALE : 1 }],
          transitionProperty: 'transform',
          transitionDuration: `${isPressed ? durations.pressIn : durations.pressOut}ms`,
        },
      ]}
      {...platformProps}
      {...pressableProps}
    />
  );
}
