import { defineConfig } from 'vitest/config';

// These tests need speech engines, Praat and Chromium; see docs/dictionary-and-speech.md.
export default defineConfig({
  test: {
    include: ['test/speech/**/*.test.ts'],
    fileParallelism: false,
    testTimeout: 120_000,
    hookTimeout: 600_000,
  },
});
