import { shallow } from 'zustand/vanilla/shallow';

import { getCenter, getCenterX, getRight } from './boxes';
import { fitLine } from './statistics';
import { findNearestWord, type WordMatch } from './findNearestWord';
import { constrainFrame } from './frameGeometry';
import { clamp, padBox } from './geometry';
import { getTypicalLineHeight } from './textLines';
import type { Box, PageLayout, Point, Size, TextLine, WordBox } from './types';

// Multiples of a line's text height.
const FRAME_PADDING_X = 0.2;
const FRAME_PADDING_Y = 0.12;
const MIN_LEVEL_HEIGHT = 1.3;
/** A frame this close to the end of its line holds the last word. */
const LINE_END_TOLERANCE = 1;

// Screen points.
const SNAP_DISTANCE = 24;
const DEFAULT_FRAME_HEIGHT = { min: 24, max: 44 };

const DEFAULT_FRAME_ASPECT_RATIO = 2.5;
/** A word that is closer to level than this is shown as it is. */
const MIN_CORRECTED_SLOPE = 0.06;

/** A point in image pixels, with the scale at which it was on screen. */
export interface PagePoint extends Point {
  scale: number;
}

function getWordFrame(layout: PageLayout, { textHeight }: TextLine, { box }: WordBox): Box {
  const paddedBox = padBox(box, FRAME_PADDING_X * textHeight, FRAME_PADDING_Y * textHeight);
  return constrainFrame(paddedBox, layout);
}

/** Measured between the word's neighbors, because the slope changes along a curled line. */
function getWordSlope({ words, slope, textHeight }: TextLine, wordIndex: number): number {
  const centers = words
    .slice(Math.max(0, wordIndex - 1), wordIndex + 2)
    .map(({ box }) => getCenter(box));
  return fitLine(centers, slope, textHeight ** 2).slope;
}

function findFramedWord(layout: PageLayout, frame: Box): WordMatch | null {
  return findNearestWord(layout, getCenter(frame), frame.height / 2);
}

/** Returns a frame about one line tall around `point`, for where no word is known. */
export function getDefaultFrame(layout: PageLayout, { x, y, scale }: PagePoint): Box {
  const { min, max } = DEFAULT_FRAME_HEIGHT;
  const height = clamp(
    layout.lines.length > 0 ? getTypicalLineHeight(layout) : Infinity,
    min / scale,
    max / scale,
  );
  const width = DEFAULT_FRAME_ASPECT_RATIO * height;
  return constrainFrame({ x: x - width / 2, y: y - height / 2, width, height }, layout);
}

/**
 * Returns the tilt of the word that `frame` is snapped to, in radians, and the size of the word
 * once it is turned level. A frame set by hand keeps its size and has no tilt.
 */
export function getLevelRegion(layout: PageLayout, frame: Box): Size & { angle: number } {
  const match = findFramedWord(layout, frame);
  if (!match) return { ...frame, angle: 0 };
  const line = layout.lines[match.lineIndex];
  const isSnapped = shallow(getWordFrame(layout, line, match.word), frame);
  const slope = getWordSlope(line, match.wordIndex);
  if (!isSnapped || Math.abs(slope) < MIN_CORRECTED_SLOPE) return { ...frame, angle: 0 };
  const height = Math.max(
    frame.height - Math.abs(slope) * frame.width,
    MIN_LEVEL_HEIGHT * line.textHeight,
  );
  return {
    width: frame.width * Math.hypot(1, slope) - Math.abs(slope) * height,
    height,
    angle: Math.atan(slope),
  };
}

/** Returns the frame of the word on or near `point`, or null if there is none. */
export function findWordFrame(layout: PageLayout, point: PagePoint): Box | null {
  const match = findNearestWord(layout, point, SNAP_DISTANCE / point.scale);
  return match && getWordFrame(layout, layout.lines[match.lineIndex], match.word);
}

/**
 * Returns the frame of the word one step from the word in `frame`: in reading order along
 * `direction.x`, or on the adjacent line along `direction.y`. Null if `frame` holds no word.
 */
export function findAdjacentFrame(layout: PageLayout, frame: Box, direction: Point): Box | null {
  const match = findFramedWord(layout, frame);
  if (!match) return null;
  const line = layout.lines[match.lineIndex];
  const neighbor = direction.x !== 0 && line.words[match.wordIndex + direction.x];
  if (neighbor) return getWordFrame(layout, line, neighbor);

  const adjacentLine = layout.lines[match.lineIndex + direction.x + direction.y];
  if (!adjacentLine) return getWordFrame(layout, line, match.word);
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

/** If `frame` holds the first word of a line, returns the frame of the previous line's last word. */
export function findPrecedingFrame(layout: PageLayout, frame: Box): Box | null {
  const match = findFramedWord(layout, frame);
  const isAtLineStart = match?.wordIndex === 0 && match.lineIndex > 0;
  return isAtLineStart ? findAdjacentFrame(layout, frame, { x: -1, y: 0 }) : null;
}
