import { readFileSync, writeFileSync } from 'node:fs';

import type { Phonemes } from '../phonemes';

const TABLE_URL = new URL('../tables/enginePronunciations.generated.json', import.meta.url);

/** Returns the accepted espeak-ng pronunciations of words that CMUdict lacks. */
export function readEnginePronunciations(): Map<string, Phonemes> {
  return new Map(Object.entries(JSON.parse(readFileSync(TABLE_URL, 'utf8'))));
}

export function writeEnginePronunciations(pronunciations: Map<string, Phonemes>): void {
  writeFileSync(TABLE_URL, `${JSON.stringify(Object.fromEntries(pronunciations), null, 2)}\n`);
}
