import { CELL_HEIGHT, type LetterCell, LINE_PADDING, type WordLayout } from './layOutWord';

/** In ems, on a side of a box that has no neighbouring letter to keep clear of. */
const LINE_END_PADDING = 0.04;

/** The bounds of adjacent letters on one line. */
export interface LetterBox {
  cells: LetterCell[];
  left: number;
  top: number;
  width: number;
  height: number;
  glyphLeft: number;
  glyphRight: number;
  /** From 0 to 1 along the word, with its lines laid end to end. */
  startProgress: number;
  endProgress: number;
}

function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

function getProgress({ width, lineWidths }: WordLayout, lineIndex: number, x: number): number {
  const lineLeft = (width - lineWidths[lineIndex]) / 2;
  return (sumValues(lineWidths.slice(0, lineIndex)) + x - lineLeft) / sumValues(lineWidths);
}

function createBox(layout: WordLayout, cells: LetterCell[]): LetterBox {
  const { lineIndex, left, glyphLeft } = cells[0];
  const { right, glyphRight } = cells[cells.length - 1];
  const lineCells = layout.cells.filter((cell) => cell.lineIndex === lineIndex);
  const endPadding = cells.length === lineCells.length ? LINE_PADDING : LINE_END_PADDING;
  const paddingLeft = cells[0] === lineCells[0] ? endPadding * layout.fontSize : 0;
  const paddingRight = cells.at(-1) === lineCells.at(-1) ? endPadding * layout.fontSize : 0;
  return {
    cells,
    glyphLeft,
    glyphRight,
    left: left - paddingLeft,
    top: lineIndex * layout.lineHeight,
    width: paddingLeft + right - left + paddingRight,
    height: CELL_HEIGHT * layout.fontSize,
    startProgress: getProgress(layout, lineIndex, left),
    endProgress: getProgress(layout, lineIndex, right),
  };
}

/** Returns one box for each run of the ascending `letterIndexes` that is unbroken on a line. */
export function getLetterBoxes(layout: WordLayout, letterIndexes: number[]): LetterBox[] {
  const runs: LetterCell[][] = [];
  letterIndexes.forEach((letterIndex, offset) => {
    const cell = layout.cells[letterIndex];
    const isContinuation =
      letterIndexes[offset - 1] === letterIndex - 1 &&
      layout.cells[letterIndex - 1].lineIndex === cell.lineIndex;
    if (isContinuation) runs[runs.length - 1].push(cell);
    else runs.push([cell]);
  });
  return runs.map((cells) => createBox(layout, cells));
}
