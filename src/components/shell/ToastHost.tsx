import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { controlSizes, cornerRadii, layoutSizes, spacing } from '../../design/dimensions';
import { durations } from '../../design/motion';
import { usePalette } from '../../hooks/usePalette';
import { dismissToast, toastStore } from '../../lib/store/toast';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

const TOAST_DURATIONS_MS = { success: 2500, error: 6000 };
const HEADER_HEIGHT = controlSizes.roundButton + 2 * spacing.md;

export function ToastHost(): ReactNode {
  const palette = usePalette();
  const top = useSafeAreaInsets().top + HEADER_HEIGHT;
  const message = useStore(toastStore, (state) => state.message);

  useEffect(() => {
    if (!message) return;
    AccessibilityInfo.announceForAccessibility(message.text);
    const timeoutId = setTimeout(dismissToast, TOAST_DURATIONS_MS[message.kind]);
    return () => clearTimeout(timeoutId);
  }, [message]);

  const isError = message?.kind === 'error';
  return (
    <View role="status" style={[styles.region, { top }]}>
      {message && (
        <Animated.View
          entering={FadeIn.duration(durations.fade)}
          style={[styles.toast, { backgroundColor: isError ? palette.error : palette.text }]}
        >
          <Icon name={isError ? 'alert-circle' : 'check'} color="background" />
          <AppText color="background" style={styles.text}>
            {message.text}
          </AppText>
        </Animated.View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  region: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    flexDirection: 'row',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  toast: {
    flexShrink: 1,
    maxWidth: layoutSizes.maxDialogWidth,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: cornerRadii.button,
  },
  text: { flexShrink: 1 },
});
