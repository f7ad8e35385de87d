import { type PageCapture, replacePageImage } from '../store/pages';
import { discardPageFiles } from './deletion';
import { PageError } from './pageError';
import { type PageServices, savePageImage } from './savePageImage';
import { withResource } from './withResource';

/**
 * Turns a stored page 90° clockwise, and resolves to its record, which has a new `localUri` and no
 * cached layout. After a rejection or an interruption the record still has a complete image.
 */
export async function rotatePage(services: PageServices, page: PageCapture): Promise<PageCapture> {
  const storedImage = await services.pageImages.openImage(page.localUri);
  if (!storedImage) throw new PageError('unreadable');
  const rotatedPage = await withResource(storedImage, ({ uri }) =>
    withResource(services.imageEditor.openImage(uri), (source) =>
      savePageImage(services, {
        studentId: page.studentId,
        source,
        edits: { quarterTurns: 1 },
        writeRecord: (image) => replacePageImage(services.database, page, image),
      }),
    ),
  );
  await discardPageFiles(services, page.localUri);
  return rotatedPage;
}
