import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { borderWidths, controlSizes, cornerRadii, spacing } from '../../design/dimensions';
import { useDictionaryPreload } from '../../hooks/sound-out/useDictionaryPreload';
import { usePalette } from '../../hooks/usePalette';
import { useSpokenMessage } from '../../hooks/useSpokenMessage';
import type { WordSelection } from '../../lib/page/wordSelection';
import { Icon } from '../Icon';
import { TypedWord } from '../keyboard/TypedWord';
import { Touchable } from '../Touchable';

const WORD_SIZE = 26;
const TYPING_PROMPT = 'Type the word you see';

interface WordChipProps {
  selection: WordSelection;
  onPress: () => void;
  style: StyleProp<ViewStyle>;
}

export function WordChip({ selection, onPress, style }: WordChipProps): ReactNode {
  const { word, status, isKeyboardOpen } = selection;
  const palette = usePalette();
  const isRecognizing = status === 'recognizing';
  const isEditing = isKeyboardOpen && !isRecognizing;
  useDictionaryPreload(word);
  useSpokenMessage(status === 'failed' ? TYPING_PROMPT : null);
  return (
    <Touchable
      label={word === '' ? TYPING_PROMPT : `Change ${word}`}
      onPress={onPress}
      style={[styles.chip, { borderColor: palette.text }, style]}
    >
      {isRecognizing && (
        <ActivityIndicator aria-label="Reading the word" color={palette.secondaryText} />
      )}
      <TypedWord
        testID="recognized-word"
        word={word}
        maxFontSize={WORD_SIZE}
        placeholder={isEditing ? TYPING_PROMPT : undefined}
        hasCaret={isEditing}
        style={styles.word}
      />
      {!isKeyboardOpen && <Icon name="edit-2" size="sm" color="secondaryText" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: controlSizes.childButton,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    borderWidth: borderWidths.strong,
    borderRadius: cornerRadii.pill,
  },
  word: { flex: 1 },
});
