import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';

import type { SoundOut } from '../../hooks/sound-out/useSoundOut';
import { useStudent } from '../../hooks/useStudent';
import type { DictionaryEntry } from '../../lib/dictionary/types';
import { hasChunks } from '../../lib/phonics/cues/phonicsModels';
import { findIrregularSpellings } from '../../lib/phonics/cues/wordSounds';
import type { Size } from '../../lib/page/types';
import { layOutEntry } from '../../lib/word-layout/layOutWord';
import { BLEND_ARROW_HEIGHT, BlendArrow } from './BlendArrow';
import { PartButtons } from './PartButtons';
import { WordFigure } from './WordFigure';
import { WordMarks } from './WordMarks';

interface StepWordProps {
  entry: DictionaryEntry;
  soundOut: SoundOut;
  area: Size;
}

/** The word with the current step's marks and buttons. Every step shares one layout. */
export function StepWord({ entry, soundOut, area }: StepWordProps): ReactNode {
  const { cardColor, phonicsModel } = useStudent();
  const { player, pace, steps, stepIndex } = soundOut;
  const { name, parts } = steps[stepIndex];
  const layout = useMemo(
    () =>
      layOutEntry(entry, {
        area: { ...area, height: area.height - BLEND_ARROW_HEIGHT },
        hasDividers: hasChunks(phonicsModel),
        hasMarkRow: true,
      }),
    [entry, area, phonicsModel],
  );
  const hasHearts = name === 'sounds' || name === 'blend';

  return (
    <View style={{ width: layout.width, height: layout.height + BLEND_ARROW_HEIGHT }}>
      <WordFigure
        layout={layout}
        player={player}
        highlightColor={cardColor}
        areDividersHidden={name === 'word'}
      >
        <WordMarks
          layout={layout}
          player={player}
          parts={parts}
          irregularSpellings={hasHearts ? findIrregularSpellings(entry) : []}
        />
      </WordFigure>
      <PartButtons
        layout={layout}
        parts={parts}
        onPress={(part) => player.playCues([part], pace)}
      />
      {name === 'blend' && <BlendArrow layout={layout} parts={parts} player={player} pace={pace} />}
    </View>
  );
}
