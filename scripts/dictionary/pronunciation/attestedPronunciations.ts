import { alignWord } from '../alignment/alignWord';
import { UNIT_COSTS } from '../alignment/correspondences';
import type { Phonemes } from '../phonemes';
import { getCmudictVariants } from '../sources/cmudict';
import {
  ADDITIONAL_PRONUNCIATIONS,
  CORRECTED_PRONUNCIATIONS,
  LETTER_NAMES,
} from '../tables/pronunciations';
import { getHeteronymReadings } from './heteronymReadings';

/** Returns the pronunciations of `word` in this project's own tables, the default first. */
export function getTablePronunciations(word: string): Phonemes[] {
  const phonemes =
    CORRECTED_PRONUNCIATIONS.get(word) ??
    ADDITIONAL_PRONUNCIATIONS.get(word) ??
    LETTER_NAMES.get(word);
  return phonemes ? [phonemes] : getHeteronymReadings(word).map((reading) => reading.phonemes);
}

/** Returns how far `phonemes` is from careful speech, or Infinity if `word` cannot spell it. */
function getReductionCost(word: string, phonemes: Phonemes): number {
  const units = alignWord(word, phonemes);
  if (!units) return Infinity;
  const droppedLetterCount = units.filter(
    ({ grapheme, phoneme, cost }, index) =>
      cost === UNIT_COSTS.unlistedSilent ||
      (grapheme === 'e' && phoneme === '' && units[index + 1]?.phoneme === 'R'),
  ).length;
  return droppedLetterCount + (/[12]/.test(phonemes) ? 0 : 1);
}

/**
 * Returns the CMUdict variants that the spelling of `word` accounts for, which rules out
 * abbreviations and mistyped entries. A stressed variant that drops no letter comes first.
 */
export function getCmudictPronunciations(word: string): Phonemes[] {
  return getCmudictVariants(word)
    .map((phonemes) => ({ phonemes, cost: getReductionCost(word, phonemes) }))
    .filter(({ cost }) => cost < Infinity)
    .sort((left, right) => left.cost - right.cost)
    .map(({ phonemes }) => phonemes);
}
