import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { controlSizes, spacing } from '../design/dimensions';
import { useGoBack } from '../hooks/useGoBack';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

const MAX_TITLE_SCALE = 1.3;

const EXIT_BUTTONS = {
  back: { icon: 'arrow-left', label: 'Back' },
  close: { icon: 'x', label: 'Close' },
} as const;

interface ScreenHeaderProps {
  title?: string;
  exitButton?: keyof typeof EXIT_BUTTONS;
  /** Defaults to going back. */
  onExit?: () => void;
  /** Shown after the title. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  exitButton,
  onExit,
  children,
}: ScreenHeaderProps): ReactNode {
  const goBack = useGoBack();
  return (
    <View style={styles.header}>
      {exitButton && <IconButton {...EXIT_BUTTONS[exitButton]} onPress={onExit ?? goBack} />}
      {title !== undefined && (
        <AppText
          role="heading"
          variant={exitButton ? 'heading' : 'title'}
          maxScale={MAX_TITLE_SCALE}
          style={styles.title}
        >
          {title}
        </AppText>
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
  title: { flex: 1, minWidth: 0, textAlign: 'left' },
});
