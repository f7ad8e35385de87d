import type { Analysis } from '../pronunciation/analysis';
import { getFrequency } from '../sources/frequency';
import { loadPackageData } from '../sources/packageFiles';
import { isWord, VOCABULARY } from '../sources/vocabulary';
import { getIrregularRoots, hasPartOfSpeech, isWordNetHeadword } from '../sources/wordNet';
import { HETERONYM_ROOTS, IRREGULAR_ROOTS, UNINFLECTED_WORDS } from '../tables/lemmas';

const INFLECTED_TAG = /^(NNS|VB[DGNZ]|(JJ|RB)[RS])$/;

/** Penn Treebank tags of about 13,000 common words, the most frequent tag first. */
const tagsByWord = new Map(
  Object.entries(loadPackageData<Record<string, string[]>>('wink-lexicon/src/lexicon.js')),
);

/** A real comparative is seldom this many times commoner than its superlative; "liver" is. */
const MAX_COMPARATIVE_RATIO = 10;

function isMostlyInflected(word: string): boolean {
  return INFLECTED_TAG.test(tagsByWord.get(word)?.[0] ?? '');
}

function findIrregularRoot(word: string): string | undefined {
  const singular = word.replace(/men$/, 'man').replace(/children$/, 'child');
  if (singular !== word && isWord(singular) && !isWordNetHeadword(word)) return singular;
  return getIrregularRoots(word).find(
    // WordNet also lists regular forms, which reach here only if their sounds differ (ragged).
    (root) => isWord(root) && !(word.startsWith(root) && /(ed|ing)$/.test(word)),
  );
}

/** Returns true for a word that is seldom the irregular form of `root`: ground, dive, cola. */
function outranksIrregularRoot(word: string, root: string): boolean {
  if (!hasPartOfSpeech(word, 'noun', 'verb')) return false;
  if (hasPartOfSpeech(word, 'verb') && !hasPartOfSpeech(root, 'verb')) return true;
  if (tagsByWord.has(word)) return !isMostlyInflected(word);
  return word.endsWith('a') && getFrequency(word) > getFrequency(root) / 2;
}

/** Returns true for a word that only looks like a regular inflection of `stem`. */
function outranksRegularRoot(word: string, stem: string): boolean {
  if (isMostlyInflected(word)) return false;
  // An adjective whose verb is obscure: outgoing, dilapidated.
  if (hasPartOfSpeech(word, 'adjective') && !isWord(stem, 50) && isWord(word, 50)) return true;
  if (word.endsWith('eed')) return hasPartOfSpeech(word, 'verb');
  if (word.endsWith('ing')) return tagsByWord.get(word)?.join() === 'NN';
  if (word.endsWith('er')) {
    const superlativeFrequency = getFrequency(word.replace(/r$/, 'st'));
    return (
      hasPartOfSpeech(word, 'noun', 'verb') &&
      getFrequency(word) >= MAX_COMPARATIVE_RATIO * superlativeFrequency
    );
  }
  return /(ics|wards)$/.test(word) && !hasPartOfSpeech(stem, 'noun', 'verb');
}

/**
 * Returns the lookup key of the root that `word` is an inflection of, or `word`. `readingIndex`
 * selects one reading of a heteronym.
 */
export function findLemma(word: string, { segmentation }: Analysis, readingIndex: number): string {
  const headword = VOCABULARY.get(word);
  if (headword?.isName) return headword.singular ?? word;
  if (UNINFLECTED_WORDS.has(word)) return word;
  const listedRoot = HETERONYM_ROOTS.get(word)?.[readingIndex] ?? IRREGULAR_ROOTS.get(word);
  if (listedRoot) return listedRoot;

  const irregularRoot = findIrregularRoot(word);
  if (segmentation?.kind === 'inflection' && segmentation.isProductive) {
    const [stem] = segmentation.words;
    // wives is from wife, not from the verb wive.
    if (irregularRoot && word.endsWith('ves') && getFrequency(irregularRoot) > getFrequency(stem))
      return irregularRoot;
    return outranksRegularRoot(word, stem) ? word : stem;
  }
  return irregularRoot && !outranksIrregularRoot(word, irregularRoot) ? irregularRoot : word;
}
