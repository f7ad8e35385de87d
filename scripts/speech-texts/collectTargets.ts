import { createPossessiveEntry } from '../../src/lib/dictionary/composeEntries';
import type { StoredEntry } from '../../src/lib/dictionary/packedEntry';
import { listPhonemes } from '../../src/lib/dictionary/soundUnits';
import type { SoundUnit } from '../../src/lib/dictionary/types';
import { isVowelPhoneme } from '../../src/lib/phonics/phonemes';
import { getSpeechTextKey } from '../../src/lib/phonics/speechTextKey';
import { getHeteronymReadings } from '../dictionary/pronunciation/heteronymReadings';
import { isCommonWord, isExcludedText } from './lexicon';

/** Phonemes that the app voices without a break. */
export interface SpeechTarget {
  syllables: string[][];
  stressedIndex: number;
  /** A common word whose only pronunciation in the dictionary is `syllables`. */
  homophone?: string;
}

/** Returns the syllable, its rime, its onset cluster and its units such as "ar" and "tion". */
function getSyllableParts(units: SoundUnit[]): string[][] {
  const unitPhonemes = units.map((unit) => listPhonemes([unit]));
  const vowelUnitIndex = unitPhonemes.findIndex((unit) => unit.some(isVowelPhoneme));
  // A word such as "psst" is played from clips, with no vowel added.
  if (vowelUnitIndex < 0) return [];

  const onset = unitPhonemes.slice(0, vowelUnitIndex).flat();
  const rime = unitPhonemes.slice(vowelUnitIndex).flat();
  const parts = [[...onset, ...rime], rime, unitPhonemes[vowelUnitIndex]];
  return onset.length > 1 ? [...parts, onset] : parts;
}

function getHeteronymTargets({ word, units, examplePhrase }: StoredEntry): SpeechTarget[] {
  return getHeteronymReadings(word.toLowerCase())
    .filter((reading) => reading.examplePhrase === examplePhrase)
    .map((reading) => ({
      syllables: units.map(listPhonemes),
      stressedIndex: reading.phonemes.replace(/\D/g, '').indexOf('1'),
    }));
}

function isUnambiguousCommonWord({ word }: StoredEntry): boolean {
  const stem = word.replace(/'.*/, '');
  // Engines spell out "eh" and "psst".
  const isPronounceable = word.length > 2 && /[aeiouy]/.test(word);
  return isCommonWord(stem) && isPronounceable && !isExcludedText(word);
}

/** Returns all that the app may voice for `entries` and their possessives, by table key. */
export function collectTargets(entries: readonly StoredEntry[]): Map<string, SpeechTarget> {
  const targets = new Map<string, SpeechTarget>();
  for (const entry of entries) {
    const isRoot = entry.word === entry.lemma;
    const possessiveEnding = isRoot ? createPossessiveEntry(entry).units.slice(-1) : [];
    const syllableTargets = [...entry.units, ...possessiveEnding]
      .flatMap(getSyllableParts)
      .map((phonemes) => ({ syllables: [phonemes], stressedIndex: 0 }));
    for (const target of [...syllableTargets, ...getHeteronymTargets(entry)]) {
      targets.set(getSpeechTextKey(target.syllables), target);
    }
  }
  for (const { word, units } of entries.filter(isUnambiguousCommonWord)) {
    const target = targets.get(getSpeechTextKey(units.map(listPhonemes)));
    if (target) target.homophone ??= word;
  }
  return targets;
}
