import type { Font } from 'fontkit';

import type { Point } from '../../src/lib/page/types';
import { getCorners, type LabeledWord } from './labeledPage';

/** `x` is the left edge (the center, when `isCentered`) and `y` is the first baseline. */
export interface TextBlock extends Point {
  lines: string[];
  font: Font;
  fontSize: number;
  /** Baseline-to-baseline distance in em. */
  lineHeight: number;
  color?: string;
  isCentered?: boolean;
  /** Lines that nearly fill this width are stretched to it. */
  justifiedWidth?: number;
  /** Added after each glyph, in em. */
  letterSpacing?: number;
  /** Factor on the font's word space. */
  wordSpacing?: number;
}

export interface TypesetText {
  svg: string;
  lines: LabeledWord[][];
}

export type TextStyle = Pick<TextBlock, 'font' | 'fontSize' | 'letterSpacing' | 'wordSpacing'>;
type TypesetWord = LabeledWord & { pathData: string };

const INK_COLOR = '#2a2420';
const MIN_JUSTIFIED_FILL = 0.75;

function measureText(text: string, { font, fontSize, letterSpacing = 0 }: TextStyle): number {
  const { advanceWidth, glyphs } = font.layout(text);
  return (advanceWidth / font.unitsPerEm + glyphs.length * letterSpacing) * fontSize;
}

function measureSpace(style: TextStyle): number {
  return measureText(' ', style) * (style.wordSpacing ?? 1);
}

/** Breaks `text` into lines no wider than `maxWidth`, leaving out any word that is wider. */
export function wrapText(text: string, maxWidth: number, style: TextStyle): string[] {
  const lines: string[][] = [];
  let lineWidth = Infinity;
  for (const word of text.split(' ')) {
    const wordWidth = measureText(word, style);
    if (wordWidth > maxWidth) continue;
    lineWidth += measureSpace(style) + wordWidth;
    if (lineWidth > maxWidth) {
      lines.push([]);
      lineWidth = wordWidth;
    }
    lines[lines.length - 1].push(word);
  }
  return lines.map((words) => words.join(' '));
}

function typesetWord(text: string, origin: Point, style: TextStyle): TypesetWord {
  const { font, fontSize, letterSpacing = 0 } = style;
  const scale = fontSize / font.unitsPerEm;
  const { glyphs, positions } = font.layout(text);
  const word: TypesetWord = { text, outline: [], pathData: '' };
  let x = origin.x;
  glyphs.forEach((glyph, index) => {
    const path = glyph.path.transform(scale, 0, 0, -scale, x, origin.y);
    const { minX, minY, width, height } = path.bbox;
    word.pathData += path.toSVG();
    if (width > 0) word.outline.push(...getCorners({ x: minX, y: minY, width, height }));
    x += positions[index].xAdvance * scale + letterSpacing * fontSize;
  });
  return word;
}

function typesetLine(line: string, y: number, block: TextBlock): TypesetWord[] {
  const texts = line.split(' ');
  const widths = texts.map((text) => measureText(text, block));
  const spaceCount = texts.length - 1;
  let spaceWidth = measureSpace(block);
  const lineWidth = widths.reduce((sum, width) => sum + width, spaceCount * spaceWidth);
  if (
    block.justifiedWidth &&
    spaceCount > 0 &&
    lineWidth > MIN_JUSTIFIED_FILL * block.justifiedWidth
  ) {
    spaceWidth += (block.justifiedWidth - lineWidth) / spaceCount;
  }
  let x = block.isCentered ? block.x - lineWidth / 2 : block.x;
  return texts.map((text, index) => {
    const word = typesetWord(text, { x, y }, block);
    x += widths[index] + spaceWidth;
    return word;
  });
}

/** Converts `block` to SVG paths and word labels. An empty string in `lines` is a blank line. */
export function typesetText(block: TextBlock): TypesetText {
  const lines = block.lines.flatMap((line, index) =>
    line ? [typesetLine(line, block.y + index * block.lineHeight * block.fontSize, block)] : [],
  );
  const paths = lines.flat().map(({ pathData }) => `<path d="${pathData}"/>`);
  return {
    svg: `<g fill="${block.color ?? INK_COLOR}">${paths.join('')}</g>`,
    lines: lines.map((words) => words.map(({ text, outline }) => ({ text, outline }))),
  };
}
