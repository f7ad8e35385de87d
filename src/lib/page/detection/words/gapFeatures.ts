import { clamp } from '../../geometry';
import { getBottom, getCenterX, getRight } from '../../boxes';
import { getLevel } from '../ink/inkLayer';
import { type Glyph, toLayerPoint } from '../lines/glyphs';
import { getBaselineY, type Segment } from '../lines/segment';
import type { Gap } from './measureGaps';
import { getPageSpacing, type MeasuredLine, type Spacing } from './spacing';

export interface DescribedGap {
  gap: Gap;
  features: number[];
}

/** A narrower gap is never a word space, and is not worth classifying. */
const MIN_SPACE_WIDTH = 0.12;
const MIN_SPACE_TO_WORD_GAP = 0.35;
const MAX_RELATIVE_WIDTH = 1.5;
// Fractions of the x-height.
const MIN_LETTER_HEIGHT = 0.75;
const SAMPLE_HEIGHTS = [0.1, 0.3, 0.5, 0.7, 0.9];

/**
 * Returns the darkest level in the middle of the gap, from 0 (paper) to 1 (ink): a faint hairline.
 */
function getResidualInk(
  { left, right, boxWidth }: Gap,
  { layer, baseline, ascent, xHeight, contrast }: Segment,
): number {
  const x = right.x - (boxWidth * ascent) / 2;
  const baselineY = getBaselineY(baseline, x);
  const levels = SAMPLE_HEIGHTS.map((height) =>
    getLevel(layer, toLayerPoint(layer, { x, y: baselineY - height * xHeight })),
  );
  // Where highlighter ends within the gap, its color is paper too.
  const paperLevel = Math.min(left.component.paperLevel, right.component.paperLevel);
  return clamp((paperLevel - Math.min(...levels)) / contrast, 0, 1);
}

/** Returns about 0 for a typical letter gap and 1 for a typical word gap. */
function getRelativeWidth({ width }: Gap, { letterGap, wordGap }: Spacing): number {
  return Math.min(
    MAX_RELATIVE_WIDTH,
    (width - letterGap) / Math.max(MIN_SPACE_WIDTH, wordGap - letterGap),
  );
}

function getShapeFeatures(glyph: Glyph, { baseline, ascent, contrast }: Segment): number[] {
  const baselineY = getBaselineY(baseline, getCenterX(glyph));
  return [
    Math.min(1, glyph.contrast / contrast),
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

export function isMark({ height }: Glyph, { xHeight }: Segment): boolean {
  return height < MIN_LETTER_HEIGHT * xHeight;
}

/** Returns the consecutive gaps from the letter before `gaps[index]` to the letter after it. */
function getGapsBetweenLetters(gaps: Gap[], index: number, line: Segment): Gap[] {
  let first = index;
  let last = index;
  while (first > 0 && isMark(gaps[first].left, line)) first--;
  while (last < gaps.length - 1 && isMark(gaps[last].right, line)) last++;
  return gaps.slice(first, last + 1);
}

function getSpanWidth(gaps: Gap[], { ascent }: Segment): number {
  return (gaps[gaps.length - 1].right.x - getRight(gaps[0].left)) / ascent;
}

/**
 * The punctuation and specks between two letters hold at most one space, usually their widest gap.
 */
function getSpanFeatures(gap: Gap, span: Gap[], line: Segment): number[] {
  return [
    Number(span.every(({ boxWidth }) => boxWidth <= gap.boxWidth)),
    Number(isMark(span[0].left, line) || isMark(span[span.length - 1].right, line)),
    getSpanWidth(span, line),
    Math.log(span.length),
  ];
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
    const span = getGapsBetweenLetters(gaps, index, line);
    const isWide = Math.max(gap.width, Math.min(gap.coreWidth, gap.clearance)) >= minWidth;
    const isInWideSpan = gap.boxWidth > 0 && getSpanWidth(span, line) >= 2 * minWidth;
    if (!isWide && !isInWideSpan) return [];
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
      getSpanFeatures(gap, span, line),
      getShapeFeatures(gap.left, line),
      getShapeFeatures(gap.right, line),
    );
    return { gap, features };
  });
}
