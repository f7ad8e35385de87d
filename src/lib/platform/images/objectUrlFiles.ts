import type { TemporaryFiles } from '../../images/types';

export const objectUrlFiles: TemporaryFiles = {
  async readBytes(uri) {
    const response = await fetch(uri);
    return new Uint8Array(await response.arrayBuffer());
  },
  createUploadPart: async (uri) => (await fetch(uri)).blob(),
  writePng: (bytes) => URL.createObjectURL(new Blob([bytes], { type: 'image/png' })),
  removeFile: (uri) => URL.revokeObjectURL(uri),
  // Object URLs use no storage quota.
  isStorageFull: () => false,
};
