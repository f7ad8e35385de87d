import type { SoundUnit } from './types';

/** Returns true if `phoneme`, one or more ARPAbet symbols, includes a vowel. */
export function hasVowelSound({ phoneme }: Pick<SoundUnit, 'phoneme'>): boolean {
  return /[AEIOU]/.test(phoneme);
}

export function joinGraphemes(units: readonly Pick<SoundUnit, 'grapheme'>[]): string {
  return units.map((unit) => unit.grapheme).join('');
}

/** Returns one ARPAbet symbol per element; a silent unit adds none. */
export function listPhonemes(units: readonly Pick<SoundUnit, 'phoneme'>[]): string[] {
  return units.flatMap((unit) => unit.phoneme.match(/\w+/g) ?? []);
}
