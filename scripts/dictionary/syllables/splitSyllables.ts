import { hasVowelSound, joinGraphemes, listPhonemes } from '../../../src/lib/dictionary/soundUnits';
import type { PositionedUnit, WordStructure } from './prepareUnits';

/** One way to share the consonants between two vowel units. */
interface Split {
  leftVowel: PositionedUnit;
  coda: PositionedUnit[];
  onset: PositionedUnit[];
  rightVowel: PositionedUnit;
  /** The offset of the first letter of the second syllable. */
  offset: number;
}

const LEGAL_ONSET = /^((?!NG)\w*|[PBKGF] [LR]|(T|D|TH|SH) R|[KGST] W|S [PTK]( R)?|S P L|S K W)$/;
const STRESSED_SHORT_VOWEL = /^((AE|EH)\d|(IH|AH|UH)[12])$/;
const LONG_VOWEL = /(EY|IY|AY|OW|UW)\d$/;

function joinSounds(units: PositionedUnit[]): string {
  return listPhonemes(units).join(' ');
}

function hasIllegalOnset({ onset, rightVowel }: Split): boolean {
  const isConsonantLe =
    rightVowel.grapheme === 'le' ||
    (/^[td]l$|^zl$/.test(joinGraphemes(onset)) && /^(i|y|er|e)$/.test(rightVowel.grapheme));
  return (
    (!LEGAL_ONSET.test(joinSounds(onset)) && !isConsonantLe) ||
    onset.some(
      ({ grapheme, phoneme }) =>
        /^(ck|x|tch|dge?|mb)$/.test(grapheme) ||
        (phoneme === '' &&
          !/[chtwu]$/.test(grapheme) &&
          !(grapheme === "'" && onset.length === 1)) ||
        (grapheme === 'gh' && phoneme !== 'G'),
    ) ||
    (onset.length > 0 && /^(tion|sion|cian|ture|n|m)$/.test(rightVowel.grapheme)) ||
    (onset.length > 1 && onset[onset.length - 1].phoneme === 'Y')
  );
}

function hasShortVowel({ leftVowel: { grapheme, phoneme } }: Split): boolean {
  return STRESSED_SHORT_VOWEL.test(phoneme) || (grapheme === 'o' && /^(AA|AO)[12]$/.test(phoneme));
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
    /^(a EY|e IY|[iy] AY|o OW|u (Y )?UW)\d$/.test(`${leftVowel.grapheme} ${leftVowel.phoneme}`)
  );
}

/** The preferences for a split, strongest first: each one outweighs all that follow it. */
const SPLIT_PREFERENCES: ((split: Split, structure: WordStructure) => boolean)[] = [
  keepsLongVowelOpen,
  ({ offset }, { boundaries }) => boundaries.includes(offset),
  ({ onset, rightVowel }) => (onset[0] ?? rightVowel).isRepeat === true,
  (split) => !hasIllegalOnset(split),
  // Consonant-le: ta|ble, cas|tle.
  ({ onset, rightVowel }) => rightVowel.grapheme === 'le' && onset.length === 1,
  // These spell their sound only with the vowel that follows: spe|cial, li|quid.
  ({ onset }) => /^(s?[cstg]i|s?qu)$/.test(joinGraphemes(onset)),
  // A stressed short vowel needs a closed syllable: rob|in.
  (split, { hyphenationPoints }) =>
    hasShortVowel(split) &&
    split.coda.some((unit) => unit.phoneme !== '' || hyphenationPoints.includes(split.offset)),
  // A long vowel spelled with one letter needs an open one: ti|ger.
  ({ leftVowel, coda }) =>
    leftVowel.grapheme.length === 1 &&
    LONG_VOWEL.test(leftVowel.phoneme) &&
    joinSounds(coda) === '',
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
