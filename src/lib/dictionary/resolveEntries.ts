import { createHyphenatedEntry, createPossessiveEntry } from './composeEntries';
import { normalizeWord } from './normalizeWord';
import type { StoredEntry } from './packedEntry';

type FindExactEntries = (key: string) => Promise<StoredEntry[]>;

const POSSESSIVE_ENDING = "'s";

/** Returns one entry for each reading of the first part that has more than one (well-read). */
function joinParts(parts: StoredEntry[][]): StoredEntry[] {
  const variedPart = parts.find((readings) => readings.length > 1) ?? parts[0];
  return variedPart.map((reading) =>
    createHyphenatedEntry(
      parts.map((readings) => (readings === variedPart ? reading : readings[0])),
    ),
  );
}

async function resolveStemEntries(
  key: string,
  findExactEntries: FindExactEntries,
): Promise<StoredEntry[]> {
  const partKeys = key.split('-').map(normalizeWord);
  const rejoinedEntries = await findExactEntries(partKeys.join(''));
  // A line break falls between syllables, so "car-pet" is rejoined and "co-op" is not.
  if (
    partKeys.length === 1 ||
    rejoinedEntries.some((entry) => entry.syllables.length >= partKeys.length)
  ) {
    return rejoinedEntries;
  }
  const parts = await Promise.all(partKeys.map((part) => resolveEntries(part, findExactEntries)));
  return parts.every((readings) => readings.length > 0) ? joinParts(parts) : rejoinedEntries;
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
  if (!key.endsWith(POSSESSIVE_ENDING)) return resolveStemEntries(key, findExactEntries);

  const contractionEntries = await findExactEntries(key);
  if (contractionEntries.length > 0) return contractionEntries;
  const stemEntries = await resolveStemEntries(
    key.slice(0, -POSSESSIVE_ENDING.length),
    findExactEntries,
  );
  return stemEntries.map(createPossessiveEntry);
}
