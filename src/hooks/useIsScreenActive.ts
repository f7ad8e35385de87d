import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

function isAppInForeground(): boolean {
  return AppState.currentState !== 'background';
}

/** Returns whether this screen is the top one and the app is in the foreground. */
export function useIsScreenActive(): boolean {
  const isInForeground = useSyncExternalStore(subscribeToAppState, isAppInForeground);
  return useIsFocused() && isInForeground;
}
