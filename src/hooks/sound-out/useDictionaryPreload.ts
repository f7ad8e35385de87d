import { useEffect } from 'react';

import { useServices } from '../useServices';

/** Keeps the lookup out of the frame that shows the new letter. */
const PRELOAD_DELAY_MS = 30;

/** Loads the dictionary assets of `word` in advance, so that Sound-out opens without a wait. */
export function useDictionaryPreload(word: string): void {
  const { dictionary } = useServices();

  useEffect(() => {
    // Sound-out repeats a failed load and reports it.
    const timeoutId = setTimeout(
      () => dictionary.findEntries(word).catch(() => []),
      PRELOAD_DELAY_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [dictionary, word]);
}
