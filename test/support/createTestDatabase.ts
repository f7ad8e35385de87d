import { randomUUID } from 'node:crypto';

import type { KeyValueStorage } from '../../src/lib/store/keyValueStorage';
import { createLocalDatabase } from '../../src/lib/store/localDatabase';
import type { StorageFault } from '../../src/lib/store/persistedStore';

/** Opens a database on `values`. Opening the same map again is a restart, or a second tab. */
export function createTestDatabase(values = new Map<string, string>()) {
  const controls = { currentTime: new Date(), isFull: false, notifyExternalChange: () => {} };
  const faults: StorageFault[] = [];
  const storage: KeyValueStorage = {
    getString: (key) => values.get(key),
    setString(key, value) {
      if (controls.isFull) throw new Error(`storage is full, cannot write key ${key}`);
      values.set(key, value);
    },
    removeKey: (key) => values.delete(key),
    listKeys: () => [...values.keys()],
    addExternalChangeListener(listener) {
      controls.notifyExternalChange = listener;
    },
  };
  const database = createLocalDatabase({
    storage,
    createId: randomUUID,
    getCurrentTime: () => controls.currentTime,
    reportFault: (fault) => faults.push(fault),
  });
  return { database, storage, values, controls, faults };
}

export type TestDatabase = ReturnType<typeof createTestDatabase>;
