import type { ViewStyle } from 'react-native';

import { layoutSizes } from '../design/dimensions';
import { useWindowLayout } from './useWindowLayout';

/** Returns the style of the centred column that holds a screen's lists and forms. */
export function useColumnStyle(): ViewStyle {
  return {
    width: '100%',
    maxWidth: layoutSizes.maxContentWidth,
    alignSelf: 'center',
    paddingHorizontal: useWindowLayout().screenMargin,
  };
}
