import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { getBounds, type LabeledPage, openImage } from '../page-renderer/labeledPage';
import { renderPage } from '../page-renderer/renderPage';
import { simulatePhoto } from '../page-renderer/simulatePhoto';
import { SAMPLE_PAGES } from './samplePages';

const OUTPUT_DIRECTORY = join(import.meta.dirname, '../../dev/sample-pages');
const JPEG_QUALITY = 78;

function formatLabels({ width, height, lines }: LabeledPage): string {
  return JSON.stringify({
    width,
    height,
    lines: lines.map((words) => ({
      box: getBounds(words.flatMap((word) => word.outline)),
      words: words.map(({ text, outline }) => ({ text, box: getBounds(outline) })),
    })),
  });
}

for (const [name, { design, conditions }] of Object.entries(SAMPLE_PAGES)) {
  const page = await simulatePhoto(await renderPage(design), conditions);
  await openImage(page)
    .jpeg({ quality: JPEG_QUALITY })
    .toFile(join(OUTPUT_DIRECTORY, `${name}.jpg`));
  await writeFile(join(OUTPUT_DIRECTORY, `${name}.json`), formatLabels(page));
}
