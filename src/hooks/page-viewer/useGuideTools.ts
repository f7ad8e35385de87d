import { useState } from 'react';

import type { SavedPageView } from './useSavedPageView';

export type GuideToolFlag = 'isTrackerOn' | 'isPointerOn';

export interface GuideTools extends Record<GuideToolFlag, boolean> {
  activeCount: number;
  toggleTool: (flag: GuideToolFlag) => void;
}

/** Holds which of the tracker card and the pointer are on. */
export function useGuideTools({ initialView, saveView }: SavedPageView): GuideTools {
  const [flags, setFlags] = useState<Record<GuideToolFlag, boolean>>(initialView);
  const { isTrackerOn, isPointerOn } = flags;

  function toggleTool(flag: GuideToolFlag): void {
    const change = { [flag]: !flags[flag] };
    setFlags({ ...flags, ...change });
    saveView(change);
  }

  return {
    isTrackerOn,
    isPointerOn,
    activeCount: Number(isTrackerOn) + Number(isPointerOn),
    toggleTool,
  };
}
