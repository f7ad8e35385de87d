import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../../design/dimensions';
import { AppText } from '../../AppText';

export function FormError({ message }: { message: string }): ReactNode {
  return (
    <AppText role="alert" variant="caption" color="error" style={styles.message}>
      {message}
    </AppText>
  );
}

const styles = StyleSheet.create({
  message: { marginHorizontal: spacing.md },
});
