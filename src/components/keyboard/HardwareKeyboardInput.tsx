import type { ReactNode } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { useIsScreenActive } from '../../hooks/useIsScreenActive';
import { keepWordCharacters } from '../../lib/typing/typedWord';

interface HardwareKeyboardInputProps {
  word: string;
  onChangeWord: (word: string) => void;
  onSubmit: () => void;
}

/**
 * An invisible field, because a phone delivers hardware key presses only to a focused text input.
 * It is unmounted in the background: Android can open the system keyboard for a field that still
 * has focus when the app resumes.
 */
export function HardwareKeyboardInput({
  word,
  onChangeWord,
  onSubmit,
}: HardwareKeyboardInputProps): ReactNode {
  if (!useIsScreenActive()) return null;
  return (
    <TextInput
      aria-hidden
      autoFocus
      showSoftInputOnFocus={false}
      disableKeyboardShortcuts
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      caretHidden
      submitBehavior="submit"
      value={word}
      selection={{ start: word.length, end: word.length }}
      onChangeText={(text) => onChangeWord(keepWordCharacters(text))}
      onSubmitEditing={onSubmit}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  input: { position: 'absolute', width: 1, height: 1, opacity: 0, pointerEvents: 'none' },
});
