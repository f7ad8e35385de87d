import { shardLoaders } from '../../../assets/dictionary';
import { type StoredEntry, unpackEntry } from './packedEntry';

/** Loads and decodes every shard. Not for use in the app. */
export async function loadAllEntries(): Promise<StoredEntry[]> {
  const shards = await Promise.all(Object.values(shardLoaders).map((loadShard) => loadShard()));
  return shards.flatMap((shard) => shard.default).map(unpackEntry);
}
