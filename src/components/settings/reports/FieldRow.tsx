import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { controlSizes, spacing } from '../../../design/dimensions';
import { AppText } from '../../AppText';

/** A form row: a quiet label, and a value that wraps below it when both do not fit. */
export function FieldRow({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <View style={styles.row}>
      <AppText color="secondaryText">{label}</AppText>
      <View style={styles.value}>{children}</View>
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
    maxWidth: '100%',
    minHeight: controlSizes.minTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
});
