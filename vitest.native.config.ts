import { defineConfig } from 'vitest/config';

// These tests generate the iOS and Android projects, which needs no platform SDK.
export default defineConfig({
  test: { include: ['test/native/**/*.test.ts'], testTimeout: 600_000, hookTimeout: 600_000 },
});
