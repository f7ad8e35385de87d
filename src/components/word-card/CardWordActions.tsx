import type { ReactNode } from 'react';

import { useCardWords } from '../../hooks/word-card/useCardWords';
import { type CardWord, setWordStatus } from '../../lib/store/cardWords';
import { removeRecord } from '../../lib/store/recordList';
import { displayToast } from '../../lib/store/toast';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { confirmRemoval } from './confirmRemoval';

const STATUS_CHANGES = {
  practising: {
    status: 'known',
    label: 'Mark as known',
    icon: 'check',
    sectionTitle: 'I know these',
  },
  known: {
    status: 'practising',
    label: 'Keep practising',
    icon: 'rotate-ccw',
    sectionTitle: 'Practising',
  },
} as const;

export function CardWordActions({ cardWord }: { cardWord: CardWord }): ReactNode {
  const { store } = useCardWords();
  const { status, label, icon, sectionTitle } = STATUS_CHANGES[cardWord.status];

  function changeStatus(): void {
    if (setWordStatus(store, cardWord.id, status)) displayToast(`Moved to “${sectionTitle}”`);
  }

  async function removeWord(): Promise<void> {
    const isConfirmed = await confirmRemoval(cardWord, 'It will come off your card.');
    if (isConfirmed) removeRecord(store, cardWord.id);
  }

  return (
    <ButtonRow>
      <Button label={label} icon={icon} variant="secondary" isPaired onPress={changeStatus} />
      <Button label="Remove" icon="trash-2" variant="secondary" isPaired onPress={removeWord} />
    </ButtonRow>
  );
}
