import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { cornerRadii, layoutSizes, spacing } from '../design/dimensions';
import type { IconName } from '../design/icons';
import { useSurfaceStyle } from '../hooks/useSurfaceStyle';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** Says what to do next. */
  message?: string;
  children?: ReactNode;
}

/** Fills the free space of a screen that has no content, or whose content failed to load. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      <View style={[styles.iconCircle, useSurfaceStyle()]}>
        <Icon name={icon} size="xl" color="secondaryText" />
      </View>
      <AppText variant="heading" isCentered>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color="secondaryText" isCentered>
          {message}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    width: '100%',
    maxWidth: layoutSizes.maxDialogWidth,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.lg,
  },
  iconCircle: {
    alignSelf: 'center',
    marginBottom: spacing.xs,
    padding: spacing.lg,
    borderRadius: cornerRadii.pill,
  },
});
