import { persist, type PersistStorage } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from './keyValueStorage';
import { getQuarantineKey } from './storageKeys';
import { decodeValue, getFormatVersion, type ValueFormat } from './valueFormat';

export type StorageFault = 'corrupt' | 'newerVersion' | 'writeFailed';

interface State<Value> {
  value: Value;
}

export interface PersistedStore<Value> extends Omit<StoreApi<State<Value>>, 'setState'> {
  /** Returns the stored value, first loading any change that another tab has made. */
  getValue(): Value;
  /**
   * Applies `updater` to the stored value and writes the result. When the write fails, it reports
   * the fault, keeps the previous value and returns false.
   */
  updateValue(updater: (value: Value) => Value): boolean;
  /** Returns whether the stored text is unreadable and is the only copy, so writes are refused. */
  isWriteProtected(): boolean;
}

export interface StoreDependencies {
  storage: KeyValueStorage;
  createId: () => string;
  reportFault: (fault: StorageFault) => void;
}

export function createPersistedStore<Value>(
  key: string,
  format: ValueFormat<Value>,
  { storage, createId, reportFault }: StoreDependencies,
): PersistedStore<Value> {
  const version = getFormatVersion(format);
  let loadedText: string | undefined;
  let blockingFault: StorageFault | null = null;

  function writeState(state: State<Value>): void {
    const text = JSON.stringify({ state, version });
    storage.setString(key, text);
    loadedText = text;
  }

  function quarantineText(corruptText: string, recoveredValue: Value): void {
    try {
      storage.setString(getQuarantineKey(key, createId()), corruptText);
      writeState({ value: recoveredValue });
    } catch {
      blockingFault = 'writeFailed';
    }
  }

  function readState(): State<Value> {
    loadedText = storage.getString(key);
    const { status, value } = decodeValue(loadedText, format);
    // A newer release's value stays under its key, where that release will look for it.
    blockingFault = status === 'newerVersion' ? status : null;
    if (status === 'corrupt') quarantineText(loadedText ?? '', value);
    if (status !== 'valid') reportFault(status);
    return { value };
  }

  const persistStorage: PersistStorage<State<Value>> = {
    getItem: () => ({ state: readState(), version }),
    setItem: (_key, { state }) => writeState(state),
    removeItem: () => storage.removeKey(key),
  };
  const store = createStore<State<Value>>()(
    persist(() => ({ value: format.initialValue }), {
      name: key,
      version,
      storage: persistStorage,
    }),
  );

  function getValue(): Value {
    if (storage.getString(key) !== loadedText) void store.persist.rehydrate();
    return store.getState().value;
  }

  function updateValue(updater: (value: Value) => Value): boolean {
    // Space may have been freed since the quarantine copy failed.
    if (blockingFault === 'writeFailed') void store.persist.rehydrate();
    const previousValue = getValue();
    const value = updater(previousValue);
    if (value === previousValue) return true;
    // Throwing now is better than storing a value that the next launch would quarantine.
    format.schema.parse(format.selectChanges?.(value, previousValue) ?? value);
    if (blockingFault) {
      reportFault(blockingFault);
      return false;
    }
    try {
      void store.setState({ value });
      return true;
    } catch {
      // `persist` changes the state before it writes, so the state has to be read back.
      void store.persist.rehydrate();
      reportFault('writeFailed');
      return false;
    }
  }

  return {
    getState: store.getState,
    getInitialState: store.getInitialState,
    subscribe: store.subscribe,
    getValue,
    updateValue,
    isWriteProtected: () => blockingFault !== null,
  };
}
