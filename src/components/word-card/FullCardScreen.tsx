import { Redirect, router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { useWordLookup } from '../../hooks/sound-out/useWordLookup';
import { useGoBack } from '../../hooks/useGoBack';
import { useServices } from '../../hooks/useServices';
import { useSpokenMessage } from '../../hooks/useSpokenMessage';
import { useStudent } from '../../hooks/useStudent';
import { useTextParam } from '../../hooks/useTextParam';
import { useCardWords } from '../../hooks/word-card/useCardWords';
import type { DictionaryEntry } from '../../lib/dictionary/types';
import { findClosestEntry } from '../../lib/phonics/pronunciation';
import { addCardWord, type CardWord, listWordsByStatus } from '../../lib/store/cardWords';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ProblemScreen } from '../ProblemScreen';
import { Screen } from '../Screen';
import { ScreenHeader } from '../ScreenHeader';
import { LookupStatus } from '../sound-out/LookupStatus';
import { CardWordList } from './CardWordList';
import { confirmRemoval } from './confirmRemoval';

const TITLE = 'Your card is full';
const INSTRUCTION = 'Remove a word you know to make room';

interface KnownWordPickerProps {
  entry: DictionaryEntry;
  knownWords: CardWord[];
}

function KnownWordPicker({ entry, knownWords }: KnownWordPickerProps): ReactNode {
  const { database } = useServices();
  const student = useStudent();
  const goBack = useGoBack();
  useSpokenMessage(`${TITLE}. ${INSTRUCTION}.`);

  async function replaceWord(knownWord: CardWord): Promise<void> {
    if (!(await confirmRemoval(knownWord, `“${entry.word}” will take its place.`))) return;
    if (addCardWord(database, student.id, entry, knownWord.id) === 'added') goBack();
  }

  return (
    <Screen layout="fill" header={<ScreenHeader title={TITLE} exitButton="close" />}>
      <CardWordList
        header={<AppText>{`${INSTRUCTION} for “${entry.word}”.`}</AppText>}
        sections={[{ title: 'I know these', icon: 'trash-2', data: knownWords }]}
        onPressWord={replaceWord}
      />
    </Screen>
  );
}

/** Adds the word in the route's parameters in place of a known word. */
export function FullCardScreen(): ReactNode {
  const lookup = useWordLookup(useTextParam('word'));
  const pronunciation = useTextParam('pronunciation');
  const { cardWords } = useCardWords();
  // A snapshot, so that replacing the only known word does not change the screen as it closes.
  const [knownWords] = useState(() => listWordsByStatus(cardWords, 'known'));

  if (knownWords.length === 0) {
    return (
      <ProblemScreen
        icon="credit-card"
        title={TITLE}
        message="It has no known words to remove yet. Practise a word, then mark it as known."
      >
        <Button
          label="Open my card"
          icon="credit-card"
          onPress={() => router.dismissTo('/words')}
        />
      </ProblemScreen>
    );
  }
  if (lookup.status !== 'loaded') return <LookupStatus lookup={lookup} />;
  const entry = findClosestEntry(lookup.entries, pronunciation);
  if (!entry) return <Redirect href="/words" />;
  return <KnownWordPicker entry={entry} knownWords={knownWords} />;
}
