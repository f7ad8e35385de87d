import type { ViewStyle } from 'react-native';

import { borderWidths } from '../design/dimensions';
import { usePalette } from './usePalette';

/** Returns the tinted fill and hairline border of a surface, or a solid `fillColor` if given. */
export function useSurfaceStyle(fillColor?: string): ViewStyle {
  const palette = usePalette();
  return {
    backgroundColor: fillColor ?? palette.surface,
    borderColor: fillColor ?? palette.border,
    borderWidth: borderWidths.hairline,
  };
}
