import { getPluralSound } from './endingSounds';
import type { StoredEntry } from './packedEntry';
import { hasVowelSound, joinGraphemes, listPhonemes } from './soundUnits';
import type { SoundUnit } from './types';

function createUnit(grapheme: string, phoneme = ''): SoundUnit {
  return { grapheme, phoneme, isPhonogram: false };
}

function extendLastSyllable(units: SoundUnit[][], addedUnits: SoundUnit[]): SoundUnit[][] {
  return [...units.slice(0, -1), [...units[units.length - 1], ...addedUnits]];
}

function getSpelling(units: SoundUnit[][]): Pick<StoredEntry, 'word' | 'syllables'> {
  return { word: joinGraphemes(units.flat()), syllables: units.map(joinGraphemes) };
}

/** Returns `stem` with 's added. After a sibilant the ending is a syllable of its own: fox|'s. */
export function createPossessiveEntry(stem: StoredEntry): StoredEntry {
  const phonemes = listPhonemes(stem.units.flat());
  const ending = [createUnit("'"), createUnit('s', getPluralSound(phonemes[phonemes.length - 1]))];
  const units = ending.some(hasVowelSound)
    ? [...stem.units, ending]
    : extendLastSyllable(stem.units, ending);
  return { ...stem, ...getSpelling(units), units };
}

/**
 * Joins `parts` with hyphens. Each hyphen is a silent unit at the end of the syllable before it.
 */
export function createHyphenatedEntry(parts: StoredEntry[]): StoredEntry {
  const units = parts.flatMap((part, index) =>
    index < parts.length - 1 ? extendLastSyllable(part.units, [createUnit('-')]) : part.units,
  );
  const { word, syllables } = getSpelling(units);
  const examplePhrase = parts.find((part) => part.examplePhrase)?.examplePhrase;
  return {
    word,
    lemma: word,
    syllables,
    units,
    isName: parts[0].isName,
    ...(examplePhrase && { examplePhrase }),
  };
}
