import type { Size } from '../page/types';

/** The largest font size on a phone; a larger area raises it in proportion. */
const BASE_MAX_FONT_SIZE = 160;
const MAX_FONT_SIZE_PER_POINT = { width: 0.28, height: 0.42 };
/** A word is wrapped only if it would otherwise be smaller than this. */
const PREFERRED_MIN_FONT_SIZE = 64;
const MIN_FONT_SIZE = 8;
/** A word is easier to read unbroken, so one more line must enlarge it by this factor. */
const MIN_WRAP_GAIN = 1.2;

/** All in ems. */
export interface LineMetrics {
  /** Between two items on a line. */
  gap: number;
  /** At each end of a line. */
  padding: number;
  lineHeight: number;
}

export interface FittedLines {
  fontSize: number;
  /** The item indexes on each line. */
  lines: number[][];
}

function wrapItems(itemWidths: number[], gap: number, maxWidth: number): number[][] {
  const lines: number[][] = [];
  let lineWidth = Infinity;
  itemWidths.forEach((itemWidth, index) => {
    lineWidth += gap + itemWidth;
    if (lineWidth > maxWidth) {
      lines.push([]);
      lineWidth = itemWidth;
    }
    lines[lines.length - 1].push(index);
  });
  return lines;
}

/** Chooses the font size and line breaks that fit unbreakable items, measured in ems, in `area`. */
export function fitLines(itemWidths: number[], metrics: LineMetrics, area: Size): FittedLines {
  const largestFitByLineCount = new Map<number, FittedLines>();
  const maxItemWidth = Math.max(...itemWidths);
  const maxFontSize = Math.max(
    BASE_MAX_FONT_SIZE,
    Math.min(
      MAX_FONT_SIZE_PER_POINT.width * area.width,
      MAX_FONT_SIZE_PER_POINT.height * area.height,
    ),
  );
  for (let fontSize = MIN_FONT_SIZE; fontSize <= maxFontSize; fontSize++) {
    const maxWidth = area.width / fontSize - 2 * metrics.padding;
    const lines = wrapItems(itemWidths, metrics.gap, maxWidth);
    const height = lines.length * metrics.lineHeight * fontSize;
    if (fontSize > MIN_FONT_SIZE && (maxItemWidth > maxWidth || height > area.height)) break;
    largestFitByLineCount.set(lines.length, { fontSize, lines });
  }
  return [...largestFitByLineCount.values()].reduce((best, fit) =>
    best.fontSize < PREFERRED_MIN_FONT_SIZE && fit.fontSize >= best.fontSize * MIN_WRAP_GAIN
      ? fit
      : best,
  );
}
