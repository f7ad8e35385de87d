import type { Phonemes } from '../phonemes';

/** One way to read a spelling as two parts. Whether the sounds agree is checked later. */
export interface Segmentation {
  kind: 'inflection' | 'suffix' | 'prefix' | 'compound';
  /** The stem, or both words of a compound. */
  words: string[];
  affix?: string;
  /** The offset of the second part. */
  boundary: number;
  /** True if the parts are evidence enough for a word that no source pronounces. */
  isProductive: boolean;
  /** Returns the sounds of the whole, given the sounds of each of `words`. */
  composePhonemes(wordPhonemes: Phonemes[]): Phonemes;
}
