import Flatbush from 'flatbush';

import type { Box, Point } from '../../types';
import { getBottom, getRight } from '../../boxes';
import { type Component, measureComponent } from '../ink/components';
import type { InkLayer } from '../ink/inkLayer';
import { createRun, groupRuns, type Run } from '../ink/runs';
import { getSimilarity } from '../../statistics';

/**
 * A layer with its transform to deskewed coordinates: pixels of the working image, rotated so that
 * the page's lines are level. `cos` and `sin` include the layer's scale.
 */
export interface DeskewedLayer extends InkLayer {
  cos: number;
  sin: number;
}

export interface InkStyle {
  strokeWidth: number;
  contrast: number;
}

/** A component in deskewed coordinates: a letter, a mark, or several letters that touch. */
export interface Glyph extends Box, InkStyle {
  component: Component;
  /** Pieces about one letter wide, left to right, so that touching letters act as separate ones. */
  slices: Box[];
}

export type SearchGlyphs = (region: Box) => Glyph[];

const SLICE_ASPECT_RATIO = 0.8;
const MIN_SLICE_WIDTH = 8;

export function deskewLayer(layer: InkLayer, skewAngle: number): DeskewedLayer {
  return {
    ...layer,
    cos: layer.scale * Math.cos(skewAngle),
    sin: layer.scale * Math.sin(skewAngle),
  };
}

function toDeskewedPoint({ cos, sin }: DeskewedLayer, { x, y }: Point): Point {
  return { x: cos * x + sin * y, y: cos * y - sin * x };
}

export function toLayerPoint({ cos, sin, scale }: DeskewedLayer, { x, y }: Point): Point {
  return { x: (cos * x - sin * y) / (scale * scale), y: (sin * x + cos * y) / (scale * scale) };
}

/** Returns the deskewed bounds of the parts of `runs` between the columns `minX` and `maxX`. */
function getDeskewedBounds(runs: Run[], minX: number, maxX: number, layer: DeskewedLayer): Box {
  const { cos, sin, scale } = layer;
  let left = Infinity;
  let right = -Infinity;
  let top = Infinity;
  let bottom = -Infinity;
  for (let index = 0; index < runs.length; index++) {
    const run = runs[index];
    if (run.end <= minX || run.start >= maxX) continue;
    const start = run.start > minX ? run.start : minX;
    const end = run.end < maxX ? run.end : maxX;
    const runLeft = cos * start + sin * run.y;
    const runRight = cos * end + sin * run.y;
    const runTop = cos * run.y - sin * (sin > 0 ? end : start);
    const runBottom = cos * run.y - sin * (sin > 0 ? start : end);
    if (runLeft < left) left = runLeft;
    if (runRight > right) right = runRight;
    if (runTop < top) top = runTop;
    if (runBottom > bottom) bottom = runBottom;
  }
  return { x: left, y: top, width: right - left, height: bottom - top + scale };
}

export function createGlyph(component: Component, layer: DeskewedLayer): Glyph {
  const { runs, contrast } = component;
  const bounds = getDeskewedBounds(runs, component.x, getRight(component), layer);
  const { x, y, width, height } = bounds;
  const sliceWidth = Math.max(SLICE_ASPECT_RATIO * height, MIN_SLICE_WIDTH * layer.scale);
  const sliceCount = Math.floor(width / sliceWidth);
  const getEdge = (index: number): number =>
    component.x + Math.round((index * component.width) / sliceCount);
  const slices =
    sliceCount < 2
      ? [bounds]
      : Array.from({ length: sliceCount }, (_, index) =>
          getDeskewedBounds(runs, getEdge(index), getEdge(index + 1), layer),
        );
  return {
    x,
    y,
    width,
    height,
    strokeWidth: component.strokeWidth * layer.scale,
    contrast,
    component,
    slices,
  };
}

/** Returns the connected parts of `glyph` whose runs have their deskewed center inside a region. */
export function clipGlyph(
  glyph: Glyph,
  layer: DeskewedLayer,
  isInside: (point: Point) => boolean,
): Glyph[] {
  const runs = glyph.component.runs
    .filter(({ y, start, end }) => isInside(toDeskewedPoint(layer, { x: (start + end) / 2, y })))
    .map(({ y, start, end }) => createRun(y, start, end));
  return groupRuns(runs).map((group) => createGlyph(measureComponent(group, layer), layer));
}

export function getSlices(glyphs: Glyph[]): Box[] {
  const slices: Box[] = [];
  glyphs.forEach((glyph) => slices.push(...glyph.slices));
  return slices;
}

/** Returns 1 for the same stroke width and contrast, and less as either differs. */
export function getInkSimilarity(first: InkStyle, second: InkStyle): number {
  return Math.min(
    getSimilarity(first.strokeWidth, second.strokeWidth),
    getSimilarity(first.contrast, second.contrast),
  );
}

export function indexGlyphs(glyphs: Glyph[]): SearchGlyphs {
  if (glyphs.length === 0) return () => [];
  const tree = new Flatbush(glyphs.length, 8);
  glyphs.forEach((glyph) => tree.add(glyph.x, glyph.y, getRight(glyph), getBottom(glyph)));
  tree.finish();
  return (region) =>
    tree
      .search(region.x, region.y, getRight(region), getBottom(region))
      .map((index) => glyphs[index]);
}
