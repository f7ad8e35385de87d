import { Platform } from 'react-native';

/** Asks a browser not to evict the records and page images when the disk runs low. */
export function requestPersistentStorage(): void {
  // `navigator.storage` is undefined outside a secure context.
  if (Platform.OS === 'web') void navigator.storage?.persist();
}
