import { useEffect, useState } from 'react';

import type { Dictionary, DictionaryEntry } from '../../lib/dictionary/types';
import { useServices } from '../useServices';

export type PendingLookup = { status: 'loading' } | { status: 'failed'; retryLookup: () => void };

type WordLookup =
  | PendingLookup
  /** `entries` is empty for an unknown word, which alone has `suggestions`. */
  | { status: 'loaded'; entries: DictionaryEntry[]; suggestions: string[] };

async function lookUpWord(dictionary: Dictionary, word: string): Promise<WordLookup> {
  const entries = await dictionary.findEntries(word);
  // The word is unknown whether or not the list of common words loads.
  const suggestions = entries.length > 0 ? [] : await dictionary.suggestWords(word).catch(() => []);
  return { status: 'loaded', entries, suggestions };
}

export function useWordLookup(word: string): WordLookup {
  const { dictionary } = useServices();
  const [result, setResult] = useState<{ word: string; lookup: WordLookup } | null>(null);
  const isSettled = result?.word === word;

  useEffect(() => {
    if (isSettled) return;
    let isCurrent = true;
    void lookUpWord(dictionary, word)
      .catch((): WordLookup => ({ status: 'failed', retryLookup: () => setResult(null) }))
      .then((lookup) => isCurrent && setResult({ word, lookup }));
    return () => {
      isCurrent = false;
    };
  }, [dictionary, word, isSettled]);

  return isSettled ? result.lookup : { status: 'loading' };
}
