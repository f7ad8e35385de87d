import { clamp, padBox } from '../geometry';
import type { Box, Point, Size, TextLine } from '../types';
import { getBottom, getCenterX, getPointBounds, getRight, getUnion } from '../boxes';
import { type Glyph, toLayerPoint } from './lines/glyphs';
import { getBaselineY, type Segment } from './lines/segment';

/** A line with its neighbors in the same block. */
interface LineContext {
  line: Segment;
  above?: Segment;
  below?: Segment;
  blockIndex: number;
}

// Multiples of the ascent.
const DESCENT = 0.32;
const BODY_TOP = 1.15;
const BODY_BOTTOM = -0.38;
const LINE_ABOVE_LIMIT = 0.1;
const LINE_BELOW_LIMIT = 0.6;
const SIDE_BEARING = 0.05;

/** Returns the point at `elevation` ascents above the baseline, in pixels of the line's layer. */
function getLayerPoint({ layer, baseline, ascent }: Segment, x: number, elevation: number): Point {
  return toLayerPoint(layer, { x, y: getBaselineY(baseline, x) - elevation * ascent });
}

/**
 * Returns the bounds of the word's ink and of its type body, so that "was" is as tall as "high".
 * The body stops short of the adjacent lines, into which the corners of a tilted word's box reach.
 */
function getWordBounds(glyphs: Glyph[], { line, above, below }: LineContext): Box {
  const ink = padBox(getUnion(glyphs), SIDE_BEARING * line.ascent, 0);
  const getEdgeBounds = (segment: Segment, elevation: number): Box =>
    getPointBounds([ink.x, getRight(ink)].map((x) => getLayerPoint(segment, x, elevation)));
  const body = getUnion([getEdgeBounds(line, BODY_TOP), getEdgeBounds(line, BODY_BOTTOM)]);
  const overhang = getEdgeBounds(line, 0).height / 2;
  const minY = above ? getBottom(getEdgeBounds(above, LINE_ABOVE_LIMIT)) : -Infinity;
  const maxY = below ? getEdgeBounds(below, LINE_BELOW_LIMIT).y : Infinity;
  const top = clamp(minY, body.y, body.y + overhang);
  const bottom = clamp(maxY, getBottom(body) - overhang, getBottom(body));
  return getUnion([
    { ...body, y: top, height: bottom - top },
    ...glyphs.map((glyph) => glyph.component),
  ]);
}

function toPageBox(box: Box, scale: Point, pageSize: Size): Box {
  const x = clamp(Math.round(box.x * scale.x), 0, pageSize.width - 1);
  const y = clamp(Math.round(box.y * scale.y), 0, pageSize.height - 1);
  const right = clamp(Math.round(getRight(box) * scale.x), x + 1, pageSize.width);
  const bottom = clamp(Math.round(getBottom(box) * scale.y), y + 1, pageSize.height);
  return { x, y, width: right - x, height: bottom - y };
}

/** Returns the straight edge that passes under every point of `curve`, parallel to its chord. */
function fitBottomEdge(curve: Point[], centerX: number): Pick<TextLine, 'slope' | 'bottomY'> {
  const first = curve[0];
  const last = curve[curve.length - 1];
  const slope = (last.y - first.y) / (last.x - first.x);
  return { slope, bottomY: Math.max(...curve.map(({ x, y }) => y + slope * (centerX - x))) };
}

/** Converts a line and the glyphs of its words to page pixels. */
export function createTextLine(
  context: LineContext,
  wordGlyphs: Glyph[][],
  workingSize: Size,
  pageSize: Size,
): TextLine {
  const { line, blockIndex } = context;
  const scale = {
    x: (line.layer.scale * pageSize.width) / workingSize.width,
    y: (line.layer.scale * pageSize.height) / workingSize.height,
  };
  const words = wordGlyphs.map((glyphs) => ({
    box: toPageBox(getWordBounds(glyphs, context), scale, pageSize),
  }));
  const box = getUnion(words.map((word) => word.box));
  const descenderLine = line.baseline
    .map(({ x }) => getLayerPoint(line, x, -DESCENT))
    .map(({ x, y }) => ({ x: x * scale.x, y: y * scale.y }));
  const textHeight = ((1 + DESCENT) * line.ascent * pageSize.height) / workingSize.height;
  return { box, words, textHeight, blockIndex, ...fitBottomEdge(descenderLine, getCenterX(box)) };
}
