import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect, test } from 'vitest';

import { PROJECT_DIRECTORY } from './runExpo';
import { findWorkletFaults } from './workletAnalysis';

const SOURCE_DIRECTORY = join(PROJECT_DIRECTORY, 'src');

function runsOnUiThread(source: string): boolean {
  return /worklet|reanimated|gesture-handler/.test(source) && !source.includes('.runOnJS(true)');
}

test('every worklet of the app can run on the UI thread', () => {
  const sources = readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((path) => /\.tsx?$/.test(path))
    .map((path) => join(SOURCE_DIRECTORY, path))
    .map((path) => [path, readFileSync(path, 'utf8')])
    .filter(([, source]) => runsOnUiThread(source));

  expect(sources).not.toEqual([]);
  expect(findWorkletFaults(Object.fromEntries(sources))).toEqual([]);
});

test.each([
  [
    'getWidth is called but is not a worklet',
    'function getWidth() {} useAnimatedStyle(() => ({ width: getWidth() }));',
  ],
  [
    'getWidth is captured before it is defined',
    "'worklet'; function getArea() { return getWidth() ** 2; } function getWidth() {}",
  ],
  [
    'WIDTH is read by a default parameter',
    "const WIDTH = 1; function getArea(width = WIDTH) { 'worklet'; return width ** 2; }",
  ],
])('findWorkletFaults reports that %s', (expectedFault, source) => {
  expect(findWorkletFaults({ [import.meta.filename]: source })).toEqual([
    expect.stringContaining(expectedFault),
  ]);
});
