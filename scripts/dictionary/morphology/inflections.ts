import { getPastTenseSound, getPluralSound } from '../../../src/lib/dictionary/endingSounds';
import { getFinalPhoneme, type Phonemes } from '../phonemes';

const ENDING_SOUNDS: Record<string, (finalPhoneme: string) => string> = {
  s: getPluralSound,
  es: getPluralSound,
  ed: getPastTenseSound,
  ing: () => 'IH NG',
  er: () => 'ER',
  est: () => 'IH S T',
};

export const INFLECTION_SUFFIXES = Object.keys(ENDING_SOUNDS);

export function appendSuffix(
  stem: string,
  stemPhonemes: Phonemes,
  suffixPhonemes: Phonemes,
): Phonemes {
  // Final le loses its vowel before another: tickle, tickling.
  const losesVowel = /[^aeiou]le$/.test(stem) && /^[AEIOU]/.test(suffixPhonemes);
  return `${losesVowel ? stemPhonemes.replace(/AH0 L$/, 'L') : stemPhonemes} ${suffixPhonemes}`;
}

/** Returns the sounds of `stem` with `suffix`, one of `INFLECTION_SUFFIXES`. */
export function inflectPhonemes(stem: string, stemPhonemes: Phonemes, suffix: string): Phonemes {
  const sound = ENDING_SOUNDS[suffix](getFinalPhoneme(stemPhonemes));
  return appendSuffix(stem, stemPhonemes, sound.replace(/IH|ER/, '$&0'));
}
