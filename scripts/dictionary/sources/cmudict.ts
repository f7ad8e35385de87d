import { dictionary } from 'cmu-pronouncing-dictionary';

import type { Phonemes } from '../phonemes';

const variantsByWord = new Map<string, Phonemes[]>();
for (const [headword, transcription] of Object.entries(dictionary)) {
  const word = headword.replace(/\(\d\)$/, '');
  const phonemes = transcription.replace(/ *#.*/, '');
  variantsByWord.set(word, [...(variantsByWord.get(word) ?? []), phonemes]);
}

/** Returns CMUdict's transcriptions of the lower-case `word`, in its order. */
export function getCmudictVariants(word: string): Phonemes[] {
  return variantsByWord.get(word) ?? [];
}
