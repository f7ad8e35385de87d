import { mkdir } from 'node:fs/promises';
import { dirname } from 'node:path';

import sharp, { type Sharp } from 'sharp';

import { palettes } from '../../src/design/colors';

const LOGO_PATH = 'assets/logo.svg';
const HIDDEN_BACKGROUND_CSS = '#background { display: none }';
// The share of the canvas that keeps the mark inside each platform's circular safe zone.
const ANDROID_ADAPTIVE_SCALE = 0.62;
const WEB_MASKABLE_SCALE = 0.86;

function renderLogo(size: number, stylesheet?: string): Sharp {
  return sharp(LOGO_PATH, { svg: { stylesheet } }).resize(size, size);
}

/** Renders the logo without its rounded tile, centred on a canvas of `background`. */
async function renderMark(size: number, scale: number, background: string): Promise<Sharp> {
  const input = await renderLogo(Math.round(size * scale), HIDDEN_BACKGROUND_CSS).toBuffer();
  const canvas = sharp({ create: { width: size, height: size, channels: 4, background } });
  return sharp(await canvas.composite([{ input }]).png().toBuffer());
}

const tileColor = palettes.light.text;
const imagesByPath = {
  // The App Store rejects an icon with an alpha channel.
  'assets/images/icon.png': (await renderMark(1024, 1, tileColor)).removeAlpha(),
  'assets/images/adaptive-icon.png': await renderMark(1024, ANDROID_ADAPTIVE_SCALE, 'transparent'),
  'assets/images/splash.png': renderLogo(1024),
  'assets/images/logo.png': renderLogo(288),
  'assets/images/favicon.png': renderLogo(48),
  'public/icons/icon-192.png': renderLogo(192),
  'public/icons/icon-512.png': renderLogo(512),
  'public/icons/maskable-512.png': await renderMark(512, WEB_MASKABLE_SCALE, tileColor),
  'public/icons/apple-touch-icon.png': await renderMark(180, 1, tileColor),
};

for (const [outputPath, image] of Object.entries(imagesByPath)) {
  await mkdir(dirname(outputPath), { recursive: true });
  await image.png({ compressionLevel: 9 }).toFile(outputPath);
}
