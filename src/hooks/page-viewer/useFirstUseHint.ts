import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { markHintSeen } from '../../lib/store/seenHints';
import { useServices } from '../useServices';
import { useSpokenMessage } from '../useSpokenMessage';
import { useStudent } from '../useStudent';

const HINT_DURATION_MS = 5000;

export const HINTS = {
  page: 'Tap a hard word',
  wordWindow: 'Tap a word, or drag the frame',
  framedWord: 'Is this your word?',
  tracker: 'Slide the card as you read',
  pointer: 'Read up to the pointer',
};

type HintId = keyof typeof HINTS;

/** Speaks a hint, and returns its id for a moment, the first time that a student uses its tool. */
export function useFirstUseHint({
  wordWindow,
  framedWord,
  tracker,
  pointer,
}: Record<Exclude<HintId, 'page'>, boolean>): HintId | null {
  const { database } = useServices();
  const studentId = useStudent().id;
  const [hintId, setHintId] = useState<HintId | null>(null);
  useSpokenMessage(hintId && HINTS[hintId]);

  useFocusEffect(
    useCallback(() => {
      const isInUse = { page: true, wordWindow, framedWord, tracker, pointer };
      const newHintId = (Object.keys(HINTS) as HintId[]).find(
        (id) => isInUse[id] && markHintSeen(database, studentId, id),
      );
      if (!newHintId) return;
      setHintId(newHintId);
      const timeoutId = setTimeout(() => setHintId(null), HINT_DURATION_MS);
      return () => {
        clearTimeout(timeoutId);
        setHintId(null);
      };
    }, [database, studentId, wordWindow, framedWord, tracker, pointer]),
  );

  return hintId;
}
