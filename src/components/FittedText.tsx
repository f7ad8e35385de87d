import type { ReactNode } from 'react';

import { DEFAULT_MAX_TEXT_SCALE } from '../hooks/useTextStyle';
import { fitFontSize } from '../lib/word-layout/measureText';
import { AppText, type AppTextProps } from './AppText';

interface FittedTextProps extends Pick<AppTextProps, 'color' | 'maxScale'> {
  size: number;
  maxWidth: number;
  children: string;
}

/** One line of a child's text, which shrinks to `maxWidth` at any text size setting. */
export function FittedText({
  size,
  maxWidth,
  maxScale = DEFAULT_MAX_TEXT_SCALE,
  ...props
}: FittedTextProps): ReactNode {
  const maxSize = fitFontSize(props.children, maxWidth, size * maxScale);
  const fittedSize = Math.min(size, maxSize);
  return <AppText size={fittedSize} maxScale={maxSize / fittedSize} {...props} />;
}
