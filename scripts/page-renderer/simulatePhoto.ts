import { randomLcg, randomNormal } from 'd3-random';

import { CHANNEL_COUNT, type LabeledPage, openImage, transformLabels } from './labeledPage';
import { type Warp, warpPage } from './warpPage';

export interface PhotoConditions extends Warp {
  /** Factor on the width and height. */
  scale?: number;
  /** Of a Gaussian blur, in pixels before scaling. */
  blurSigma?: number;
  /** Factor on every channel. */
  exposure?: number;
  /** Fraction of the light lost in a shadow that falls diagonally across the lower right. */
  shadowDepth?: number;
  /** Width of the shadow's edge, as a fraction of the image. */
  shadowSoftness?: number;
  /** Of the sensor noise, in 8-bit levels. */
  noiseSigma?: number;
  isInverted?: boolean;
}

const NOISE_SEED = 0.5;
// A prime length keeps the repeats of the noise table from lining up between rows.
const NOISE_TABLE = Float32Array.from(
  { length: 65_521 },
  randomNormal.source(randomLcg(NOISE_SEED))(),
);

async function applyOptics(page: LabeledPage, conditions: PhotoConditions): Promise<LabeledPage> {
  const { scale = 1, blurSigma } = conditions;
  const width = Math.round(page.width * scale);
  const height = Math.round(page.height * scale);
  const image = openImage(page).resize(width, height, { fit: 'fill' });
  // sharp blurs after it resizes, and rejects a sigma under 0.3.
  if (blurSigma) image.blur({ sigma: Math.max(0.3, blurSigma * scale), minAmplitude: 0.02 });
  const lines = transformLabels(page, ({ x, y }) => ({ x: x * scale, y: y * scale }));
  return { width, height, pixels: await image.raw().toBuffer(), lines };
}

function applyLighting(page: LabeledPage, conditions: PhotoConditions): LabeledPage {
  const { exposure = 1, shadowDepth = 0, shadowSoftness = 0.15, noiseSigma = 0 } = conditions;
  const pixels = new Uint8ClampedArray(page.pixels.length);
  for (let y = 0, index = 0; y < page.height; y++) {
    for (let x = 0; x < page.width; x++) {
      const edgeDistance = (0.6 * x) / page.width + (0.4 * y) / page.height - 0.55;
      const shadow = shadowDepth / (1 + Math.exp((-4 * edgeDistance) / shadowSoftness));
      const noise = noiseSigma * NOISE_TABLE[index % NOISE_TABLE.length];
      for (let channel = 0; channel < CHANNEL_COUNT; channel++, index++) {
        const level = conditions.isInverted ? 255 - page.pixels[index] : page.pixels[index];
        pixels[index] = level * exposure * (1 - shadow) + noise;
      }
    }
  }
  return { ...page, pixels: new Uint8Array(pixels.buffer) };
}

/** Returns `page` as a camera would see it under `conditions`. The result is deterministic. */
export async function simulatePhoto(
  page: LabeledPage,
  conditions: PhotoConditions,
): Promise<LabeledPage> {
  const { tiltDegrees, keystone, curl } = conditions;
  const warpedPage = tiltDegrees || keystone || curl ? warpPage(page, conditions) : page;
  return applyLighting(await applyOptics(warpedPage, conditions), conditions);
}
