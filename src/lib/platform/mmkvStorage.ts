import { Platform } from 'react-native';
import { createMMKV } from 'react-native-mmkv';

import type { KeyValueStorage } from '../store/keyValueStorage';

export function createMmkvStorage(): KeyValueStorage {
  // The default strategy discards the whole file after one checksum error.
  const mmkv = createMMKV({ id: 'wordsill', recoveryStrategy: 'recover-on-error' });
  return {
    getString: (key) => mmkv.getString(key),
    setString: (key, value) => mmkv.set(key, value),
    removeKey: (key) => mmkv.remove(key),
    listKeys: () => mmkv.getAllKeys(),
    addExternalChangeListener(listener: () => void): void {
      if (Platform.OS === 'web') window.addEventListener('storage', listener);
    },
  };
}
