import { type ReactNode, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { cornerRadii, spacing } from '../../design/dimensions';
import { LINE_HEIGHT_RATIO } from '../../design/typography';
import { usePalette } from '../../hooks/usePalette';
import { fitFontSize } from '../../lib/word-layout/measureText';
import { AppText } from '../AppText';

const CARET_WIDTH = 3;
/** Allows for the caret and for the rounding of glyph positions. */
const RESERVED_WIDTH = spacing.md;

interface TypedWordProps {
  word: string;
  /** The font size of a short word; a longer one shrinks to fit the width. */
  maxFontSize: number;
  /** Shown after the caret while `word` is empty. */
  placeholder?: string;
  hasCaret?: boolean;
  /** Identifies the element that holds only the word. */
  testID?: string;
  style?: StyleProp<ViewStyle>;
}

/** One line of text with a caret. Its width must come from its parent, not from its content. */
export function TypedWord({
  word,
  maxFontSize,
  placeholder,
  hasCaret = true,
  testID,
  style,
}: TypedWordProps): ReactNode {
  const [width, setWidth] = useState(0);
  const fontSize =
    width > RESERVED_WIDTH ? fitFontSize(word, width - RESERVED_WIDTH, maxFontSize) : maxFontSize;
  const caretStyle = { height: fontSize, backgroundColor: usePalette().text };
  return (
    <View
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={[styles.line, { minHeight: Math.round(maxFontSize * LINE_HEIGHT_RATIO) }, style]}
    >
      <AppText testID={testID} aria-live="polite" size={fontSize} maxScale={1} style={styles.word}>
        {word}
      </AppText>
      {hasCaret && <View style={[styles.caret, caretStyle]} />}
      {word === '' && placeholder !== undefined && (
        <AppText color="secondaryText" maxScale={1.25} style={styles.placeholder}>
          {placeholder}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
  word: { flexShrink: 0 },
  caret: { width: CARET_WIDTH, borderRadius: cornerRadii.pill },
  placeholder: { flexShrink: 1 },
});
