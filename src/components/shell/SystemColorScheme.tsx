import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { ColorSchemeContext } from '../../hooks/usePalette';

export function SystemColorScheme({ children }: { children: ReactNode }): ReactNode {
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return <ColorSchemeContext value={colorScheme}>{children}</ColorSchemeContext>;
}
