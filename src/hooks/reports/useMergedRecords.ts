import { useCallback, useMemo, useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { PersistedStore } from '../../lib/store/persistedStore';

/** Subscribes to every store in `stores`, which must be memoized, and joins their records. */
export function useMergedRecords<Item>(stores: PersistedStore<Item[]>[]): Item[] {
  const subscribeToStores = useCallback(
    (listener: () => void) => {
      const unsubscribers = stores.map((store) => store.subscribe(listener));
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
    [stores],
  );
  const getLists = useShallow<void, Item[][]>(() => stores.map((store) => store.getState().value));
  const lists = useSyncExternalStore(subscribeToStores, getLists);
  return useMemo(() => lists.flat(), [lists]);
}
