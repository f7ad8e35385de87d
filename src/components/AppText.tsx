import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import type { Palette } from '../design/colors';
import { usePalette } from '../hooks/usePalette';
import { DEFAULT_MAX_TEXT_SCALE, type TextStyleOptions, useTextStyle } from '../hooks/useTextStyle';

export interface AppTextProps extends TextProps, TextStyleOptions {
  color?: keyof Palette;
  isCentered?: boolean;
}

export function AppText({
  variant,
  size,
  isBold,
  audience,
  maxScale = DEFAULT_MAX_TEXT_SCALE,
  color = 'text',
  isCentered,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const palette = usePalette();
  const textStyle = useTextStyle({ variant, size, isBold, audience, maxScale });
  return (
    <Text
      maxFontSizeMultiplier={maxScale}
      style={[textStyle, { color: palette[color] }, isCentered && styles.centered, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
});
