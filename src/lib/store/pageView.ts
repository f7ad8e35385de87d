import { z } from 'zod';

import { WHOLE_PAGE_ZOOM } from '../page/viewTransform';
import type { LocalDatabase } from './localDatabase';
import { getPageKey, type PageCapture } from './pages';
import type { PersistedStore } from './persistedStore';
import type { ValueFormat } from './valueFormat';

const pointSchema = z.object({ x: z.number(), y: z.number() });

const pageViewSchema = z.object({
  /** The `localUri` of the image that `guide` and `zoom` refer to. Rotating a page changes it. */
  imageFileName: z.string(),
  isTrackerOn: z.boolean(),
  isPointerOn: z.boolean(),
  /** Null until the student has a line on this image. */
  guide: z
    .object({ edge: pointSchema.extend({ slope: z.number() }), pointer: pointSchema })
    .nullable(),
  zoom: z.object({ factor: z.number().positive(), center: pointSchema }),
});

/** The line, zoom and tools with which a page was left. */
export type PageView = z.infer<typeof pageViewSchema>;

const INITIAL_POSITION = { guide: null, zoom: WHOLE_PAGE_ZOOM };

const pageViewFormat: ValueFormat<PageView> = {
  schema: pageViewSchema,
  initialValue: { imageFileName: '', isTrackerOn: false, isPointerOn: false, ...INITIAL_POSITION },
  migrations: [],
};

function openPageViewStore(database: LocalDatabase, page: PageCapture): PersistedStore<PageView> {
  return database.openStore(getPageKey(page.studentId, page.id, 'view'), pageViewFormat);
}

export function getPageView(database: LocalDatabase, page: PageCapture): PageView {
  const view = openPageViewStore(database, page).getValue();
  return view.imageFileName === page.localUri
    ? view
    : { ...view, ...INITIAL_POSITION, imageFileName: page.localUri };
}

export function updatePageView(
  database: LocalDatabase,
  page: PageCapture,
  changes: Partial<PageView>,
): boolean {
  const view = { ...getPageView(database, page), ...changes };
  return openPageViewStore(database, page).updateValue(() => view);
}
