import type { DictionaryEntry } from '../dictionary/types';
import type { Size } from '../page/types';
import { fitLines } from './fitLines';
import { measureText } from './measureText';

// Lengths in ems. A line is a row of letter cells, above a row for their marks.
export const CELL_HEIGHT = 1.32;
export const BASELINE_OFFSET = 0.95;
const MARK_ROW_HEIGHT = 0.52;
const LINE_SPACING = 0.08;
const GRAPHEME_PADDING = 0.025;
/** Keeps the highlight and the touch target of an i or an l from being a sliver. */
const MIN_GRAPHEME_WIDTH = 0.34;
/** Narrow enough that the word still reads as one when its dividers are hidden. */
const DIVIDER_GAP = 0.08;
/** Room at each end of a line for the highlight of the whole line. */
export const LINE_PADDING = 0.15;

/** In points, from the top left corner of the word. */
export interface LetterCell {
  letter: string;
  lineIndex: number;
  left: number;
  right: number;
  glyphLeft: number;
  glyphRight: number;
}

export interface WordLayout extends Size {
  word: string;
  /** The accessible label: "re | plied". */
  label: string;
  fontSize: number;
  lineHeight: number;
  lineWidths: number[];
  cells: LetterCell[];
  dividers: { x: number; lineIndex: number }[];
}

interface LayoutOptions {
  area: Size;
  hasDividers?: boolean;
  /** In ems. */
  dividerGap?: number;
  hasMarkRow?: boolean;
}

/** In ems. */
interface MeasuredLetter {
  letter: string;
  paddingLeft: number;
  width: number;
}

function measureGrapheme(grapheme: string): MeasuredLetter[] {
  const padding = Math.max(GRAPHEME_PADDING, (MIN_GRAPHEME_WIDTH - measureText(grapheme)) / 2);
  return [...grapheme].map((letter, index) => {
    const paddingLeft = index === 0 ? padding : 0;
    const paddingRight = index === grapheme.length - 1 ? padding : 0;
    return { letter, paddingLeft, width: paddingLeft + measureText(letter) + paddingRight };
  });
}

/**
 * Positions each letter from the font's metrics, so the result needs no rendering pass and is the
 * same on every platform. `syllables` holds the graphemes of each; lines break only between them.
 */
export function layOutWord(syllables: string[][], options: LayoutOptions): WordLayout {
  const { area, hasDividers = false, dividerGap = DIVIDER_GAP, hasMarkRow = false } = options;
  const letters = syllables.map((graphemes) => graphemes.flatMap(measureGrapheme));
  const widths = letters.map((syllable) => syllable.reduce((sum, { width }) => sum + width, 0));
  const gap = hasDividers ? dividerGap : 0;
  const lineHeight = CELL_HEIGHT + (hasMarkRow ? MARK_ROW_HEIGHT : LINE_SPACING);
  const { fontSize, lines } = fitLines(widths, { gap, padding: LINE_PADDING, lineHeight }, area);
  const lineWidths = lines.map(
    (line) => fontSize * line.reduce((sum, index) => sum + gap + widths[index], -gap),
  );
  const layout: WordLayout = {
    word: syllables.flat().join(''),
    label: syllables.map((graphemes) => graphemes.join('')).join(hasDividers ? ' | ' : ''),
    fontSize,
    lineWidths,
    lineHeight: lineHeight * fontSize,
    width: Math.max(...lineWidths) + 2 * LINE_PADDING * fontSize,
    height: lines.length * lineHeight * fontSize,
    cells: [],
    dividers: [],
  };
  lines.forEach((line, lineIndex) => {
    const lineSyllables = line.map((index) => letters[index]);
    appendLine(layout, lineSyllables, lineIndex, gap * fontSize);
  });
  return layout;
}

function appendLine(
  layout: WordLayout,
  syllables: MeasuredLetter[][],
  lineIndex: number,
  gap: number,
): void {
  const { fontSize, cells, dividers } = layout;
  let left = (layout.width - layout.lineWidths[lineIndex]) / 2;
  for (const letters of syllables) {
    for (const { letter, paddingLeft, width } of letters) {
      const right = left + width * fontSize;
      const glyphLeft = left + paddingLeft * fontSize;
      const glyphRight = glyphLeft + measureText(letter) * fontSize;
      cells.push({ letter, lineIndex, left, right, glyphLeft, glyphRight });
      left = right;
    }
    // A divider at the end of a line shows that the word continues.
    if (gap > 0 && cells.length < layout.word.length)
      dividers.push({ x: left + gap / 2, lineIndex });
    left += gap;
  }
}

export function layOutEntry(entry: DictionaryEntry, options: LayoutOptions): WordLayout {
  const syllables = entry.units.map((units) => units.map((unit) => unit.grapheme));
  return layOutWord(syllables, options);
}
