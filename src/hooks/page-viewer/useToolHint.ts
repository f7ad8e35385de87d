import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { markHintSeen } from '../../lib/store/seenHints';
import { useServices } from '../useServices';
import { useSpokenMessage } from '../useSpokenMessage';
import { useStudent } from '../useStudent';

const HINT_DURATION_MS = 5000;

const HINTS = {
  wordWindow: 'Tap a word, or drag the frame.',
  tracker: 'Slide the card down as you read.',
  pointer: 'Read as far as the pointer.',
};

export type ToolName = keyof typeof HINTS;

/** Returns the hint of a tool, and speaks it, for a moment after the student first turns it on. */
export function useToolHint(activeTools: Record<ToolName, boolean>): string | null {
  const { database } = useServices();
  const studentId = useStudent().id;
  const [hint, setHint] = useState<string | null>(null);
  const { wordWindow, tracker, pointer } = activeTools;
  useSpokenMessage(hint);

  useFocusEffect(
    useCallback(() => {
      const newTool = Object.entries({ wordWindow, tracker, pointer }).find(
        ([name, isActive]) => isActive && markHintSeen(database, studentId, name),
      );
      if (!newTool) return;
      setHint(HINTS[newTool[0] as ToolName]);
      const timeoutId = setTimeout(() => setHint(null), HINT_DURATION_MS);
      return () => {
        clearTimeout(timeoutId);
        setHint(null);
      };
    }, [database, studentId, wordWindow, tracker, pointer]),
  );

  return hint;
}
