import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { controlSizes, spacing } from '../design/dimensions';
import { AppText } from './AppText';

interface FieldRowProps {
  label: string;
  /** Puts the value below the label, for text that is too long to fit beside it. */
  isStacked?: boolean;
  children: ReactNode;
}

/** A form row: a quiet label, and a value that wraps below it when both do not fit. */
export function FieldRow({ label, isStacked, children }: FieldRowProps): ReactNode {
  return (
    <View style={[styles.row, isStacked && styles.stackedRow]}>
      <AppText color="secondaryText">{label}</AppText>
      <View style={[styles.value, isStacked && styles.stackedValue]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xs,
    paddingVertical: spacing.xxs,
  },
  value: {
    flexGrow: 1,
    minWidth: '55%',
    maxWidth: '100%',
    minHeight: controlSizes.minTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
  stackedRow: { paddingTop: spacing.sm },
  stackedValue: { flexBasis: '100%' },
});
