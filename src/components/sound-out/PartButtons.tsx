import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { cornerRadii } from '../../design/dimensions';
import { usePalette } from '../../hooks/usePalette';
import type { WordPart } from '../../lib/phonics/cues/types';
import { formatLetters } from '../../lib/phonics/cues/wordParts';
import { playPressHaptic } from '../../lib/platform/haptics';
import type { WordLayout } from '../../lib/word-layout/layOutWord';
import { getLetterBoxes } from '../../lib/word-layout/letterBoxes';

interface PartButtonsProps {
  layout: WordLayout;
  parts: WordPart[];
  onPress: (part: WordPart) => void;
}

/** Transparent buttons over the letters and the mark of each part of a `WordFigure`. */
export function PartButtons({ layout, parts, onPress }: PartButtonsProps): ReactNode {
  const pressedStyle = { backgroundColor: usePalette().surface };
  return parts.flatMap((part) =>
    getLetterBoxes(layout, part.letterIndexes).map(({ left, top, width }, boxIndex) => (
      <Pressable
        key={`${part.letterIndexes[0]}-${boxIndex}`}
        role="button"
        aria-label={formatLetters(layout.word, part.letterIndexes)}
        onPressIn={playPressHaptic}
        onPress={() => onPress(part)}
        style={({ pressed }) => [
          styles.button,
          { left, top, width, height: layout.lineHeight },
          pressed && pressedStyle,
        ]}
      />
    )),
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', borderRadius: cornerRadii.button },
});
