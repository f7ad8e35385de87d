import { useEffect } from 'react';

import { useServices } from '../useServices';

/** Loads the dictionary shard of `word` in advance, so that Sound-out opens without a wait. */
export function useDictionaryPreload(word: string): void {
  const { dictionary } = useServices();
  const initialLetter = /[a-z]/i.exec(word)?.[0];

  useEffect(() => {
    // Sound-out repeats a failed load and reports it.
    if (initialLetter) dictionary.findEntries(initialLetter).catch(() => undefined);
  }, [dictionary, initialLetter]);
}
