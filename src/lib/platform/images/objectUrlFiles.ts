import type { TemporaryFiles } from '../../images/types';

export async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

export const objectUrlFiles: TemporaryFiles = {
  readBytes: async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
  createUploadPart: readBlob,
  writePng: (bytes) => URL.createObjectURL(new Blob([bytes], { type: 'image/png' })),
  removeFile: (uri) => URL.revokeObjectURL(uri),
  // Object URLs use no storage quota.
  isStorageFull: () => false,
};
