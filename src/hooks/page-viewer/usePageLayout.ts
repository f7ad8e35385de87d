import { useEffect, useState } from 'react';

import { loadPageLayout, type ViewerLayout } from '../../lib/page/loadPageLayout';
import { useServices } from '../useServices';
import type { OpenPage } from './useOpenPage';

/** Detection waits for `isOnScreen`, so that it never delays the page. */
export function usePageLayout({ record, source }: OpenPage, isOnScreen: boolean): ViewerLayout {
  const { pageImages } = useServices();
  const { width, height, localUri: imageFileName } = record;
  const [layout, setLayout] = useState<ViewerLayout>({ width, height, lines: [], isPending: true });

  useEffect(() => {
    if (!isOnScreen) return;
    const controller = new AbortController();
    const { signal } = controller;
    loadPageLayout({ pageImages, imageFileName, source, signal }).then(setLayout, () => {
      if (!signal.aborted) setLayout((emptyLayout) => ({ ...emptyLayout, isPending: false }));
    });
    return () => controller.abort();
  }, [pageImages, imageFileName, source, isOnScreen]);

  return layout;
}
