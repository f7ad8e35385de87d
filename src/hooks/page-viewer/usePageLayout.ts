import { useEffect, useState } from 'react';

import { loadPageLayout } from '../../lib/page/loadPageLayout';
import type { PageLayout } from '../../lib/page/types';
import { useServices } from '../useServices';
import type { OpenPage } from './useOpenPage';

/** Returns null until detection ends, and a layout with no lines if it fails. */
export function usePageLayout(
  { record, source }: OpenPage,
  isOnScreen: boolean,
): PageLayout | null {
  const { pageImages } = useServices();
  const [layout, setLayout] = useState<PageLayout | null>(null);
  const imageFileName = record.localUri;

  useEffect(() => {
    if (!isOnScreen) return;
    const controller = new AbortController();
    const { signal } = controller;
    loadPageLayout({ pageImages, imageFileName, source, signal }).then(setLayout, () => {
      if (!signal.aborted) setLayout({ width: source.width, height: source.height, lines: [] });
    });
    return () => controller.abort();
  }, [pageImages, imageFileName, source, isOnScreen]);

  return layout;
}
