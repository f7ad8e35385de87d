import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { controlSizes, spacing } from '../design/dimensions';
import { useGoBack } from '../hooks/useGoBack';
import { IconButton } from './IconButton';
import { ScreenTitle } from './ScreenTitle';

const EXIT_BUTTONS = {
  back: { icon: 'arrow-left', label: 'Back' },
  close: { icon: 'x', label: 'Close' },
} as const;

interface ScreenHeaderProps {
  title?: string;
  exitButton?: keyof typeof EXIT_BUTTONS;
  /** Shown after the title. */
  children?: ReactNode;
}

export function ScreenHeader({ title, exitButton, children }: ScreenHeaderProps): ReactNode {
  const goBack = useGoBack();
  return (
    <View style={styles.header}>
      {exitButton && <IconButton {...EXIT_BUTTONS[exitButton]} onPress={goBack} />}
      {title !== undefined && (
        <ScreenTitle variant={exitButton ? 'heading' : 'title'}>{title}</ScreenTitle>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: controlSizes.roundButton,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
});
