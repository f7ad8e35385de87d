import { getBottom, getCenterX } from '../boxes';
import { getLevel } from '../ink/inkLayer';
import { type Glyph, toLayerPoint } from '../lines/glyphs';
import { getBaselineY, type Segment } from '../lines/segment';
import { getQuantile, getSimilarity, getSum } from '../statistics';
import { type Gap, measureGaps } from './measureGaps';

/** Typical gap widths, as multiples of the ascent. */
interface Spacing {
  letterGap: number;
  wordGap: number;
}

export interface MeasuredLine extends Spacing {
  line: Segment;
  gaps: Gap[];
}

export interface DescribedGap {
  gap: Gap;
  features: number[];
}

/** A narrower gap is never a word space, and is not worth classifying. */
const MIN_SPACE_WIDTH = 0.12;
const MIN_SPACE_TO_WORD_GAP = 0.35;
/** Keeps one very wide space from forming a cluster of its own. */
const MAX_CLUSTERED_WIDTH = 0.8;
const MAX_RELATIVE_WIDTH = 1.5;
const MIN_STYLE_SIMILARITY = 0.75;
const SAMPLE_HEIGHTS = [0.1, 0.3, 0.5, 0.7, 0.9];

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

/** Returns the spacing of the lines in the same type, since a short line says little about its own. */
function getPageSpacing({ line }: MeasuredLine, pageLines: MeasuredLine[]): Spacing {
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

/** Returns the darkest level in the middle of the gap, from 0 (paper) to 1 (ink): a faint hairline. */
function getResidualInk(
  { right, boxWidth }: Gap,
  { layer, baseline, ascent, xHeight, contrast }: Segment,
): number {
  const x = right.x - (boxWidth * ascent) / 2;
  const baselineY = getBaselineY(baseline, x);
  const levels = SAMPLE_HEIGHTS.map((height) =>
    getLevel(layer, toLayerPoint(layer, { x, y: baselineY - height * xHeight })),
  );
  return Math.min(1, (right.component.paperLevel - Math.min(...levels)) / contrast);
}

/** Returns about 0 for a typical letter gap and 1 for a typical word gap. */
function getRelativeWidth({ width }: Gap, { letterGap, wordGap }: Spacing): number {
  return Math.min(
    MAX_RELATIVE_WIDTH,
    (width - letterGap) / Math.max(MIN_SPACE_WIDTH, wordGap - letterGap),
  );
}

function getShapeFeatures(glyph: Glyph, { baseline, ascent }: Segment): number[] {
  const baselineY = getBaselineY(baseline, getCenterX(glyph));
  return [
    Math.log(glyph.width / ascent),
    (baselineY - glyph.y) / ascent,
    (baselineY - getBottom(glyph)) / ascent,
  ];
}

/** Returns the width of the next gap in `direction`, skipping that between an i and its dot. */
function getAdjacentWidth(gaps: Gap[], index: number, direction: 1 | -1): number {
  do index += direction;
  while (gaps[index]?.width <= 0);
  return gaps[index]?.width ?? 1;
}

/** Returns the space network's input for each gap of a line that could be a word space. */
export function describeGaps(
  measuredLine: MeasuredLine,
  pageLines: MeasuredLine[],
): DescribedGap[] {
  const { line, gaps, letterGap, wordGap } = measuredLine;
  const pageSpacing = getPageSpacing(measuredLine, pageLines);
  const lineFeatures = [
    letterGap,
    wordGap,
    pageSpacing.letterGap,
    pageSpacing.wordGap,
    line.xHeight / line.ascent,
    line.strokeWidth / line.ascent,
    Math.log(line.ascent / line.layer.scale),
    Math.log(line.box.width / line.ascent),
    Math.log(line.box.width / line.ascent / line.letters.length),
  ];
  const minWidth = Math.max(
    MIN_SPACE_WIDTH,
    MIN_SPACE_TO_WORD_GAP * Math.min(wordGap, pageSpacing.wordGap),
  );
  return gaps.flatMap((gap, index) => {
    if (Math.max(gap.width, Math.min(gap.coreWidth, gap.clearance)) < minWidth) return [];
    const features = lineFeatures.concat(
      gap.boxWidth,
      gap.coreWidth,
      gap.clearance,
      gap.width,
      getRelativeWidth(gap, measuredLine),
      getRelativeWidth(gap, pageSpacing),
      getAdjacentWidth(gaps, index, -1),
      getAdjacentWidth(gaps, index, 1),
      getResidualInk(gap, line),
      getShapeFeatures(gap.left, line),
      getShapeFeatures(gap.right, line),
    );
    return { gap, features };
  });
}
