import { useStore } from 'zustand';

import type { PersistedStore } from '../lib/store/persistedStore';

export function useStoredValue<Value>(store: PersistedStore<Value>): Value {
  return useStore(store, (state) => state.value);
}
