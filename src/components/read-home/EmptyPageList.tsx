import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../design/dimensions';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { AppText } from '../AppText';
import { EmptyState } from '../EmptyState';

const MESSAGE = 'Take a photo of your book, and it will be here next time.';
/** A shorter window has room below the three buttons for the message only. */
const MIN_FULL_WINDOW_HEIGHT = 760;

export function EmptyPageList(): ReactNode {
  if (useWindowLayout().height >= MIN_FULL_WINDOW_HEIGHT) {
    return <EmptyState icon="book-open" title="No pages yet" message={MESSAGE} />;
  }
  return (
    <AppText color="secondaryText" isCentered style={styles.message}>
      {MESSAGE}
    </AppText>
  );
}

const styles = StyleSheet.create({
  message: { marginVertical: 'auto', paddingTop: spacing.sm },
});
