import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';
import { usePathname } from 'expo-router';
import { useCallback, useEffect, useRef } from 'react';
import { AppState, Platform } from 'react-native';
import { useStore } from 'zustand';

import { isAdultPath } from '../lib/gate/adultPaths';
import { lockGate, sessionStore } from '../lib/store/session';

const INACTIVITY_TIMEOUT_MS = minutesToMilliseconds(10);

/**
 * Locks the adult gate on leaving the adult routes, on backgrounding and after inactivity.
 * Returns the function to call on every touch.
 */
export function useGateLock(): () => void {
  const isGateOpen = useStore(sessionStore, (state) => state.isGateOpen);
  const isAdultRoute = isAdultPath(usePathname());
  const timeoutRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  const restartTimeout = useCallback(() => {
    clearTimeout(timeoutRef.current);
    if (isGateOpen) timeoutRef.current = setTimeout(lockGate, INACTIVITY_TIMEOUT_MS);
  }, [isGateOpen]);

  useEffect(() => {
    if (!isAdultRoute) lockGate();
  }, [isAdultRoute]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') lockGate();
    });
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    restartTimeout();
    if (Platform.OS !== 'web') return;
    window.addEventListener('keydown', restartTimeout, { capture: true });
    return () => window.removeEventListener('keydown', restartTimeout, { capture: true });
  }, [restartTimeout]);

  return restartTimeout;
}
