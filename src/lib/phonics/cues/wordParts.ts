import type { DictionaryEntry } from '../../dictionary/types';
import type { Mark, WordPart } from './types';
import { getLetterIndexes, getSyllableGroups, type SoundGroup, type WordSound } from './wordSounds';

/** Engines read a lone letter or a word with no vowel (shh) as letter names, and stress "the". */
const MISREAD_WORD_PATTERN = /^(.|[^aeiouy]+|the)$/i;

function getPhonemes({ sounds }: SoundGroup): string[] {
  return sounds.flatMap((sound) => sound.phonemes);
}

function getSoundMark({ letterIndexes }: WordSound): Mark {
  if (letterIndexes.length === 1) return 'dot';
  return letterIndexes.every((index, offset) => index === letterIndexes[0] + offset)
    ? 'bar'
    : 'arc';
}

export function createSoundPart(sound: WordSound): WordPart {
  const { letterIndexes, phonemes } = sound;
  return { letterIndexes, utterance: { kind: 'phonemes', phonemes }, mark: getSoundMark(sound) };
}

export function createLetterPart(word: string, letterIndex: number): WordPart {
  return {
    letterIndexes: [letterIndex],
    utterance: { kind: 'letterName', letter: word[letterIndex] },
    mark: 'dot',
  };
}

/** Returns one part per sound; without `phonogramsAsUnit`, one per letter of a phonogram. */
export function createSoundParts(
  word: string,
  sounds: WordSound[],
  phonogramsAsUnit: boolean,
): WordPart[] {
  return sounds
    .flatMap((sound) =>
      phonogramsAsUnit || sound.letterIndexes.length === 1
        ? createSoundPart(sound)
        : sound.letterIndexes.map((letterIndex) => createLetterPart(word, letterIndex)),
    )
    .sort((left, right) => left.letterIndexes[0] - right.letterIndexes[0]);
}

export function createGroupPart(group: SoundGroup): WordPart {
  return {
    letterIndexes: group.letterIndexes,
    utterance: { kind: 'syllable', phonemes: getPhonemes(group) },
    mark: 'curve',
  };
}

export function createWholeWordPart(entry: DictionaryEntry): WordPart {
  const { word, examplePhrase } = entry;
  const isHeteronym = examplePhrase !== undefined;
  return {
    letterIndexes: getLetterIndexes(word),
    utterance:
      isHeteronym || MISREAD_WORD_PATTERN.test(word)
        ? { kind: 'word', word, syllables: getSyllableGroups(entry).map(getPhonemes) }
        : { kind: 'text', text: word },
  };
}

/** Returns the letters at `letterIndexes`, with a split digraph written as "a_e". */
export function formatLetters(word: string, letterIndexes: number[]): string {
  return letterIndexes
    .map((index, offset) => (index > letterIndexes[offset - 1] + 1 ? '_' : '') + word[index])
    .join('');
}
