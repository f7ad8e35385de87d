import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll, expect, test } from 'vitest';

import { runExpo } from './runExpo';

const MISSING_URL_MESSAGE = 'a release build needs an HTTPS URL in EXPO_PUBLIC_API_URL';

const outputDirectory = await mkdtemp(join(tmpdir(), 'wordsill-bundles-'));
afterAll(() => rm(outputDirectory, { recursive: true }));

function readEasConfig(profile: string, apiUrl?: string) {
  return runExpo(['config', '--json'], { EAS_BUILD_PROFILE: profile, EXPO_PUBLIC_API_URL: apiUrl });
}

test.each([
  ['production', undefined],
  ['preview', 'http://api.example.com'],
])('an EAS %s build fails at once with the backend address %s', async (profile, apiUrl) => {
  await expect(readEasConfig(profile, apiUrl)).rejects.toThrow(MISSING_URL_MESSAGE);
});

test.each([
  ['production', 'https://api.example.com'],
  ['development', undefined],
])('an EAS %s build accepts the backend address %s', async (profile, apiUrl) => {
  const { stdout } = await readEasConfig(profile, apiUrl);

  expect(JSON.parse(stdout).name).toBe('Wordsill');
});

test('a local release build fails without a backend address', async () => {
  const options = ['--platform', 'android', '--dev', 'false', '--entry-file', 'index.tsx'];
  const bundlePath = join(outputDirectory, 'release.bundle');

  await expect(
    runExpo(['export:embed', ...options, '--bundle-output', bundlePath]),
  ).rejects.toThrow(MISSING_URL_MESSAGE);
});

test('the iOS and Android bundles compile to Hermes bytecode', async () => {
  await runExpo(['export', '-p', 'ios', '-p', 'android', '--output-dir', outputDirectory]);

  const metadata = JSON.parse(await readFile(join(outputDirectory, 'metadata.json'), 'utf8'));
  const bytecode = { bundle: expect.stringMatching(/\.hbc$/) };
  expect(metadata.fileMetadata).toMatchObject({ ios: bytecode, android: bytecode });
});
