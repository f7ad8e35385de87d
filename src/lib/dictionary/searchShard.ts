import { getPackedKey, unpackEntry, type StoredEntry } from './packedEntry';

/** Returns the entries of the sorted `shard` whose lookup key is `key`, by binary search. */
export function searchShard(shard: readonly string[], key: string): StoredEntry[] {
  let startIndex = 0;
  let endIndex = shard.length;
  while (startIndex < endIndex) {
    const middleIndex = (startIndex + endIndex) >>> 1;
    if (getPackedKey(shard[middleIndex]) < key) startIndex = middleIndex + 1;
    else endIndex = middleIndex;
  }
  while (endIndex < shard.length && getPackedKey(shard[endIndex]) === key) endIndex += 1;
  return shard.slice(startIndex, endIndex).map(unpackEntry);
}
