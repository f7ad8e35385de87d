import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../../design/dimensions';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { AppText } from '../../AppText';

export function FormError({ message }: { message: string }): ReactNode {
  useAnnouncement(message);
  return (
    <AppText role="alert" variant="caption" color="error" style={styles.message}>
      {message}
    </AppText>
  );
}

const styles = StyleSheet.create({
  message: { marginHorizontal: spacing.md },
});
