import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { spacing } from '../../design/dimensions';
import { useWordInput, type WordInputOptions } from '../../hooks/keyboard/useWordInput';
import { useDictionaryPreload } from '../../hooks/sound-out/useDictionaryPreload';
import { usePalette } from '../../hooks/usePalette';
import { SUBMIT_KEY } from '../../lib/typing/keyRows';
import { hasLetter } from '../../lib/typing/typedWord';
import { HardwareKeyboardInput } from './HardwareKeyboardInput';
import { KeyGrid } from './KeyGrid';

interface WordKeyboardProps extends WordInputOptions {
  submitLabel: 'Go' | 'Confirm';
}

/** The student's keyboard, as wide as its parent. While it is mounted, a hardware one works too. */
export function WordKeyboard({ submitLabel, ...options }: WordKeyboardProps): ReactNode {
  const { word } = options;
  const { pressKey, changeWord } = useWordInput(options);
  useDictionaryPreload(word);

  return (
    <View
      role="group"
      aria-label="Keyboard"
      style={[styles.keyboard, { backgroundColor: usePalette().surface }]}
    >
      <KeyGrid submitLabel={submitLabel} canSubmit={hasLetter(word)} onPressKey={pressKey} />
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
});
