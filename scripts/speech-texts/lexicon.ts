import { isVowelPhoneme } from '../../src/lib/phonics/phonemes';
import { stripStress } from '../dictionary/phonemes';
import { getHeteronymReadings } from '../dictionary/pronunciation/heteronymReadings';
import { getCmudictVariants } from '../dictionary/sources/cmudict';
import { getFrequency } from '../dictionary/sources/frequency';
import { loadPackageData } from '../dictionary/sources/packageFiles';
import { loadScowlWords } from '../dictionary/sources/scowl';
import { EXCLUDED_LEMMAS, EXCLUDED_WORD_PATTERN } from '../dictionary/tables/exclusions';
import { splitWords } from '../dictionary/tables/parseTable';
import { normalizePronunciation } from './checkReadings';

/** SCOWL sizes whose words any engine's lexicon can be expected to hold. */
const COMMON_SIZES = [10, 20, 35, 40, 50];

/** Engines expand these to months, days, titles, units or numbers, or spell them out. */
const ABBREVIATIONS = splitWords(`
  jan feb mar apr jun jul aug sep sept oct nov dec mon tue tues wed weds thu thur thurs fri
  ave capt col corp dept doz esp est etc ext fem gal gen gov hon inc lat lib mag masc max med mil
  min mins misc mol neg nos num para pres prof pos rad ref reg rel rep rev sec secs sen tel temp
  vol vols ver vid viz lol dos gif ios sos ufo usa ceo dui diy ira ups iou id ids
`);
/** Greek letters and loans, whose vowel differs between engines. */
const FOREIGN_WORDS = splitWords('chi mu nu phi psi tao tau xi');
const ROMAN_NUMERAL_PATTERN = /^(l?x+)?(ix|iv|v?i+)$/;

const EXCLUDED_TEXTS = new Set([
  ...ABBREVIATIONS,
  ...FOREIGN_WORDS,
  ...EXCLUDED_LEMMAS,
  ...loadPackageData<string[]>('naughty-words/en.json'),
]);

function appendValue<T>(map: Map<string, T[]>, key: string, value: T): void {
  const values = map.get(key);
  if (values) values.push(value);
  else map.set(key, [value]);
}

/** Returns CMUdict's distinct pronunciations of `word`, normalized and without stress. */
export function getPronunciations(word: string): string[] {
  return [...new Set(getCmudictVariants(word).map(stripStress).map(normalizePronunciation))];
}

const commonWords = new Set(
  COMMON_SIZES.flatMap((size) => [
    ...loadScowlWords('english', size),
    ...loadScowlWords('american', size),
  ])
    .filter((word) => word.length > 1)
    .sort((left, right) => getFrequency(right) - getFrequency(left)),
);

const homophones = new Map<string, string[]>();
for (const word of commonWords) {
  for (const pronunciation of getPronunciations(word)) appendValue(homophones, pronunciation, word);
}

/** Returns the common words that can be said as `pronunciation`, the most frequent first. */
export function getHomophones(pronunciation: string): string[] {
  return homophones.get(normalizePronunciation(pronunciation)) ?? [];
}

const spellingsByRime = new Map<string, string[]>();
const rimesBySpelling = new Map<string, string[]>();
for (const word of commonWords) {
  const spelling = word.match(/^(?:s?qu|y|[^aeiouy]*)([aeiouy][a-z]*)$/)?.[1];
  for (const pronunciation of getPronunciations(word)) {
    const phonemes = pronunciation.split(' ');
    if (!spelling || phonemes.filter(isVowelPhoneme).length !== 1) continue;
    const rime = phonemes.slice(phonemes.findIndex(isVowelPhoneme)).join(' ');
    appendValue(spellingsByRime, rime, spelling);
    appendValue(rimesBySpelling, spelling, rime);
  }
}

const MIN_RIME_CONSISTENCY = 0.5;

/** The share of words ending in `spelling` that end in `rime`, discounted when they are few. */
function getRimeConsistency(spelling: string, rime: string): number {
  const rimes = rimesBySpelling.get(spelling) ?? [];
  return rimes.filter((other) => other === rime).length / (rimes.length + 1);
}

/**
 * Returns the spellings that `rime` has in one-syllable words, the most consistent first. An
 * engine reads an unknown word by analogy, so "zide" is safer than "zighd".
 */
export function getRimeSpellings(rime: string): string[] {
  const normalizedRime = normalizePronunciation(rime);
  return [...new Set(spellingsByRime.get(normalizedRime))]
    .map((spelling) => ({ spelling, consistency: getRimeConsistency(spelling, normalizedRime) }))
    .filter(({ consistency }) => consistency >= MIN_RIME_CONSISTENCY)
    .sort((left, right) => right.consistency - left.consistency)
    .map(({ spelling }) => spelling);
}

/** Returns true if `text` is an abbreviation, an obscenity or a heteronym. */
export function isExcludedText(text: string): boolean {
  return (
    EXCLUDED_TEXTS.has(text) ||
    EXCLUDED_WORD_PATTERN.test(text) ||
    ROMAN_NUMERAL_PATTERN.test(text) ||
    getHeteronymReadings(text).length > 0
  );
}

export function isCommonWord(text: string): boolean {
  return commonWords.has(text);
}
