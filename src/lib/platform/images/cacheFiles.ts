import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';

import type { TemporaryFiles } from '../../images/types';

const MIN_FREE_BYTE_COUNT = 30_000_000;

export const cacheFiles: TemporaryFiles = {
  readBytes: (uri) => new File(uri).bytes(),

  // React Native's `FormData` takes this description of a file in place of a `Blob`.
  createUploadPart: async (uri) =>
    ({ uri, name: 'image.jpg', type: 'image/jpeg' }) as unknown as Blob,

  writePng(bytes) {
    const file = new File(Paths.cache, `${randomUUID()}.png`);
    file.write(new Uint8Array(bytes));
    return file.uri;
  },

  removeFile(uri) {
    try {
      new File(uri).delete();
    } catch {
      // The system may have emptied the cache directory already.
    }
  },

  isStorageFull: () => Paths.availableDiskSpace < MIN_FREE_BYTE_COUNT,
};
