// Coordinates are pixels of the stored page image, with y pointing down.

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** An axis-aligned rectangle; `x` and `y` are its top-left corner. */
export interface Box extends Point, Size {}

export interface WordBox {
  /** Bounds of the word's ink, extended to the full height of its line. */
  box: Box;
}

export interface TextLine {
  box: Box;
  /** Left to right; never empty. */
  words: WordBox[];
  /** Change in y per unit of x along the line. */
  slope: number;
  /** The y, at the horizontal centre of `box`, of the straight edge just under the line's ink. */
  bottomY: number;
  /** Ascender-to-descender height, which unlike `box.height` does not grow with `slope`. */
  textHeight: number;
  /** Lines of one text block (a column, or a paragraph set apart) share an index. */
  blockIndex: number;
}

export interface PageLayout extends Size {
  /** In reading order. */
  lines: TextLine[];
}
