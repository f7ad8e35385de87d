import { getCenterX, getUnion } from './boxes';
import { getQuantile } from './statistics';
import { getEdgeY, type LineEdge } from './overlayGeometry';
import type { Box, PageLayout, TextLine } from './types';

// Multiples of a line's text height.
const EDGE_GAP = 0.08;
const DEFAULT_LINE_HEIGHT = 1.5;

/** Assumed for a page on which no line was detected. */
const DEFAULT_LINES_PER_PAGE = 24;

/** Returns the straight edge that just clears the descenders of `line`. */
export function getLineEdge({ box, bottomY, slope, textHeight }: TextLine): LineEdge {
  return { x: getCenterX(box), y: bottomY + EDGE_GAP * textHeight, slope };
}

export function getLineBounds(lines: TextLine[]): Box {
  return getUnion(lines.map(({ box }) => box));
}

export function getBlockLines({ lines }: PageLayout, blockIndex: number): TextLine[] {
  return lines.filter((line) => line.blockIndex === blockIndex);
}

/** Returns how far `line` is below `edge`; negative when it is above. */
export function getLineOffset(line: TextLine, edge: LineEdge): number {
  const { x, y } = getLineEdge(line);
  return y - getEdgeY(edge, x);
}

/** Returns the median distance from one line to the next. */
export function getTypicalLineHeight({ lines, height }: PageLayout): number {
  if (lines.length === 0) return height / DEFAULT_LINES_PER_PAGE;
  const distances = lines.slice(1).flatMap((line, previousIndex) => {
    const previousLine = lines[previousIndex];
    const distance = getLineOffset(line, getLineEdge(previousLine));
    return line.blockIndex === previousLine.blockIndex && distance > 0 ? [distance] : [];
  });
  const estimates = lines.map((line) => DEFAULT_LINE_HEIGHT * line.textHeight);
  return getQuantile(distances.length > 0 ? distances : estimates, 0.5);
}
