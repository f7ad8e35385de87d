import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { cornerRadii, layoutSizes, spacing } from '../design/dimensions';
import type { IconName } from '../design/icons';
import { useSurfaceStyle } from '../hooks/useSurfaceStyle';
import { useWindowLayout } from '../hooks/useWindowLayout';
import { AppText } from './AppText';
import { Icon } from './Icon';

const MAX_TEXT_SCALE = 1.5;

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** Says what to do next. */
  message: string;
}

/** Fills the free space of a screen that has no content, or whose content failed to load. */
export function EmptyState({ icon, title, message }: EmptyStateProps): ReactNode {
  const { isShort } = useWindowLayout();
  return (
    <View style={[styles.container, isShort && styles.row]}>
      <View style={[styles.iconCircle, useSurfaceStyle()]}>
        <Icon name={icon} size="xl" color="secondaryText" />
      </View>
      <View style={[styles.texts, isShort && styles.rowTexts]}>
        <AppText variant="heading" maxScale={MAX_TEXT_SCALE} isCentered={!isShort}>
          {title}
        </AppText>
        <AppText color="secondaryText" maxScale={MAX_TEXT_SCALE} isCentered={!isShort}>
          {message}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  row: { flexDirection: 'row', gap: spacing.lg },
  iconCircle: { padding: spacing.lg, borderRadius: cornerRadii.pill },
  texts: { width: '100%', maxWidth: layoutSizes.maxDialogWidth, gap: spacing.xs },
  rowTexts: { width: 'auto', flexShrink: 1 },
});
