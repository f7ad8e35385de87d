import { addPage, type PageCapture } from '../store/pages';
import { type PageServices, savePageImage } from './savePageImage';
import type { RenderOptions } from './types';
import { withResource } from './withResource';

export interface ImportRequest extends Pick<PageCapture, 'studentId' | 'source'> {
  /** A temporary file, which the caller removes. */
  uri: string;
  edits?: Pick<RenderOptions, 'crop' | 'quarterTurns'>;
}

/** Stores a photo as a new page: upright, re-encoded and without metadata. */
export function importPage(
  services: PageServices,
  { uri, edits = {}, ...fields }: ImportRequest,
): Promise<PageCapture> {
  return withResource(services.imageEditor.openImage(uri), (source) =>
    savePageImage(services, {
      studentId: fields.studentId,
      source,
      edits,
      writeRecord: (image) => addPage(services.database, { ...fields, ...image }),
    }),
  );
}
