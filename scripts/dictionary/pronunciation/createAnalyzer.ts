import { alignWord } from '../alignment/alignWord';
import { findSegmentations, type Segmentation } from '../morphology/segmentations';
import { countVowels, getComparisonKey, type Phonemes } from '../phonemes';
import { VOCABULARY } from '../sources/vocabulary';
import { BRITISH_SPELLINGS, REDUCED_COMPOUND_HEADS } from '../tables/affixes';
import { getTablePronunciations } from './attestedPronunciations';

/** One pronunciation of a word, with the word parts that account for it. */
export interface Analysis {
  phonemes: Phonemes;
  /** Offsets at which a word part that has a vowel sound starts. */
  boundaries: number[];
  segmentation?: Segmentation;
}

export interface PronunciationSources {
  getAttestedPronunciations(word: string): Phonemes[];
  getEnginePronunciation(word: string): Phonemes | undefined;
}

export interface Analyzer {
  /** Returns the analyses of the lower-case `word`, the default first; empty without evidence. */
  analyzeWord(word: string): Analysis[];
  /** Returns what `word` would be given from its parts if no source pronounced it. */
  predictFromParts(word: string): Analysis | undefined;
}

function composeAnalysis(segmentation: Segmentation, parts: Analysis[]): Analysis {
  const { kind, words, boundary } = segmentation;
  const phonemes = segmentation.composePhonemes(parts.map((part) => part.phonemes));
  const [first, second] = kind === 'prefix' ? [undefined, ...parts] : parts;
  // An ending that adds no syllable (jumped, gently) is not a place to split.
  const addsSyllable = countVowels(phonemes) > countVowels(first?.phonemes ?? '');
  const boundaries = [
    ...(first?.boundaries ?? []),
    ...(addsSyllable && !(second === undefined && /[^aeiou]re$/.test(words[0])) ? [boundary] : []),
    ...(second?.boundaries.map((offset) => offset + boundary) ?? []),
  ];
  return { phonemes, boundaries, segmentation };
}

/** Returns the word parts of `phonemes`, an attested pronunciation, among `compositions`. */
function matchComposition(phonemes: Phonemes, compositions: Analysis[]): Analysis | undefined {
  const key = getComparisonKey(phonemes);
  return compositions.find((composition) => getComparisonKey(composition.phonemes) === key);
}

/** Returns true if the word should take its stem's sounds, so that a word family is consistent. */
function followsStem({ segmentation }: Analysis): boolean {
  return (
    segmentation?.kind === 'inflection' ||
    (segmentation?.kind === 'suffix' && segmentation.isProductive)
  );
}

export function createAnalyzer(sources: PronunciationSources): Analyzer {
  const analysesByWord = new Map<string, Analysis[]>();

  function analyzeHead(word: string): Analysis[] {
    const phonemes = REDUCED_COMPOUND_HEADS.get(word);
    return [...(phonemes ? [{ phonemes, boundaries: [] }] : []), ...analyzeWord(word)];
  }

  function listCompositions(word: string): Analysis[] {
    return findSegmentations(word).flatMap((segmentation) => {
      const [firstWord, secondWord] = segmentation.words;
      return analyzeWord(firstWord).flatMap((first) =>
        secondWord
          ? analyzeHead(secondWord).map((second) => composeAnalysis(segmentation, [first, second]))
          : composeAnalysis(segmentation, [first]),
      );
    });
  }

  function predictFromParts(word: string): Analysis | undefined {
    return listCompositions(word).find(
      ({ segmentation, phonemes }) => segmentation?.isProductive && alignWord(word, phonemes),
    );
  }

  function findAmericanPronunciations(word: string): Phonemes[] {
    if (!VOCABULARY.get(word)?.isBritish) return [];
    return BRITISH_SPELLINGS.map(([pattern, american]) => word.replace(pattern, american))
      .filter((spelling) => spelling !== word && VOCABULARY.has(spelling))
      .flatMap((spelling) => analyzeWord(spelling).map((analysis) => analysis.phonemes))
      .filter((phonemes) => alignWord(word, phonemes));
  }

  function computeAnalyses(word: string): Analysis[] {
    const compositions = listCompositions(word);
    const addParts = (phonemes: Phonemes): Analysis => ({
      boundaries: [],
      ...matchComposition(phonemes, compositions),
      phonemes,
    });

    const tablePronunciations = getTablePronunciations(word);
    if (tablePronunciations.length > 0) return tablePronunciations.map(addParts);

    const attested = [
      ...findAmericanPronunciations(word),
      ...sources.getAttestedPronunciations(word),
    ];
    if (attested.length > 0) {
      const keys = attested.map(getComparisonKey);
      const familyAnalyses = compositions.filter(
        (composition) =>
          followsStem(composition) && keys.includes(getComparisonKey(composition.phonemes)),
      );
      return [
        ...familyAnalyses,
        ...attested.map(addParts).filter((analysis) => !followsStem(analysis)),
      ];
    }

    const prediction = predictFromParts(word);
    if (prediction && followsStem(prediction)) return [prediction];
    const enginePhonemes = sources.getEnginePronunciation(word);
    if (enginePhonemes) return [addParts(enginePhonemes)];
    return prediction ? [prediction] : [];
  }

  function analyzeWord(word: string): Analysis[] {
    let analyses = analysesByWord.get(word);
    if (!analyses) {
      // The placeholder ends a cycle between two spellings that could each be the other's stem.
      analysesByWord.set(word, []);
      analyses = computeAnalyses(word);
      analysesByWord.set(word, analyses);
    }
    return analyses;
  }

  return { analyzeWord, predictFromParts };
}
