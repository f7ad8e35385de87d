// Declared apart from index.js so that tsc does not read the JSON files.
type LoadLines = () => Promise<{ default: string[] }>;

/** The packed entries, by the first letter of their lookup key. */
export const shardLoaders: Record<string, LoadLines>;

/** The words that may be suggested, commonest first. */
export const loadCommonWords: LoadLines;

/** The sound keys of the first common words, in the same order. */
export const loadSoundKeys: LoadLines;
