import { z } from 'zod';

import type { LocalDatabase } from './localDatabase';
import type { PersistedStore } from './persistedStore';
import { openProfileStore } from './profiles';
import { appendRecord, removeRecord, updateRecord } from './recordList';
import { getStudentKey } from './storageKeys';
import { defineListFormat } from './valueFormat';

const pageCaptureSchema = z.object({
  id: z.string(),
  studentId: z.string(),
  source: z.enum(['camera', 'library']),
  /** Relative to the page image store, because the iOS container path changes on update. */
  localUri: z.string(),
  width: z.int().positive(),
  height: z.int().positive(),
  createdAt: z.iso.datetime(),
});
const pageListFormat = defineListFormat(pageCaptureSchema);

export type PageCapture = z.infer<typeof pageCaptureSchema>;
export type PageImageFields = Pick<PageCapture, 'localUri' | 'width' | 'height'>;

/** Returns the key of a value that is deleted with the page; their prefix if `path` is empty. */
export function getPageKey(studentId: string, pageId: string, ...path: string[]): string {
  return getStudentKey(studentId, 'page-state', pageId, ...path);
}

export function getPageListKey(studentId: string): string {
  return getStudentKey(studentId, 'pages');
}

/** Opens a student's pages, oldest first. */
export function openPageStore(
  database: LocalDatabase,
  studentId: string,
): PersistedStore<PageCapture[]> {
  return database.openStore(getPageListKey(studentId), pageListFormat);
}

/** Returns the new page, or null when its student has been deleted or the write failed. */
export function addPage(
  database: LocalDatabase,
  fields: Omit<PageCapture, 'id' | 'createdAt'>,
): PageCapture | null {
  const profiles = openProfileStore(database).getValue();
  if (!profiles.some(({ id }) => id === fields.studentId)) return null;
  const createdAt = database.getCurrentTime().toISOString();
  const page = { ...fields, id: database.createId(), createdAt };
  return appendRecord(openPageStore(database, page.studentId), page) ? page : null;
}

/** Returns the updated page, or null when it has been deleted or the write failed. */
export function replacePageImage(
  database: LocalDatabase,
  { id, studentId }: PageCapture,
  image: PageImageFields,
): PageCapture | null {
  const store = openPageStore(database, studentId);
  if (!updateRecord(store, id, () => image)) return null;
  return store.getValue().find((page) => page.id === id) ?? null;
}

/** Removes a page and the values under its key. Its hard-word events stay. */
export function removePageRecords(
  database: LocalDatabase,
  { id, studentId }: PageCapture,
): boolean {
  const isRemoved = removeRecord(openPageStore(database, studentId), id);
  if (isRemoved) database.removeKeyTree(getPageKey(studentId, id));
  return isRemoved;
}
