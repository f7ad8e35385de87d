import { createContext, useContext } from 'react';
import { Platform, type TextStyle } from 'react-native';

import {
  type Audience,
  fontFamiliesByWeight,
  fontStyles,
  LINE_HEIGHT_RATIO,
  type TextVariant,
} from '../design/typography';

const BROWSER_DEFAULT_FONT_SIZE = 16;

export const DEFAULT_MAX_TEXT_SCALE = 2;

/** Selects the typeface and the control sizes of everything below it. */
export const AudienceContext = createContext<Audience>('child');

export interface TextStyleOptions {
  variant?: TextVariant;
  /** Overrides the variant's size, in points. */
  size?: number;
  isBold?: boolean;
  /** Overrides `AudienceContext`. */
  audience?: Audience;
  /** Upper limit on the user's text size setting. */
  maxScale?: number;
}

/** A browser applies its text size setting to `rem` lengths only; a phone applies it to points. */
function toScalableLength(points: number, maxScale: number): number {
  if (Platform.OS !== 'web') return points;
  const cssLength = `min(${points / BROWSER_DEFAULT_FONT_SIZE}rem, ${points * maxScale}px)`;
  return cssLength as unknown as number;
}

export function useTextStyle(options: TextStyleOptions = {}): TextStyle {
  const contextAudience = useContext(AudienceContext);
  const { variant = 'body', audience = contextAudience, isBold } = options;
  const fontStyle = fontStyles[audience][variant];
  const { size = fontStyle.size, maxScale = DEFAULT_MAX_TEXT_SCALE } = options;
  return {
    fontFamily: fontFamiliesByWeight[audience][isBold ? 'bold' : fontStyle.weight],
    fontSize: toScalableLength(size, maxScale),
    lineHeight: toScalableLength(Math.round(size * LINE_HEIGHT_RATIO), maxScale),
    // Andika joins "fi" into one glyph, which hides a letter from the child.
    fontVariant: ['no-common-ligatures'],
  };
}
