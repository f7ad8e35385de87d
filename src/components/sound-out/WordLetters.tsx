import type { ReactNode } from 'react';
import { Text } from 'react-native-svg';

import { fontFamilies } from '../../design/typography';
import {
  BASELINE_OFFSET,
  type LetterCell,
  type WordLayout,
} from '../../lib/word-layout/layOutWord';

interface WordLettersProps {
  layout: WordLayout;
  cells: LetterCell[];
  getColor: (cellIndex: number) => string;
}

/** Each letter is its own SVG text, so no platform can join or re-space them. */
export function WordLetters({ layout, cells, getColor }: WordLettersProps): ReactNode {
  return cells.map(({ letter, glyphLeft, lineIndex }, index) => (
    <Text
      key={index}
      x={glyphLeft}
      y={lineIndex * layout.lineHeight + BASELINE_OFFSET * layout.fontSize}
      fontFamily={fontFamilies.childRegular}
      fontSize={layout.fontSize}
      fill={getColor(index)}
    >
      {letter}
    </Text>
  ));
}
