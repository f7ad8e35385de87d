import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type ViewStyle } from 'react-native';

import { cornerRadii } from '../../design/dimensions';
import { usePalette } from '../../hooks/usePalette';
import type { WordPart } from '../../lib/phonics/cues/types';
import { formatLetters } from '../../lib/phonics/cues/wordParts';
import { playPressHaptic } from '../../lib/platform/haptics';
import type { WordLayout } from '../../lib/word-layout/layOutWord';
import { getLetterBoxes, type LetterBox } from '../../lib/word-layout/letterBoxes';

const MIN_TARGET_WIDTH = 24;

interface PartButtonsProps {
  layout: WordLayout;
  parts: WordPart[];
  onPress: (part: WordPart) => void;
}

/** A narrow letter borrows width from its neighbors. */
function getTargetStyle({ left, top, width }: LetterBox, height: number): ViewStyle {
  const extraWidth = Math.max(0, MIN_TARGET_WIDTH - width);
  const zIndex = extraWidth > 0 ? 1 : 0;
  return { left: left - extraWidth / 2, top, width: width + extraWidth, height, zIndex };
}

/** Transparent buttons over the letters and the mark of each part of a `WordFigure`. */
export function PartButtons({ layout, parts, onPress }: PartButtonsProps): ReactNode {
  const pressedStyle = { backgroundColor: usePalette().surface };
  return parts.flatMap((part) =>
    getLetterBoxes(layout, part.letterIndexes).map((box, boxIndex) => (
      <Pressable
        key={`${part.letterIndexes[0]}-${boxIndex}`}
        role="button"
        aria-label={formatLetters(layout.word, part.letterIndexes)}
        // Both halves of a split digraph take a tap, but they are one control.
        aria-hidden={boxIndex > 0}
        tabIndex={boxIndex > 0 ? -1 : 0}
        onPressIn={playPressHaptic}
        onPress={() => onPress(part)}
        style={({ pressed }) => [
          styles.button,
          getTargetStyle(box, layout.lineHeight),
          pressed && pressedStyle,
        ]}
      />
    )),
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', borderRadius: cornerRadii.button },
});
