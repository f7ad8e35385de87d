import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { Platform } from 'react-native';

export function playPressHaptic(): void {
  // A browser has only the coarse vibration motor, and a device without one rejects.
  if (Platform.OS !== 'web') impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
}
