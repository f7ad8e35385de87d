import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { controlSizes, spacing } from '../../design/dimensions';
import { useGoBack } from '../../hooks/useGoBack';
import { useServices } from '../../hooks/useServices';
import { useStudent } from '../../hooks/useStudent';
import { useCardWords } from '../../hooks/word-card/useCardWords';
import type { DictionaryEntry } from '../../lib/dictionary/types';
import { getPronunciation } from '../../lib/phonics/pronunciation';
import { addCardWord, findCardWord } from '../../lib/store/cardWords';
import { Button } from '../Button';

interface WordActionsProps {
  entry: DictionaryEntry;
  hasPageButton: boolean;
}

/** One row of constant height, so the word stays in position when "My page" joins it. */
export function WordActions({ entry, hasPageButton }: WordActionsProps): ReactNode {
  const { database } = useServices();
  const student = useStudent();
  const goBack = useGoBack();
  // A known word can be added again, which returns it to practising.
  const isOnCard = findCardWord(useCardWords().cardWords, entry)?.status === 'practising';
  const maxLabelScale = hasPageButton ? 1 : undefined;

  function addWord(): void {
    if (addCardWord(database, student.id, entry) !== 'cardFull') return;
    const params = { word: entry.word, pronunciation: getPronunciation(entry) };
    router.navigate({ pathname: '/full-card', params });
  }

  return (
    <View style={styles.row}>
      <Button
        label={isOnCard ? 'On my card' : 'Add to my card'}
        icon={isOnCard ? 'check' : 'plus'}
        variant={isOnCard || hasPageButton ? 'secondary' : 'primary'}
        onPress={addWord}
        isPaired={hasPageButton}
        maxLabelScale={maxLabelScale}
        style={[styles.button, styles.shrinkable]}
      />
      {hasPageButton && (
        <Button
          label="My page"
          icon="book-open"
          onPress={goBack}
          isPaired
          maxLabelScale={maxLabelScale}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { height: controlSizes.childButton, flexDirection: 'row', gap: spacing.xs },
  button: { flexGrow: 1, paddingVertical: 0 },
  shrinkable: { flexShrink: 1 },
});
