import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { borderWidths } from '../../design/dimensions';
import { openSoundOut } from '../../hooks/sound-out/openSoundOut';
import { useColumnStyle } from '../../hooks/useColumnStyle';
import { usePalette } from '../../hooks/usePalette';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { Screen } from '../Screen';
import { ScreenHeader } from '../ScreenHeader';
import { TypedWord } from './TypedWord';
import { WordKeyboard } from './WordKeyboard';

const MIN_WORD_SIZE = 58;
const WORD_SIZE_PER_WINDOW_POINT = 0.125;

export function TypeWordScreen(): ReactNode {
  const { width, height } = useWindowLayout();
  const [word, setWord] = useState('');
  const wordSize = Math.max(MIN_WORD_SIZE, Math.min(width, height) * WORD_SIZE_PER_WINDOW_POINT);

  function submitWord(submittedWord: string): void {
    openSoundOut({ word: submittedWord });
    setWord('');
  }

  return (
    <Screen layout="fill" header={<ScreenHeader title="Type a word" exitButton="back" />}>
      <View style={[styles.fieldArea, useColumnStyle()]}>
        <TypedWord
          testID="typed-word"
          word={word}
          maxFontSize={wordSize}
          style={[styles.field, { borderColor: usePalette().border }]}
        />
      </View>
      <WordKeyboard submitLabel="Go" word={word} onChangeWord={setWord} onSubmit={submitWord} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  fieldArea: { flex: 1, justifyContent: 'center' },
  field: {
    justifyContent: 'center',
    borderBottomWidth: borderWidths.strong,
    boxSizing: 'content-box',
  },
});
