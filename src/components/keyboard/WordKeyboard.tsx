import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { controlSizes, cornerRadii, spacing } from '../../design/dimensions';
import { useWordInput, type WordInputOptions } from '../../hooks/keyboard/useWordInput';
import { useDictionaryPreload } from '../../hooks/sound-out/useDictionaryPreload';
import { usePalette } from '../../hooks/usePalette';
import { useStudent } from '../../hooks/useStudent';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { getKeyRows, SUBMIT_KEY } from '../../lib/typing/keyRows';
import { hasLetter } from '../../lib/typing/typedWord';
import { Button } from '../Button';
import { CharacterKey, keyGapStyle } from './CharacterKey';
import { HardwareKeyboardInput } from './HardwareKeyboardInput';

const MAX_KEYBOARD_WIDTH = 860;
const MAX_ROW_HEIGHT = 72;
const WINDOW_HEIGHT_SHARE_PER_ROW = 0.074;

interface WordKeyboardProps extends WordInputOptions {
  submitLabel: 'Go' | 'Confirm';
}

/** The student's keyboard, as wide as its parent. While it is mounted, a hardware one works too. */
export function WordKeyboard({ submitLabel, ...options }: WordKeyboardProps): ReactNode {
  const { word } = options;
  const { pressKey, changeWord } = useWordInput(options);
  const { height, isShort } = useWindowLayout();
  const rows = getKeyRows(useStudent().keyboardLayout, isShort);
  const rowHeight = Math.round(Math.min(MAX_ROW_HEIGHT, height * WINDOW_HEIGHT_SHARE_PER_ROW));
  useDictionaryPreload(word);

  function renderKey(key: string): ReactNode {
    if (key !== SUBMIT_KEY) return <CharacterKey value={key} onPress={pressKey} />;
    return (
      <Button
        label={submitLabel}
        icon="arrow-right"
        isDisabled={!hasLetter(word)}
        onPress={() => pressKey(SUBMIT_KEY)}
        style={[styles.submitKey, keyGapStyle]}
      />
    );
  }

  return (
    <View
      role="group"
      aria-label="Keyboard"
      style={[styles.keyboard, { backgroundColor: usePalette().surface }]}
    >
      {rows.map((slots, rowIndex) => (
        <View key={rowIndex} style={[styles.row, { height: rowHeight }]}>
          {slots.map(({ key, columnCount }, slotIndex) => (
            <View key={key ?? slotIndex} style={{ flex: columnCount }}>
              {key !== null && renderKey(key)}
            </View>
          ))}
        </View>
      ))}
      {Platform.OS !== 'web' && (
        <HardwareKeyboardInput
          word={word}
          onChangeWord={changeWord}
          onSubmit={() => pressKey(SUBMIT_KEY)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  keyboard: { alignItems: 'center', paddingHorizontal: spacing.xxs, paddingVertical: spacing.xs },
  row: {
    width: '100%',
    maxWidth: MAX_KEYBOARD_WIDTH,
    minHeight: controlSizes.minTarget + 2 * keyGapStyle.marginVertical,
    flexDirection: 'row',
  },
  submitKey: {
    flex: 1,
    minHeight: 0,
    flexDirection: 'row-reverse',
    paddingVertical: 0,
    borderRadius: cornerRadii.key,
  },
});
