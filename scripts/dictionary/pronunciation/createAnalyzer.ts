import { alignWord } from '../alignment/alignWord';
import { findSegmentations } from '../morphology/segmentations';
import type { Phonemes } from '../phonemes';
import { VOCABULARY } from '../sources/vocabulary';
import { BRITISH_SPELLINGS, REDUCED_COMPOUND_HEADS } from '../tables/affixes';
import {
  attachWordParts,
  composeAnalysis,
  findMatchingComposition,
  reconcileAnalyses,
  type Analysis,
} from './analysis';
import { getCmudictPronunciations, getTablePronunciations } from './attestedPronunciations';

export interface Analyzer {
  /** Returns the analyses of the lower-case `word`, the default first; empty without evidence. */
  analyzeWord(word: string): Analysis[];
  /** Returns every pronunciation that some division of `word` into parts would give. */
  listCompositions(word: string): Analysis[];
}

/** Returns the composition that may stand in for a missing pronunciation. */
export function findProductiveComposition(compositions: Analysis[]): Analysis | undefined {
  return compositions.find(({ segmentation }) => segmentation?.isProductive);
}

/**
 * Creates an analyzer that takes the first of these with an answer: this project's tables, the
 * American spelling, CMUdict, the word's parts, and `getEnginePronunciation`.
 */
export function createAnalyzer(
  getEnginePronunciation: (word: string) => Phonemes | undefined,
): Analyzer {
  const analysesByWord = new Map<string, Analysis[]>();

  function analyzeCompoundHead(word: string): Analysis[] {
    const phonemes = REDUCED_COMPOUND_HEADS.get(word);
    return [...(phonemes ? [{ phonemes, boundaries: [] }] : []), ...analyzeWord(word)];
  }

  function listCompositions(word: string): Analysis[] {
    const compositions = findSegmentations(word).flatMap((segmentation) => {
      const [firstWord, secondWord] = segmentation.words;
      // A plural has its singular's default sounds; a verb form may not (combat, combating).
      const hasOneReading =
        word.endsWith('s') &&
        segmentation.kind === 'inflection' &&
        getTablePronunciations(firstWord).length < 2;
      return analyzeWord(firstWord)
        .slice(0, hasOneReading ? 1 : undefined)
        .flatMap((first) =>
          secondWord
            ? analyzeCompoundHead(secondWord).map((second) =>
                composeAnalysis(segmentation, [first, second]),
              )
            : composeAnalysis(segmentation, [first]),
        );
    });
    return compositions.filter(({ phonemes }) => alignWord(word, phonemes));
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
    const tablePronunciations = getTablePronunciations(word);
    if (tablePronunciations.length > 0) {
      return tablePronunciations.map((phonemes) => attachWordParts(phonemes, compositions));
    }

    const attested = [...findAmericanPronunciations(word), ...getCmudictPronunciations(word)];
    if (attested.length > 0) return reconcileAnalyses(word, attested, compositions);

    const composition = findProductiveComposition(compositions);
    if (composition) return [composition];

    const phonemes = getEnginePronunciation(word);
    if (!phonemes) return [];
    return [findMatchingComposition(phonemes, compositions) ?? { phonemes, boundaries: [] }];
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

  return { analyzeWord, listCompositions };
}
