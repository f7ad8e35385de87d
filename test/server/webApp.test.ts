import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

import { afterAll, beforeAll, expect, test } from 'vitest';

import { startTestBackend } from '../support/startTestBackend';

const ALLOWED_ORIGIN = 'https://app.school.test';
const BUNDLE_PATH = `/_expo/static/js/web/index-${'0a'.repeat(16)}.js`;
const INDEX_HTML = '<!doctype html><title>Wordsill</title>';
const FILES = {
  '/index.html': INDEX_HTML,
  '/service-worker.js': '',
  [BUNDLE_PATH]: 'void 0;'.repeat(1000),
};

let backend;
let webDirectory;

beforeAll(async () => {
  webDirectory = await mkdtemp(join(tmpdir(), 'wordsill-web-'));
  for (const [path, content] of Object.entries(FILES)) {
    await mkdir(dirname(join(webDirectory, path)), { recursive: true });
    await writeFile(join(webDirectory, path), content);
  }
  backend = await startTestBackend({ webDirectory, environment: { CORS_ORIGINS: ALLOWED_ORIGIN } });
});

afterAll(async () => {
  await backend.close();
  await rm(webDirectory, { recursive: true });
});

test('GET /health answers ok with security headers', async () => {
  const response = await fetch(`${backend.url}/health`);
  expect(await response.json()).toEqual({ status: 'ok' });
  expect(response.headers.get('content-security-policy')).toContain("default-src 'self'");
  expect(response.headers.get('x-content-type-options')).toBe('nosniff');
});

test.each(['/', '/settings/reports', '/sound-out?word=end.of'])(
  'GET %s serves index.html, to be revalidated',
  async (path) => {
    const response = await fetch(backend.url + path);
    expect(response.status).toBe(200);
    expect(await response.text()).toBe(INDEX_HTML);
    expect(response.headers.get('cache-control')).toBe('no-cache');
  },
);

test('the service worker is revalidated', async () => {
  const response = await fetch(`${backend.url}/service-worker.js`);
  expect(response.headers.get('cache-control')).toBe('no-cache');
});

test('a hashed bundle is immutable and compressed', async () => {
  const response = await fetch(backend.url + BUNDLE_PATH);
  expect(response.headers.get('cache-control')).toContain('immutable');
  expect(response.headers.get('content-encoding')).toBe('gzip');
  expect(await response.text()).toBe(FILES[BUNDLE_PATH]);
});

test.each(['/_expo/static/js/web/old.js', '/assets/font', '/icon.png?v=2'])(
  'the missing file %s answers 404 in JSON',
  async (path) => {
    const response = await fetch(backend.url + path);
    expect(response.status).toBe(404);
    expect((await response.json()).message).toContain(path);
  },
);

test.each([
  [ALLOWED_ORIGIN, ALLOWED_ORIGIN],
  ['https://other.test', null],
])('CORS answers the origin %s with %s', async (origin, expected) => {
  const response = await fetch(`${backend.url}/health`, { headers: { origin } });
  expect(response.headers.get('access-control-allow-origin')).toBe(expected);
});
