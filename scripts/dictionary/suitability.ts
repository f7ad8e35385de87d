import type { StoredEntry } from '../../src/lib/dictionary/packedEntry';
import { loadPackageData } from './sources/packageFiles';
import {
  EXCLUDED_LEMMAS,
  EXCLUDED_WORD_PATTERN,
  EXEMPT_NAMES,
  UNSUGGESTED_LEMMAS,
  UNSUGGESTED_STEMS,
} from './tables/exclusions';

const excludedLemmas = new Set(EXCLUDED_LEMMAS);
const unsuggestedLemmas = new Set([
  ...UNSUGGESTED_LEMMAS,
  ...loadPackageData<string[]>('naughty-words/en.json'),
]);

function getKeys({ word, lemma }: StoredEntry): string[] {
  return [word.toLowerCase(), lemma.toLowerCase()];
}

/** Returns true if `entry` is a slur or an obscenity, or an inflection of one. */
export function isExcluded(entry: StoredEntry): boolean {
  if (EXEMPT_NAMES.includes(entry.word)) return false;
  return getKeys(entry).some((key) => excludedLemmas.has(key) || EXCLUDED_WORD_PATTERN.test(key));
}

function isUnsuggestedKey(key: string): boolean {
  return unsuggestedLemmas.has(key) || UNSUGGESTED_STEMS.some((stem) => key.startsWith(stem));
}

export function isSuggestible(entry: StoredEntry): boolean {
  return !EXEMPT_NAMES.includes(entry.word) && !getKeys(entry).some(isUnsuggestedKey);
}
