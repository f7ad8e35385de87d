import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useEffectEvent, useMemo, useState } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

import type { ViewerLayout } from '../../lib/page/loadPageLayout';
import { recognizeFramedWord } from '../../lib/page/recognizeFramedWord';
import type { Box } from '../../lib/page/types';
import { findWordFrame } from '../../lib/page/wordFrames';
import { applyRecognizedWord, type WordSelection } from '../../lib/page/wordSelection';
import { openSoundOut } from '../sound-out/openSoundOut';
import { useServices } from '../useServices';
import type { OpenPage } from './useOpenPage';

export interface WordWindow {
  /** Null while the window is closed. */
  selection: WordSelection | null;
  setSelection: (selection: WordSelection | null) => void;
  confirmWord: (word: string) => void;
  /** The frame on screen, which a drag moves ahead of `selection`. */
  animatedFrame: SharedValue<Box>;
}

/** Holds the Word Window's selection, and recognizes each new frame in place of the last. */
export function useWordWindow({ record, source }: OpenPage, layout: ViewerLayout): WordWindow {
  const { recognizer, dictionary } = useServices();
  const [state, setState] = useState<WordSelection | null>(null);
  const animatedFrame = useSharedValue({ x: 0, y: 0, width: 0, height: 0 });

  const pendingTap = state?.pendingTap;
  const snappedFrame = useMemo(
    () => pendingTap && findWordFrame(layout, pendingTap),
    [layout, pendingTap],
  );
  useEffect(() => {
    if (snappedFrame) animatedFrame.set(snappedFrame);
  }, [animatedFrame, snappedFrame]);
  const selection = state && snappedFrame ? { ...state, frame: snappedFrame } : state;

  const isAwaitingLayout = pendingTap !== undefined && layout.isPending;
  const requestedFrame =
    selection?.status === 'recognizing' && !isAwaitingLayout && selection.frame;
  const recognizeFrame = useEffectEvent((frame: Box, controller: AbortController) =>
    recognizeFramedWord({ recognizer, dictionary, source, layout }, frame, controller),
  );
  useEffect(() => {
    if (!requestedFrame) return;
    let isCurrent = true;
    const controller = new AbortController();
    void recognizeFrame(requestedFrame, controller).then((word) => {
      if (isCurrent) setState((current) => current && applyRecognizedWord(current, word));
    });
    return () => {
      isCurrent = false;
      controller.abort();
    };
  }, [requestedFrame]);

  // Closing on blur means that the page is already undimmed when Sound-out returns to it.
  useFocusEffect(useCallback(() => () => setState(null), []));

  function setSelection(nextSelection: WordSelection | null): void {
    if (nextSelection && nextSelection.frame !== selection?.frame) {
      animatedFrame.set(nextSelection.frame);
    }
    setState(nextSelection);
  }

  const confirmWord = (word: string): void => openSoundOut({ word, pageId: record.id });
  return { selection, setSelection, confirmWord, animatedFrame };
}
