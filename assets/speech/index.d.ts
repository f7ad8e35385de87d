// Declared apart from index.js so that tsc does not read the JSON files.

/** Speech texts by phonemes; null where no text is read correctly. */
export const shardLoaders: Record<
  string,
  () => Promise<{ default: { texts: Partial<Record<string, string | null>> } }>
>;
