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
  /** Vertical padding of a screen's header and footer. */
  edgePadding: number;
}

export function useWindowLayout(): WindowLayout {
  const { width, height } = useWindowDimensions();
  const isNarrow = width < layoutSizes.compactWidth;
  const isShort = height < layoutSizes.compactHeight;
  return {
    width,
    height,
    isNarrow,
    isLandscape: width > height,
    isShort,
    screenMargin: isNarrow ? spacing.md : spacing.lg,
    edgePadding: isShort ? spacing.xs : spacing.md,
  };
}
