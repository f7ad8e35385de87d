import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../design/dimensions';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { useCardWords } from '../../hooks/word-card/useCardWords';
import { type CardWord, setWordStatus } from '../../lib/store/cardWords';
import { removeRecord } from '../../lib/store/recordList';
import { displayToast } from '../../lib/store/toast';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { ToolButton } from '../ToolButton';
import { confirmRemoval } from './confirmRemoval';

/** A narrower window has no room for both icons beside their labels. */
const MIN_INLINE_ICON_WIDTH = 390;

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
  const { width, isShort } = useWindowLayout();
  const ActionButton = isShort || width < MIN_INLINE_ICON_WIDTH ? ToolButton : Button;

  function changeStatus(): void {
    if (setWordStatus(store, cardWord.id, status)) displayToast(`Moved to “${sectionTitle}”`);
  }

  async function removeWord(): Promise<void> {
    const isConfirmed = await confirmRemoval(cardWord, 'It will come off your card.');
    if (isConfirmed) removeRecord(store, cardWord.id);
  }

  return (
    <ButtonRow>
      <ActionButton
        label={label}
        icon={icon}
        variant="secondary"
        style={styles.button}
        onPress={changeStatus}
      />
      <ActionButton
        label="Remove"
        icon="trash-2"
        variant="secondary"
        style={styles.button}
        onPress={removeWord}
      />
    </ButtonRow>
  );
}

const styles = StyleSheet.create({
  // Lets both buttons share a row on a phone.
  button: { paddingHorizontal: spacing.xxs },
});
