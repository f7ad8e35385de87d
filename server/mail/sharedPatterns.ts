import type { DictionaryEntry, SoundUnit } from '../../src/lib/dictionary/types';

interface PatternExample {
  word: string;
  /** The graphemes of `word` in order, with those that spell the pattern marked. */
  graphemes: { text: string; isMarked: boolean }[];
}

export interface SharedPattern {
  /** As teachers write it: "igh", or "a_e" for a split digraph. */
  spelling: string;
  examples: PatternExample[];
}

/** A phonogram is one unit, or the vowel and the e of a split digraph. */
function listPhonograms(entry: DictionaryEntry): SoundUnit[][] {
  return entry.units.flatMap((syllable) =>
    syllable.flatMap((unit) => {
      if (unit.linkedUnitIndex !== undefined) return [[syllable[unit.linkedUnitIndex], unit]];
      return unit.isPhonogram ? [[unit]] : [];
    }),
  );
}

function createExample(entry: DictionaryEntry, phonogram: SoundUnit[]): PatternExample {
  const graphemes = entry.units
    .flat()
    .map((unit) => ({ text: unit.grapheme, isMarked: phonogram.includes(unit) }));
  return { word: entry.word, graphemes };
}

/**
 * Returns each phonogram that spells the same sound in two or more words, the most shared first.
 * An item of `wordFamilies` holds the entries of one lemma and its forms, and counts as one word.
 */
export function findSharedPatterns(wordFamilies: DictionaryEntry[][]): SharedPattern[] {
  const patterns = new Map<string, SharedPattern>();
  for (const family of wordFamilies) {
    const familyKeys = new Set<string>();
    for (const entry of family) {
      for (const phonogram of listPhonograms(entry)) {
        const spelling = phonogram.map(({ grapheme }) => grapheme.toLowerCase()).join('_');
        const key = `${spelling} ${phonogram[0].phoneme}`;
        if (familyKeys.has(key)) continue;

        familyKeys.add(key);
        const pattern = patterns.get(key) ?? { spelling, examples: [] };
        pattern.examples.push(createExample(entry, phonogram));
        patterns.set(key, pattern);
      }
    }
  }
  return [...patterns.values()]
    .filter(({ examples }) => examples.length >= 2)
    .sort((left, right) => right.examples.length - left.examples.length);
}
