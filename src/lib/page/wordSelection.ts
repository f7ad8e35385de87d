import { getBoxDistance } from './geometry';
import type { ViewerLayout } from './loadPageLayout';
import type { Box } from './types';
import { findWordFrame, getDefaultFrame, type PagePoint } from './wordFrames';

/** The state of an open Word Window. */
export interface WordSelection {
  frame: Box;
  /** `placing` is a frame from the toolbar that has not been put on a word yet. */
  status: 'placing' | 'recognizing' | 'recognized' | 'failed' | 'edited';
  word: string;
  isKeyboardOpen: boolean;
  /** A tap made before layout detection ended. The frame snaps to its word when it does. */
  pendingTap?: PagePoint;
}

export function createPlacingSelection(frame: Box): WordSelection {
  return { frame, status: 'placing', word: '', isKeyboardOpen: false };
}

/** An open keyboard stays until a word is recognized, or it would blink at each tap when offline. */
export function selectFrame(previous: WordSelection | null, frame: Box): WordSelection {
  return {
    frame,
    status: 'recognizing',
    word: '',
    isKeyboardOpen: previous?.isKeyboardOpen ?? false,
  };
}

/** Returns the selection after a tap on the page, or null if the window is then closed. */
export function applyTap(
  previous: WordSelection | null,
  tap: PagePoint,
  layout: ViewerLayout,
): WordSelection | null {
  const defaultFrame = getDefaultFrame(layout, tap);
  if (layout.isPending) return { ...selectFrame(previous, defaultFrame), pendingTap: tap };

  const wordFrame = findWordFrame(layout, tap);
  if (wordFrame) return selectFrame(previous, wordFrame);
  // A tap can still frame a word that detection missed.
  const isFramingByHand = previous ? previous.status === 'placing' : layout.lines.length === 0;
  if (isFramingByHand) return selectFrame(previous, defaultFrame);
  return previous && getBoxDistance(previous.frame, tap) === 0 ? previous : null;
}

/** `word` is empty when recognition failed. */
export function applyRecognizedWord(selection: WordSelection, word: string): WordSelection {
  const hasFailed = word === '';
  return {
    ...selection,
    word,
    status: hasFailed ? 'failed' : 'recognized',
    isKeyboardOpen: hasFailed,
  };
}

/** Opens the keyboard on `word`, which also abandons a recognition in progress. */
export function editWord(selection: WordSelection, word: string): WordSelection {
  return { ...selection, word, status: 'edited', isKeyboardOpen: true };
}
