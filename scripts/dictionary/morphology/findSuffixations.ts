import { getFrequency } from '../sources/frequency';
import { isWord, VOCABULARY } from '../sources/vocabulary';
import { hasPartOfSpeech, isDerivedFrom, isWordNetHeadword } from '../sources/wordNet';
import { getHyphenationPoints } from '../syllables/hyphenation';
import { BOUNDARY_SUFFIXES, NEUTRAL_SUFFIXES } from '../tables/affixes';
import { appendSuffix, inflectPhonemes, INFLECTION_SUFFIXES } from './inflections';
import { findStems, type StemMatch } from './stems';
import type { Segmentation } from './types';

/** Suffixes that many unrelated words happen to end in: corner, army, garden. */
const AMBIGUOUS_SUFFIX = /^([aeiouy]|let|ling|ry|ster|ty)/;

/** Suffixes that often take the stem's last consonant with them: ac|tor, cen|tral. */
const LATINATE_SUFFIX = /^(al|or|ous|i[sz]e|ist|ism)$/;

/** Returns true if `stem` is the part of speech that takes `suffix` to give `word`. */
function canInflect(word: string, stem: string, suffix: string): boolean {
  const base = word.slice(0, -suffix.length);
  const hasForms = (...suffixes: string[]): boolean =>
    suffixes.every((other) => isWord(base + other));
  if (suffix === 'er' || suffix === 'est') {
    return (
      hasForms('er', 'est') &&
      (hasPartOfSpeech(stem, 'adjective', 'adverb') || /[^aeiou]y$/.test(stem))
    );
  }
  if (suffix === 'ed' || suffix === 'ing') {
    return (
      hasPartOfSpeech(stem, 'verb') ||
      (hasForms('ed', 'ing') &&
        !hasPartOfSpeech(`${base}e`, 'verb') &&
        !hasPartOfSpeech(base, 'verb'))
    );
  }
  if (hasPartOfSpeech(stem, 'noun', 'verb')) return true;
  // A stem that WordNet lacks may itself be inflected: hearses is not from hears.
  return !isWordNetHeadword(word) && stem.length > 3 && !/[^su]s$/.test(stem);
}

export function findInflections(word: string): Segmentation[] {
  const isName = VOCABULARY.get(word)?.isName;
  return INFLECTION_SUFFIXES.flatMap((affix) =>
    findStems(word, affix)
      .filter(({ stem }) => (isName ? affix === 's' && VOCABULARY.has(stem) : isWord(stem)))
      .map(({ stem, boundary }): Segmentation => ({
        kind: 'inflection',
        words: [stem],
        affix,
        boundary,
        isProductive: !isName && canInflect(word, stem, affix),
        composePhonemes: ([phonemes]) => inflectPhonemes(stem, phonemes, affix),
      }))
      .filter(({ isProductive }) => isProductive || !/^(er|est)$/.test(affix)),
  );
}

/** Judges a suffix by part of speech and frequency, where WordNet and TeX do not confirm it. */
function isPlausibleDerivation(word: string, suffix: string, stem: string): boolean {
  if (suffix === 'able') return hasPartOfSpeech(stem, 'verb');
  if (!NEUTRAL_SUFFIXES.has(suffix) || !isWord(word)) return false;
  const hasCommonerStem = getFrequency(stem) > getFrequency(word);
  if (suffix === 'y' && hasPartOfSpeech(word, 'adjective')) {
    // "early" is not from "earl", nor "silly" from "sill".
    return hasCommonerStem || (isWord(stem, 35) && !/[lt]y$/.test(word));
  }
  return hasCommonerStem && !isWordNetHeadword(word);
}

function hasSuffixEvidence(word: string, suffix: string, { stem, boundary }: StemMatch): boolean {
  if (!isWord(stem)) return false;
  if (stem.length < 3) return suffix === "n't" || isDerivedFrom(word, stem);
  if (!AMBIGUOUS_SUFFIX.test(suffix)) return true;
  if (word.endsWith('ity') && !hasPartOfSpeech(word, 'adjective')) return false;

  const points = getHyphenationPoints(word);
  if (points.includes(boundary)) return true;
  if (!isDerivedFrom(word, stem)) return isPlausibleDerivation(word, suffix, stem);
  return !(LATINATE_SUFFIX.test(suffix) && points.includes(boundary - 1));
}

export function findDerivations(word: string): Segmentation[] {
  // The y of a stem becomes a weak i before these: happy, happily.
  const weakensStem = /i(ly|ful|less)$/.test(word);
  return [...NEUTRAL_SUFFIXES, ...BOUNDARY_SUFFIXES].flatMap(([affix, suffixPhonemes]) =>
    findStems(word, affix)
      .filter((match) => hasSuffixEvidence(word, affix, match))
      .map(({ stem, boundary }): Segmentation => ({
        kind: 'suffix',
        words: [stem],
        affix,
        boundary,
        isProductive: NEUTRAL_SUFFIXES.has(affix),
        composePhonemes: ([phonemes]) =>
          appendSuffix(
            stem,
            weakensStem ? phonemes.replace(/IY[02]$/, 'IH0') : phonemes,
            suffixPhonemes,
          ),
      })),
  );
}

/**
 * Adverbs whose -ly fuses with the stem: gentle and gently, basic and basically, full and fully.
 */
export function findFusedAdverbs(word: string): Segmentation[] {
  const stem = word.replace(/(?<=[^aeioul])ly$/, 'le').replace(/(?<=ic)ally$|(?<=[df]ull)y$/, '');
  if (stem === word || !isWord(stem) || !hasPartOfSpeech(stem, 'adjective')) return [];
  const suffixPhonemes = stem.endsWith('ic') ? 'AH0 L IY0' : 'IY0';
  return [
    {
      kind: 'suffix',
      words: [stem],
      affix: 'ly',
      boundary: word.length - 2,
      isProductive: true,
      composePhonemes: ([phonemes]) => appendSuffix(stem, phonemes, suffixPhonemes),
    },
  ];
}
