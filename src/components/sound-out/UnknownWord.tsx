import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../design/dimensions';
import { useCuePlayer } from '../../hooks/sound-out/useCuePlayer';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { useSpokenMessage } from '../../hooks/useSpokenMessage';
import { useStudent } from '../../hooks/useStudent';
import { planSpellingCues } from '../../lib/phonics/cues/planCues';
import type { Size } from '../../lib/page/types';
import { layOutWord, type WordLayout } from '../../lib/word-layout/layOutWord';
import { Button } from '../Button';
import { FittedText } from '../FittedText';
import { ScreenHeader } from '../ScreenHeader';
import { ScrollColumn } from '../ScrollColumn';
import { MissingWordButton } from './MissingWordButton';
import { Suggestions } from './Suggestions';
import { VoiceNotice } from './VoiceNotice';
import { WordFigure } from './WordFigure';
import { WordScreen } from './WordScreen';

const MESSAGE = "I don't know this word yet";
const MESSAGE_SIZE = 22;
const MAX_MESSAGE_SCALE = 1.25;
const WORD_HEIGHT_SHARES = { withSuggestions: 0.3, alone: 0.65 };

interface UnknownWordProps {
  word: string;
  suggestions: string[];
}

/** With no syllables to go by, a line can break after any letter. */
function layOutLetters(word: string, { width, height }: Size, heightShare: number): WordLayout {
  const syllables = [...word].map((letter) => [letter]);
  return layOutWord(syllables, { area: { width, height: height * heightShare } });
}

export function UnknownWord({ word, suggestions }: UnknownWordProps): ReactNode {
  const { cardColor, speechRate } = useStudent();
  const player = useCuePlayer();
  const [size, measuredProps] = useMeasuredSize();
  const hasSuggestions = suggestions.length > 0;
  const heightShare = WORD_HEIGHT_SHARES[hasSuggestions ? 'withSuggestions' : 'alone'];
  const layout = size && layOutLetters(word, size, heightShare);
  useSpokenMessage(MESSAGE);

  const controls = (
    <>
      <Button
        label="Spell it aloud"
        icon="volume-2"
        variant="secondary"
        onPress={() => player.playCues(planSpellingCues(word), { speechRate })}
      />
      <MissingWordButton word={word} player={player} />
    </>
  );

  return (
    <WordScreen header={<ScreenHeader exitButton="close" />} controls={controls}>
      <VoiceNotice player={player} />
      <View style={styles.area} {...measuredProps}>
        <ScrollColumn contentContainerStyle={styles.content}>
          <View style={styles.word}>
            {layout && <WordFigure layout={layout} player={player} highlightColor={cardColor} />}
          </View>
          <FittedText
            role="heading"
            maxWidth={size ? size.width - spacing.xs : Infinity}
            size={MESSAGE_SIZE}
            maxScale={MAX_MESSAGE_SCALE}
            isCentered
          >
            {MESSAGE}
          </FittedText>
          <View style={styles.spacer} />
          {hasSuggestions && <Suggestions words={suggestions} />}
        </ScrollColumn>
      </View>
    </WordScreen>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, marginHorizontal: spacing.md },
  content: { flexGrow: 1, justifyContent: 'center', paddingBottom: spacing.xs },
  word: { alignItems: 'center' },
  spacer: { flexGrow: 1, minHeight: spacing.xs, maxHeight: spacing.xxl },
});
