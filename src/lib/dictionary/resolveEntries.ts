import { createHyphenatedEntry, createPossessiveEntry } from './composeEntries';
import type { StoredEntry } from './packedEntry';

type FindExactEntries = (key: string) => Promise<StoredEntry[]>;

const POSSESSIVE_PATTERN = /^([a-z]+(?:'[a-z]{2,})?)'s$/;

async function resolveHyphenatedEntries(
  key: string,
  findExactEntries: FindExactEntries,
): Promise<StoredEntry[]> {
  const partKeys = key.split('-');
  const rejoinedEntries = await resolveEntries(partKeys.join(''), findExactEntries);
  // A line break falls between syllables, so "car-pet" is rejoined and "co-op" is not.
  if (rejoinedEntries.some((entry) => entry.syllables.length >= partKeys.length)) {
    return rejoinedEntries;
  }
  const parts = await Promise.all(partKeys.map((part) => resolveEntries(part, findExactEntries)));
  return parts.every((entries) => entries.length > 0)
    ? [createHyphenatedEntry(parts.map(([defaultEntry]) => defaultEntry))]
    : rejoinedEntries;
}

/**
 * Returns the stored entries of `key`, or builds them if it is hyphenated or possessive.
 * Inflections are stored with their lemma and are never guessed by stripping an ending, which
 * would accept misspellings such as "hopeing" and "runned".
 */
export async function resolveEntries(
  key: string,
  findExactEntries: FindExactEntries,
): Promise<StoredEntry[]> {
  const exactEntries = await findExactEntries(key);
  if (exactEntries.length > 0) return exactEntries;
  if (key.includes('-')) return resolveHyphenatedEntries(key, findExactEntries);

  const stemKey = POSSESSIVE_PATTERN.exec(key)?.[1];
  return stemKey ? (await findExactEntries(stemKey)).map(createPossessiveEntry) : [];
}
