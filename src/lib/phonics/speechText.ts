import { shardLoaders } from '../../../assets/speech';
import { respellSyllable } from './respelling';
import { getShardName, getSpeechTextKey } from './speechTextKey';

/**
 * Returns the text that `npm run generate:speech-texts` found for one syllable, onset or rime, or
 * for the `syllables` of a heteronym. Returns null if it found none, and rejects if the table
 * cannot be loaded.
 */
export async function findCheckedText(...syllables: (readonly string[])[]): Promise<string | null> {
  const key = getSpeechTextKey(syllables);
  const shard = await shardLoaders[getShardName(key)]();
  return shard.default.texts[key] ?? null;
}

/**
 * Returns the checked text of the syllable `phonemes`. Failing that, it returns the text of the
 * same syllable with a schwa, since "ih" and "id" are read as letter names, or a regular spelling.
 */
export async function getSpeechText(phonemes: readonly string[]): Promise<string> {
  const reducedPhonemes = phonemes.map((phoneme) => (phoneme === 'IH' ? 'AH' : phoneme));
  return (
    (await findCheckedText(phonemes)) ??
    (await findCheckedText(reducedPhonemes)) ??
    respellSyllable(phonemes)
  );
}
