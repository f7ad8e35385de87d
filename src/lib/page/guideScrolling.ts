import { getBottom, getCenter, getCenterX, getOverlapX } from './boxes';
import { getQuantile } from './statistics';
import { clamp } from './geometry';
import { findGuideLine, type LineGuide } from './lineGuide';
import { getBlockLines, getLineBounds } from './textLines';
import type { PageLayout, TextLine } from './types';
import { revealBox } from './viewScrolling';
import {
  clampTransform,
  getFitScale,
  toScreenPoint,
  type Viewport,
  type ViewTransform,
  zoomAtPoint,
} from './viewTransform';

// Screen points.
/** The room after a line, for the pointer and the tracker card's grip. */
export const LINE_END_MARGIN = 40;
const LINE_START_MARGIN = 12;
/** Print is not enlarged beyond this text height. */
const COMFORTABLE_TEXT_HEIGHT = 34;

/** A smaller enlargement would move the page without making it easier to read. */
const MIN_ENLARGEMENT = 1.1;

/** The part of the viewport in which the current line stays, as fractions of its height. */
interface Band {
  top: number;
  bottom: number;
}

const STEP_BAND: Band = { top: 0.15, bottom: 0.6 };
/** Wider, so that a card stays where it was put unless there is no room left to drag it. */
const DROP_BAND: Band = { top: 0.02, bottom: 0.85 };

export interface ScrollContext {
  transform: ViewTransform;
  viewport: Viewport;
  layout: PageLayout;
}

function revealGuide(
  { transform, viewport, layout }: ScrollContext,
  guide: LineGuide,
  band: Band,
): ViewTransform {
  const line = findGuideLine(layout, guide);
  const box = line?.box ?? { ...guide.edge, width: 0, height: 0 };
  const height = viewport.height - viewport.bottomInset;
  const revealed = revealBox(transform, viewport, box, {
    left: LINE_START_MARGIN,
    right: LINE_END_MARGIN,
    top: band.top * height,
    bottom: (1 - band.bottom) * height,
  });
  // Scrolling stops at the page's edges, unless the card of the last line would have no room.
  const { scale } = revealed;
  const contentHeight = Math.max(
    layout.height * scale,
    getBottom(box) * scale + viewport.overscroll,
  );
  const y = clamp(
    revealed.y,
    Math.min(transform.y, height - contentHeight),
    Math.max(transform.y, 0),
  );
  // Between lines there is no start or end to show.
  return { scale, x: line ? revealed.x : transform.x, y };
}

/**
 * Returns the lines of the block of `line` and of the longest block above or below it. A heading
 * and its paragraphs then share one zoom, while facing pages do not.
 */
function getColumnLines(layout: PageLayout, line: TextLine): TextLine[] {
  const ownLines = getBlockLines(layout, line.blockIndex);
  const ownBounds = getLineBounds(ownLines);
  const alignedLines = layout.lines.filter(({ box }) => getOverlapX(box, ownBounds) > 0);
  const blockIndexes = new Set(alignedLines.map(({ blockIndex }) => blockIndex));
  const blocks = [...blockIndexes].map((blockIndex) => getBlockLines(layout, blockIndex));
  const wordCounts = blocks.map((lines) => lines.flatMap(({ words }) => words).length);
  return [...ownLines, ...blocks[wordCounts.indexOf(Math.max(...wordCounts))]];
}

/** The longest line is the measure, because a tilted column's bounds are wider than its text. */
function getColumnScale(viewport: Viewport, columnLines: TextLine[]): number {
  const lineWidth = Math.max(...columnLines.map(({ box }) => box.width));
  const textHeights = columnLines.map(({ textHeight }) => textHeight);
  return Math.min(
    (viewport.width - LINE_START_MARGIN - LINE_END_MARGIN) / lineWidth,
    Math.max(getFitScale(viewport), COMFORTABLE_TEXT_HEIGHT / getQuantile(textHeights, 0.5)),
  );
}

function zoomToColumn(
  { transform, viewport, layout }: ScrollContext,
  line: TextLine,
): ViewTransform {
  const columnLines = getColumnLines(layout, line);
  const scale = getColumnScale(viewport, columnLines);
  if (scale >= transform.scale && scale < MIN_ENLARGEMENT * transform.scale) return transform;
  const focus = toScreenPoint(transform, getCenter(line.box));
  const zoomed = zoomAtPoint(transform, viewport, focus, scale);
  const centerX = (LINE_START_MARGIN + viewport.width - LINE_END_MARGIN) / 2;
  const x = centerX - getCenterX(getLineBounds(columnLines)) * zoomed.scale;
  // The page fills the viewport's height if it can, and is centered otherwise.
  const slack = viewport.height - layout.height * zoomed.scale;
  const y = slack > 0 ? slack / 2 : clamp(zoomed.y, slack, 0);
  return clampTransform({ ...zoomed, x, y }, viewport);
}

function isSameColumn(layout: PageLayout, previousLine: TextLine, line: TextLine): boolean {
  const previousBounds = getLineBounds(getColumnLines(layout, previousLine));
  const bounds = getLineBounds(getColumnLines(layout, line));
  return bounds.width <= MIN_ENLARGEMENT * getOverlapX(previousBounds, bounds);
}

/** Fits the column of `guide` to the viewport's width, enlarging small print, and shows its line. */
export function zoomToGuide(context: ScrollContext, guide: LineGuide): ViewTransform {
  const line = findGuideLine(context.layout, guide);
  const transform = line ? zoomToColumn(context, line) : context.transform;
  return revealGuide({ ...context, transform }, guide, STEP_BAND);
}

/** Keeps the line in view after a step. The zoom changes only on entering another column. */
export function followStep(
  context: ScrollContext,
  previousGuide: LineGuide,
  guide: LineGuide,
): ViewTransform {
  const { layout } = context;
  const previousLine = findGuideLine(layout, previousGuide);
  const line = findGuideLine(layout, guide);
  return previousLine && line && !isSameColumn(layout, previousLine, line)
    ? zoomToGuide(context, guide)
    : revealGuide(context, guide, STEP_BAND);
}

/** Scrolls vertically when the tracker card is released at the top or bottom of the viewport. */
export function followDrop(context: ScrollContext, guide: LineGuide): ViewTransform {
  return { ...revealGuide(context, guide, DROP_BAND), x: context.transform.x };
}
