import { createContext, useContext } from 'react';
import { Platform, type TextStyle, useWindowDimensions } from 'react-native';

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

/** A browser reports no `fontScale`, and applies its text size setting to `rem` lengths only. */
function scaleLength(points: number, fontScale: number, maxScale: number): number {
  if (Platform.OS !== 'web') return points * Math.min(fontScale, maxScale);
  const cssLength = `min(${points / BROWSER_DEFAULT_FONT_SIZE}rem, ${points * maxScale}px)`;
  return cssLength as unknown as number;
}

/**
 * The result includes the user's text size setting, so use it with `allowFontScaling={false}`.
 * Android's own scaling would not apply `maxFontSizeMultiplier` to the line height.
 */
export function useTextStyle(options: TextStyleOptions = {}): TextStyle {
  const { fontScale } = useWindowDimensions();
  const contextAudience = useContext(AudienceContext);
  const { variant = 'body', audience = contextAudience, isBold } = options;
  const fontStyle = fontStyles[audience][variant];
  const { size = fontStyle.size, maxScale = DEFAULT_MAX_TEXT_SCALE } = options;
  return {
    fontFamily: fontFamiliesByWeight[audience][isBold ? 'bold' : fontStyle.weight],
    fontSize: scaleLength(size, fontScale, maxScale),
    lineHeight: scaleLength(Math.round(size * LINE_HEIGHT_RATIO), fontScale, maxScale),
  };
}
