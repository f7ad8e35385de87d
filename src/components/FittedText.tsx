import type { ReactNode } from 'react';

import { DEFAULT_MAX_TEXT_SCALE } from '../hooks/useTextStyle';
import { fitFontSize } from '../lib/word-layout/measureText';
import { AppText, type AppTextProps } from './AppText';

/** The runs of text between line break opportunities. */
const WORD_PATTERN = /[^ -]*-?/g;

interface FittedTextProps extends AppTextProps {
  size: number;
  maxWidth: number;
  /** Text that does not fit at this size wraps. */
  minSize?: number;
  /** Fits only the longest word, and wraps between words. */
  isMultiline?: boolean;
  children: string;
}

/** Text that shrinks to `maxWidth` at any text size setting. */
export function FittedText({
  size,
  maxWidth,
  minSize = 0,
  isMultiline = false,
  maxScale = DEFAULT_MAX_TEXT_SCALE,
  ...props
}: FittedTextProps): ReactNode {
  const runs = (isMultiline && props.children.match(WORD_PATTERN)) || [props.children];
  const runSizes = runs.map((run) => fitFontSize(run, maxWidth, size * maxScale));
  const maxSize = Math.max(minSize, Math.min(...runSizes));
  const fittedSize = Math.min(size, maxSize);
  return <AppText size={fittedSize} maxScale={maxSize / fittedSize} {...props} />;
}
