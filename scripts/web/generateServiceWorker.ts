import { generateSW } from 'workbox-build';

import { CONTENT_HASH_PATTERN } from '../../server/routes/webApp';

const MAX_CACHED_FILE_BYTES = 16 * 1024 * 1024;

const [webDirectory] = process.argv.slice(2);
const { count, size, warnings } = await generateSW({
  globDirectory: webDirectory,
  globPatterns: ['**/*'],
  // The default ignores node_modules, which is where the export puts the fonts.
  globIgnores: ['metadata.json'],
  // These names hold a content hash, so the worker may take them from the HTTP cache.
  dontCacheBustURLsMatching: CONTENT_HASH_PATTERN,
  maximumFileSizeToCacheInBytes: MAX_CACHED_FILE_BYTES,
  navigateFallback: 'index.html',
  navigateFallbackDenylist: [/^\/health$/],
  clientsClaim: true,
  inlineWorkboxRuntime: true,
  sourcemap: false,
  swDest: `${webDirectory}/service-worker.js`,
});

if (warnings.length > 0) throw new Error(`service worker is incomplete: ${warnings.join(' ')}`);
console.log(`Service worker precaches ${count} files, ${(size / 1e6).toFixed(1)} MB`);
