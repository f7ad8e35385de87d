import { hasVowelSound, joinGraphemes } from '../../../src/lib/dictionary/soundUnits';
import type { AlignedUnit } from '../alignment/alignWord';
import type { Phonemes } from '../phonemes';
import type { PositionedUnit, WordStructure } from '../syllables/prepareUnits';

/** Marks a restored vowel until it is known whether an R follows it. */
const RESTORED_VOWEL = '@';
const WEAK_VOWEL = /^[AI]H0$/;
/** The endings of wanted, pocket, boxes and women. */
const SHORT_I_ENDING = /(e[dt]s?|(?<=[cghsxz])es|(?<=wom)en)$/;
/** The endings of village, carriage, mileage, college and knowledge. */
const SOFT_G_ENDING = /^(i?a|ea|ed?)g(e(?!n)|ing)/;
const OPEN_PREFIX = /^(be|de|e|pre|re)$/;

/**
 * Returns the sounds of `units`, with each vowel that quick speech drops put back: cam'ra,
 * cam|er|a.
 */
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
    return isDropped ? RESTORED_VOWEL : '';
  });
  return sounds
    .filter(Boolean)
    .join(' ')
    .replaceAll(`${RESTORED_VOWEL} R`, 'ER0')
    .replaceAll(RESTORED_VOWEL, 'AH0');
}

function getCarefulSoundOfE(
  unit: PositionedUnit,
  syllable: PositionedUnit[],
  { word, boundaries }: WordStructure,
): Phonemes {
  const { offset } = syllable[0];
  const letters = joinGraphemes(syllable);
  const startsPart = offset === 0 || boundaries.includes(offset);
  const partEnd = boundaries.find((boundary) => boundary > unit.offset) ?? word.length;
  const isClosedPrefix =
    startsPart && /^e[mnx]$/.test(letters) && offset + letters.length < partEnd;

  if (SHORT_I_ENDING.exec(word.slice(0, partEnd))?.index === unit.offset) return 'IH0';
  if (startsPart && OPEN_PREFIX.test(letters)) return 'IY0';
  if (unit.offset === 0 || isClosedPrefix) return 'EH0';
  return unit === syllable.at(-1) || /^e([lmn]|ss)/.test(word.slice(unit.offset))
    ? 'AH0'
    : unit.phoneme;
}

/** Returns the sound that a teacher gives the weak vowel `unit` when reading slowly. */
function getCarefulVowel(
  unit: PositionedUnit,
  syllable: PositionedUnit[],
  structure: WordStructure,
): Phonemes {
  if (syllable[0].offset > 0 && SOFT_G_ENDING.test(structure.word.slice(unit.offset))) return 'IH0';
  switch (unit.grapheme) {
    case 'e':
      return getCarefulSoundOfE(unit, syllable, structure);
    case 'i':
    case 'y':
    case 'ui':
      return 'IH0';
    case 'a':
    case 'o':
    case 'ou':
      return 'AH0';
    default:
      return unit.phoneme;
  }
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
