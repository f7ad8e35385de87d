import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { cornerRadii, layoutSizes, spacing } from '../../design/dimensions';
import { usePalette } from '../../hooks/usePalette';
import { useSurfaceStyle } from '../../hooks/useSurfaceStyle';
import { AppText } from '../AppText';

const PROGRESS_TEXT = 'Getting your page ready';

/** Covers a screen, and takes its touches, while a photo is imported. */
export function ImportProgress(): ReactNode {
  const palette = usePalette();
  return (
    <View
      style={[StyleSheet.absoluteFill, styles.backdrop, { backgroundColor: palette.dialogScrim }]}
    >
      <View
        role="alert"
        style={[styles.card, useSurfaceStyle(), { backgroundColor: palette.dialogSurface }]}
      >
        <ActivityIndicator aria-label={PROGRESS_TEXT} size="large" color={palette.text} />
        <AppText isCentered>{PROGRESS_TEXT}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { alignItems: 'center', justifyContent: 'center', padding: spacing.md },
  card: {
    maxWidth: layoutSizes.maxDialogWidth,
    gap: spacing.md,
    padding: spacing.xl,
    borderRadius: cornerRadii.card,
  },
});
