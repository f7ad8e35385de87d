import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

const require = createRequire(import.meta.url);

/** Loads a data module that has no type declarations, or that is too large for tsc to infer. */
export function loadPackageData<Data>(specifier: string): Data {
  return require(specifier);
}

export function readPackageFile(specifier: string): string {
  return readFileSync(require.resolve(specifier), 'utf8');
}
