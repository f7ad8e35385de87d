import sharp from 'sharp';

import type { Size } from '../../src/lib/page/types';
import type { LabeledPage } from './labeledPage';
import { type TextBlock, typesetText } from './typesetText';

export interface PageDesign extends Size {
  paperColor: string;
  /** SVG elements drawn between the paper and the text. */
  artwork?: string;
  /** In reading order. */
  blocks: TextBlock[];
}

export async function renderPage(design: PageDesign): Promise<LabeledPage> {
  const { width, height, paperColor, artwork = '' } = design;
  const texts = design.blocks.map(typesetText);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <rect width="${width}" height="${height}" fill="${paperColor}"/>
    ${artwork}${texts.map((text) => text.svg).join('')}
  </svg>`;
  const pixels = await sharp(Buffer.from(svg), { unlimited: true }).removeAlpha().raw().toBuffer();
  return { width, height, pixels, lines: texts.flatMap((text) => text.lines) };
}
