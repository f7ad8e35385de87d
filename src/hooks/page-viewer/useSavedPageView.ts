import { useState } from 'react';

import type { PageCapture } from '../../lib/store/pages';
import { getPageView, type PageView, updatePageView } from '../../lib/store/pageView';
import { useServices } from '../useServices';

/** The viewer keeps its own state and only writes here, so that it still works on a full disk. */
export interface SavedPageView {
  initialView: PageView;
  saveView: (changes: Partial<PageView>) => void;
}

export function useSavedPageView(record: PageCapture): SavedPageView {
  const { database } = useServices();
  const [initialView] = useState(() => getPageView(database, record));
  const [isWritable, setIsWritable] = useState(true);
  return {
    initialView,
    // Each failed write is reported, and one report is enough.
    saveView: (changes) => isWritable && setIsWritable(updatePageView(database, record, changes)),
  };
}
