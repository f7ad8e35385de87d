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

/** Inflections in which the last sound of the stem changes. */
const STEM_CHANGES: [form: RegExp, finalSound: RegExp, replacement: string][] = [
  [/house\+(s|ed|ing)$/, /S$/, 'Z'],
  [/(bath|mouth|oath|^path|otpath|truth|wreath|youth)\+s$/, /TH$/, 'DH'],
  [/^(long|strong|young)\+(er|est)$/, /NG$/, 'NG G'],
  [/^(|out|over|re|un)do\+es$/, /UW(\d)$/, 'AH$1'],
  [/^say\+s$/, /EY1$/, 'EH1'],
];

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
  const change = STEM_CHANGES.find(([form]) => form.test(`${stem}+${suffix}`));
  const phonemes = change ? stemPhonemes.replace(change[1], change[2]) : stemPhonemes;
  const sound = ENDING_SOUNDS[suffix](getFinalPhoneme(phonemes));
  return appendSuffix(stem, phonemes, sound.replace(/IH|ER/, '$&0'));
}
