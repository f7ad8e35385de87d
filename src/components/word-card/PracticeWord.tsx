import type { ReactNode } from 'react';

import { useStudent } from '../../hooks/useStudent';
import { usePractice } from '../../hooks/word-card/usePractice';
import type { DictionaryEntry } from '../../lib/dictionary/types';
import type { CardWord } from '../../lib/store/cardWords';
import type { Size } from '../../lib/page/types';
import { layOutEntry } from '../../lib/word-layout/layOutWord';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ScreenHeader } from '../ScreenHeader';
import { VoiceNotice } from '../sound-out/VoiceNotice';
import { WordFigure } from '../sound-out/WordFigure';
import { WordScreen } from '../sound-out/WordScreen';
import { WordStage } from '../sound-out/WordStage';
import { Touchable } from '../Touchable';
import { CardWordActions } from './CardWordActions';
import { PracticeTiles } from './PracticeTiles';

const MAX_PHRASE_SCALE = 1.25;

interface PracticeWordProps {
  cardWord: CardWord;
  entry: DictionaryEntry;
  /** Replaces Reveal once the word has been revealed. */
  nextButton: ReactNode;
}

export function PracticeWord({ cardWord, entry, nextButton }: PracticeWordProps): ReactNode {
  const { cardColor } = useStudent();
  const practice = usePractice(cardWord.id, entry);
  const { player, isRevealed, revealWord } = practice;
  const hasUntappedParts = practice.nextPartIndex < practice.parts.length;

  function renderWord(area: Size): ReactNode {
    if (!isRevealed) return <PracticeTiles entry={entry} practice={practice} area={area} />;
    const layout = layOutEntry(entry, { area, hasMarkRow: true });
    return (
      <Touchable label={entry.word} onPress={revealWord}>
        <WordFigure layout={layout} player={player} highlightColor={cardColor} />
      </Touchable>
    );
  }

  const controls = (
    <>
      {isRevealed ? (
        nextButton
      ) : (
        <Button label="Reveal" icon="volume-2" isDisabled={hasUntappedParts} onPress={revealWord} />
      )}
      <CardWordActions cardWord={cardWord} />
    </>
  );

  return (
    <WordScreen header={<ScreenHeader title="Practise" exitButton="close" />} controls={controls}>
      <VoiceNotice player={player} />
      {entry.examplePhrase !== undefined && (
        <AppText maxScale={MAX_PHRASE_SCALE} isCentered>
          “{entry.examplePhrase}”
        </AppText>
      )}
      <WordStage caption={practice.hint} renderWord={renderWord} />
    </WordScreen>
  );
}
