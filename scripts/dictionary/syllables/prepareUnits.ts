import { hasVowelSound } from '../../../src/lib/dictionary/soundUnits';
import type { AlignedUnit } from '../alignment/alignWord';
import { isWord } from '../sources/vocabulary';
import { isFullShortVowel } from './vowelLength';

/** A unit with the facts about its position that the syllable rules use. */
export interface PositionedUnit extends AlignedUnit {
  offset: number;
  /** True for the second half of a doubled consonant. */
  isRepeat?: boolean;
}

export interface WordStructure {
  word: string;
  boundaries: number[];
  hyphenationPoints: number[];
}

/** Pairs whose two letters do not have the same sound: ex|cept, piz|za. */
const UNEQUAL_HALVES: Record<string, [string, string]> = { 'K S': ['K S', 'S'], 'T S': ['T', 'S'] };

/** Returns what replaces `units[index]`, or undefined to leave it. */
type UnitRule = (
  units: PositionedUnit[],
  index: number,
  structure: WordStructure,
) => PositionedUnit[] | undefined;

function splitUnit(
  unit: PositionedUnit,
  letterCount: number,
  phonemes: [string, string],
  isRepeat = false,
): PositionedUnit[] {
  return [
    { ...unit, grapheme: unit.grapheme.slice(0, letterCount), phoneme: phonemes[0] },
    {
      ...unit,
      grapheme: unit.grapheme.slice(letterCount),
      phoneme: phonemes[1],
      offset: unit.offset + letterCount,
      isRepeat,
    },
  ];
}

function startsWithVowel(unit: PositionedUnit | undefined): boolean {
  return /^[AEIOU]/.test(unit?.phoneme ?? '');
}

/** An r between two vowels starts the next syllable in a|round and he|ro, but not in stor|y. */
const splitVowelBeforeR: UnitRule = (units, index, { word, boundaries, hyphenationPoints }) => {
  const [unit, next] = units.slice(index);
  if (!/^[aeiouy]+r$/.test(unit.grapheme) || !startsWithVowel(next)) return undefined;
  const rOffset = next.offset - 1;
  const vowel = unit.phoneme.replace(/ER0$/, 'AH0').replace(/ R$/, '');
  if (!/AH|IH|UH/.test(vowel) || boundaries.includes(next.offset)) return undefined;

  const isWeak = vowel.endsWith('0');
  const isPretonic =
    isWeak && /[12]/.test(next.phoneme) && !units.slice(0, index).some(hasVowelSound);
  const endsWord = isWeak && isWord(word.slice(0, next.offset), 35);
  const isOpenByDefault =
    !hyphenationPoints.includes(next.offset) &&
    (isWeak ? /^[aiouy]r$/ : /^[eu]r$/).test(unit.grapheme);
  const startsSyllable =
    boundaries.includes(rOffset) ||
    isPretonic ||
    (!endsWord && (hyphenationPoints.includes(rOffset) || isOpenByDefault));
  return startsSyllable
    ? splitUnit(unit, rOffset - unit.offset, [vowel.replace('IH', 'IY').replace('UH', 'UW'), 'R'])
    : undefined;
};

/**
 * The first r of a pair colors the vowel in hur|ry and star|ry; a weak vowel stays plain in
 * ar|rive.
 */
const splitDoubledR: UnitRule = (units, index, { boundaries }) => {
  const [unit, next] = units.slice(index);
  if (
    !/^[aeiou]rr$/.test(unit.grapheme) ||
    !startsWithVowel(next) ||
    boundaries.includes(next.offset)
  ) {
    return undefined;
  }
  return unit.grapheme === 'arr' && unit.phoneme === 'ER0'
    ? splitUnit(unit, 1, ['AH0', 'R'])
    : splitUnit(unit, 2, [unit.phoneme, 'R'], true);
};

function isDoubledConsonant(unit: PositionedUnit, previous: PositionedUnit): boolean {
  return unit.grapheme === 'sc'
    ? isFullShortVowel(previous)
    : /^([^aeiou])\1|^(cqu|dj|xc)/.test(unit.grapheme);
}

/**
 * A doubled consonant between two vowel sounds belongs to both syllables: rab|bit, but call|ing.
 */
const splitDoubledConsonant: UnitRule = (units, index, { boundaries }) => {
  if (index === 0) return undefined;
  const [previous, unit, next] = units.slice(index - 1);
  const nextVowel = units.slice(index).find(hasVowelSound);
  if (!nextVowel || !isDoubledConsonant(unit, previous)) return undefined;

  const partBoundary = boundaries.findLast(
    (offset) => offset >= unit.offset && offset <= nextVowel.offset,
  );
  // The second letter can start a syllable in ad|dress, but not in egg|nog.
  const canStartSyllable = [unit, next].includes(nextVowel) || /^[LRWY]?$/.test(next.phoneme);
  const isShared =
    partBoundary === undefined
      ? hasVowelSound(previous) && canStartSyllable
      : partBoundary === unit.offset + 1;
  if (!isShared) return undefined;

  const phonemes = UNEQUAL_HALVES[unit.phoneme] ?? [unit.phoneme.split(' ')[0], unit.phoneme];
  return splitUnit(unit, 1, phonemes, true);
};

/** Cuts the units that straddle a syllable boundary, so that every boundary falls between units. */
export function prepareUnits(
  alignedUnits: AlignedUnit[],
  structure: WordStructure,
): PositionedUnit[] {
  let endOffset = 0;
  const positionedUnits = alignedUnits.map((unit): PositionedUnit => {
    endOffset += unit.grapheme.length;
    return { ...unit, offset: endOffset - unit.grapheme.length };
  });
  return [splitVowelBeforeR, splitDoubledR, splitDoubledConsonant].reduce(
    (units, applyRule) =>
      units.flatMap((unit, index) => applyRule(units, index, structure) ?? unit),
    positionedUnits,
  );
}
