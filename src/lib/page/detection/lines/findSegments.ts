import type { GrayImage } from '../grayImage';
import { type Component, findComponents } from '../ink/components';
import { buildPyramid } from '../ink/imagePyramid';
import { createInkLayer, type InkLayer, Polarity } from '../ink/inkLayer';
import type { Scheduler } from '../scheduler';
import { chainGlyphs } from './chainGlyphs';
import { estimateSkew } from './estimateSkew';
import { createGlyph, deskewLayer, type Glyph, indexGlyphs } from './glyphs';
import { removeUnderline } from './removeUnderline';
import type { Segment } from './segment';
import { traceSegments } from './traceSegments';

interface LayerContent {
  layer: InkLayer;
  components: Component[];
}

// In pixels of the segment's layer. Text too small for a reduced level is found on a finer one.
const MIN_ASCENT = 6;
const MIN_REDUCED_ASCENT = 9;

async function findLayerContents(image: GrayImage, scheduler: Scheduler): Promise<LayerContent[]> {
  const contents: LayerContent[] = [];
  for (const level of await buildPyramid(image, scheduler)) {
    const layers = await scheduler.map(Object.values(Polarity), (polarity) =>
      createInkLayer(level, polarity),
    );
    for (const layer of layers) {
      contents.push({ layer, components: await findComponents(layer, scheduler) });
    }
  }
  return contents;
}

async function findSkewAngle(contents: LayerContent[], scheduler: Scheduler): Promise<number> {
  const chainsByLayer: Glyph[][][] = [];
  for (const { layer, components } of contents) {
    const unrotatedLayer = deskewLayer(layer, 0);
    const glyphs = await scheduler.map(components, (component) =>
      createGlyph(component, unrotatedLayer),
    );
    chainsByLayer.push(await chainGlyphs(glyphs, indexGlyphs(glyphs), scheduler));
  }
  return estimateSkew(chainsByLayer.flat());
}

/** Returns every row of similar shapes in `image`, of any size and polarity, text or not. */
export async function findSegments(image: GrayImage, scheduler: Scheduler): Promise<Segment[]> {
  const contents = await findLayerContents(image, scheduler);
  const skewAngle = await findSkewAngle(contents, scheduler);
  const segments: Segment[] = [];
  for (const { layer, components } of contents) {
    const deskewedLayer = deskewLayer(layer, skewAngle);
    const glyphs = await scheduler.map(components, (component) =>
      removeUnderline(createGlyph(component, deskewedLayer), deskewedLayer),
    );
    segments.push(...(await traceSegments(deskewedLayer, glyphs.flat(), scheduler)));
  }
  return segments.filter(
    ({ ascent, layer: { scale } }) =>
      ascent / scale >= (scale === 1 ? MIN_ASCENT : MIN_REDUCED_ASCENT),
  );
}
