import { useWindowDimensions } from 'react-native';

import { layoutSizes, spacing } from '../design/dimensions';

export interface WindowLayout {
  width: number;
  height: number;
  isLandscape: boolean;
  isNarrow: boolean;
  isShort: boolean;
  /** Horizontal margin of a screen's content. */
  screenMargin: number;
}

export function useWindowLayout(): WindowLayout {
  const { width, height } = useWindowDimensions();
  const isNarrow = width < layoutSizes.compactWidth;
  return {
    width,
    height,
    isNarrow,
    isLandscape: width > height,
    isShort: height < layoutSizes.compactHeight,
    screenMargin: isNarrow ? spacing.md : spacing.lg,
  };
}
