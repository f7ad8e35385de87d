import type { ReactNode } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import Animated, { type CSSStyle, useReducedMotion } from 'react-native-reanimated';
import Svg, { Rect } from 'react-native-svg';

import { usePalette } from '../../hooks/usePalette';
import type { Highlight } from '../../lib/phonics/cues/cuePlayer';
import type { WordLayout } from '../../lib/word-layout/layOutWord';
import { getLetterBoxes, type LetterBox } from '../../lib/word-layout/letterBoxes';
import { WordLetters } from './WordLetters';

/** In ems. */
const CORNER_RADIUS = 0.17;

interface WordHighlightProps {
  layout: WordLayout;
  highlight: Highlight;
  color: string;
}

/** The boxes of a wrapped word share `durationMs` and are uncovered one after another. */
function getSweepStyle(
  box: LetterBox,
  boxes: LetterBox[],
  durationMs: number,
): CSSStyle<ViewStyle> {
  const [{ startProgress }] = boxes;
  const durationPerProgress = durationMs / (boxes[boxes.length - 1].endProgress - startProgress);
  return {
    animationName: { from: { width: 0 }, to: { width: box.width } },
    animationDelay: Math.round((box.startProgress - startProgress) * durationPerProgress),
    animationDuration: Math.round((box.endProgress - box.startProgress) * durationPerProgress),
    animationTimingFunction: 'linear',
    animationFillMode: 'backwards',
  };
}

/** Covers the letters with a dark copy on `color`, which keeps them legible in dark mode too. */
export function WordHighlight({ layout, highlight, color }: WordHighlightProps): ReactNode {
  const { cardText } = usePalette();
  const sweepDurationMs = useReducedMotion() ? undefined : highlight.sweepDurationMs;
  const boxes = getLetterBoxes(layout, highlight.letterIndexes);

  return boxes.map((box) => {
    const { left, top, width, height } = box;
    // A phone truncates a fractional SVG size, which would shrink this copy of the letters.
    const svgSize = { width: Math.ceil(width), height: Math.ceil(height) };
    const viewBox = `${left} ${top} ${svgSize.width} ${svgSize.height}`;
    const borderRadius = Math.min(CORNER_RADIUS * layout.fontSize, width / 2);
    return (
      <Animated.View
        key={viewBox}
        testID="word-highlight"
        style={[
          styles.clip,
          { left, top, width, height, borderRadius },
          sweepDurationMs !== undefined && getSweepStyle(box, boxes, sweepDurationMs),
        ]}
      >
        <Svg {...svgSize} viewBox={viewBox}>
          <Rect x={left} y={top} width={width} height={height} rx={borderRadius} fill={color} />
          <WordLetters layout={layout} cells={box.cells} getColor={() => cardText} />
        </Svg>
      </Animated.View>
    );
  });
}

const styles = StyleSheet.create({
  clip: { position: 'absolute', overflow: 'hidden' },
});
