import type { ReactNode } from 'react';

import { useServices } from '../../hooks/useServices';
import { useStoredValue } from '../../hooks/useStoredValue';
import { useStudent } from '../../hooks/useStudent';
import type { CuePlayer } from '../../lib/phonics/cues/cuePlayer';
import { createMessageCue } from '../../lib/phonics/cues/planCues';
import {
  hasMissingWord,
  openMissingWordStore,
  queueMissingWord,
} from '../../lib/store/missingWords';
import { Button } from '../Button';

const QUEUED_MESSAGE = 'Saved for a grown-up';

interface MissingWordButtonProps {
  word: string;
  player: CuePlayer;
}

export function MissingWordButton({ word, player }: MissingWordButtonProps): ReactNode {
  const { database } = useServices();
  const { id: studentId, speechRate } = useStudent();
  const isQueued = hasMissingWord(useStoredValue(openMissingWordStore(database, studentId)), word);

  function queueWord(): void {
    if (!queueMissingWord(database, studentId, word)) return;
    player.playCues([createMessageCue(QUEUED_MESSAGE)], { speechRate });
  }

  return (
    <Button
      label={isQueued ? QUEUED_MESSAGE : 'Tell a grown-up'}
      icon={isQueued ? 'check' : 'flag'}
      variant={isQueued ? 'secondary' : 'primary'}
      onPress={queueWord}
    />
  );
}
