import { createDictionary } from '../../src/lib/dictionary/createDictionary';

const dictionary = createDictionary();

/** Returns a reading of `word` from the bundled dictionary. */
export async function findTestEntry(word: string, readingIndex = 0) {
  const entry = (await dictionary.findEntries(word))[readingIndex];
  if (!entry) throw new Error(`word "${word}" has no entry at readingIndex ${readingIndex}`);
  return entry;
}
