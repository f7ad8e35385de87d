import { listPhonemes } from '../dictionary/soundUnits';
import type { DictionaryEntry } from '../dictionary/types';

/**
 * Returns the phonemes of `entry`, space-separated. One that is repeated across a syllable boundary
 * counts once, so the result does not depend on where the dictionary splits the word.
 */
export function getPronunciation(entry: DictionaryEntry): string {
  return listPhonemes(entry.units.flat())
    .filter((phoneme, index, phonemes) => phoneme !== phonemes[index - 1])
    .join(' ');
}

/**
 * Returns the entry with `pronunciation`. If a dictionary update has changed it, returns the one
 * that shares the most phonemes with it, the default on a tie.
 */
export function findClosestEntry(
  entries: DictionaryEntry[],
  pronunciation: string,
): DictionaryEntry | undefined {
  const phonemes = new Set(pronunciation.split(' '));
  const scores = entries
    .map(getPronunciation)
    .map((candidate) =>
      candidate === pronunciation
        ? Infinity
        : candidate.split(' ').filter((phoneme) => phonemes.has(phoneme)).length,
    );
  return entries[scores.indexOf(Math.max(...scores))];
}
