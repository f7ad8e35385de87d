import { DefaultTheme, ThemeProvider } from 'expo-router';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { palettes } from '../../design/colors';
import { ColorSchemeContext } from '../../hooks/usePalette';

export function SystemColorScheme({ children }: { children: ReactNode }): ReactNode {
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  // Navigators paint this color behind their screens, where a fade or a rotation reveals it.
  const colors = { ...DefaultTheme.colors, background: palettes[colorScheme].background };
  return (
    <ColorSchemeContext value={colorScheme}>
      <ThemeProvider value={{ ...DefaultTheme, colors }}>{children}</ThemeProvider>
    </ColorSchemeContext>
  );
}
