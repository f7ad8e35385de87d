/** Looks up each line of stdin and prints one JSON line for it. */
import { createInterface } from 'node:readline';

import { createDictionary } from '../src/lib/dictionary/createDictionary';

const dictionary = createDictionary();
for await (const input of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
  const entries = await dictionary.findEntries(input);
  const suggestions = entries.length === 0 ? await dictionary.suggestWords(input) : [];
  console.log(JSON.stringify({ input, entries, suggestions }));
}
