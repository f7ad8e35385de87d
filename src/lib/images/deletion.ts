import type { Services } from '../services';
import { type PageCapture, removePageRecords } from '../store/pages';
import { removeProfileRecords } from '../store/profiles';
import { getPageFileNames, isStudentFile } from './pageFileNames';

// Records go before files, and a failure to remove a file is ignored: a file without a record is
// invisible, and `removeOrphanFiles` removes it after the next launch.

export type StorageServices = Pick<Services, 'database' | 'pageImages'>;

export async function discardPageFiles(
  { pageImages }: StorageServices,
  imageFileName: string,
): Promise<void> {
  await pageImages.removeFiles(getPageFileNames(imageFileName)).catch(() => undefined);
}

/** Deletes a page and its files. Its hard-word events stay. */
export async function deletePage(services: StorageServices, page: PageCapture): Promise<void> {
  if (removePageRecords(services.database, page)) await discardPageFiles(services, page.localUri);
}

/** Deletes a student's records and files. Files are found by name, not through the page list. */
export async function deleteProfile(
  { database, pageImages }: StorageServices,
  studentId: string,
): Promise<void> {
  removeProfileRecords(database, studentId);
  await pageImages
    .listFileNames()
    .then((names) => pageImages.removeFiles(names.filter((name) => isStudentFile(name, studentId))))
    .catch(() => undefined);
}
