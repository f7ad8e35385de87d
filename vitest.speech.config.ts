import { defineConfig } from 'vitest/config';

// These tests need speech engines, Praat and Chromium; docs/speech.md lists the packages.
export default defineConfig({
  test: {
    include: ['test/speech/**/*.test.ts'],
    fileParallelism: false,
    testTimeout: 120_000,
    hookTimeout: 600_000,
  },
});
