import { hasVowelSound, joinGraphemes, listPhonemes } from '../../../src/lib/dictionary/soundUnits';
import { isWord } from '../sources/vocabulary';
import type { PositionedUnit, WordStructure } from './prepareUnits';
import { isFullShortVowel, isLongVowelLetter } from './vowelLength';

/** One way to share the consonants between two vowel units. */
interface Split {
  leftVowel: PositionedUnit;
  coda: PositionedUnit[];
  onset: PositionedUnit[];
  rightVowel: PositionedUnit;
  /** The offset of the first letter of the second syllable. */
  offset: number;
}

const LEGAL_ONSET_SOUNDS =
  /^((?!NG)\w*|[PBKGF] [LR]|(T|D|TH|SH) R|[KGST] W|S [PTK]( R)?|S P L|S K W|N Y)$/;
const CODA_ONLY_GRAPHEME = /^(ck|x|tch|dge?|mb)$/;
/** Silent letters that go with the next vowel: mus|cle, shep|herd, lis|ten, an|swer. */
const SILENT_ONSET_LETTER = /^[chtwu]$/;
/** Units that hold a vowel sound and start their own syllable: na|tion, did|n't, rhyth|m. */
const SYLLABIC_GRAPHEME = /^(tion|sion|cian|ture|n|m)$/;
const CLOSED_PREFIX = /^([aeiou][^aeiou]+|dis|sub)$/;
const TENSE_VOWEL = /(EY|IY|AY|OW|UW)\d$/;

function canOccurInOnset({ grapheme, phoneme }: PositionedUnit): boolean {
  if (phoneme === '') return SILENT_ONSET_LETTER.test(grapheme);
  return grapheme === 'gh' ? phoneme === 'G' : !CODA_ONLY_GRAPHEME.test(grapheme);
}

function hasLegalOnset({ onset, rightVowel }: Split): boolean {
  if (SYLLABIC_GRAPHEME.test(rightVowel.grapheme)) return onset.length === 0;
  if (onset.length > 1 && onset[onset.length - 1].phoneme === 'Y') return false;
  const letters = joinGraphemes(onset);
  // Consonant-le keeps its consonant even where it loses its e: set|tle, set|tling.
  const isConsonantLe =
    rightVowel.grapheme === 'le' || /^[tdz]l(i|y|er?)$/.test(letters + rightVowel.grapheme);
  const hasLegalSounds = isConsonantLe || LEGAL_ONSET_SOUNDS.test(listPhonemes(onset).join(' '));
  return letters === "'" || (hasLegalSounds && onset.every(canOccurInOnset));
}

/** Returns true if a stem's dropped e is all that made its vowel long: ho|ping, not hop|ing. */
function keepsLongVowelOpen(
  { leftVowel, coda, onset, rightVowel }: Split,
  { boundaries }: WordStructure,
): boolean {
  return (
    coda.length === 0 &&
    onset.length === 1 &&
    !/^(r|gn|ll|ss|mb)$/.test(onset[0].grapheme) &&
    boundaries.includes(rightVowel.offset) &&
    isLongVowelLetter(leftVowel)
  );
}

/**
 * Returns true if a weak i (hos|pi|tal), or any weak vowel before the stress (ta|boo), leaves a
 * consonant to the next syllable, unless it ends a word or a prefix (with|in, dis|ease).
 */
function keepsWeakVowelOpen(
  { leftVowel, onset, rightVowel }: Split,
  { word }: WordStructure,
): boolean {
  const head = word.slice(0, rightVowel.offset);
  const endsWordPart = CLOSED_PREFIX.test(head) || (head.length > 3 && isWord(head, 35));
  return (
    !endsWordPart &&
    leftVowel.phoneme.endsWith('0') &&
    (leftVowel.grapheme === 'i' || rightVowel.phoneme.includes('1')) &&
    listPhonemes(onset).length > 0
  );
}

/** The preferences for a split, strongest first: each one outweighs all that follow it. */
const SPLIT_PREFERENCES: ((split: Split, structure: WordStructure) => boolean)[] = [
  keepsLongVowelOpen,
  ({ offset }, { boundaries }) => boundaries.includes(offset),
  ({ onset, rightVowel }) => (onset[0] ?? rightVowel).isRepeat === true,
  hasLegalOnset,
  // Consonant-le: ta|ble, cas|tle.
  ({ onset, rightVowel }) => rightVowel.grapheme === 'le' && onset.length === 1,
  // These spell their sound only with the vowel that follows: spe|cial, pi|geon, li|quid.
  ({ onset }) => /^(s?[cstg]i|s?qu)$/.test(joinGraphemes(onset)) || onset[0]?.grapheme === 'ge',
  // A stressed short vowel needs a closed syllable: rob|in.
  (split, { hyphenationPoints }) =>
    isFullShortVowel(split.leftVowel) &&
    split.coda.some((unit) => unit.phoneme !== '' || hyphenationPoints.includes(split.offset)),
  // A long vowel spelled with one letter needs an open one: ti|ger.
  ({ leftVowel, coda }) =>
    leftVowel.grapheme.length === 1 &&
    TENSE_VOWEL.test(leftVowel.phoneme) &&
    listPhonemes(coda).length === 0,
  keepsWeakVowelOpen,
  ({ offset }, { hyphenationPoints }) => hyphenationPoints.includes(offset),
  // A vowel keeps the s of a cluster, unless it ends a prefix: maj|es|ty, but re|spond.
  ({ coda, onset, leftVowel, rightVowel }) =>
    !(
      coda.length === 0 &&
      onset.length > 1 &&
      onset[0].grapheme === 's' &&
      (leftVowel.offset === 0 || leftVowel.grapheme === 'i' || rightVowel.phoneme.endsWith('0'))
    ),
];

function scoreSplit(split: Split, structure: WordStructure): number {
  return SPLIT_PREFERENCES.reduce((score, isMet) => score * 2 + Number(isMet(split, structure)), 0);
}

/** Returns the index of the unit that starts the syllable of `units[rightIndex]`. */
function findSyllableStart(
  units: PositionedUnit[],
  leftIndex: number,
  rightIndex: number,
  structure: WordStructure,
): number {
  const scores = units.slice(leftIndex + 1, rightIndex + 1).map(({ offset }, codaLength) => {
    const startIndex = leftIndex + 1 + codaLength;
    const coda = units.slice(leftIndex + 1, startIndex);
    const onset = units.slice(startIndex, rightIndex);
    return scoreSplit(
      { leftVowel: units[leftIndex], coda, onset, rightVowel: units[rightIndex], offset },
      structure,
    );
  });
  // The first of equal scores has the longest onset.
  return leftIndex + 1 + scores.indexOf(Math.max(...scores));
}

/** Groups `units` into syllables of one vowel sound each. */
export function splitSyllables(
  units: PositionedUnit[],
  structure: WordStructure,
): PositionedUnit[][] {
  const vowelIndexes = units.flatMap((unit, index) => (hasVowelSound(unit) ? index : []));
  const startIndexes = [
    0,
    ...vowelIndexes
      .slice(1)
      .map((rightIndex, count) =>
        findSyllableStart(units, vowelIndexes[count], rightIndex, structure),
      ),
  ];
  return startIndexes.map((startIndex, count) => units.slice(startIndex, startIndexes[count + 1]));
}
