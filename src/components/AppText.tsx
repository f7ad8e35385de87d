import { Children, type ReactNode, useContext } from 'react';
import { Platform, StyleSheet, Text, type TextProps } from 'react-native';

import type { Palette } from '../design/colors';
import { usePalette } from '../hooks/usePalette';
import { AudienceContext, type TextStyleOptions, useTextStyle } from '../hooks/useTextStyle';
import { breakLigatures } from '../lib/word-layout/ligatures';

export interface AppTextProps extends TextProps, TextStyleOptions {
  color?: keyof Palette;
  isCentered?: boolean;
}

/**
 * Andika joins "fi" into one glyph, which hides a letter from the child. Only a browser honors the
 * font variant that prevents it.
 */
function separateLetters(children: ReactNode): ReactNode {
  if (Platform.OS === 'web') return children;
  return Children.map(children, (child) =>
    typeof child === 'string' ? breakLigatures(child) : child,
  );
}

export function AppText({
  variant,
  size,
  isBold,
  audience,
  maxScale,
  color = 'text',
  isCentered,
  style,
  children,
  ...textProps
}: AppTextProps): ReactNode {
  const contextAudience = useContext(AudienceContext);
  const palette = usePalette();
  const textStyle = useTextStyle({ variant, size, isBold, audience, maxScale });
  return (
    <Text
      allowFontScaling={false}
      style={[
        styles.text,
        textStyle,
        { color: palette[color] },
        isCentered && styles.centered,
        style,
      ]}
      {...textProps}
    >
      {(audience ?? contextAudience) === 'child' ? separateLetters(children) : children}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: Platform.select({ web: { fontVariant: ['no-common-ligatures'] }, default: {} }),
  centered: { textAlign: 'center' },
});
