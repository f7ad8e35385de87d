import { isVowelPhoneme } from './phonemes';

const CONSONANT_SPELLINGS: Record<string, string> = { DH: 'th', HH: 'h', JH: 'j' };

const VOWEL_SPELLINGS: Record<string, [closed: string, open: string]> = {
  AA: ['o', 'ah'],
  AE: ['a', 'a'],
  AH: ['u', 'uh'],
  AO: ['aw', 'aw'],
  AW: ['ou', 'ow'],
  AY: ['igh', 'igh'],
  EH: ['e', 'eh'],
  ER: ['ur', 'ur'],
  EY: ['ai', 'ay'],
  IH: ['i', 'ih'],
  IY: ['ee', 'ee'],
  OW: ['oa', 'oh'],
  OY: ['oi', 'oy'],
  UH: ['oo', 'oo'],
  UW: ['oo', 'oo'],
};

/** Returns the regular English spelling of one syllable. */
export function respellSyllable(phonemes: readonly string[]): string {
  const spellings = phonemes.map((phoneme, index) =>
    isVowelPhoneme(phoneme)
      ? VOWEL_SPELLINGS[phoneme][index === phonemes.length - 1 ? 1 : 0]
      : (CONSONANT_SPELLINGS[phoneme] ?? phoneme.toLowerCase()),
  );
  return spellings.join('') + (phonemes.some(isVowelPhoneme) ? '' : 'uh');
}
