import type { Analysis } from '../pronunciation/createAnalyzer';
import { isWord, VOCABULARY } from '../sources/vocabulary';
import { getUsageCounts, hasPartOfSpeech, IRREGULAR_FORMS } from '../sources/wordNet';
import { IRREGULAR_ROOTS, UNINFLECTED_WORDS } from '../tables/lemmas';

function isHeadword(word: string): boolean {
  return Object.keys(getUsageCounts(word)).length > 0;
}

function findIrregularRoot(word: string): string | undefined {
  const singular = word.replace(/men$/, 'man');
  if (singular !== word && isWord(singular) && !isHeadword(word)) return singular;
  return IRREGULAR_FORMS.map(({ rootByForm }) => rootByForm.get(word)).find(
    (root) => root && isWord(root),
  );
}

function findRegularRoot(word: string, { segmentation }: Analysis): string | undefined {
  if (segmentation?.kind !== 'inflection') return undefined;
  const [stem] = segmentation.words;
  if (!/^(ed|ing)$/.test(segmentation.affix ?? '')) return stem;
  // An adjective such as "talented" has the ending without a verb behind it.
  const hasVerbForms = ['ed', 'ing'].every((suffix) => isWord(word.replace(/(ed|ing)$/, suffix)));
  return hasPartOfSpeech(stem, 'verb') || hasVerbForms ? stem : undefined;
}

/** Returns the lookup key of the root that this reading of `word` is an inflection of, or `word`. */
export function findLemma(word: string, analysis: Analysis): string {
  if (VOCABULARY.get(word)?.isName || UNINFLECTED_WORDS.has(word)) return word;
  return (
    IRREGULAR_ROOTS.get(word) ?? findRegularRoot(word, analysis) ?? findIrregularRoot(word) ?? word
  );
}
