import * as bundledAssets from '../../../assets/dictionary';
import { getSpeechText } from '../phonics/speechText';
import { normalizeWord } from './normalizeWord';
import type { StoredEntry } from './packedEntry';
import { resolveEntries } from './resolveEntries';
import { searchShard } from './searchShard';
import { listPhonemes } from './soundUnits';
import { createSuggester, type Suggester } from './suggestions';
import type { Dictionary, DictionaryEntry } from './types';

/** A longer input is unknown without a search, which bounds the work that any input can cause. */
const MAX_KEY_LENGTH = 64;

function isSearchable(key: string): boolean {
  return key.length <= MAX_KEY_LENGTH && /[a-z]/.test(key);
}

async function addSpeechTexts(entry: StoredEntry): Promise<DictionaryEntry> {
  const syllableSpeechTexts = await Promise.all(
    entry.units.map((units) => getSpeechText(listPhonemes(units))),
  );
  return { ...entry, syllableSpeechTexts };
}

/**
 * Creates a dictionary that loads each asset on first use. A failed load rejects the call, and the
 * next call loads the asset again.
 */
export function createDictionary(assets = bundledAssets): Dictionary {
  const shardsByLetter: Record<string, string[]> = {};
  let suggester: Suggester | undefined;

  async function findExactEntries(key: string): Promise<StoredEntry[]> {
    if (!/^[a-z]/.test(key)) return [];
    const [letter] = key;
    shardsByLetter[letter] ??= (await assets.shardLoaders[letter]()).default;
    return searchShard(shardsByLetter[letter], key);
  }

  async function loadSuggester(): Promise<Suggester> {
    const [words, soundKeys] = await Promise.all([
      assets.loadCommonWords(),
      assets.loadSoundKeys(),
    ]);
    return createSuggester({ words: words.default, soundKeys: soundKeys.default });
  }

  return {
    async findEntries(input) {
      const key = normalizeWord(input);
      if (!isSearchable(key)) return [];
      return Promise.all((await resolveEntries(key, findExactEntries)).map(addSpeechTexts));
    },

    async suggestWords(input) {
      const key = normalizeWord(input);
      if (!isSearchable(key)) return [];
      suggester ??= await loadSuggester();
      return suggester(key);
    },
  };
}
