import type { Services } from '../services';
import type { PageImageFields } from '../store/pages';
import { discardPageFiles } from './deletion';
import { PageError } from './pageError';
import { getImageFileName, getThumbnailFileName } from './pageFileNames';
import type { ImageEditor, PhotoEdits, RenderedImage, SourceImage } from './types';
import { withResource } from './withResource';

export const MAX_PAGE_SIDE = 3000;
const THUMBNAIL_OPTIONS = { maxSide: 320, quality: 0.8 };

export type PageServices = Pick<
  Services,
  'database' | 'imageEditor' | 'pageImages' | 'temporaryFiles'
>;

function renderThumbnail(imageEditor: ImageEditor, uri: string): Promise<RenderedImage> {
  return withResource(imageEditor.openImage(uri), (image) => image.renderImage(THUMBNAIL_OPTIONS));
}

function writePageFiles(
  { imageEditor, pageImages }: PageServices,
  localUri: string,
  source: SourceImage,
  edits: PhotoEdits,
): Promise<PageImageFields> {
  const options = { ...edits, maxSide: MAX_PAGE_SIDE };
  // Both are rendered before either is saved, which keeps the time without a record short.
  return withResource(source.renderImage(options), ({ uri, width, height }) =>
    withResource(renderThumbnail(imageEditor, uri), async (thumbnail) => {
      await pageImages.saveImage(localUri, uri);
      await pageImages.saveImage(getThumbnailFileName(localUri), thumbnail.uri);
      return { localUri, width, height };
    }),
  );
}

interface SaveRequest<Result> {
  studentId: string;
  source: SourceImage;
  edits: PhotoEdits;
  /** Returns null when the record was not written. */
  writeRecord: (image: PageImageFields) => Result | null;
}

/**
 * Writes a page image and its thumbnail under a new name, and only then the record, so that a
 * record never refers to an incomplete file. Rejects with a `PageError`, and then leaves no file.
 */
export async function savePageImage<Result>(
  services: PageServices,
  { studentId, source, edits, writeRecord }: SaveRequest<Result>,
): Promise<Result> {
  const localUri = getImageFileName(studentId, services.database.createId());
  try {
    const result = writeRecord(await writePageFiles(services, localUri, source, edits));
    if (result === null) throw new PageError('recordRejected');
    return result;
  } catch (cause) {
    await discardPageFiles(services, localUri);
    // `source` is already decoded, so what remains to fail is a write.
    throw cause instanceof PageError ? cause : new PageError('storageFull', { cause });
  }
}
