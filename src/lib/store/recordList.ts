import type { PersistedStore } from './persistedStore';

// Each function returns false when the write failed; the store has then reported the fault.

interface IdentifiedRecord {
  id: string;
}

export function appendRecord<Item>(store: PersistedStore<Item[]>, record: NoInfer<Item>): boolean {
  return store.updateValue((records) => [...records, record]);
}

/** Writes nothing when no record has `id`, so that a deleted student's key is not recreated. */
export function updateRecord<Item extends IdentifiedRecord>(
  store: PersistedStore<Item[]>,
  id: string,
  getChanges: (record: Item) => Partial<NoInfer<Item>>,
): boolean {
  return store.updateValue((records) =>
    records.some((record) => record.id === id)
      ? records.map((record) => (record.id === id ? { ...record, ...getChanges(record) } : record))
      : records,
  );
}

export function removeRecord<Item extends IdentifiedRecord>(
  store: PersistedStore<Item[]>,
  id: string,
): boolean {
  return store.updateValue((records) => records.filter((record) => record.id !== id));
}
