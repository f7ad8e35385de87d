import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `isEnabled`, Android's Back button calls `onBack` instead of leaving this screen. */
export function useHardwareBack(onBack: () => void, isEnabled: boolean): void {
  const isActive = useIsFocused() && isEnabled && Platform.OS === 'android';
  const notifyBack = useEffectEvent(onBack);

  useEffect(() => {
    if (!isActive) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      notifyBack();
      return true;
    });
    return () => subscription.remove();
  }, [isActive]);
}
