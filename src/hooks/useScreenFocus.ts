import { useIsFocused } from 'expo-router';
import { type FocusEvent, useEffect, useRef } from 'react';
import { Platform } from 'react-native';

/**
 * Returns the props of a screen's root view. In a browser, opening the screen moves the keyboard
 * focus to its start, and returning to it restores the focus to the control that had it.
 */
export function useScreenFocus(): object {
  const isActive = useIsFocused();
  const rootRef = useRef<HTMLElement>(null);
  const lastFocusedRef = useRef<HTMLElement>(null);

  useEffect(() => {
    if (!isActive) return;
    for (const element of [lastFocusedRef.current, rootRef.current]) {
      // The tab bar, a dialog or an autofocused field keeps the focus; a hidden control does not.
      if (element && !hasVisibleFocus()) element.focus({ preventScroll: true });
    }
  }, [isActive]);

  if (Platform.OS !== 'web') return {};
  return {
    ref: rootRef,
    tabIndex: -1,
    onFocus: (event: FocusEvent<HTMLElement>) => (lastFocusedRef.current = event.target),
  };
}

function hasVisibleFocus(): boolean {
  const { activeElement, body } = document;
  return activeElement !== body && Boolean(activeElement?.getClientRects().length);
}
