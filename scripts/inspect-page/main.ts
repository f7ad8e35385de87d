import { resolve } from 'node:path';

import { detectPageLayout } from '../../src/lib/page/detection/detectPageLayout';
import type { Box, PageLayout } from '../../src/lib/page/types';
import { createWorkingImage } from './createWorkingImage';

function formatBox({ x, y, width, height }: Box): number[] {
  return [x, y, width, height];
}

function formatLayout({ width, height, lines }: PageLayout): string {
  return JSON.stringify({
    width,
    height,
    lines: lines.map(({ box, words }) => ({
      box: formatBox(box),
      words: words.map((word) => ({ box: formatBox(word.box) })),
    })),
  });
}

const imagePaths = process.argv.slice(2);
if (imagePaths.length === 0) {
  console.error('usage: npm run --silent inspect:page -- IMAGE...');
  process.exitCode = 2;
}

for (const imagePath of imagePaths) {
  try {
    // npm runs a script in the project's root, and names the caller's directory in INIT_CWD.
    const { workingJpeg, pageSize } = await createWorkingImage(
      resolve(process.env.INIT_CWD ?? '', imagePath),
    );
    console.log(formatLayout(await detectPageLayout(workingJpeg, pageSize)));
  } catch (error) {
    console.error(`cannot inspect ${imagePath}: ${(error as Error).message}`);
    process.exitCode = 1;
  }
}
