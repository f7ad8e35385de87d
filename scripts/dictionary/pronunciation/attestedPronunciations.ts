import { alignWord } from '../alignment/alignWord';
import { UNIT_COSTS } from '../alignment/correspondences';
import type { Phonemes } from '../phonemes';
import { getCmudictVariants } from '../sources/cmudict';
import { getUsageCounts } from '../sources/wordNet';
import { ADDITIONAL_PRONUNCIATIONS } from '../tables/additionalPronunciations';
import { CORRECTED_PRONUNCIATIONS } from '../tables/correctedPronunciations';
import { NAME_PRONUNCIATIONS } from '../tables/namePronunciations';
import { getHeteronymReadings } from './heteronymReadings';

const TABLE_PRONUNCIATIONS = new Map(
  [...ADDITIONAL_PRONUNCIATIONS, ...NAME_PRONUNCIATIONS, ...CORRECTED_PRONUNCIATIONS].map(
    ([spelling, phonemes]) => [spelling.toLowerCase(), phonemes],
  ),
);

/** Adjectives that keep -ed as a syllable after g, although a past tense would not. */
const SYLLABIC_ED_ADJECTIVE = /^(cra|do|ja|ra|ru)gged$|legged$(?<!bootlegged)/;

/** Returns the pronunciations of `word` in this project's own tables, the default first. */
export function getTablePronunciations(word: string): Phonemes[] {
  const phonemes = TABLE_PRONUNCIATIONS.get(word);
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

function repairEnding(word: string, phonemes: Phonemes): Phonemes {
  if (SYLLABIC_ED_ADJECTIVE.test(word)) return phonemes.replace(/G D$/, 'G IH0 D');
  return phonemes.replace(/NG G( Z)?$/, 'NG$1');
}

/**
 * CMUdict often gives a verb in -ate the weak ending of the noun or adjective: anim-it for animate.
 */
function findVerbVariants(word: string, variants: Phonemes[]): Phonemes[] {
  const { verb = -1, noun = -1, adjective = -1 } = getUsageCounts(word);
  if (!word.endsWith('ate') || verb <= Math.max(noun, adjective)) return [];
  return variants.slice(0, 1).map((phonemes) => phonemes.replace(/[AI]H0 T$/, 'EY2 T'));
}

/**
 * Returns the CMUdict variants that the spelling of `word` accounts for, which rules out
 * abbreviations and mistyped entries. A stressed variant that drops no letter comes first.
 */
export function getCmudictPronunciations(word: string): Phonemes[] {
  const variants = getCmudictVariants(word).map((phonemes) => repairEnding(word, phonemes));
  return [...findVerbVariants(word, variants), ...variants]
    .map((phonemes) => ({ phonemes, cost: getReductionCost(word, phonemes) }))
    .filter(({ cost }) => cost < Infinity)
    .sort((left, right) => left.cost - right.cost)
    .map(({ phonemes }) => phonemes);
}
