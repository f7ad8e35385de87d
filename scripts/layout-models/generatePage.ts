import { getCenter } from '../../src/lib/page/boxes';
import { WORKING_JPEG_QUALITY } from '../../src/lib/page/detection/detectPageLayout';
import type { Box } from '../../src/lib/page/types';
import { type LabeledWord, openImage, transformLabels } from '../page-renderer/labeledPage';
import { renderPage } from '../page-renderer/renderPage';
import { type PhotoConditions, simulatePhoto } from '../page-renderer/simulatePhoto';
import { type TextBlock, type TextStyle, typesetText } from '../page-renderer/typesetText';
import { drawPicture, drawRectangle, drawTexture } from './generateArtwork';
import { generateTextBlock, generateTextStyle } from './generateText';
import { createRandom, generateColor, type Random } from './random';

/** About half of a working image, with labels in its own pixels. */
export interface TrainingPage {
  jpeg: Uint8Array;
  lines: { words: LabeledWord[]; isLightInk: boolean }[];
}

interface Panel {
  artwork: string;
  text?: TextBlock & { isLightInk: boolean };
}

const PAGE_BOX = { x: 0, y: 0, width: 1100, height: 900 };

const IDENTITY_KERNEL = [0, 0, 0, 0, 1, 0, 0, 0, 0];
const CAMERA_KERNELS = [
  [-1, -1, -1, -1, 14, -1, -1, -1, -1],
  [0, -1, 0, -1, 6, -1, 0, -1, 0],
  [0, 0, 0, 2, 1, 2, 0, 0, 0],
  [0, 2, 0, 0, 1, 0, 0, 2, 0],
];

function splitRegion(random: Random, region: Box, depth: number): Box[] {
  if (depth === 0) return [region];
  const [position, extent] = random.getBoolean(0.4)
    ? (['x', 'width'] as const)
    : (['y', 'height'] as const);
  const firstExtent = Math.round(region[extent] * random.getNumber(0.35, 0.65));
  return [
    { ...region, [extent]: firstExtent },
    {
      ...region,
      [position]: region[position] + firstExtent,
      [extent]: region[extent] - firstExtent,
    },
  ].flatMap((part) => splitRegion(random, part, random.getBoolean(0.7) ? depth - 1 : 0));
}

function drawHighlights(
  random: Random,
  region: Box,
  { lines, y, fontSize, lineHeight }: TextBlock,
): string {
  const fill = `fill="hsl(${random.getInteger(0, 359)},100%,${random.getInteger(70, 85)}%)"`;
  const highlights = lines.map((_, index) => ({
    x: region.x + random.getNumber(0, region.width / 2),
    y: y + (index * lineHeight - random.getNumber(0.6, 0.9)) * fontSize,
    width: random.getNumber(0.1, 0.5) * region.width,
    height: random.getNumber(0.8, 1.2) * fontSize,
  }));
  return highlights.map((box) => (random.getBoolean(0.4) ? drawRectangle(box, fill) : '')).join('');
}

/** The print on the back of the page, which shows through thin paper. */
function drawShowThrough(random: Random, region: Box, style: TextStyle): string {
  const { svg } = typesetText(generateTextBlock(random, region, style));
  const transform = `translate(${2 * getCenter(region).x}) scale(-1 1)`;
  return `<g transform="${transform}" opacity="${random.getNumber(0.05, 0.2)}" style="filter:blur(1px)">${svg}</g>`;
}

function generatePanel(random: Random, region: Box, bodyStyle: TextStyle): Panel {
  if (random.getBoolean(0.42)) return { artwork: drawPicture(random, region) };
  const margin = random.getMagnitude(18, 50);
  const textRegion = {
    x: region.x + margin,
    y: region.y + margin / 2,
    width: region.width - 2 * margin,
    height: region.height - margin,
  };
  const block = generateTextBlock(
    random,
    textRegion,
    random.getBoolean(0.6) ? bodyStyle : generateTextStyle(random),
  );
  const isLightInk = random.getBoolean(0.17);
  const background = isLightInk ? generateColor(random, 3, 42) : generateColor(random, 50, 92);
  const artwork = [
    isLightInk || random.getBoolean(0.25) ? drawRectangle(region, `fill="${background}"`) : '',
    random.getBoolean(0.15)
      ? `<g opacity="${random.getNumber(0.1, 0.3)}">${drawPicture(random, region)}</g>`
      : '',
    random.getBoolean(0.15) ? drawShowThrough(random, region, bodyStyle) : '',
    random.getBoolean(0.12) ? drawTexture(random, region, 0.25) : '',
    !isLightInk && random.getBoolean(0.12) ? drawHighlights(random, textRegion, block) : '',
  ].join('');
  const color = isLightInk
    ? generateColor(random, 80, 100)
    : generateColor(random, 0, random.getItem([15, 15, 32]));
  return { artwork, text: { ...block, color, isLightInk } };
}

function generateConditions(random: Random, { fontSize }: TextStyle): PhotoConditions {
  return {
    tiltDegrees: random.getNumber(-1, 1) * random.getItem([3, 8, 16]),
    keystone: random.getNumber(-0.03, 0.1),
    curl: random.getNumber(-1, 1) * random.getItem([0, 0.01, 0.03]),
    scale: random.getBoolean(0.7) ? 1 : random.getNumber(0.5, 1),
    blurSigma: random.getMagnitude(0.5, Math.min(3, fontSize / 14)),
    exposure: random.getBoolean(0.7) ? random.getNumber(0.75, 1.05) : random.getNumber(0.3, 0.75),
    shadowDepth: random.getNumber(0, 0.6),
    shadowSoftness: random.getMagnitude(0.01, 0.4),
    noiseSigma: random.getMagnitude(0.7, 6),
  };
}

/** Returns a 3×3 convolution: none, a phone's sharpening, or camera shake in one direction. */
function generateKernel(random: Random): number[] {
  return random.getBoolean(0.55) ? IDENTITY_KERNEL : random.getItem(CAMERA_KERNELS);
}

/**
 * Renders and photographs a random arrangement of text and pictures. Equal seeds give equal pages.
 */
export async function generatePage(seed: number): Promise<TrainingPage> {
  const random = createRandom(seed);
  const bodyStyle = generateTextStyle(random);
  const panels = splitRegion(random, PAGE_BOX, 2).map((region) =>
    generatePanel(random, region, bodyStyle),
  );
  const blocks = panels.flatMap((panel) => panel.text ?? []);
  const artwork = panels.map((panel) => panel.artwork).join('');
  const page = await renderPage({
    ...PAGE_BOX,
    paperColor: generateColor(random, 82, 100),
    artwork,
    blocks,
  });
  const conditions = generateConditions(random, bodyStyle);
  const photo = await simulatePhoto(page, conditions);

  // The app enlarges a small photo. Doing so unevenly makes each font stand for wider and narrower ones.
  const scaleY = 1 / (conditions.scale ?? 1);
  const scaleX = scaleY * random.getMagnitude(0.82, 1.15);
  const jpeg = await openImage(photo)
    .resize(Math.round(photo.width * scaleX), Math.round(photo.height * scaleY), { fit: 'fill' })
    .convolve({ width: 3, height: 3, kernel: generateKernel(random) })
    .jpeg({ quality: 100 * WORKING_JPEG_QUALITY })
    .toBuffer();
  const polarities = blocks.flatMap(({ lines, isLightInk }) =>
    lines.filter(Boolean).map(() => isLightInk),
  );
  const lines = transformLabels(photo, ({ x, y }) => ({ x: x * scaleX, y: y * scaleY }));
  return { jpeg, lines: lines.map((words, index) => ({ words, isLightInk: polarities[index] })) };
}
