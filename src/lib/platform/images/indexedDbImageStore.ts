import { createStore, delMany, get, keys, set } from 'idb-keyval';

import type { PageImageStore } from '../../images/types';
import { objectUrlFiles } from './objectUrlFiles';

/** Images are stored as bytes, because Safari's private windows refuse to store a `Blob`. */
export function createIndexedDbImageStore(): PageImageStore {
  const store = createStore('wordsill', 'pages');
  return {
    saveImage: async (fileName, uri) => set(fileName, await objectUrlFiles.readBytes(uri), store),

    async openImage(fileName) {
      const bytes = await get<Uint8Array<ArrayBuffer>>(fileName, store);
      if (!bytes) return null;
      const uri = URL.createObjectURL(new Blob([bytes], { type: 'image/jpeg' }));
      return { uri, release: () => URL.revokeObjectURL(uri) };
    },

    writeText: (fileName, text) => set(fileName, text, store),
    readText: async (fileName) => (await get<string>(fileName, store)) ?? null,
    listFileNames: () => keys<string>(store),
    removeFiles: (fileNames) => delMany(fileNames, store),
  };
}
