import { getCenterX, getCenterY, getOverlapArea, getRight, getUnion } from './detection/boxes';
import { getQuantile } from './detection/statistics';
import { addOffset, clamp, getBoxDistance, getDistance } from './geometry';
import { getEdgeY, type LineEdge } from './overlayGeometry';
import type { Box, PageLayout, Point, TextLine } from './types';

// Multiples of a line's text height.
const EDGE_GAP = 0.08;
const POINTER_GAP = 0.25;
const SETTLE_DISTANCE = 1;
const DEFAULT_LINE_HEIGHT = 1.5;

// Multiples of the typical line height.
/** A step from between lines stops at a detected line that is at most this far ahead. */
const STEP_REACH = 1.5;
const FIRST_LINE_OFFSET = 3;

/** Assumed for a page on which no line was detected. */
const DEFAULT_LINES_PER_PAGE = 24;

/** The reading position that the tracker card and the pointer share, in image pixels. */
export interface LineGuide {
  /** The top edge of the tracker card. */
  edge: LineEdge;
  /** The tip of the pointer. */
  pointer: Point;
}

function getLineEdge({ box, bottomY, slope, textHeight }: TextLine): LineEdge {
  return { x: getCenterX(box), y: bottomY + EDGE_GAP * textHeight, slope };
}

export function getLineGuide(line: TextLine): LineGuide {
  const edge = getLineEdge(line);
  const { box } = line.words[line.words.length - 1];
  const x = getRight(box) + POINTER_GAP * line.textHeight;
  // The last word gives the height, because the end of a curled line leaves its straight edge.
  const y = getCenterY(box) + line.slope * (x - getCenterX(box));
  return { edge, pointer: { x, y } };
}

/** Returns the detected line that `guide` is on; undefined if it is between lines. */
export function findGuideLine({ lines }: PageLayout, { edge }: LineGuide): TextLine | undefined {
  return lines.find((line) => getDistance(getLineEdge(line), edge) === 0);
}

/** Returns the point at which reading the line of `guide` begins. */
export function getLineStart(layout: PageLayout, guide: LineGuide): Point {
  const box = findGuideLine(layout, guide)?.words[0].box;
  return box ? { x: box.x, y: getCenterY(box) } : { x: 0, y: guide.pointer.y };
}

export function getLineBounds(lines: TextLine[]): Box {
  return getUnion(lines.map(({ box }) => box));
}

export function getBlockLines({ lines }: PageLayout, blockIndex: number): TextLine[] {
  return lines.filter((line) => line.blockIndex === blockIndex);
}

/** Returns the median distance from one line to the next. */
export function getTypicalLineHeight({ lines, height }: PageLayout): number {
  if (lines.length === 0) return height / DEFAULT_LINES_PER_PAGE;
  const distances = lines.slice(1).flatMap((line, previousIndex) => {
    const previousLine = lines[previousIndex];
    const distance = line.bottomY - getEdgeY(getLineEdge(previousLine), getCenterX(line.box));
    return line.blockIndex === previousLine.blockIndex && distance > 0 ? [distance] : [];
  });
  const estimates = lines.map((line) => DEFAULT_LINE_HEIGHT * line.textHeight);
  return getQuantile(distances.length > 0 ? distances : estimates, 0.5);
}

/** Returns the guide of the first line in `visibleBox`, or one near the top of that box. */
export function getInitialGuide(layout: PageLayout, visibleBox: Box): LineGuide {
  const { lines, width, height } = layout;
  const line =
    lines.find(({ words }) => words.some(({ box }) => getOverlapArea(box, visibleBox) > 0)) ??
    lines[0];
  if (line) return getLineGuide(line);
  const lineHeight = getTypicalLineHeight(layout);
  const y = Math.min(height, Math.max(0, visibleBox.y) + FIRST_LINE_OFFSET * lineHeight);
  return {
    edge: { x: width / 2, y, slope: 0 },
    pointer: {
      x: Math.max(width / 2, width - FIRST_LINE_OFFSET * lineHeight),
      y: y - lineHeight / 2,
    },
  };
}

/** Returns how far `line` is below `edge`; negative when it is above. */
function getLineOffset(line: TextLine, edge: LineEdge): number {
  return line.bottomY - getEdgeY(edge, getCenterX(line.box));
}

/** Of `candidates`, returns the line nearest to `edge`, favoring the column that holds `edge.x`. */
function findNearestLine(
  layout: PageLayout,
  candidates: TextLine[],
  edge: LineEdge,
): TextLine | undefined {
  const distances = candidates.map((line) => {
    const block = getLineBounds(getBlockLines(layout, line.blockIndex));
    const columnDistance = getBoxDistance(block, { x: edge.x, y: block.y });
    // The cap keeps a short heading from losing to the paragraph under it.
    return Math.abs(getLineOffset(line, edge)) + Math.min(columnDistance, line.textHeight);
  });
  return candidates[distances.indexOf(Math.min(...distances))];
}

function findSettlingLine(
  layout: PageLayout,
  edge: LineEdge,
  visibleBox: Box,
): TextLine | undefined {
  const candidates = layout.lines.filter(
    (line) =>
      Math.abs(getLineOffset(line, edge)) <= SETTLE_DISTANCE * line.textHeight &&
      getOverlapArea(line.box, visibleBox) > 0,
  );
  return findNearestLine(layout, candidates, edge);
}

function shiftGuide({ edge, pointer }: LineGuide, distance: number): LineGuide {
  const offset = { x: 0, y: distance };
  return { edge: addOffset(edge, offset), pointer: addOffset(pointer, offset) };
}

/**
 * Moves one printed line down (1) or up (-1) in reading order, or one typical line height where no
 * line was detected. Returns null at the edge of the page.
 */
export function stepGuide(
  layout: PageLayout,
  guide: LineGuide,
  direction: number,
): LineGuide | null {
  const lineHeight = getTypicalLineHeight(layout);
  const currentLine = findGuideLine(layout, guide);
  const linesInReach = layout.lines.filter((line) => {
    const distance = direction * getLineOffset(line, guide.edge);
    return distance > 0 && distance <= STEP_REACH * lineHeight;
  });
  const line = currentLine
    ? layout.lines[layout.lines.indexOf(currentLine) + direction]
    : findNearestLine(layout, linesInReach, guide.edge);
  if (line) return getLineGuide(line);

  const shiftedGuide = shiftGuide(guide, direction * lineHeight);
  const isOnPage =
    direction > 0 ? shiftedGuide.edge.y <= layout.height : shiftedGuide.edge.y >= lineHeight / 2;
  return isOnPage ? shiftedGuide : null;
}

/** Returns the guide after the tracker card is released with its top at `edge`. */
export function dropTracker(
  layout: PageLayout,
  guide: LineGuide,
  edge: LineEdge,
  visibleBox: Box,
): LineGuide {
  const line = findSettlingLine(layout, edge, visibleBox);
  return line ? getLineGuide(line) : shiftGuide(guide, edge.y - guide.edge.y);
}

/** Returns the guide after the pointer is released. It stays there, and the line follows it. */
export function dropPointer(
  layout: PageLayout,
  guide: LineGuide,
  pointer: Point,
  visibleBox: Box,
): LineGuide {
  const halfTextHeight = getTypicalLineHeight(layout) / DEFAULT_LINE_HEIGHT / 2;
  const y = clamp(pointer.y + halfTextHeight, 0, layout.height);
  const edge = { x: pointer.x, y, slope: guide.edge.slope };
  const line = findSettlingLine(layout, edge, visibleBox);
  return { edge: line ? getLineEdge(line) : edge, pointer };
}
