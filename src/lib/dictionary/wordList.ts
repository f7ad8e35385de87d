import { shardLoaders } from '../../../assets/dictionary';
import {
  getPackedKey,
  getPackedTier,
  unpackEntry,
  type CommonnessTier,
  type StoredEntry,
} from './packedEntry';

async function loadPackedEntries(): Promise<string[]> {
  const shards = await Promise.all(Object.values(shardLoaders).map((loadShard) => loadShard()));
  return shards.flatMap((shard) => shard.default);
}

/** Loads every shard and returns the tier of each lookup key. Not for use in the app. */
export async function loadWordTiers(): Promise<Map<string, CommonnessTier>> {
  const packedEntries = await loadPackedEntries();
  return new Map(packedEntries.map((entry) => [getPackedKey(entry), getPackedTier(entry)]));
}

/** Loads and decodes every shard. Not for use in the app. */
export async function loadAllEntries(): Promise<StoredEntry[]> {
  return (await loadPackedEntries()).map(unpackEntry);
}
