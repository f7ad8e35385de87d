import { createRequire } from 'node:module';

import { type Font, openSync } from 'fontkit';

const require = createRequire(import.meta.url);

/** Opens a font file by its module specifier, so that rendering needs no system font. */
export function loadFont(specifier: string): Font {
  return openSync(require.resolve(specifier)) as Font;
}
