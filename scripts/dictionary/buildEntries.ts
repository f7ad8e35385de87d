import type { StoredEntry } from '../../src/lib/dictionary/packedEntry';
import { joinGraphemes } from '../../src/lib/dictionary/soundUnits';
import type { SoundUnit } from '../../src/lib/dictionary/types';
import { findLemma } from './morphology/findLemma';
import { stripStress } from './phonemes';
import { createAnalyzer, type Analyzer } from './pronunciation/createAnalyzer';
import { readEnginePronunciations } from './pronunciation/engineTable';
import { getHeteronymReadings } from './pronunciation/heteronymReadings';
import { VOCABULARY, type Headword } from './sources/vocabulary';
import { isExcluded } from './suitability';
import { buildSoundUnits } from './syllables/buildSoundUnits';
import { ABBREVIATIONS, INITIALISMS, LETTER_NAMES } from './tables/abbreviations';

function buildWordEntries(
  word: string,
  { spelling, isName }: Headword,
  analyzer: Analyzer,
): StoredEntry[] {
  const readings = getHeteronymReadings(word);
  const analyses = analyzer.analyzeWord(word).slice(0, Math.max(1, readings.length));
  return analyses.flatMap((analysis, index) => {
    const units = buildSoundUnits(spelling, analysis);
    if (!units) return [];
    const lemma = VOCABULARY.get(findLemma(word, analysis, index))?.spelling ?? spelling;
    const examplePhrase = readings[index]?.examplePhrase;
    return {
      word: spelling,
      lemma,
      syllables: units.map(joinGraphemes),
      units,
      isName,
      examplePhrase,
    };
  });
}

/** Returns an entry whose letters stand for whole syllables, so that none is sounded out. */
function buildAbbreviationEntry(word: string, syllableSounds: [string, string][]): StoredEntry {
  const units = syllableSounds.map(([grapheme, phoneme]): SoundUnit[] => [
    {
      grapheme,
      phoneme: stripStress(phoneme),
      isPhonogram: grapheme.length > 1,
      // A vowel's name is its long sound, which is taught.
      isIrregular: !/^[aeiou]$/i.test(grapheme),
    },
  ]);
  return { word, lemma: word, syllables: units.map(joinGraphemes), units, isName: false };
}

function buildAbbreviationEntries(): StoredEntry[] {
  const letters = [...LETTER_NAMES.keys()].filter((letter) => !/[ai]/.test(letter));
  return [
    ...Object.entries(ABBREVIATIONS).map(([word, sounds]) => buildAbbreviationEntry(word, sounds)),
    ...[...letters, ...INITIALISMS].map((word) =>
      buildAbbreviationEntry(
        word,
        Array.from(word, (letter) => [letter, LETTER_NAMES.get(letter.toLowerCase()) ?? '']),
      ),
    ),
  ];
}

/**
 * Returns every entry of the dictionary. The entries of one word are adjacent, the default first.
 */
export function buildEntries(): StoredEntry[] {
  const enginePronunciations = readEnginePronunciations();
  const analyzer = createAnalyzer((word) => enginePronunciations.get(word));
  const abbreviationEntries = buildAbbreviationEntries();
  const abbreviationKeys = new Set(abbreviationEntries.map(({ word }) => word.toLowerCase()));
  const entries = [...VOCABULARY]
    .filter(([word]) => !abbreviationKeys.has(word))
    .flatMap(([word, headword]) => buildWordEntries(word, headword, analyzer))
    .filter((entry) => !isExcluded(entry));

  const words = new Set(entries.map(({ word }) => word));
  return [
    ...abbreviationEntries,
    ...entries.map((entry) => (words.has(entry.lemma) ? entry : { ...entry, lemma: entry.word })),
  ];
}
