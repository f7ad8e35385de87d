import { randomUUID } from 'node:crypto';

import sharp from 'sharp';

import { importPage } from '../../src/lib/images/importPage';
import { planRender } from '../../src/lib/images/renderPlan';
import type { ImageEditor, PageImageStore, TemporaryFiles } from '../../src/lib/images/types';
import { addTestProfile } from './addTestProfile';
import { createTestDatabase } from './createTestDatabase';
import { createQuadrantImage } from './quadrantImage';

/** Like Android's encoder, it turns transparent pixels black in a JPEG. */
function createSharpEditor(files: TemporaryFiles): ImageEditor {
  return {
    async openImage(sourceUri) {
      const bytes = await files.readBytes(sourceUri);
      const { width, height } = await sharp(bytes).metadata();
      return {
        width,
        height,
        release: () => {},
        async renderImage({ format = 'jpeg', quarterTurns = 0, ...options }) {
          const { crop, size } = planRender({ width, height }, options);
          const scaledImage = sharp(bytes)
            .extract({ ...crop, left: crop.x, top: crop.y })
            .resize(size);
          const { data, info } = await sharp(await scaledImage.png().toBuffer())
            .rotate(quarterTurns * 90)
            .toFormat(format)
            .toBuffer({ resolveWithObject: true });
          const uri = files.writePng(data);
          return {
            ...info,
            uri,
            readBytes: () => files.readBytes(uri),
            release: () => files.removeFile(uri),
          };
        },
      };
    },
  };
}

/** Returns in-memory page services with one student, and the maps that hold their files. */
export function createPageServices() {
  const testDatabase = createTestDatabase();
  const student = addTestProfile(testDatabase.database);
  const cachedFiles = new Map();
  const storedFiles = new Map();
  const limits = { maxFileCount: Infinity };

  const temporaryFiles: TemporaryFiles = {
    readBytes: async (uri) => cachedFiles.get(uri),
    createUploadPart: async (uri) => new Blob([cachedFiles.get(uri)]),
    writePng(bytes) {
      const uri = randomUUID();
      cachedFiles.set(uri, new Uint8Array(bytes));
      return uri;
    },
    removeFile: (uri) => cachedFiles.delete(uri),
    isStorageFull: () => false,
  };

  const pageImages: PageImageStore = {
    async saveImage(fileName, uri) {
      if (storedFiles.size >= limits.maxFileCount) throw new Error(`no space for ${fileName}`);
      storedFiles.set(fileName, cachedFiles.get(uri));
    },
    async openImage(fileName) {
      if (!storedFiles.has(fileName)) return null;
      const uri = temporaryFiles.writePng(storedFiles.get(fileName));
      return { uri, release: () => temporaryFiles.removeFile(uri) };
    },
    writeText: async (fileName, text) => void storedFiles.set(fileName, text),
    readText: async (fileName) => storedFiles.get(fileName) ?? null,
    listFileNames: async () => [...storedFiles.keys()],
    removeFiles: async (fileNames) => fileNames.forEach((name) => storedFiles.delete(name)),
  };

  const imageEditor = createSharpEditor(temporaryFiles);
  const services = { database: testDatabase.database, imageEditor, pageImages, temporaryFiles };

  async function addTestPage(studentId = student.id, image = createQuadrantImage(80, 60).jpeg()) {
    const uri = temporaryFiles.writePng(await image.toBuffer());
    return importPage(services, { studentId, source: 'library', uri }).finally(() =>
      temporaryFiles.removeFile(uri),
    );
  }

  return { ...testDatabase, services, student, cachedFiles, storedFiles, limits, addTestPage };
}
