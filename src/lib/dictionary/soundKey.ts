/**
 * A sound key is a word's consonant sounds, with "a" for a vowel at either end. Children who spell
 * by ear get these right more often than the vowels: "crismas" and Christmas are both "krsms".
 */

/** Applied in order; each spells a consonant sound as its ARPAbet symbol, in lower case. */
const SPELLING_REWRITES: [pattern: RegExp, replacement: string][] = [
  [/([aeiouy].*[^aeiou])e$/, '$1'],
  [/[st]i(?=on)/g, 'sh'],
  [/tch/g, 'ch'],
  [/ph/g, 'f'],
  [/c(?=[eiy])/g, 's'],
  [/qu/g, 'kw'],
  [/c(?!h)|q/g, 'k'],
  [/x/g, 'ks'],
  [/dg|j/g, 'jh'],
  [/wh/g, 'w'],
  [/([aeo])w(?![aeiou])/g, '$1'],
];

function reduceToSoundKey(sounds: string): string {
  return sounds
    .replace(/z/g, 's')
    .replace(/(.)\1+/g, '$1')
    .replace(/[aeiouy]+/g, 'a')
    .replace(/(?!^)a(?!$)/g, '');
}

/** Returns the sound key of the lookup key `spelling`, read by the commonest phonics rules. */
export function getSpellingSoundKey(spelling: string): string {
  return reduceToSoundKey(
    SPELLING_REWRITES.reduce(
      (text, [pattern, replacement]) => text.replace(pattern, replacement),
      spelling,
    ),
  );
}

export function getPhonemeSoundKey(phonemes: readonly string[]): string {
  const sounds = phonemes.map((phoneme) =>
    phoneme
      .replace('ER', 'ar')
      .replace('DH', 'th')
      .replace(/^[AEIOU]./, 'a'),
  );
  return reduceToSoundKey(sounds.join('').toLowerCase());
}
