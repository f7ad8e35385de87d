/** Children read Andika, which has the letter shapes they are taught; adults read Inter. */
export type Audience = 'child' | 'adult';

export const fontFamilies = {
  childRegular: 'Andika-Regular',
  childBold: 'Andika-Bold',
  adultLight: 'Inter-Light',
  adultRegular: 'Inter-Regular',
  adultBold: 'Inter-SemiBold',
} as const;

export type TextVariant =
  'display' | 'title' | 'heading' | 'button' | 'body' | 'detail' | 'caption';

export interface FontStyle {
  size: number;
  weight: 'light' | 'regular' | 'bold';
}

export const LINE_HEIGHT_RATIO = 1.35;

/** A title is already large, so it follows the user's text size setting only this far. */
export const MAX_TITLE_SCALE = 1.3;

export const fontFamiliesByWeight: Record<Audience, Record<FontStyle['weight'], string>> = {
  child: {
    light: fontFamilies.childRegular,
    regular: fontFamilies.childRegular,
    bold: fontFamilies.childBold,
  },
  adult: {
    light: fontFamilies.adultLight,
    regular: fontFamilies.adultRegular,
    bold: fontFamilies.adultBold,
  },
};

export const fontStyles: Record<Audience, Record<TextVariant, FontStyle>> = {
  child: {
    display: { size: 38, weight: 'regular' },
    title: { size: 30, weight: 'regular' },
    heading: { size: 24, weight: 'regular' },
    button: { size: 20, weight: 'bold' },
    body: { size: 18, weight: 'regular' },
    detail: { size: 16, weight: 'regular' },
    caption: { size: 14, weight: 'regular' },
  },
  adult: {
    display: { size: 46, weight: 'light' },
    title: { size: 28, weight: 'light' },
    heading: { size: 24, weight: 'light' },
    button: { size: 16, weight: 'bold' },
    body: { size: 16, weight: 'regular' },
    detail: { size: 14, weight: 'regular' },
    caption: { size: 13, weight: 'regular' },
  },
};
