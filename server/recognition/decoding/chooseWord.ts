import { getSum } from '../../../src/lib/page/statistics';
import { applyConfusions } from './applyConfusions';
import { addProbability, type Distribution, sortByProbability } from './distribution';
import type { Lexicon } from './lexicon';

export interface WordChoice {
  text: string;
  /** The mean probability of the word in the readings, before the lexicon's prior. */
  support: number;
  posterior: number;
}

const MIN_SUPPORT = 0.03;
/** Of the best-supported word. The lexicon chooses only above it, so it cannot change clear print. */
const MIN_SUPPORT_FRACTION = 0.12;

function averageSpellings(readings: Distribution[], lexicon: Lexicon): Distribution {
  const meanSpellings: Distribution = new Map();
  for (const spellings of readings) {
    for (const [spelling, probability] of applyConfusions(spellings, lexicon)) {
      addProbability(meanSpellings, spelling, probability / readings.length);
    }
  }
  return meanSpellings;
}

/**
 * Returns the word with the highest posterior probability, given several `readings` of it.
 * Spellings that differ only in case or accents are one word, written as the most probable.
 */
export function chooseWord(readings: Distribution[], lexicon: Lexicon): WordChoice | undefined {
  const wordsByKey = new Map<string, { text: string; support: number; score: number }>();
  for (const [spelling, probability] of sortByProbability(averageSpellings(readings, lexicon))) {
    const key = spelling.toLowerCase().normalize('NFD').replace(/\p{M}/gu, '');
    const word = wordsByKey.get(key) ?? { text: spelling, support: 0, score: 0 };
    word.support += probability;
    word.score += probability * lexicon.getPrior(spelling);
    wordsByKey.set(key, word);
  }
  const words = [...wordsByKey.values()].sort((first, second) => second.score - first.score);
  const supports = words.map(({ support }) => support);
  const minSupport = Math.max(MIN_SUPPORT, MIN_SUPPORT_FRACTION * Math.max(...supports));
  const best = words.find(({ support }) => support >= minSupport);
  // The probability of pruned beams and of other scripts counts as that of unknown words.
  const unlistedScore = Math.max(0, 1 - getSum(supports));
  const totalScore = unlistedScore + getSum(words.map(({ score }) => score));
  return best && { text: best.text, support: best.support, posterior: best.score / totalScore };
}
