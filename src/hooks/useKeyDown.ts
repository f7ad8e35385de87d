import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import { dialogStore } from '../lib/store/dialog';

/**
 * Calls `handleKey` with `KeyboardEvent.key` while the screen is focused in a browser. Returning
 * true consumes the key.
 */
export function useKeyDown(handleKey: (key: string) => boolean): void {
  const isActive = useIsFocused() && Platform.OS === 'web';
  const notifyKeyDown = useEffectEvent(handleKey);

  useEffect(() => {
    if (!isActive) return;
    // After Tab, Enter belongs to the focused control rather than to the screen.
    let isTabNavigating = false;
    function handleKeyDown(event: KeyboardEvent): void {
      isTabNavigating ||= event.key === 'Tab';
      const isShortcut = event.ctrlKey || event.metaKey || event.altKey;
      const isReserved = isShortcut || (event.key === 'Enter' && isTabNavigating);
      if (isReserved || dialogStore.getState().request || !notifyKeyDown(event.key)) return;
      isTabNavigating = false;
      event.preventDefault();
      event.stopPropagation();
    }
    window.addEventListener('keydown', handleKeyDown, { capture: true });
    return () => window.removeEventListener('keydown', handleKeyDown, { capture: true });
  }, [isActive]);
}
