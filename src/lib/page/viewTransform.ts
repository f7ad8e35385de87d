// The only conversions between image pixels and screen points.
'worklet';

import { clamp } from './geometry';
import type { Box, Point, Size } from './types';

// Relative to the scale at which the whole page fits.
const MAX_ZOOM = 12;
const DOUBLE_TAP_ZOOM = 2.5;
const ZOOMED_IN_THRESHOLD = 1.75;

/** Maps image pixels to points of the viewport: `screen = image * scale + (x, y)`. */
export interface ViewTransform extends Point {
  scale: number;
}

/** The area that shows the page, in points. */
export interface Viewport extends Size {
  pageSize: Size;
  /** The height that a panel covers. The page can scroll out from under it. */
  bottomInset: number;
  /** How far the page can scroll past its right and bottom edges, to make room for an overlay. */
  overscroll: number;
}

/** A `ViewTransform` in terms that survive a change of viewport size. */
export interface PageZoom {
  /** 1 when the whole page fits. */
  factor: number;
  /** The point at the center of the viewport, as fractions of the page's size. */
  center: Point;
}

export const WHOLE_PAGE_ZOOM: PageZoom = { factor: 1, center: { x: 0.5, y: 0.5 } };

export function toScreenPoint({ scale, x, y }: ViewTransform, point: Point): Point {
  return { x: point.x * scale + x, y: point.y * scale + y };
}

export function toImagePoint({ scale, x, y }: ViewTransform, point: Point): Point {
  return { x: (point.x - x) / scale, y: (point.y - y) / scale };
}

export function toScreenBox(transform: ViewTransform, box: Box): Box {
  const { x, y } = toScreenPoint(transform, box);
  return { x, y, width: box.width * transform.scale, height: box.height * transform.scale };
}

/** Returns the uncovered part of `viewport`, in image pixels. */
export function getVisibleBox(transform: ViewTransform, viewport: Viewport): Box {
  return {
    ...toImagePoint(transform, { x: 0, y: 0 }),
    width: viewport.width / transform.scale,
    height: (viewport.height - viewport.bottomInset) / transform.scale,
  };
}

export function getFitScale({ width, height, pageSize }: Viewport): number {
  return Math.min(width / pageSize.width, height / pageSize.height);
}

function clampScale(scale: number, viewport: Viewport): number {
  const minScale = getFitScale({ ...viewport, width: viewport.width - viewport.overscroll });
  return clamp(scale, minScale, MAX_ZOOM * getFitScale(viewport));
}

/**
 * Keeps the page over the area that it has when it is whole and centered. A tighter limit would
 * slide the words from under the fingers during a pinch.
 */
export function clampTransform(transform: ViewTransform, viewport: Viewport): ViewTransform {
  const { pageSize, overscroll, bottomInset } = viewport;
  const scale = clampScale(transform.scale, viewport);
  const restingScale = Math.min(scale, getFitScale(viewport));
  const clampOffset = (offset: number, side: keyof Size, endInset: number): number => {
    const margin = (viewport[side] - pageSize[side] * restingScale) / 2;
    const endMargin = Math.max(margin, endInset + overscroll);
    return clamp(offset, viewport[side] - endMargin - pageSize[side] * scale, margin);
  };
  return {
    scale,
    x: clampOffset(transform.x, 'width', 0),
    y: clampOffset(transform.y, 'height', bottomInset),
  };
}

/** Sets the scale while the page stays fixed under the screen point `focus`. */
export function zoomAtPoint(
  transform: ViewTransform,
  viewport: Viewport,
  focus: Point,
  requestedScale: number,
): ViewTransform {
  const scale = clampScale(requestedScale, viewport);
  const { x, y } = toImagePoint(transform, focus);
  return clampTransform({ scale, x: focus.x - x * scale, y: focus.y - y * scale }, viewport);
}

/** Zooms in at `focus`, or out to the whole page if it is already zoomed in. */
export function toggleZoom(
  transform: ViewTransform,
  viewport: Viewport,
  focus: Point,
): ViewTransform {
  const fitScale = getFitScale(viewport);
  const isZoomedIn = transform.scale > ZOOMED_IN_THRESHOLD * fitScale;
  return zoomAtPoint(
    transform,
    viewport,
    focus,
    isZoomedIn ? fitScale : DOUBLE_TAP_ZOOM * fitScale,
  );
}

export function toPageZoom(transform: ViewTransform, viewport: Viewport): PageZoom {
  const { width, height, pageSize } = viewport;
  const { x, y } = toImagePoint(transform, { x: width / 2, y: height / 2 });
  return {
    factor: transform.scale / getFitScale(viewport),
    center: { x: x / pageSize.width, y: y / pageSize.height },
  };
}

export function toViewTransform({ factor, center }: PageZoom, viewport: Viewport): ViewTransform {
  const { width, height, pageSize } = viewport;
  const scale = clampScale(factor * getFitScale(viewport), viewport);
  const x = width / 2 - center.x * pageSize.width * scale;
  const y = height / 2 - center.y * pageSize.height * scale;
  return clampTransform({ scale, x, y }, viewport);
}
