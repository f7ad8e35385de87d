import { useMemo } from 'react';

import { LINE_END_MARGIN } from '../../lib/page/guideScrolling';
import type { ViewerLayout } from '../../lib/page/loadPageLayout';
import type { Viewport } from '../../lib/page/viewTransform';
import { type GuideTools, useGuideTools } from './useGuideTools';
import { type LineGuideControls, useLineGuide } from './useLineGuide';
import type { OpenPage } from './useOpenPage';
import { type PageRotation, usePageRotation } from './usePageRotation';
import { type PageTransform, usePageTransform } from './usePageTransform';
import { useSavedPageView } from './useSavedPageView';
import { useWordWindow, type WordWindow } from './useWordWindow';

export interface PageViewerState {
  page: OpenPage;
  layout: ViewerLayout;
  pageTransform: PageTransform;
  wordWindow: WordWindow;
  tools: GuideTools;
  guide: LineGuideControls;
  rotation: PageRotation;
}

export function usePageViewer(
  page: OpenPage,
  layout: ViewerLayout,
  { width, height, bottomInset }: Pick<Viewport, 'width' | 'height' | 'bottomInset'>,
): PageViewerState {
  const { record } = page;
  const savedView = useSavedPageView(record);
  const tools = useGuideTools(savedView);
  const wordWindow = useWordWindow(page, layout);
  const overscroll = tools.activeCount > 0 ? LINE_END_MARGIN : 0;
  const viewport = useMemo(() => {
    const pageSize = { width: record.width, height: record.height };
    return { width, height, bottomInset, overscroll, pageSize };
  }, [width, height, bottomInset, overscroll, record]);
  const frame = wordWindow.selection?.frame ?? null;
  const pageTransform = usePageTransform(viewport, frame, savedView);
  const activeToolCount = tools.activeCount;
  const guide = useLineGuide({ layout, activeToolCount, frame, pageTransform, savedView });
  return {
    page,
    layout,
    pageTransform,
    wordWindow,
    tools,
    guide,
    rotation: usePageRotation(record),
  };
}
