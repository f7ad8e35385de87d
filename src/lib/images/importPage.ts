import type { Size } from '../page/types';
import { addPage, type PageCapture } from '../store/pages';
import { isJpeg, isTruncated } from './fileFormat';
import { flattenTransparency } from './flattenTransparency';
import { PageError } from './pageError';
import { MAX_PAGE_SIDE, type PageServices, savePageImage } from './savePageImage';
import type { PhotoEdits, SourceImage } from './types';
import { withResource } from './withResource';

const MIN_SIDE = 32;
const MAX_PIXEL_COUNT = 120_000_000;
/** Past this ratio, a page of the maximum size is under 300 pixels across. */
const MAX_ASPECT_RATIO = 10;

export interface ImportRequest extends Pick<PageCapture, 'studentId' | 'source'> {
  /** A temporary file, which the caller removes. */
  uri: string;
  edits?: PhotoEdits;
}

function validateSize({ width, height }: Size): void {
  const shortSide = Math.min(width, height);
  const longSide = Math.max(width, height);
  if (longSide > Math.max(MAX_PAGE_SIDE, shortSide * MAX_ASPECT_RATIO))
    throw new PageError('tooLong');
  if (shortSide < MIN_SIDE) throw new PageError('tooSmall');
  if (width * height > MAX_PIXEL_COUNT) throw new PageError('tooLarge');
}

/** Stores a photo as a new page: upright, opaque, re-encoded and without metadata. */
export async function importPage(
  services: PageServices,
  { uri, edits = {}, ...fields }: ImportRequest,
): Promise<PageCapture> {
  const { database, imageEditor, temporaryFiles } = services;

  function savePage(source: SourceImage): Promise<PageCapture> {
    return savePageImage(services, {
      studentId: fields.studentId,
      source,
      edits,
      writeRecord: (image) => addPage(database, { ...fields, ...image }),
    });
  }

  const bytes = await temporaryFiles.readBytes(uri);
  if (isTruncated(bytes)) throw new PageError('truncated');
  return withResource(imageEditor.openImage(uri), async (source) => {
    validateSize(source);
    const opaquePng = isJpeg(bytes) ? null : await flattenTransparency(source);
    if (!opaquePng) return savePage(source);
    const opaqueUri = temporaryFiles.writePng(opaquePng);
    return withResource(imageEditor.openImage(opaqueUri), savePage).finally(() =>
      temporaryFiles.removeFile(opaqueUri),
    );
  });
}
