import { alignWord } from '../alignment/alignWord';
import type { Phonemes } from '../phonemes';

/** The letter counts to the left and right of a letter that may decide its sound, widest first. */
// prettier-ignore
const CONTEXT_WINDOWS = [
  [4, 5], [3, 4], [2, 4], [3, 2], [1, 4], [2, 3], [0, 5],
  [1, 3], [2, 2], [2, 1], [1, 2], [1, 1], [0, 1], [0, 0],
];
const PADDING = '#####';

function getContexts(word: string, index: number): string[] {
  const paddedWord = PADDING + word + PADDING;
  const center = index + PADDING.length;
  return CONTEXT_WINDOWS.map(
    ([left, right]) => left + paddedWord.slice(center - left, center + right + 1),
  );
}

/** Returns one sound per letter; a grapheme's sound goes to its first letter. */
function getLetterSounds(word: string, phonemes: Phonemes): string[] {
  return (alignWord(word, phonemes) ?? []).flatMap(({ grapheme, phoneme }) =>
    Array.from(grapheme, (_, index) => (index === 0 ? phoneme.replace('2', '1') : '')),
  );
}

/**
 * Returns a letter-to-sound function that is independent of both speech engines. Each letter takes
 * the sound that it has in the most similar contexts among `examples`.
 */
export function trainAnalogyModel(
  examples: [word: string, phonemes: Phonemes][],
): (word: string) => Phonemes {
  const soundsByContext = new Map<string, Map<string, number>>();
  for (const [word, phonemes] of examples) {
    getLetterSounds(word, phonemes).forEach((sound, index) => {
      for (const context of getContexts(word, index)) {
        const counts = soundsByContext.get(context) ?? new Map<string, number>();
        soundsByContext.set(context, counts.set(sound, (counts.get(sound) ?? 0) + 1));
      }
    });
  }

  function predictSound(word: string, index: number): string {
    const scores = new Map<string, number>();
    for (const context of getContexts(word, index)) {
      const counts = [...(soundsByContext.get(context) ?? [])];
      const totalCount = counts.reduce((sum, [, count]) => sum + count, 0);
      for (const [sound, count] of counts) {
        scores.set(
          sound,
          (scores.get(sound) ?? 0) + (context.length ** 2 * count) / (totalCount + 1),
        );
      }
    }
    return [...scores].reduce((best, next) => (next[1] > best[1] ? next : best))[0];
  }

  return (word) =>
    Array.from(word, (_, index) => predictSound(word, index))
      .filter(Boolean)
      .join(' ');
}
