import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { useStore } from 'zustand';

import { borderWidths } from '../../design/dimensions';
import { usePalette } from '../../hooks/usePalette';
import type { CuePlayer } from '../../lib/phonics/cues/cuePlayer';
import type { WordLayout } from '../../lib/word-layout/layOutWord';
import { WordHighlight } from './WordHighlight';
import { WordLetters } from './WordLetters';

// In ems, from the top of a line.
const DIVIDER_TOP = 0.3;
const DIVIDER_BOTTOM = 1.04;
const DIVIDER_WIDTH = 0.028;

interface WordFigureProps {
  layout: WordLayout;
  player: CuePlayer;
  highlightColor: string;
  areDividersHidden?: boolean;
  /** SVG elements, in the layout's coordinates. */
  children?: ReactNode;
}

/** A word, highlighted wherever `player` is voicing it. */
export function WordFigure({
  layout,
  player,
  highlightColor,
  areDividersHidden = false,
  children,
}: WordFigureProps): ReactNode {
  const palette = usePalette();
  const highlight = useStore(player.store, (state) => state.highlight);
  const focusIndexes = useStore(player.store, (state) => state.focusIndexes);
  const { fontSize, lineHeight } = layout;

  function getLetterColor(letterIndex: number): string {
    return !focusIndexes || focusIndexes.includes(letterIndex) ? palette.text : palette.dimmedText;
  }

  return (
    <View
      testID="sound-out-word"
      accessible
      role="img"
      aria-label={layout.label}
      style={styles.figure}
    >
      <Svg width={layout.width} height={layout.height}>
        {!areDividersHidden &&
          layout.dividers.map(({ x, lineIndex }, index) => (
            <Line
              key={index}
              x1={x}
              x2={x}
              y1={lineIndex * lineHeight + DIVIDER_TOP * fontSize}
              y2={lineIndex * lineHeight + DIVIDER_BOTTOM * fontSize}
              stroke={palette.guide}
              strokeWidth={Math.max(borderWidths.strong, DIVIDER_WIDTH * fontSize)}
              strokeLinecap="round"
            />
          ))}
        <WordLetters layout={layout} cells={layout.cells} getColor={getLetterColor} />
        {children}
      </Svg>
      {highlight && <WordHighlight layout={layout} highlight={highlight} color={highlightColor} />}
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { userSelect: 'none' },
});
