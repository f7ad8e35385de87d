import { getFrequency } from '../sources/frequency';
import { isWord } from '../sources/vocabulary';
import {
  AFFIX_HOMOGRAPHS,
  BOUNDARY_PREFIXES,
  FREE_COMPOUND_HEADS,
  PREFIXES,
  SHORT_COMPOUND_HEADS,
  SHORT_COMPOUND_MODIFIERS,
  UNDIVIDED_WORDS,
} from '../tables/affixes';
import { findDerivations, findFusedAdverbs, findInflections } from './findSuffixations';
import type { Segmentation } from './types';

const MAX_COMPOUND_PART_SIZE = 50;
const MIN_PRODUCTIVE_PART_FREQUENCY = 20;

function findPrefixations(word: string): Segmentation[] {
  return PREFIXES.filter(([prefix]) => word.startsWith(prefix))
    .filter(([prefix]) => word.length - prefix.length >= 3 && isWord(word.slice(prefix.length), 60))
    .map(([affix, prefixPhonemes]) => ({
      kind: 'prefix',
      words: [word.slice(affix.length)],
      affix,
      boundary: affix.length,
      isProductive:
        !BOUNDARY_PREFIXES.has(affix) &&
        word.length - affix.length > 3 &&
        isWord(word.slice(affix.length), 50),
      composePhonemes: ([phonemes]) => `${prefixPhonemes} ${phonemes}`,
    }));
}

function isCompoundPart(part: string): boolean {
  return part.length > 2 && isWord(part, MAX_COMPOUND_PART_SIZE);
}

function getPairFrequency(words: string[]): number {
  return words.reduce((product, word) => product * (getFrequency(word) + 1), 1);
}

function canFormCompound([modifier, head]: string[]): boolean {
  const isShortHead = /^[aeiou]..?s?$/.test(head);
  // An s between the parts goes to the likelier pair: lip|stick, but news|paper.
  const shiftedPair = [modifier.slice(0, -1), `s${head}`];
  return (
    (isCompoundPart(modifier) || SHORT_COMPOUND_MODIFIERS.has(modifier)) &&
    (isShortHead ? SHORT_COMPOUND_HEADS.has(head) : isCompoundPart(head)) &&
    !(
      modifier.endsWith('s') &&
      shiftedPair.every(isCompoundPart) &&
      getPairFrequency(shiftedPair) > getPairFrequency([modifier, head])
    )
  );
}

/** Returns true if `words` are common, and could not be other words: not seas and cape. */
function isEvidentCompound(words: string[]): boolean {
  const [modifier, head] = words;
  if (FREE_COMPOUND_HEADS.has(head)) return true;
  if (modifier.endsWith('s') && isWord(modifier.slice(0, -1)) && isWord(`s${head}`)) return false;
  return words.every(
    (part) =>
      part.length > 3 &&
      getFrequency(part) >= MIN_PRODUCTIVE_PART_FREQUENCY &&
      !AFFIX_HOMOGRAPHS.has(part),
  );
}

/** One of `affixations` that divides `word` elsewhere makes a compound doubtful: nigh|ties. */
function findCompounds(word: string, affixations: Segmentation[]): Segmentation[] {
  return Array.from(word, (_, offset) => [word.slice(0, offset), word.slice(offset)])
    .filter(canFormCompound)
    .map((words) => ({
      kind: 'compound',
      words,
      boundary: words[0].length,
      isProductive:
        isEvidentCompound(words) &&
        affixations.every(({ boundary }) => boundary === words[0].length),
      composePhonemes: ([first, second]) => `${first} ${second.replace(/1/g, '2')}`,
    }));
}

function sortByFrequency(segmentations: Segmentation[]): Segmentation[] {
  const getScore = ({ words }: Segmentation): number => Math.min(...words.map(getFrequency));
  return segmentations.sort((left, right) => getScore(right) - getScore(left));
}

/** Returns the ways in which `word` could be built from other words, the most probable first. */
export function findSegmentations(word: string): Segmentation[] {
  if (UNDIVIDED_WORDS.has(word)) return [];
  const inflections = sortByFrequency(findInflections(word));
  const prefixations = findPrefixations(word);
  const compounds = findCompounds(word, [...inflections, ...prefixations]);
  return [
    ...inflections.sort((left, right) => Number(right.isProductive) - Number(left.isProductive)),
    ...findFusedAdverbs(word),
    ...sortByFrequency(findDerivations(word)),
    ...sortByFrequency([...prefixations, ...compounds]),
  ];
}
