import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { controlSizes, cornerRadii, spacing } from '../../design/dimensions';
import { useSurfaceStyle } from '../../hooks/useSurfaceStyle';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

const LABEL = 'Say it another way';
const MAX_TEXT_SCALE = 1.25;

interface ReadingSwitchProps {
  /** Of the reading on screen. */
  examplePhrase?: string;
  onPress: () => void;
}

/** Moves to a heteronym's next reading. */
export function ReadingSwitch({ examplePhrase, onPress }: ReadingSwitchProps): ReactNode {
  return (
    <Touchable
      label={LABEL}
      accessibilityHint={examplePhrase}
      onPress={onPress}
      style={[styles.button, useSurfaceStyle()]}
    >
      {examplePhrase !== undefined && (
        <AppText aria-live="polite" maxScale={MAX_TEXT_SCALE} isCentered>
          “{examplePhrase}”
        </AppText>
      )}
      <View style={styles.action}>
        <Icon name="repeat" size="sm" />
        <AppText variant="detail" isBold maxScale={MAX_TEXT_SCALE}>
          {LABEL}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: controlSizes.childButton,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: cornerRadii.button,
  },
  action: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
