import { createStore } from 'zustand/vanilla';

export interface DialogOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  /** Omit it for a notice with one button. */
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface DialogRequest extends DialogOptions {
  resolveRequest: (isConfirmed: boolean) => void;
}

export const dialogStore = createStore<{ request: DialogRequest | null }>(() => ({
  request: null,
}));

export function closeDialog(isConfirmed: boolean): void {
  dialogStore.getState().request?.resolveRequest(isConfirmed);
  dialogStore.setState({ request: null });
}

/** Resolves to true if the user confirms. A dialog that is already open is cancelled. */
export function openDialog(options: DialogOptions): Promise<boolean> {
  closeDialog(false);
  return new Promise((resolveRequest) => {
    dialogStore.setState({ request: { ...options, resolveRequest } });
  });
}
