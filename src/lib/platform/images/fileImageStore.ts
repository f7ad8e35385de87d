import { Directory, File, Paths } from 'expo-file-system';

import type { PageImageStore } from '../../images/types';

/** plugins/withPageBackupExclusion.ts keeps this directory out of backups. */
const PAGE_DIRECTORY_NAME = 'pages';

function openPageDirectory(): Directory {
  const directory = new Directory(Paths.document, PAGE_DIRECTORY_NAME);
  if (!directory.exists) directory.create();
  return directory;
}

function getFile(fileName: string): File {
  return new File(openPageDirectory(), fileName);
}

export function createFileImageStore(): PageImageStore {
  return {
    saveImage: async (fileName, uri) => new File(uri).copy(getFile(fileName)),

    async openImage(fileName) {
      const file = getFile(fileName);
      return file.exists ? { uri: file.uri, release: () => undefined } : null;
    },

    writeText: async (fileName, text) => getFile(fileName).write(text),

    async readText(fileName) {
      const file = getFile(fileName);
      return file.exists ? file.text() : null;
    },

    listFileNames: async () =>
      openPageDirectory()
        .list()
        .map((file) => file.name),

    async removeFiles(fileNames) {
      for (const file of fileNames.map(getFile)) {
        if (file.exists) file.delete();
      }
    },
  };
}
