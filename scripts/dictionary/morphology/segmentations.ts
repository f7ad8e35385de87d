import type { Phonemes } from '../phonemes';
import { getFrequency } from '../sources/frequency';
import { isWord, VOCABULARY } from '../sources/vocabulary';
import { hasPartOfSpeech, isDerivedFrom } from '../sources/wordNet';
import { getHyphenationPoints } from '../syllables/hyphenation';
import {
  BOUNDARY_PREFIXES,
  BOUNDARY_SUFFIXES,
  NEUTRAL_SUFFIXES,
  PREFIXES,
  SHORT_COMPOUND_PARTS,
} from '../tables/affixes';
import { appendSuffix, inflectPhonemes, INFLECTION_SUFFIXES } from './inflections';
import { findStems, type StemMatch } from './stems';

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

/** Suffixes that many unrelated words happen to end in: corner, army, garden. */
const AMBIGUOUS_SUFFIX = /^([aeiouy]|let|ling|ry|ster|ty)/;
const MAX_COMPOUND_PART_SIZE = 50;

/** Returns true if both -er and -est forms of a stem exist, given its spelling in one of them. */
function isComparable(word: string, stem: string): boolean {
  const isModifier =
    hasPartOfSpeech(stem, 'adjective') || hasPartOfSpeech(stem, 'adverb') || stem.endsWith('y');
  return isModifier && isWord(word.replace(/er$/, 'est'));
}

function findInflections(word: string): Segmentation[] {
  const isName = VOCABULARY.get(word)?.isName;
  return INFLECTION_SUFFIXES.flatMap((affix) =>
    findStems(word, affix)
      .filter(({ stem }) => (isName ? affix === 's' && VOCABULARY.get(stem)?.isName : isWord(stem)))
      .filter(({ stem }) => !/^(er|est)$/.test(affix) || isComparable(word, stem))
      .filter(({ stem }) => affix !== 's' || !/([sxz]|sh)$/.test(stem))
      .map(({ stem, boundary }): Segmentation => ({
        kind: 'inflection',
        words: [stem],
        affix,
        boundary,
        isProductive: true,
        composePhonemes: ([phonemes]) => inflectPhonemes(stem, phonemes, affix),
      })),
  );
}

function hasSuffixEvidence(
  word: string,
  suffix: string,
  { stem, boundary }: StemMatch,
  isNeutral: boolean,
): boolean {
  if (!isWord(stem) || (stem.length < 3 && !isDerivedFrom(word, stem) && suffix !== "n't"))
    return false;
  if (!AMBIGUOUS_SUFFIX.test(suffix)) return true;
  const points = getHyphenationPoints(word);
  if (points.includes(boundary)) return true;
  if (suffix === 'y')
    return (
      isWord(stem, 60) && (hasPartOfSpeech(word, 'adjective') || !hasPartOfSpeech(word, 'noun'))
    );
  if (
    isNeutral &&
    !hasPartOfSpeech(word, 'noun') &&
    !hasPartOfSpeech(word, 'verb') &&
    !hasPartOfSpeech(word, 'adjective')
  )
    return isWord(word) && isWord(stem, 50) && getFrequency(stem) > getFrequency(word);
  return (
    isDerivedFrom(word, stem) && (isNeutral || suffix === 'en' || !points.includes(boundary - 1))
  );
}

function findSuffixations(word: string): Segmentation[] {
  return [NEUTRAL_SUFFIXES, BOUNDARY_SUFFIXES].flatMap((suffixes) =>
    suffixes.flatMap(([affix, suffixPhonemes]) =>
      findStems(word, affix)
        .filter((match) => hasSuffixEvidence(word, affix, match, suffixes === NEUTRAL_SUFFIXES))
        .map(({ stem, boundary }): Segmentation => ({
          kind: 'suffix',
          words: [stem],
          affix,
          boundary,
          isProductive: suffixes === NEUTRAL_SUFFIXES,
          composePhonemes: ([phonemes]) =>
            appendSuffix(
              stem,
              /i(ly|ful|less)$/.test(word) ? phonemes.replace(/IY[02]$/, 'IH0') : phonemes,
              suffixPhonemes,
            ),
        })),
    ),
  );
}

/** Adverbs whose -ly fuses with the stem: gentle and gently, basic and basically. */
function findFusedAdverbs(word: string): Segmentation[] {
  const stem = word.replace(/(?<=[^aeioul])ly$/, 'le').replace(/(?<=ic)ally$/, '');
  if (stem === word || !isWord(stem) || !hasPartOfSpeech(stem, 'adjective')) return [];
  return [
    {
      kind: 'suffix',
      words: [stem],
      affix: 'ly',
      boundary: stem.endsWith('le') ? word.length - 1 : word.length - 2,
      isProductive: true,
      composePhonemes: ([phonemes]) =>
        stem.endsWith('le') ? appendSuffix(stem, phonemes, 'IY0') : `${phonemes} AH0 L L IY0`,
    },
  ];
}

function findPrefixations(word: string): Segmentation[] {
  return PREFIXES.filter(([prefix]) => word.startsWith(prefix))
    .filter(([prefix]) => word.length - prefix.length >= 3 && isWord(word.slice(prefix.length), 60))
    .map(([affix, prefixPhonemes]) => ({
      kind: 'prefix',
      words: [word.slice(affix.length)],
      affix,
      boundary: affix.length,
      isProductive: !BOUNDARY_PREFIXES.has(affix) && isWord(word.slice(affix.length), 50),
      composePhonemes: ([phonemes]) => `${prefixPhonemes} ${phonemes}`,
    }));
}

function isCompoundPart(part: string): boolean {
  return part.length > 2 ? isWord(part, MAX_COMPOUND_PART_SIZE) : SHORT_COMPOUND_PARTS.has(part);
}

function findCompounds(word: string): Segmentation[] {
  return Array.from(word, (_, offset) => [word.slice(0, offset), word.slice(offset)])
    .filter((words) => words.every(isCompoundPart))
    .map((words) => ({
      kind: 'compound',
      words,
      boundary: words[0].length,
      isProductive: words.every((part) => getFrequency(part) >= (part.length > 3 ? 20 : 200)),
      composePhonemes: ([first, second]) => `${first} ${second.replace(/1/g, '2')}`,
    }));
}

function sortByFrequency(segmentations: Segmentation[]): Segmentation[] {
  const getScore = ({ words }: Segmentation): number => Math.min(...words.map(getFrequency));
  return segmentations.sort((left, right) => getScore(right) - getScore(left));
}

/** Returns the ways in which `word` could be built from other words, the most probable first. */
export function findSegmentations(word: string): Segmentation[] {
  return [
    ...sortByFrequency(findInflections(word)),
    ...findFusedAdverbs(word),
    ...sortByFrequency(findSuffixations(word)),
    ...sortByFrequency([...findPrefixations(word), ...findCompounds(word)]),
  ];
}
