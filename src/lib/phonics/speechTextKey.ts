import { isVowelPhoneme } from './phonemes';

/** Returns the key in the table of speech texts: "R EH K | ER D" for two `syllables`. */
export function getSpeechTextKey(syllables: readonly (readonly string[])[]): string {
  return syllables.map((phonemes) => phonemes.join(' ')).join(' | ');
}

/** The table is split by first vowel, so that a lookup parses a small part of it. */
export function getShardName(key: string): string {
  return key.split(' ').find(isVowelPhoneme)?.toLowerCase() ?? 'onsets';
}
