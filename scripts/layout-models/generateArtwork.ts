// Pictures and textures as SVG: the shapes that the networks learn not to take for text.

import { createRequire } from 'node:module';

import type { Box, Point } from '../../src/lib/page/types';
import { generateColor, type Random } from './random';

interface IconSet {
  size: number;
  bodies: string[];
}

type DrawElement = (random: Random, region: Box) => string;

/** Emoji that contain letters or digits, and the many near-copies in other skin tones. */
const EXCLUDED_ICON_NAME =
  /skin-tone|button|keycap|input|arrow|sign|mark|letter|japanese|hundred|zzz|calendar|ticket|digit|circled|copyright|registered|information|eighteen|currency|banknote|closet|flag|regional|medal|slot|store|hotel|bank/;

function loadIconSet(name: string, size: number): IconSet {
  const { icons }: { icons: Record<string, { body: string }> } = createRequire(import.meta.url)(
    `@iconify-json/${name}/icons.json`,
  );
  const entries = Object.entries(icons).filter(([iconName]) => !EXCLUDED_ICON_NAME.test(iconName));
  return { size, bodies: entries.map(([, { body }]) => body.replaceAll('xlink:', '')) };
}

const ICON_SETS = [loadIconSet('noto', 128), loadIconSet('fluent-emoji-high-contrast', 32)];

function generatePoint(random: Random, { x, y, width, height }: Box): Point {
  return { x: random.getNumber(x, x + width), y: random.getNumber(y, y + height) };
}

function repeatElement(count: number, draw: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => draw(index)).join('');
}

export function drawRectangle({ x, y, width, height }: Box, attributes: string): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" ${attributes}/>`;
}

const drawIcon: DrawElement = (random, region) => {
  const iconSet = random.getItem(ICON_SETS);
  const { x, y } = generatePoint(random, region);
  const transform = `translate(${x} ${y}) rotate(${random.getNumber(-25, 25)})
    scale(${random.getMagnitude(50, 600) / iconSet.size}) translate(${-iconSet.size / 2} ${-iconSet.size / 2})`;
  return `<g color="${generateColor(random, 0, 60)}" transform="${transform}">${random.getItem(iconSet.bodies)}</g>`;
};

/** Returns path data for a curve of `stepCount` steps, each up to `stepSize` long. */
function generateCurve(random: Random, stepCount: number, stepSize: number): string {
  const generateOffset = (): string =>
    `${random.getNumber(-stepSize, stepSize)} ${random.getNumber(-stepSize, stepSize)}`;
  return repeatElement(stepCount, () => `q${generateOffset()} ${generateOffset()}`);
}

/** Pen strokes, as in a sketch. */
const drawScribbles: DrawElement = (random, region) => {
  const size = random.getMagnitude(60, 500);
  const area = {
    ...generatePoint(random, region),
    width: size,
    height: size * random.getMagnitude(0.1, 1),
  };
  const stepSize = random.getMagnitude(6, 50);
  const pathData = repeatElement(random.getMagnitude(3, 70), () => {
    const { x, y } = generatePoint(random, area);
    return `M${x - size / 2} ${y}${generateCurve(random, random.getMagnitude(1, 7), stepSize)}`;
  });
  return `<path d="${pathData}" fill="none" stroke="${generateColor(random, 0, 100)}"
    stroke-width="${random.getMagnitude(1, 6)}" stroke-linecap="round"/>`;
};

/**
 * Path data within a unit square: a blade, a dash, a dot, a window, a scale, a leaf, a tuft, a
 * wave.
 */
const MOTIFS = [
  'M0 -.5Q.15 0 0 .5',
  'M0 -.5V.5',
  'M-.4 0a.4 .4 0 1 0 .8 0a.4 .4 0 1 0-.8 0',
  'M-.3-.5H.3V.5H-.3Z',
  'M-.5-.3Q0 .8 .5-.3',
  'M0-.5Q.5 0 0 .5Q-.5 0 0-.5',
  'M-.4-.3L-.1 .5L0-.5L.1 .5L.4-.3',
  'M-.8 0q.4-.7 .8 0t.8 0',
];

/** Rows of one motif, such as grass, fences, windows and tiles, which are the most like text. */
const drawPattern: DrawElement = (random, region) => {
  const motif = random.getBoolean(0.85)
    ? random.getItem(MOTIFS)
    : `M0 0${generateCurve(random, 3, 0.6)}`;
  const { x, y } = generatePoint(random, region);
  const columnCount = Math.floor(random.getMagnitude(2, 24));
  const spacing = random.getMagnitude(0.35, 2);
  const rowSpacing = random.getMagnitude(1, 2.5);
  const irregularity = random.getMagnitude(0.02, 0.6);
  const generateJitter = (): number => random.getNumber(-irregularity, irregularity);
  const motifs = repeatElement(columnCount * Math.floor(random.getMagnitude(1, 7)), (index) => {
    const left = ((index % columnCount) - columnCount / 2 + generateJitter()) * spacing;
    const top = Math.floor(index / columnCount) * rowSpacing + generateJitter();
    return `<path d="${motif}" transform="translate(${left} ${top}) rotate(${90 * generateJitter()}) scale(${1 + generateJitter()})"/>`;
  });
  const color = generateColor(random, 0, 100);
  return `<g transform="translate(${x} ${y}) rotate(${random.getNumber(-15, 15)}) scale(${random.getMagnitude(9, 70)})"
    stroke="${color}" stroke-width="${random.getMagnitude(0.04, 0.22)}" fill="${random.getItem([color, 'none'])}">${motifs}</g>`;
};

/** Long parallel lines, as on the edges of a book's other pages. */
const drawStripes: DrawElement = (random, region) => {
  const { x, y } = generatePoint(random, region);
  const spacing = random.getMagnitude(4, 30);
  const lines = repeatElement(random.getMagnitude(1, 14), (index) => {
    const dashes = repeatElement(
      4,
      () => `${random.getMagnitude(10, 300)} ${random.getMagnitude(1, 30)} `,
    );
    return `<path d="M${(index + random.getNumber(0, 0.5)) * spacing} -400v800" stroke-dasharray="${dashes}" stroke-width="${random.getMagnitude(0.5, 3)}"/>`;
  });
  const angle = random.getItem([0, 0, 90]) + random.getNumber(-8, 8);
  return `<g transform="translate(${x} ${y}) rotate(${angle})" stroke="${generateColor(random, 5, 70)}">${lines}</g>`;
};

/** Fractal noise, which stands in for watercolor, foliage, fabric and wood grain. */
export function drawTexture(random: Random, region: Box, maxOpacity: number): string {
  const seed = random.getInteger(0, 1e6);
  const frequency = random.getMagnitude(0.008, 0.15);
  const gain = random.getMagnitude(1.5, 14);
  const level = random.getItem([0, 0, 1]);
  return `<filter id="texture${seed}" x="0" y="0" width="1" height="1" color-interpolation-filters="sRGB">
    <feTurbulence type="fractalNoise" baseFrequency="${frequency} ${frequency * random.getMagnitude(0.25, 3)}" numOctaves="2" seed="${seed}"/>
    <feColorMatrix values="${`0 0 0 0 ${level} `.repeat(3)} ${gain} 0 0 0 ${-gain * random.getNumber(0.42, 0.62)}"/>
    </filter>${drawRectangle(region, `filter="url(#texture${seed})" opacity="${maxOpacity * random.getMagnitude(0.2, 1)}"`)}`;
}

export function drawPicture(random: Random, region: Box): string {
  const drawers = [
    drawIcon,
    drawIcon,
    drawIcon,
    drawScribbles,
    drawScribbles,
    drawPattern,
    drawPattern,
    drawStripes,
  ];
  const { x, y, width, height } = region;
  return `<svg x="${x}" y="${y}" width="${width}" height="${height}" viewBox="${x} ${y} ${width} ${height}">
    ${random.getBoolean(0.4) ? drawRectangle(region, `fill="${generateColor(random, 10, 90)}"`) : ''}
    ${repeatElement(random.getMagnitude(3, 22), () => random.getItem(drawers)(random, region))}
    ${random.getBoolean(0.35) ? drawTexture(random, region, 0.8) : ''}</svg>`;
}
