import { usePathname } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useOrphanFileRemoval } from '../../hooks/capture/useOrphanFileRemoval';
import { useGateLock } from '../../hooks/useGateLock';
import { usePalette } from '../../hooks/usePalette';
import { AudienceContext } from '../../hooks/useTextStyle';
import { isAdultPath } from '../../lib/gate/adultPaths';
import { startClickRecovery } from '../../lib/platform/clickRecovery';
import { dialogStore } from '../../lib/store/dialog';
import { DialogHost } from './DialogHost';
import { DoubleTapGuard } from './DoubleTapGuard';
import { ToastHost } from './ToastHost';

/** What is mounted once around every screen. */
export function AppShell({ children }: { children: ReactNode }): ReactNode {
  const pathname = usePathname();
  const isDialogOpen = useStore(dialogStore, (state) => state.request !== null);
  const restartGateTimeout = useGateLock();
  useOrphanFileRemoval();
  useEffect(() => startClickRecovery(), []);

  function recordTouch(): false {
    restartGateTimeout();
    return false;
  }

  return (
    <View
      role="main"
      style={[styles.shell, { backgroundColor: usePalette().background }]}
      onStartShouldSetResponderCapture={recordTouch}
    >
      <StatusBar style="auto" />
      <View aria-hidden={isDialogOpen} collapsable={false} style={styles.screens}>
        {children}
      </View>
      <AudienceContext value={isAdultPath(pathname) ? 'adult' : 'child'}>
        <ToastHost />
        <DialogHost />
      </AudienceContext>
      <DoubleTapGuard />
    </View>
  );
}

const styles = StyleSheet.create({
  shell: { flex: 1, overflow: 'hidden' },
  screens: { flex: 1 },
});
