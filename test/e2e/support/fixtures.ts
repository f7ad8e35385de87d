import { resolve } from 'node:path';

import { test as baseTest, expect } from '@playwright/test';
import { tsImport } from 'tsx/esm/api';

import type { TestBackend } from '../../support/startTestBackend';

export const WEB_DIRECTORY = resolve(import.meta.dirname, '../../../dist/web');

/** What Chromium itself logs for a request that a test has made fail. */
export const FAILED_REQUEST_PATTERN = /^Failed to load resource/;

export async function startWebBackend(webDirectory: string): Promise<TestBackend> {
  // The dictionary imports JSON without the attribute that Node requires and Metro rejects.
  const { startTestBackend } = await tsImport('../../support/startTestBackend.ts', import.meta.url);
  return startTestBackend({ webDirectory });
}

interface TestFixtures {
  /** Exempts console errors that match `pattern` from failing the test. */
  allowConsoleError: (pattern: RegExp) => void;
}

/** Runs against the real backend, and fails on any console error or request to another host. */
export const test = baseTest.extend<TestFixtures, { backend: TestBackend }>({
  backend: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
    async ({}, provide) => {
      const backend = await startWebBackend(WEB_DIRECTORY);
      await provide(backend);
      await backend.close();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ backend }, provide) => provide(backend.url),

  allowConsoleError: [
    async ({ context, baseURL }, provide) => {
      const errors: string[] = [];
      const allowedPatterns: RegExp[] = [];
      context.on('console', (message) => {
        if (message.type() === 'error') errors.push(message.text());
      });
      context.on('weberror', (webError) => errors.push(`uncaught: ${webError.error().stack}`));
      context.on('request', (request) => {
        const { protocol, origin } = new URL(request.url());
        if (protocol !== 'data:' && origin !== baseURL) errors.push(`request to ${origin}`);
      });

      await provide((pattern) => allowedPatterns.push(pattern));

      const isAllowed = (error: string) => allowedPatterns.some((pattern) => pattern.test(error));
      expect(errors.filter((error) => !isAllowed(error))).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
