import type { DictionaryEntry } from '../../dictionary/types';
import type { WordPart } from './types';
import { createGroupPart, createSoundParts } from './wordParts';
import { getSyllableGroups } from './wordSounds';

/** Adjacent letters of one part. A split digraph has two tiles with the same `partIndex`. */
export interface Tile {
  text: string;
  /** `SILENT_PART_INDEX` for letters that are not tapped. */
  partIndex: number;
}

export const SILENT_PART_INDEX = -1;

/** Returns the parts that the child taps in order. None of them voices the whole word. */
export function planPracticeParts(entry: DictionaryEntry, phonogramsAsUnit: boolean): WordPart[] {
  const syllables = getSyllableGroups(entry);
  if (syllables.length > 1) return syllables.map(createGroupPart);
  const [{ sounds }] = syllables;
  // An engine adds "uh" to a lone consonant, so the th of "the" is already the word.
  const isOneUtterance = sounds.slice(1).every(({ phonemes }) => phonemes.join(' ') === 'AH');
  return isOneUtterance ? [] : createSoundParts(entry.word, sounds, phonogramsAsUnit);
}

export function splitIntoTiles(word: string, parts: WordPart[]): Tile[] {
  const tiles: Tile[] = [];
  [...word].forEach((letter, letterIndex) => {
    const partIndex = parts.findIndex((part) => part.letterIndexes.includes(letterIndex));
    const lastTile = tiles.at(-1);
    if (lastTile?.partIndex === partIndex) lastTile.text += letter;
    else tiles.push({ text: letter, partIndex });
  });
  return tiles;
}
