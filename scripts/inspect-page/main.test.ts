import { spawnSync } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import sharp from 'sharp';
import { expect, onTestFinished, test } from 'vitest';

import storyLabels from '../../dev/sample-pages/story.json';

const ROTATE_CLOCKWISE_ORIENTATION = 6;

test('inspect:page names an unreadable file, and prints the upright layout of the next', async () => {
  const directory = await mkdtemp(join(tmpdir(), 'inspect-page-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const [textPath, photoPath] = ['notes.jpg', 'sideways.jpg'].map((name) => join(directory, name));
  await writeFile(textPath, 'not an image');
  await sharp('dev/sample-pages/story.jpg')
    .rotate(-90)
    .withMetadata({ orientation: ROTATE_CLOCKWISE_ORIENTATION })
    .toFile(photoPath);

  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    ['--import', 'tsx', 'scripts/inspect-page/main.ts', textPath, photoPath],
    { encoding: 'utf8' },
  );

  expect(status).toBe(1);
  expect(stderr).toMatch(/notes\.jpg.*unsupported image format/);
  const { width, height, lines } = JSON.parse(stdout);
  expect([width, height]).toEqual([storyLabels.width, storyLabels.height]);
  expect(lines.map(({ words }) => words.length)).toEqual(
    storyLabels.lines.map(({ words }) => words.length),
  );
  expect(lines[0].words[0]).toEqual({ box: Array(4).fill(expect.any(Number)) });
});
