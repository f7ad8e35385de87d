import { alignWord } from '../alignment/alignWord';
import { UNIT_COSTS } from '../alignment/correspondences';
import { countVowels, isSamePronunciation, type Phonemes } from '../phonemes';
import { getFrequency } from '../sources/frequency';
import { isWord } from '../sources/vocabulary';

/** What each method that is independent of espeak-ng predicts for one word. */
interface Predictions {
  flite: Phonemes;
  analogy: Phonemes;
  compositions: Phonemes[];
}

/** Beyond this SCOWL size most words are loans and jargon, which rules misread in the same way. */
const MAX_EVERYDAY_WORD_SIZE = 60;

/**
 * Returns true if `predictions` are evidence enough for espeak-ng's `phonemes`. With only flite's
 * vote, a word of several syllables matches CMUdict half of the time. Such a word must be in use,
 * which leaves few enough to review; the tables correct those that are wrong.
 */
export function isTrustedPronunciation(
  word: string,
  phonemes: Phonemes,
  { flite, analogy, compositions }: Predictions,
): boolean {
  const units = alignWord(word, phonemes);
  if (!units?.every((unit) => unit.cost < UNIT_COSTS.unlistedSilent)) return false;

  const isMatch = (prediction: Phonemes): boolean => isSamePronunciation(phonemes, prediction);
  const matchesParts = compositions.some(isMatch);
  const voteCount = [isMatch(flite), isMatch(analogy), matchesParts].filter(Boolean).length;
  const isInUse = getFrequency(word) > 0;
  if (!isWord(word, MAX_EVERYDAY_WORD_SIZE)) return voteCount >= 2 && (matchesParts || isInUse);
  if (matchesParts || isMatch(analogy)) return true;
  return isMatch(flite) && (isInUse || countVowels(phonemes) === 1);
}
