import type { Mark } from '../phonics/cues/types';
import type { LetterBox } from './letterBoxes';

// Lengths in ems; offsets are measured down from the bottom of the letter cells.
const SOUND_MARK_OFFSET = 0.17;
const SOUND_MARK_THICKNESS = 0.13;
const BAR_INSET = 0.14;
const ARC_THICKNESS = 0.065;
const ARC_DEPTH = 0.29;
const CURVE_OFFSET = 0.09;
const CURVE_THICKNESS = 0.04;
const CURVE_DEPTH = 0.22;
const CURVE_INSET = 0.04;

/** An SVG path to be stroked with round caps. */
export interface MarkPath {
  d: string;
  strokeWidth: number;
}

/** Returns the point below the middle of `box` on which a sound's mark is centered. */
export function getMarkCenter(box: LetterBox, fontSize: number): { x: number; y: number } {
  return {
    x: (box.glyphLeft + box.glyphRight) / 2,
    y: box.top + box.height + SOUND_MARK_OFFSET * fontSize,
  };
}

function traceHalfEllipse(left: number, right: number, y: number, maxDepth: number): string {
  const radius = (right - left) / 2;
  return `M${left} ${y}A${radius} ${Math.min(radius, maxDepth)} 0 0 0 ${right} ${y}`;
}

function traceArc([vowelBox, finalBox]: LetterBox[], fontSize: number): MarkPath {
  const { x, y } = getMarkCenter(vowelBox, fontSize);
  return {
    d: traceHalfEllipse(x, getMarkCenter(finalBox, fontSize).x, y, ARC_DEPTH * fontSize),
    strokeWidth: ARC_THICKNESS * fontSize,
  };
}

function traceCurve(box: LetterBox, fontSize: number): MarkPath {
  const inset = CURVE_INSET * fontSize;
  const y = box.top + box.height + CURVE_OFFSET * fontSize;
  return {
    d: traceHalfEllipse(box.glyphLeft + inset, box.glyphRight - inset, y, CURVE_DEPTH * fontSize),
    strokeWidth: CURVE_THICKNESS * fontSize,
  };
}

function traceLine(box: LetterBox, fontSize: number, length: number): MarkPath {
  const { x, y } = getMarkCenter(box, fontSize);
  // A dot is the caps alone, which not every renderer draws on a path of length 0.
  const visibleLength = Math.max(length, 0.1);
  return {
    d: `M${x - visibleLength / 2} ${y}h${visibleLength}`,
    strokeWidth: SOUND_MARK_THICKNESS * fontSize,
  };
}

/** Returns the paths that draw `mark` beneath the `boxes` of one part. */
export function traceMark(mark: Mark, boxes: LetterBox[], fontSize: number): MarkPath[] {
  switch (mark) {
    case 'dot':
      return boxes.map((box) => traceLine(box, fontSize, 0));
    case 'bar':
      return boxes.map((box) =>
        traceLine(box, fontSize, box.glyphRight - box.glyphLeft - 2 * BAR_INSET * fontSize),
      );
    case 'arc':
      return [traceArc(boxes, fontSize)];
    case 'curve':
      return boxes.map((box) => traceCurve(box, fontSize));
  }
}
