import { type ReactNode, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { controlSizes, cornerRadii, spacing } from '../design/dimensions';
import type { IconName } from '../design/icons';
import { usePalette } from '../hooks/usePalette';
import { useSurfaceStyle } from '../hooks/useSurfaceStyle';
import { AudienceContext } from '../hooks/useTextStyle';
import { useWindowLayout } from '../hooks/useWindowLayout';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const MAX_LABEL_SCALE = 1.5;
/** A narrower window has no room for a pair of buttons with their icons beside their labels. */
const MIN_INLINE_PAIR_WIDTH = 390;

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  icon?: IconName;
  variant?: 'primary' | 'secondary' | 'destructive';
  /** Upper limit on the user's text size setting, for a button that cannot grow. */
  maxLabelScale?: number;
  /** Shares a row with another long label, so a small window puts its icon above its label. */
  isPaired?: boolean;
}

export function Button({
  icon,
  variant = 'primary',
  maxLabelScale = MAX_LABEL_SCALE,
  isPaired = false,
  style,
  ...props
}: ButtonProps): ReactNode {
  const palette = usePalette();
  const isForChild = useContext(AudienceContext) === 'child';
  const fillColors = { primary: palette.text, secondary: undefined, destructive: palette.error };
  const surfaceStyle = useSurfaceStyle(fillColors[variant]);
  const minHeight = isForChild ? controlSizes.childButton : controlSizes.adultButton;
  const contentColor = variant === 'secondary' ? 'text' : 'background';
  const { width, isShort } = useWindowLayout();
  const isStacked = isPaired && (isShort || width < MIN_INLINE_PAIR_WIDTH);
  const layoutStyle = [styles.button, isPaired && styles.paired, isStacked && styles.stacked];
  return (
    <Touchable style={[layoutStyle, surfaceStyle, { minHeight }, style]} {...props}>
      {icon && <Icon name={icon} color={contentColor} />}
      <AppText
        variant={isStacked ? 'detail' : 'button'}
        isBold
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
  paired: { paddingHorizontal: spacing.xxs },
  stacked: { flexDirection: 'column', gap: 0, paddingVertical: spacing.xxs },
  label: { flexShrink: 1 },
});
