import { hasVowelSound, joinGraphemes } from '../../../src/lib/dictionary/soundUnits';
import type { AlignedUnit } from '../alignment/alignWord';
import type { Phonemes } from '../phonemes';
import type { PositionedUnit, WordStructure } from '../syllables/prepareUnits';

const WEAK_VOWEL = /^[AI]H0$/;
const OPEN_PREFIX = /^(be|de|e|pre|re)$/;

/** Returns the sounds of `units`, with each vowel that quick speech drops put back: cam'ra, cam|er|a. */
export function restoreDroppedVowels(units: AlignedUnit[], boundaries: number[]): Phonemes {
  const sounds = units.map(({ grapheme, phoneme }, index) => {
    if (phoneme !== '' || !/^[aeiou]$/.test(grapheme) || index < 2) return phoneme;
    const [previous, , next, afterNext] = units.slice(index - 1);
    const endOffset = joinGraphemes(units.slice(0, index + 1)).length;
    const isDropped =
      !hasVowelSound(previous) &&
      (grapheme === 'e' ? /^R$/ : /^[LR]$/).test(next?.phoneme) &&
      afterNext &&
      hasVowelSound(afterNext) &&
      !boundaries.includes(endOffset);
    if (grapheme === 'i' && next?.grapheme === 'a') return 'IY0';
    return isDropped ? '@' : '';
  });
  return sounds.filter(Boolean).join(' ').replace(/@ R/g, 'ER0').replace(/@/g, 'AH0');
}

/** Returns the sound that a teacher gives the weak vowel `unit` when reading slowly. */
function getCarefulVowel(
  unit: PositionedUnit,
  syllable: PositionedUnit[],
  { word, boundaries }: WordStructure,
): Phonemes {
  if (/^[iy]$/.test(unit.grapheme)) return 'IH0';
  if (unit.grapheme === 'a')
    return /^ag(e|ing)/.test(word.slice(unit.offset)) && unit.offset > 0 ? 'IH0' : 'AH0';
  if (unit.grapheme === 'o') return 'AH0';
  if (unit.grapheme !== 'e') return unit.phoneme;

  const { offset } = syllable[0];
  const text = joinGraphemes(syllable);
  const startsPart = offset === 0 || boundaries.includes(offset);
  const partEnd = boundaries.find((boundary) => boundary > unit.offset) ?? word.length;
  if (/^e(ds?|s|ts?)$/.test(word.slice(unit.offset, partEnd))) return 'IH0';
  if (startsPart && OPEN_PREFIX.test(text)) return 'IY0';
  if (unit.offset === 0 || (startsPart && /^e[mnx]$/.test(text) && offset + text.length < partEnd))
    return 'EH0';
  return unit === syllable.at(-1) || /^e[lmn]/.test(word.slice(unit.offset)) ? 'AH0' : unit.phoneme;
}

/** Gives each weak vowel of `syllable` the sound that fits its spelling: "ree" in re|plied. */
export function restoreWeakVowels(
  syllable: PositionedUnit[],
  structure: WordStructure,
): PositionedUnit[] {
  const isForPrefix = syllable[0].offset === 0 && joinGraphemes(syllable) === 'for';
  return syllable.map((unit) => {
    if (isForPrefix && unit.phoneme === 'ER0') return { ...unit, phoneme: 'AO0 R' };
    return WEAK_VOWEL.test(unit.phoneme)
      ? { ...unit, phoneme: getCarefulVowel(unit, syllable, structure) }
      : unit;
  });
}
