import { respellSyllable } from './respelling';

/** Returns the text that a speech engine reads as the syllable `phonemes`; never empty. */
export async function getSpeechText(phonemes: readonly string[]): Promise<string> {
  return respellSyllable(phonemes);
}
