import advanceWidths from './advanceWidths.generated.json';

const ADVANCE_WIDTHS: Partial<Record<string, number>> = advanceWidths;
/** As wide as the widest letter, so that a character outside the table is not clipped. */
const FALLBACK_ADVANCE_WIDTH = 1;

/** Returns the width of `text` in ems of Andika, which has no kerning. */
export function measureText(text: string): number {
  return [...text].reduce(
    (width, character) => width + (ADVANCE_WIDTHS[character] ?? FALLBACK_ADVANCE_WIDTH),
    0,
  );
}

/** Returns the largest font size, up to `maxFontSize`, at which `text` fits `width` on one line. */
export function fitFontSize(text: string, width: number, maxFontSize: number): number {
  return Math.min(maxFontSize, Math.floor(width / measureText(text)));
}
