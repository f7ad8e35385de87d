import { useEffect, useMemo } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  clamp,
  Easing,
  type SharedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useStore } from 'zustand';

import type { CuePlayer, Pace } from '../../lib/phonics/cues/cuePlayer';
import { planSlideCues } from '../../lib/phonics/cues/planCues';
import type { WordPart } from '../../lib/phonics/cues/types';
import type { WordLayout } from '../../lib/word-layout/layOutWord';
import { getLetterBoxes } from '../../lib/word-layout/letterBoxes';
import { type BrowserDragGuard, useBrowserDragGuard } from '../useBrowserDragGuard';

export interface BlendSlideOptions {
  layout: WordLayout;
  parts: WordPart[];
  player: CuePlayer;
  pace: Pace;
}

interface BlendSlide extends Pick<BrowserDragGuard, 'attachGuard'> {
  /** From 0 to 1 along the word. It follows a sweeping highlight, or the child's finger. */
  progress: SharedValue<number>;
  gesture: PanGesture;
}

function useSweepProgress({ layout, player }: BlendSlideOptions): SharedValue<number> {
  const progress = useSharedValue(0);
  const highlight = useStore(player.store, (state) => state.highlight);

  useEffect(() => {
    if (highlight?.sweepDurationMs === undefined) return;
    const boxes = getLetterBoxes(layout, highlight.letterIndexes);
    const timing = { duration: highlight.sweepDurationMs, easing: Easing.linear };
    progress.set(boxes[0].startProgress);
    progress.set(withTiming(boxes[boxes.length - 1].endProgress, timing));
  }, [highlight, layout, progress]);

  return progress;
}

function createSlideGesture(
  { layout, parts, player, pace }: BlendSlideOptions,
  trackWidth: number,
  progress: SharedValue<number>,
  setIsDragging: BrowserDragGuard['setIsDragging'],
): PanGesture {
  const cues = planSlideCues(layout.word, parts);
  const boundaries = parts
    .slice(1)
    .map((part) => getLetterBoxes(layout, part.letterIndexes)[0].startProgress);
  // An object, because the worklet transform gives each callback its own copy of a variable.
  const slide: { partIndex: number | null } = { partIndex: null };

  function handleMove({ x }: { x: number }): void {
    const position = clamp((x - (layout.width - trackWidth) / 2) / trackWidth, 0, 1);
    const partIndex = boundaries.filter((boundary) => boundary <= position).length;
    progress.set(position);
    if (slide.partIndex === null || partIndex < slide.partIndex) {
      player.playCues([cues[partIndex]], pace);
    } else if (partIndex > slide.partIndex) {
      // Queued, so that a fast slide skips no sound and cuts none short.
      player.enqueueCues(cues.slice(slide.partIndex + 1, partIndex + 1), pace);
    }
    slide.partIndex = partIndex;
  }

  return Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin(handleMove)
    .onStart(() => setIsDragging(true))
    .onUpdate(handleMove)
    .onFinalize(() => {
      slide.partIndex = null;
      setIsDragging(false);
    });
}

/** The gesture is for a view as wide as the layout, with a track of `trackWidth` centered in it. */
export function useBlendSlide(options: BlendSlideOptions, trackWidth: number): BlendSlide {
  const { layout, parts, player, pace } = options;
  const progress = useSweepProgress(options);
  const { attachGuard, setIsDragging } = useBrowserDragGuard();
  const gesture = useMemo(
    () => createSlideGesture({ layout, parts, player, pace }, trackWidth, progress, setIsDragging),
    [layout, parts, player, pace, trackWidth, progress, setIsDragging],
  );
  return { progress, gesture, attachGuard };
}
