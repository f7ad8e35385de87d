import { usePathname } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { useStore } from 'zustand';

import { closeDialog, dialogStore } from '../../lib/store/dialog';
import type { StorageFault } from '../../lib/store/persistedStore';
import { sessionStore } from '../../lib/store/session';
import { acknowledgeStorageFault, storageFaultStore } from '../../lib/store/storageFaults';
import { Dialog } from './Dialog';

const FAULT_NOTICES: Record<StorageFault, { title: string; message: string }> = {
  writeFailed: {
    title: 'That could not be saved',
    message:
      'The storage on this device is full. Everything saved before is safe. Ask a grown-up to make some space.',
  },
  corrupt: {
    title: 'Some saved records could not be read',
    message:
      'They are damaged, so Wordsill has kept a copy and opened everything else. Please tell a grown-up.',
  },
  newerVersion: {
    title: 'Wordsill needs an update',
    message:
      'Some records were saved by a newer version. They are kept safe, and cannot be opened or changed until a grown-up updates Wordsill.',
  },
};

/** Shows one dialog at a time; a storage fault goes before any other. */
export function DialogHost(): ReactNode {
  const fault = useStore(storageFaultStore, (state) => state.faults.at(0));
  const request = useStore(dialogStore, (state) => state.request);
  const isGateOpen = useStore(sessionStore, (state) => state.isGateOpen);
  const pathname = usePathname();
  // A question must not outlive its screen, or stay answerable once the gate has locked.
  useEffect(() => () => closeDialog(false), [pathname, isGateOpen]);

  if (fault) {
    return <Dialog {...FAULT_NOTICES[fault]} confirmLabel="OK" onClose={acknowledgeStorageFault} />;
  }
  return request && <Dialog {...request} onClose={closeDialog} />;
}
