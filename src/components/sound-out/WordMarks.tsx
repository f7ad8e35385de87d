import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';
import { useStore } from 'zustand';

import { usePalette } from '../../hooks/usePalette';
import { useStudent } from '../../hooks/useStudent';
import type { CuePlayer } from '../../lib/phonics/cues/cuePlayer';
import type { WordPart } from '../../lib/phonics/cues/types';
import type { WordLayout } from '../../lib/word-layout/layOutWord';
import { getLetterBoxes } from '../../lib/word-layout/letterBoxes';
import { getMarkCenter, traceMark } from '../../lib/word-layout/markPaths';

/** Centered on the origin, in hundredths of an em. */
const HEART_PATH = 'M0 13L-11.4 1.6A7.6 7.6 0 0 1 0 -8.4A7.6 7.6 0 0 1 11.4 1.6Z';
const HEART_STROKE_WIDTH = 3;

interface WordMarksProps {
  layout: WordLayout;
  player: CuePlayer;
  parts: WordPart[];
  /** The letter indexes of each spelling that has a heart. */
  irregularSpellings: number[][];
}

export function WordMarks({
  layout,
  player,
  parts,
  irregularSpellings,
}: WordMarksProps): ReactNode {
  const palette = usePalette();
  const { cardColor } = useStudent();
  const focusIndexes = useStore(player.store, (state) => state.focusIndexes);
  const { fontSize } = layout;

  function renderMark({ mark, letterIndexes }: WordPart): ReactNode {
    if (!mark) return null;
    const isDimmed = focusIndexes?.includes(letterIndexes[0]) === false;
    return traceMark(mark, getLetterBoxes(layout, letterIndexes), fontSize).map((path) => (
      <Path
        key={path.d}
        testID={`mark-${mark}`}
        fill="none"
        stroke={isDimmed ? palette.dimmedText : palette.text}
        strokeLinecap="round"
        {...path}
      />
    ));
  }

  function renderHeart(letterIndexes: number[]): ReactNode {
    const { x, y } = getMarkCenter(getLetterBoxes(layout, letterIndexes)[0], fontSize);
    return (
      <Path
        key={letterIndexes[0]}
        testID="mark-heart"
        d={HEART_PATH}
        transform={`translate(${x} ${y}) scale(${fontSize / 100})`}
        fill={cardColor}
        stroke={palette.cardText}
        strokeWidth={HEART_STROKE_WIDTH}
        strokeLinejoin="round"
      />
    );
  }

  return (
    <>
      {parts.map(renderMark)}
      {irregularSpellings.map(renderHeart)}
    </>
  );
}
