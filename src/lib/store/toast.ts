import { createStore } from 'zustand/vanilla';

export interface ToastMessage {
  text: string;
  kind: 'success' | 'error';
}

export const toastStore = createStore<{ message: ToastMessage | null }>(() => ({ message: null }));

export function displayToast(text: string, kind: ToastMessage['kind'] = 'success'): void {
  toastStore.setState({ message: { text, kind } });
}

export function dismissToast(): void {
  toastStore.setState({ message: null });
}
