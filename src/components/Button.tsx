import { type ReactNode, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { controlSizes, cornerRadii, spacing } from '../design/dimensions';
import type { IconName } from '../design/icons';
import { usePalette } from '../hooks/usePalette';
import { useSurfaceStyle } from '../hooks/useSurfaceStyle';
import { AudienceContext } from '../hooks/useTextStyle';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const MAX_LABEL_SCALE = 1.5;

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  icon?: IconName;
  variant?: 'primary' | 'secondary' | 'destructive';
  /** Upper limit on the user's text size setting, for a button that cannot grow. */
  maxLabelScale?: number;
}

export function Button({
  icon,
  variant = 'primary',
  maxLabelScale = MAX_LABEL_SCALE,
  style,
  ...props
}: ButtonProps): ReactNode {
  const palette = usePalette();
  const isForChild = useContext(AudienceContext) === 'child';
  const fillColors = { primary: palette.text, secondary: undefined, destructive: palette.error };
  const surfaceStyle = useSurfaceStyle(fillColors[variant]);
  const minHeight = isForChild ? controlSizes.childButton : controlSizes.adultButton;
  const contentColor = variant === 'secondary' ? 'text' : 'background';
  return (
    <Touchable style={[styles.button, surfaceStyle, { minHeight }, style]} {...props}>
      {icon && <Icon name={icon} color={contentColor} />}
      <AppText
        variant="button"
        color={contentColor}
        maxScale={maxLabelScale}
        isCentered
        style={styles.label}
      >
        {props.label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: cornerRadii.button,
  },
  label: { flexShrink: 1 },
});
