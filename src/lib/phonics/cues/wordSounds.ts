import type { DictionaryEntry, SoundUnit } from '../../dictionary/types';
import { isVowelPhoneme } from '../phonemes';

/** A repeated letter, or a pair that spells one sound twice: ex|cite, ac|quire, ad|just. */
const DOUBLED_SPELLING_PATTERN = /(.)\1|[sx]c|c[kq]|dj/;

/** A voiced unit, located in its word. A split digraph includes its e. */
export interface WordSound {
  letterIndexes: number[];
  phonemes: string[];
  isIrregular: boolean;
}

/** A syllable, onset or rime. Its letters include the silent ones. */
export interface SoundGroup {
  letterIndexes: number[];
  sounds: WordSound[];
}

export function getLetterIndexes(text: string, startIndex = 0): number[] {
  return Array.from(text, (_, offset) => startIndex + offset);
}

/** Returns the letter indexes of each of `texts`, which are consecutive from `startIndex`. */
function locateTexts(texts: string[], startIndex: number): number[][] {
  return texts.map((text, index) =>
    getLetterIndexes(text, startIndex + texts.slice(0, index).join('').length),
  );
}

function locateSounds(units: SoundUnit[], startIndex: number): WordSound[] {
  const graphemes = units.map((unit) => unit.grapheme);
  const indexesByUnit = locateTexts(graphemes, startIndex);
  return units.flatMap(({ phoneme, isIrregular = false }, unitIndex) => {
    if (phoneme === '') return [];
    const letterIndexes = indexesByUnit
      .filter((_, index) => index === unitIndex || units[index].linkedUnitIndex === unitIndex)
      .flat();
    return { letterIndexes, phonemes: phoneme.split(' '), isIrregular };
  });
}

export function getSyllableGroups(entry: DictionaryEntry): SoundGroup[] {
  return locateTexts(entry.syllables, 0).map((letterIndexes, index) => ({
    letterIndexes,
    sounds: locateSounds(entry.units[index], letterIndexes[0]),
  }));
}

/** Returns the letter indexes of each spelling that is not a taught correspondence. */
export function findIrregularSpellings(entry: DictionaryEntry): number[][] {
  return getSyllableGroups(entry)
    .flatMap((syllable) => syllable.sounds)
    .filter((sound) => sound.isIrregular)
    .map((sound) => sound.letterIndexes);
}

/** Returns the onset and the rime, or only `syllable` if no sound precedes its vowel. */
export function splitOnsetAndRime(syllable: SoundGroup): SoundGroup[] {
  const { letterIndexes, sounds } = syllable;
  const vowelIndex = sounds.findIndex((sound) => sound.phonemes.some(isVowelPhoneme));
  if (vowelIndex <= 0) return [syllable];
  const onsetLength = sounds[vowelIndex].letterIndexes[0] - letterIndexes[0];
  return [
    { letterIndexes: letterIndexes.slice(0, onsetLength), sounds: sounds.slice(0, vowelIndex) },
    { letterIndexes: letterIndexes.slice(onsetLength), sounds: sounds.slice(vowelIndex) },
  ];
}

function isDoubledConsonant(word: string, left: WordSound, right: WordSound): boolean {
  const [letterIndex] = right.letterIndexes;
  const [phoneme] = right.phonemes;
  // The first r of "hurry" is inside the vowel ER.
  const leftPhoneme = left.phonemes.at(-1)?.replace('ER', 'R');
  return (
    left.letterIndexes.at(-1) === letterIndex - 1 &&
    DOUBLED_SPELLING_PATTERN.test(word.slice(letterIndex - 1, letterIndex + 1)) &&
    leftPhoneme === phoneme &&
    !isVowelPhoneme(phoneme)
  );
}

/** Returns the sounds of the whole word, with a consonant doubled across a boundary as one. */
export function joinSyllableSounds(word: string, syllables: SoundGroup[]): WordSound[] {
  const joinedSounds: WordSound[] = [];
  for (const sound of syllables.flatMap((syllable) => syllable.sounds)) {
    const previous = joinedSounds.at(-1);
    if (previous && isDoubledConsonant(word, previous, sound)) {
      joinedSounds[joinedSounds.length - 1] = {
        letterIndexes: [...previous.letterIndexes, ...sound.letterIndexes],
        phonemes: [...previous.phonemes, ...sound.phonemes.slice(1)],
        isIrregular: previous.isIrregular || sound.isIrregular,
      };
    } else {
      joinedSounds.push(sound);
    }
  }
  return joinedSounds;
}
