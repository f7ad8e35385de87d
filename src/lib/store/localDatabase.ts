import type { KeyValueStorage } from './keyValueStorage';
import { createPersistedStore, type PersistedStore, type StorageFault } from './persistedStore';
import { isKeyInTree } from './storageKeys';
import type { ValueFormat } from './valueFormat';

/** The device's records. Each record type's module opens its stores here, on first use. */
export interface LocalDatabase {
  /** Returns the same store for every call with the same `key`. */
  openStore<Value>(key: string, format: ValueFormat<Value>): PersistedStore<Value>;
  listKeys(): string[];
  /** Removes `rootKey` and its descendants, and resets their open stores. */
  removeKeyTree(rootKey: string): void;
  createId(): string;
  getCurrentTime(): Date;
}

export interface LocalDatabaseDependencies {
  storage: KeyValueStorage;
  createId: () => string;
  getCurrentTime: () => Date;
  reportFault: (fault: StorageFault) => void;
}

export function createLocalDatabase(dependencies: LocalDatabaseDependencies): LocalDatabase {
  const { storage, createId, getCurrentTime } = dependencies;
  const storesByKey = new Map<string, PersistedStore<unknown>>();

  function reloadChangedStores(): void {
    storesByKey.forEach((store) => store.getValue());
  }
  storage.addExternalChangeListener(reloadChangedStores);

  return {
    createId,
    getCurrentTime,
    listKeys: () => storage.listKeys(),

    openStore<Value>(key: string, format: ValueFormat<Value>): PersistedStore<Value> {
      const store = storesByKey.get(key) ?? createPersistedStore(key, format, dependencies);
      storesByKey.set(key, store);
      return store as PersistedStore<Value>;
    },

    removeKeyTree(rootKey: string): void {
      for (const key of storage.listKeys()) {
        if (isKeyInTree(key, rootKey)) storage.removeKey(key);
      }
      reloadChangedStores();
    },
  };
}
