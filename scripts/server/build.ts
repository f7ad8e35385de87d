import { cp, rm } from 'node:fs/promises';
import { join } from 'node:path';

import { build } from 'esbuild';

const OUTPUT_DIRECTORY = 'dist/server';

await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
await build({
  entryPoints: ['server/main.ts', 'server/recognition/inferenceWorker.js'],
  entryNames: '[name]',
  outdir: OUTPUT_DIRECTORY,
  bundle: true,
  // Dictionary shards stay separate files that load on demand.
  splitting: true,
  packages: 'external',
  platform: 'node',
  format: 'esm',
  target: 'node20',
});
await cp('server/database/migrations', join(OUTPUT_DIRECTORY, 'migrations'), { recursive: true });
