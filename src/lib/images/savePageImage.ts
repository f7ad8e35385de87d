import type { Services } from '../services';
import type { PageImageFields } from '../store/pages';
import { PageError } from './pageError';
import { getImageFileName, getPageFileNames, getThumbnailFileName } from './pageFileNames';
import type { RenderOptions, SourceImage } from './types';
import { withResource } from './withResource';

export const MAX_PAGE_SIDE = 3000;
const PAGE_QUALITY = 0.9;
const THUMBNAIL_OPTIONS = { maxSide: 320, quality: 0.8 };

export type PageServices = Pick<
  Services,
  'database' | 'imageEditor' | 'pageImages' | 'temporaryFiles'
>;

/** Never rejects: files that remain have no record, so the next launch removes them. */
export async function discardPageFiles(
  { pageImages }: PageServices,
  imageFileName: string,
): Promise<void> {
  await pageImages.removeFiles(getPageFileNames(imageFileName)).catch(() => undefined);
}

function writePageFiles(
  { imageEditor, pageImages }: PageServices,
  localUri: string,
  source: SourceImage,
  edits: RenderOptions,
): Promise<PageImageFields> {
  const options = { ...edits, maxSide: MAX_PAGE_SIDE, quality: PAGE_QUALITY };
  return withResource(source.renderImage(options), async ({ uri, width, height }) => {
    await pageImages.saveImage(localUri, uri);
    await withResource(imageEditor.openImage(uri), (pageImage) =>
      withResource(pageImage.renderImage(THUMBNAIL_OPTIONS), (thumbnail) =>
        pageImages.saveImage(getThumbnailFileName(localUri), thumbnail.uri),
      ),
    );
    return { localUri, width, height };
  });
}

interface SaveRequest<Result> {
  studentId: string;
  source: SourceImage;
  edits: RenderOptions;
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
