import type { Segmentation } from '../morphology/types';
import { countVowels, getComparisonKey, type Phonemes } from '../phonemes';
import { hasOtherSingular, isWordNetHeadword } from '../sources/wordNet';

/** One pronunciation of a word, with the word parts that account for it. */
export interface Analysis {
  phonemes: Phonemes;
  /** Offsets at which a word part that has a vowel sound starts. */
  boundaries: number[];
  segmentation?: Segmentation;
}

const MIN_OVERRIDING_STEM_LENGTH = 3;

/** Joins `parts`, which hold one analysis for each of the words of `segmentation`. */
export function composeAnalysis(segmentation: Segmentation, parts: Analysis[]): Analysis {
  const { kind, words, boundary } = segmentation;
  const phonemes = segmentation.composePhonemes(parts.map((part) => part.phonemes));
  const [first, second] = kind === 'prefix' ? [undefined, ...parts] : parts;
  // An ending that adds no syllable (jumped, gently, centring) is not a place to split.
  const addsSyllable =
    countVowels(phonemes) > countVowels(first?.phonemes ?? '') &&
    (second !== undefined || !/[^aeiou]re$/.test(words[0]));
  const boundaries = [
    ...(first?.boundaries ?? []),
    ...(addsSyllable ? [boundary] : []),
    ...(second?.boundaries.map((offset) => offset + boundary) ?? []),
  ];
  return { phonemes, boundaries, segmentation };
}

export function findMatchingComposition(
  phonemes: Phonemes,
  compositions: Analysis[],
): Analysis | undefined {
  const key = getComparisonKey(phonemes);
  return compositions.find((composition) => getComparisonKey(composition.phonemes) === key);
}

/** Returns `phonemes` unchanged, with the word parts of the composition that sounds like it. */
export function attachWordParts(phonemes: Phonemes, compositions: Analysis[]): Analysis {
  return { boundaries: [], ...findMatchingComposition(phonemes, compositions), phonemes };
}

/** Returns true if the word should take its stem's sounds, so that a word family is consistent. */
function followsStem({ segmentation }: Analysis): boolean {
  return segmentation?.isProductive === true && segmentation.kind !== 'prefix';
}

/**
 * Returns true if `composition` is an inflection that should replace the `attested` sounds of
 * `word`. CMUdict often transcribes an inflection unlike its stem (mow, mowing), so the stem wins,
 * unless the word is a headword that is said differently (evening, wicked, number) or only happens
 * to be spelled like an inflection (his is not from hi, nor theses from these).
 */
function overridesAttested(
  word: string,
  attested: Phonemes,
  { segmentation, phonemes }: Analysis,
): boolean {
  if (segmentation?.kind !== 'inflection' || !segmentation.isProductive) return false;
  const [stem] = segmentation.words;
  if (stem.length < MIN_OVERRIDING_STEM_LENGTH || hasOtherSingular(word, stem)) return false;
  return (
    !isWordNetHeadword(word) ||
    (/(ed|ing)$/.test(word) &&
      countVowels(phonemes) === countVowels(attested.replace('AY1 ER0', 'AY1 R')))
  );
}

/** Returns the analyses of a `word` that has `attested` pronunciations, the default first. */
export function reconcileAnalyses(
  word: string,
  attested: Phonemes[],
  compositions: Analysis[],
): Analysis[] {
  const attestedKeys = attested.map(getComparisonKey);
  const confirmed = compositions.filter(
    (composition) =>
      followsStem(composition) && attestedKeys.includes(getComparisonKey(composition.phonemes)),
  );
  const overrides = confirmed.some(({ segmentation }) => segmentation?.kind === 'inflection')
    ? []
    : compositions.filter((composition) => overridesAttested(word, attested[0], composition));
  const others = attested
    .map((phonemes) => attachWordParts(phonemes, compositions))
    .filter((analysis) => !followsStem(analysis));
  return [...overrides, ...confirmed, ...others];
}
