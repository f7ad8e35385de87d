import { getDistance } from '../../src/lib/page/geometry';
import type { Point } from '../../src/lib/page/types';
import { extractRegion } from './imaging/extractRegion';
import { findConnectedPixels } from './imaging/findConnectedPixels';
import {
  findNearest,
  fitRegion,
  getCenteredRegion,
  getImageCenter,
  getPrincipalAngle,
  toRegionPoint,
} from './imaging/regions';
import type { GrayImage, Region } from './types';

/** An ink component, measured in stroke heights from the center of the reference stroke. */
interface Glyph {
  /**
   * `|` a bare stroke, `I` one with serifs, `'` a high mark, `.` a low mark, `?` anything else.
   * In a word, `^` joins two glyphs that lie one above the other.
   */
  shape: string;
  left: number;
  right: number;
}

const STROKE_SHAPES = [
  { shape: '|', minAspect: 3.2, minFill: 0.9 },
  { shape: 'I', minAspect: 2.8, minFill: 0.4 },
];
const STROKE_WORDS = [
  { text: 'I', shape: /^'{0,2}\|(\.'{0,2})?$/ },
  { text: "I'll", shape: /^'{0,2}[|I]'[|I]{2}$/ },
  { text: 'ill', shape: /^([|I]\^'|'\^[|I])[|I]{2}\.?$/ },
];

const WORKING_ROW_COUNT = 96;
const MAX_COLUMN_COUNT = 192;
const MAX_INK_LEVEL = 0;
const MIN_GLYPH_AREA = 4;
const MIN_STROKE_HEIGHT = 14;
const EDGE_MARGIN = 2;
const MAX_STROKE_ANGLE = 0.4;

// In stroke heights.
const MAX_CENTER_DISTANCE = 0.8;
const CAP_LINE = -0.5;
const BASELINE = 0.5;
const DESCENDER_LINE = 0.8;
const MAX_MARK_HEIGHT = 0.5;
const MIN_SPACE_WIDTH = 0.33;

function fitUprightRegion(points: Point[]): Region {
  const angle = getPrincipalAngle(points);
  return fitRegion(points, angle + (angle > 0 ? -Math.PI / 2 : Math.PI / 2));
}

function classifyStroke(points: Point[]): string {
  const { width, height, angle } = fitUprightRegion(points);
  // A stroke that leaves the crop is part of a picture or of another line.
  const isInside = points.every(({ y }) => y > EDGE_MARGIN && y < WORKING_ROW_COUNT - EDGE_MARGIN);
  if (!isInside || height < MIN_STROKE_HEIGHT || Math.abs(angle) > MAX_STROKE_ANGLE) return '?';
  const fill = points.length / (width * height);
  const stroke = STROKE_SHAPES.find(
    ({ minAspect, minFill }) => height > minAspect * width && fill > minFill,
  );
  return stroke?.shape ?? '?';
}

/** Returns no glyph for a component above or below the line of `stroke`. */
function measureGlyph(points: Point[], stroke: Region): Glyph[] {
  const offsets = points.map((point) => toRegionPoint(stroke, point));
  const [[left, right], [top, bottom]] = (['x', 'y'] as const).map((axis) => {
    const values = offsets.map((offset) => offset[axis] / stroke.height);
    return [Math.min(...values), Math.max(...values)];
  });
  if (bottom < CAP_LINE || top > DESCENDER_LINE) return [];
  const isMark = bottom - top < MAX_MARK_HEIGHT && top < BASELINE;
  const markShape = top < 0 ? "'" : '.';
  return [{ shape: isMark ? markShape : classifyStroke(points), left, right }];
}

function groupIntoWords(glyphs: Glyph[]): Glyph[] {
  const words: Glyph[] = [];
  for (const glyph of glyphs.toSorted((first, second) => first.left - second.left)) {
    const word = words.at(-1);
    if (word && glyph.left - word.right < MIN_SPACE_WIDTH) {
      const isStacked = (glyph.left + glyph.right) / 2 < word.right;
      word.shape += isStacked ? `^${glyph.shape}` : glyph.shape;
      word.right = Math.max(word.right, glyph.right);
    } else {
      words.push({ ...glyph });
    }
  }
  return words;
}

function findInkComponents(crop: GrayImage): { components: Point[][]; center: Point } {
  const scale = WORKING_ROW_COUNT / crop.height;
  const width = Math.min(MAX_COLUMN_COUNT, Math.ceil(crop.width * scale));
  const size = { width, height: WORKING_ROW_COUNT };
  const image = extractRegion(crop, getCenteredRegion(crop, width / scale, crop.height), size);
  const components = findConnectedPixels(image, (level) => level < MAX_INK_LEVEL);
  return {
    components: components.filter((points) => points.length >= MIN_GLYPH_AREA),
    center: getImageCenter(size),
  };
}

/**
 * Returns "I", "I'll" or "ill" if the word nearest the center has that shape. They are only
 * upright strokes, which the detector misses and the recognizer reads as Chinese characters.
 */
export function readStrokeWord(crop: GrayImage): string | undefined {
  const { components, center } = findInkComponents(crop);
  const strokes = components
    .filter((points) => classifyStroke(points) !== '?')
    .map(fitUprightRegion);
  const stroke = findNearest(strokes, (region) => getDistance(region.center, center));
  if (!stroke || getDistance(stroke.center, center) > MAX_CENTER_DISTANCE * stroke.height) {
    return undefined;
  }
  const centerX = toRegionPoint(stroke, center).x / stroke.height;
  const words = groupIntoWords(components.flatMap((points) => measureGlyph(points, stroke)));
  const word = findNearest(words, ({ left, right }) => Math.max(left - centerX, centerX - right));
  return word && STROKE_WORDS.find(({ shape }) => shape.test(word.shape))?.text;
}
