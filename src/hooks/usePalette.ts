import { createContext, useContext } from 'react';

import { type ColorScheme, type Palette, palettes } from '../design/colors';

/** The root provides the system's scheme; the camera screens override it with dark. */
export const ColorSchemeContext = createContext<ColorScheme>('light');

export function usePalette(): Palette {
  return palettes[useContext(ColorSchemeContext)];
}
