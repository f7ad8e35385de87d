import { getCenter, getCenterX, getRight } from './detection/boxes';
import { findNearestWord, type WordMatch } from './findNearestWord';
import { constrainFrame } from './frameGeometry';
import { padBox } from './geometry';
import type { Box, PageLayout, Point, Size, TextLine, WordBox } from './types';

// Multiples of a line's text height.
const FRAME_PADDING_X = 0.2;
const FRAME_PADDING_Y = 0.12;
/** A frame this close to the end of its line holds the last word. */
const LINE_END_TOLERANCE = 1;

// Screen points.
const SNAP_DISTANCE = 24;
const DEFAULT_FRAME_SIZE = { width: 112, height: 48 };

/** A point in image pixels, with the scale at which it was on screen. */
export interface PagePoint extends Point {
  scale: number;
}

function getWordFrame(layout: PageLayout, { textHeight }: TextLine, { box }: WordBox): Box {
  const paddedBox = padBox(box, FRAME_PADDING_X * textHeight, FRAME_PADDING_Y * textHeight);
  return constrainFrame(paddedBox, layout);
}

function findFramedWord(layout: PageLayout, frame: Box): WordMatch | null {
  return findNearestWord(layout, getCenter(frame), frame.height / 2);
}

/** Returns a frame around `point`, for where no word is known. */
export function getDefaultFrame({ x, y, scale }: PagePoint, pageSize: Size): Box {
  const { width, height } = DEFAULT_FRAME_SIZE;
  const box = padBox({ x, y, width: 0, height: 0 }, width / 2 / scale, height / 2 / scale);
  return constrainFrame(box, pageSize);
}

/** Returns the frame of the word on or near `point`, or null if there is none. */
export function findWordFrame(layout: PageLayout, point: PagePoint): Box | null {
  const match = findNearestWord(layout, point, SNAP_DISTANCE / point.scale);
  return match && getWordFrame(layout, layout.lines[match.lineIndex], match.word);
}

/**
 * Returns the frame of the word one step from the word in `frame`: in reading order along
 * `direction.x`, or on the adjacent line along `direction.y`. Null if either word does not exist.
 */
export function findAdjacentFrame(layout: PageLayout, frame: Box, direction: Point): Box | null {
  const match = findFramedWord(layout, frame);
  if (!match) return null;
  const line = layout.lines[match.lineIndex];
  const neighbor = direction.x !== 0 && line.words[match.wordIndex + direction.x];
  if (neighbor) return getWordFrame(layout, line, neighbor);

  const adjacentLine = layout.lines[match.lineIndex + direction.x + direction.y];
  if (!adjacentLine) return null;
  const wrappedX = direction.x > 0 ? 0 : layout.width;
  const targetX = direction.x === 0 ? getCenterX(frame) : wrappedX;
  const distances = adjacentLine.words.map(({ box }) => Math.abs(getCenterX(box) - targetX));
  const word = adjacentLine.words[distances.indexOf(Math.min(...distances))];
  return getWordFrame(layout, adjacentLine, word);
}

/** If `frame` holds the last word of a line, returns the frame of the next line's first word. */
export function findContinuationFrame(layout: PageLayout, frame: Box): Box | null {
  const match = findFramedWord(layout, frame);
  if (!match) return null;
  const [line, nextLine] = layout.lines.slice(match.lineIndex);
  const isAtLineEnd = getRight(line.box) - getRight(frame) <= LINE_END_TOLERANCE * line.textHeight;
  return isAtLineEnd && nextLine ? getWordFrame(layout, nextLine, nextLine.words[0]) : null;
}
