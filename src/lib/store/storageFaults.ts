import { createStore } from 'zustand/vanilla';

import type { StorageFault } from './persistedStore';

/** Faults that the user has not yet acknowledged, oldest first and each kind once. */
export const storageFaultStore = createStore<{ faults: StorageFault[] }>(() => ({ faults: [] }));

export function reportStorageFault(fault: StorageFault): void {
  // Stores load during a render, when React forbids updates to other components.
  queueMicrotask(() => {
    storageFaultStore.setState(({ faults }) => ({ faults: [...new Set([...faults, fault])] }));
  });
}

export function acknowledgeStorageFault(): void {
  storageFaultStore.setState(({ faults }) => ({ faults: faults.slice(1) }));
}
