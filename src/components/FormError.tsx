import type { ReactNode } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';

import { spacing } from '../design/dimensions';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { AppText } from './AppText';

interface FormErrorProps {
  message: string;
  /** The default aligns a message below a `ListGroup` with the group's rows. */
  style?: TextStyle;
}

export function FormError({ message, style = styles.message }: FormErrorProps): ReactNode {
  useAnnouncement(message);
  return (
    <AppText role="alert" variant="caption" color="error" style={style}>
      {message}
    </AppText>
  );
}

const styles = StyleSheet.create({
  message: { marginHorizontal: spacing.md },
});
