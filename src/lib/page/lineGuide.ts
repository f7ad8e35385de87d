import { getCenterX, getCenterY, getOverlapArea, getRight } from './boxes';
import { addOffset, clamp, getBoxDistance, getDistance } from './geometry';
import type { LineEdge } from './overlayGeometry';
import {
  getBlockLines,
  getLineBounds,
  getLineEdge,
  getLineOffset,
  getTypicalLineHeight,
} from './textLines';
import type { Box, PageLayout, Point, TextLine } from './types';

// Multiples of a line's text height.
const POINTER_GAP = 0.25;
const SETTLE_DISTANCE = 1;

// Multiples of the typical line height.
/** A step from between lines stops at a detected line that is at most this far ahead. */
const STEP_REACH = 1.5;
const ASSUMED_PAGE_MARGIN = 3;
/** The height of the middle of a line's letters above its edge. */
const POINTER_ELEVATION = 0.35;

/** A block that is further to the side, as a share of the page's width, is in another column. */
const MAX_COLUMN_DISTANCE_SHARE = 0.1;

/** The reading position that the tracker card and the pointer share, in image pixels. */
export interface LineGuide {
  /** The top edge of the tracker card. */
  edge: LineEdge;
  /** The tip of the pointer. */
  pointer: Point;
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

/** Returns the guide of the first line in `visibleBox`, or one near the top of that box. */
export function getInitialGuide(layout: PageLayout, visibleBox: Box): LineGuide {
  const { lines, width, height } = layout;
  const line =
    lines.find(({ words }) => words.some(({ box }) => getOverlapArea(box, visibleBox) > 0)) ??
    lines[0];
  if (line) return getLineGuide(line);
  const lineHeight = getTypicalLineHeight(layout);
  const y = Math.min(height, Math.max(0, visibleBox.y) + ASSUMED_PAGE_MARGIN * lineHeight);
  return {
    edge: { x: width / 2, y, slope: 0 },
    pointer: {
      x: Math.max(width / 2, width - ASSUMED_PAGE_MARGIN * lineHeight),
      y: y - POINTER_ELEVATION * lineHeight,
    },
  };
}

/** Returns the horizontal distance from `edge.x` to the text block of `line`. */
function getColumnDistance(layout: PageLayout, line: TextLine, edge: LineEdge): number {
  const block = getLineBounds(getBlockLines(layout, line.blockIndex));
  return getBoxDistance(block, { x: edge.x, y: block.y });
}

/** Of `candidates`, returns the line nearest to `edge`, favoring the column that holds `edge.x`. */
function findNearestLine(
  layout: PageLayout,
  candidates: TextLine[],
  edge: LineEdge,
): TextLine | undefined {
  const distances = candidates.map((line) => {
    const columnDistance = getColumnDistance(layout, line, edge);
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

/** Returns the nearest line of the same column within `reach` below `edge`; above it if negative. */
function findLineAhead(layout: PageLayout, edge: LineEdge, reach: number): TextLine | undefined {
  const maxColumnDistance = MAX_COLUMN_DISTANCE_SHARE * layout.width;
  const columnLines = layout.lines.filter(
    (line) => getColumnDistance(layout, line, edge) <= maxColumnDistance,
  );
  const candidates = (columnLines.length > 0 ? columnLines : layout.lines).filter((line) => {
    const reachShare = getLineOffset(line, edge) / reach;
    return reachShare > 0 && reachShare <= 1;
  });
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
  const line = currentLine
    ? layout.lines[layout.lines.indexOf(currentLine) + direction]
    : findLineAhead(layout, guide.edge, direction * STEP_REACH * lineHeight);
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
  const y = clamp(pointer.y + POINTER_ELEVATION * getTypicalLineHeight(layout), 0, layout.height);
  const edge = { x: pointer.x, y, slope: guide.edge.slope };
  const line = findSettlingLine(layout, edge, visibleBox);
  return { edge: line ? getLineEdge(line) : edge, pointer };
}
