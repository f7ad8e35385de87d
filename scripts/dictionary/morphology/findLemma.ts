import type { Analysis } from '../pronunciation/analysis';
import { getHeteronymReadings } from '../pronunciation/heteronymReadings';
import { getFrequency } from '../sources/frequency';
import { loadPackageData } from '../sources/packageFiles';
import { isWord, VOCABULARY } from '../sources/vocabulary';
import { hasPartOfSpeech, IRREGULAR_FORMS, isWordNetHeadword } from '../sources/wordNet';
import { IRREGULAR_ROOTS, UNINFLECTED_WORDS } from '../tables/lemmas';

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
  return IRREGULAR_FORMS.map((rootByForm) => rootByForm.get(word)).find(
    // WordNet also lists regular forms, which reach here only if their sounds differ (ragged).
    (root) => root && isWord(root) && !(word.startsWith(root) && /(ed|ing)$/.test(word)),
  );
}

/** Returns true for a word that is seldom the irregular form of `root`: ground, cola. */
function outranksIrregularRoot(word: string, root: string): boolean {
  if (!hasPartOfSpeech(word, 'noun', 'verb')) return false;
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
 * Returns the lookup key of the root that this reading of `word` is an inflection of, or `word`.
 */
export function findLemma(word: string, { segmentation, phonemes }: Analysis): string {
  const headword = VOCABULARY.get(word);
  if (headword?.isName) return headword.singular ?? word;
  if (UNINFLECTED_WORDS.has(word)) return word;
  const listedRoot = IRREGULAR_ROOTS.get(word);
  if (listedRoot) return listedRoot;

  // Of a heteronym's readings, the later one is the irregular form: dove, wound, lives.
  const readingIndex = getHeteronymReadings(word).findIndex(
    (reading) => reading.phonemes === phonemes,
  );
  const irregularRoot = readingIndex === 0 ? undefined : findIrregularRoot(word);
  if (irregularRoot && readingIndex > 0) return irregularRoot;

  if (segmentation?.kind === 'inflection' && segmentation.isProductive) {
    const [stem] = segmentation.words;
    // wives is from wife, not from the verb wive.
    if (irregularRoot && word.endsWith('ves') && getFrequency(irregularRoot) > getFrequency(stem))
      return irregularRoot;
    return outranksRegularRoot(word, stem) ? word : stem;
  }
  return irregularRoot && !outranksIrregularRoot(word, irregularRoot) ? irregularRoot : word;
}
