import { usePathname } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { controlSizes, cornerRadii, spacing } from '../../design/dimensions';
import { durations } from '../../design/motion';
import { useColumnStyle } from '../../hooks/useColumnStyle';
import { usePalette } from '../../hooks/usePalette';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { dismissToast, toastStore } from '../../lib/store/toast';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

const TOAST_DURATIONS_MS = { success: 2500, error: 6000 };
const MAX_TEXT_SCALE = 1.25;

/** A toast lies over the screen's header, which leaves the content and the Back button in view. */
export function ToastHost(): ReactNode {
  const palette = usePalette();
  const { top, left, right } = useSafeAreaInsets();
  const columnStyle = useColumnStyle();
  const { edgePadding, isShort } = useWindowLayout();
  const pathname = usePathname();
  const message = useStore(toastStore, (state) => state.message);

  useEffect(() => {
    if (!message) return;
    AccessibilityInfo.announceForAccessibility(message.text);
    const timeoutId = setTimeout(dismissToast, TOAST_DURATIONS_MS[message.kind]);
    return () => clearTimeout(timeoutId);
  }, [message]);
  useEffect(() => dismissToast, [pathname]);

  const isError = message?.kind === 'error';
  return (
    <View role="status" style={[styles.region, { top: top + edgePadding, left, right }]}>
      <View style={columnStyle}>
        {message && (
          <Animated.View
            entering={FadeIn.duration(durations.fade)}
            style={[
              styles.toast,
              isShort && styles.besideTitle,
              { backgroundColor: isError ? palette.error : palette.text },
            ]}
          >
            <Icon name={isError ? 'alert-circle' : 'check'} color="background" />
            <AppText color="background" maxScale={MAX_TEXT_SCALE} style={styles.text}>
              {message.text}
            </AppText>
          </Animated.View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  region: { position: 'absolute', pointerEvents: 'none' },
  toast: {
    minHeight: controlSizes.roundButton,
    marginLeft: controlSizes.roundButton + spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: cornerRadii.button,
  },
  besideTitle: { alignSelf: 'flex-end' },
  text: { flexShrink: 1 },
});
