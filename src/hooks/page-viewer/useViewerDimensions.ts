import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { controlSizes, spacing } from '../../design/dimensions';
import { clamp } from '../../lib/page/geometry';
import type { Viewport } from '../../lib/page/viewTransform';
import { useWindowLayout } from '../useWindowLayout';

const SIDE_PANEL = { widthShare: 0.36, minWidth: 272, maxWidth: 440 };
const BOTTOM_BAR_HEIGHT = controlSizes.childButton + 2 * spacing.sm;

interface ViewerDimensions {
  /** Zero in portrait, where the controls are under the page. */
  sidePanelWidth: number;
  /** Zero in landscape. Controls that are taller than this cover the page rather than resize it. */
  bottomBarHeight: number;
  /** The height of the controls and the keyboard at the bottom of the screen. */
  dockHeight: number;
  pageArea: Pick<Viewport, 'width' | 'height' | 'bottomInset'>;
  onPageAreaLayout: (event: LayoutChangeEvent) => void;
  onDockLayout: (event: LayoutChangeEvent) => void;
}

export function useViewerDimensions(): ViewerDimensions {
  const { width, height, isLandscape } = useWindowLayout();
  const insets = useSafeAreaInsets();
  const { widthShare, minWidth, maxWidth } = SIDE_PANEL;
  const sidePanelWidth = isLandscape
    ? clamp(Math.round(widthShare * width), minWidth, maxWidth)
    : 0;
  const bottomBarHeight = isLandscape ? 0 : BOTTOM_BAR_HEIGHT;
  const [dockHeight, setDockHeight] = useState(bottomBarHeight);
  // Until it is measured, the toolbar is taken to be as tall as the bottom bar.
  const [size, setSize] = useState({
    width: Math.round(width - insets.left - insets.right - sidePanelWidth),
    height: height - insets.top - insets.bottom - BOTTOM_BAR_HEIGHT - bottomBarHeight,
  });

  // In a browser, a screen under another one is laid out with no width.
  return {
    sidePanelWidth,
    bottomBarHeight,
    dockHeight,
    pageArea: { ...size, bottomInset: clamp(dockHeight - bottomBarHeight, 0, size.height) },
    onPageAreaLayout({ nativeEvent: { layout } }) {
      if (layout.height > 0) setSize({ width: Math.round(layout.width), height: layout.height });
    },
    onDockLayout({ nativeEvent: { layout } }) {
      if (layout.width > 0) setDockHeight(layout.height);
    },
  };
}
