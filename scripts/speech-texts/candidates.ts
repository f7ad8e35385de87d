import { isVowelPhoneme } from '../../src/lib/phonics/phonemes';
import { getSpellingOptions } from '../../src/lib/phonics/respelling';
import { normalizePronunciation } from './checkReadings';
import {
  getHomophones,
  getPronunciations,
  getRimeSpellings,
  isCommonWord,
  isExcludedText,
} from './lexicon';

const MAX_COMBINATION_COUNT = 250;

/** Concatenates one option from each list in every way, those with the earliest options first. */
function combineOptions(optionLists: readonly string[][]): string[] {
  let combinations = [{ text: '', cost: 0 }];
  for (const options of optionLists) {
    combinations = combinations
      .flatMap(({ text, cost }) =>
        options.map((option, index) => ({ text: text + option, cost: cost + index })),
      )
      .sort((left, right) => left.cost - right.cost)
      .slice(0, MAX_COMBINATION_COUNT);
  }
  return combinations.map(({ text }) => text);
}

/** Letter sequences that English spelling avoids. */
const IRREGULAR_PATTERN =
  /(.)\1\1|q(?!u)|.(wr|rh|kn|wh)|[^aeiouynr]ce$|aa.+e$|h'd|[aeiou]h?'s|'..|'.+'/;

function getRespellings(phonemes: readonly string[]): string[] {
  const vowelIndex = phonemes.findIndex(isVowelPhoneme);
  const options = getSpellingOptions(phonemes);
  const onsetOptions = options.slice(0, vowelIndex);
  // After a consonant, the vowel's letters can spell the Y too (fume, pure).
  if (vowelIndex > 1 && phonemes[vowelIndex - 1] === 'Y') onsetOptions[vowelIndex - 1] = ['', 'y'];
  const rimeSpellings = getRimeSpellings(phonemes.slice(vowelIndex).join(' '));
  return [...combineOptions([...onsetOptions, rimeSpellings]), ...combineOptions(options)].filter(
    (text) => !IRREGULAR_PATTERN.test(text),
  );
}

/** Returns true if CMUdict has `text`, but never as `pronunciation`. */
function isOtherWord(text: string, pronunciation: string): boolean {
  const variants = getPronunciations(text);
  return variants.length > 0 && !variants.includes(pronunciation);
}

/** How likely an engine other than the two that check a text is to misread it. */
const RISK_RANKS = {
  commonWord: 0,
  ambiguousCommonWord: 1,
  respelling: 2,
  ambiguousRespelling: 3,
  misleadingSpelling: 4,
  secondaryPronunciation: 5,
};

const MISLEADING_SPELLINGS = [
  /^(..|.mn)$/, // often spelled out
  /^[^aeiou]+y[^aeiou]+$/, // long or short i: lyv
  /([^aeiou])\1e$|[^aeiou][dt]e'?s?$/, // a sounded final e: seppe, zulte
  /(ao|[^aeiou][iu]|phy|j)$|aa/, // a foreign look: shao, maj
];

function getRiskRank(text: string, pronunciation: string): number {
  const variants = getPronunciations(text);
  const isAmbiguous = variants.length > 1;
  if (variants.length > 0 && variants[0] !== pronunciation)
    return RISK_RANKS.secondaryPronunciation;
  if (variants.length > 0 && isCommonWord(text)) {
    return isAmbiguous ? RISK_RANKS.ambiguousCommonWord : RISK_RANKS.commonWord;
  }
  if (MISLEADING_SPELLINGS.some((pattern) => pattern.test(text))) {
    return RISK_RANKS.misleadingSpelling;
  }
  return isAmbiguous ? RISK_RANKS.ambiguousRespelling : RISK_RANKS.respelling;
}

/** Returns texts that may be read as the syllable `phonemes`, the safest first. */
export function getSyllableCandidates(phonemes: readonly string[]): string[] {
  const pronunciation = normalizePronunciation(phonemes.join(' '));
  return [
    ...new Set([...getHomophones(pronunciation), ...getRespellings(pronunciation.split(' '))]),
  ]
    .filter((text) => !isExcludedText(text) && !isOtherWord(text, pronunciation))
    .map((text) => ({ text, rank: getRiskRank(text, pronunciation) }))
    .sort((left, right) => left.rank - right.rank)
    .map(({ text }) => text);
}

/**
 * Returns texts that may be read as a word of several `syllables`. Engines stress the first part
 * of a hyphenated compound, so a space instead of a hyphen moves the stress to `stressedIndex`.
 */
export function getWordCandidates(syllables: readonly string[][], stressedIndex: number): string[] {
  const optionLists = syllables.flatMap((phonemes, index) => [
    [index === stressedIndex ? ' ' : '-'],
    getSyllableCandidates(phonemes),
  ]);
  return combineOptions(optionLists.slice(1));
}
