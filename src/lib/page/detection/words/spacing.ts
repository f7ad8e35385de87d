import type { Segment } from '../lines/segment';
import { getQuantile, getSimilarity, getSum } from '../../statistics';
import { type Gap, measureGaps } from './measureGaps';

/** Typical gap widths, as multiples of the ascent. */
export interface Spacing {
  letterGap: number;
  wordGap: number;
}

export interface MeasuredLine extends Spacing {
  line: Segment;
  gaps: Gap[];
}

/** Keeps one very wide space from forming a cluster of its own. */
const MAX_CLUSTERED_WIDTH = 0.6;
const MIN_STYLE_SIMILARITY = 0.75;

/** Splits the gaps into a narrow and a wide cluster by Otsu's method. */
function estimateSpacing(gaps: Gap[]): Spacing {
  const widths = gaps
    .filter(({ width }) => width > 0)
    .map(({ width }) => Math.min(width, MAX_CLUSTERED_WIDTH))
    .sort((first, second) => first - second);
  const total = getSum(widths);
  let spacing = { letterGap: widths[0] ?? 0, wordGap: widths[0] ?? 0 };
  let maxVariance = 0;
  for (let count = 1, sum = 0; count < widths.length; count++) {
    sum += widths[count - 1];
    const letterGap = sum / count;
    const wordGap = (total - sum) / (widths.length - count);
    const variance = count * (widths.length - count) * (wordGap - letterGap) ** 2;
    if (variance > maxVariance) {
      maxVariance = variance;
      spacing = { letterGap, wordGap };
    }
  }
  return spacing;
}

export function measureLine(line: Segment): MeasuredLine {
  const gaps = measureGaps(line);
  return { line, gaps, ...estimateSpacing(gaps) };
}

/**
 * Returns the spacing of the lines in the same type, since a short line says little about its own.
 */
export function getPageSpacing({ line }: MeasuredLine, pageLines: MeasuredLine[]): Spacing {
  const peers = pageLines.filter(
    ({ line: other }) =>
      other.box.width >= line.box.width / 2 &&
      getSimilarity(other.strokeWidth, line.strokeWidth) >= MIN_STYLE_SIMILARITY &&
      Math.max(
        getSimilarity(other.ascent, line.ascent),
        getSimilarity(other.xHeight, line.xHeight),
      ) >= MIN_STYLE_SIMILARITY,
  );
  const getMedian = (key: keyof Spacing): number =>
    getQuantile(
      peers.map((peer) => peer[key] * peer.line.ascent),
      0.5,
    ) / line.ascent;
  return { letterGap: getMedian('letterGap'), wordGap: getMedian('wordGap') };
}
