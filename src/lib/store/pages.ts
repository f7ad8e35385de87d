import { z } from 'zod';

import type { LocalDatabase } from './localDatabase';
import type { PersistedStore } from './persistedStore';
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

/** Returns the key of a value that is deleted with the page; their prefix if `path` is empty. */
export function getPageKey(studentId: string, pageId: string, ...path: string[]): string {
  return getStudentKey(studentId, 'page-state', pageId, ...path);
}

/** Opens a student's pages, oldest first. */
export function openPageStore(
  database: LocalDatabase,
  studentId: string,
): PersistedStore<PageCapture[]> {
  return database.openStore(getStudentKey(studentId, 'pages'), pageListFormat);
}
