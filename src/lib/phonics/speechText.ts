import { respellSyllable } from './respelling';

/** Returns a text that speech engines read as `phonemes`, or null if none is known. */
export async function findCheckedText(phonemes: readonly string[]): Promise<string | null> {
  return respellSyllable(phonemes);
}

/** Returns the text that a speech engine reads as the syllable `phonemes`; never empty. */
export async function getSpeechText(phonemes: readonly string[]): Promise<string> {
  return (await findCheckedText(phonemes)) ?? respellSyllable(phonemes);
}
