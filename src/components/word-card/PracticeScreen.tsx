import { router } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';

import { useDictionaryPreload } from '../../hooks/sound-out/useDictionaryPreload';
import { useWordLookup } from '../../hooks/sound-out/useWordLookup';
import { useGoBack } from '../../hooks/useGoBack';
import { useTextParam } from '../../hooks/useTextParam';
import { useCardWords } from '../../hooks/word-card/useCardWords';
import { findClosestEntry } from '../../lib/phonics/pronunciation';
import { findNextPracticeWord } from '../../lib/store/cardWords';
import { Button } from '../Button';
import { ProblemScreen } from '../ProblemScreen';
import { LookupStatus } from '../sound-out/LookupStatus';
import { CardWordActions } from './CardWordActions';
import { PracticeWord } from './PracticeWord';

/** Practises the word in the route, then offers each other practising word once. */
export function PracticeScreen(): ReactNode {
  const cardWordId = useTextParam('cardWordId');
  const goBack = useGoBack();
  const { cardWords } = useCardWords();
  const [completedIds, setCompletedIds] = useState<string[]>([]);
  const cardWord = cardWords.find(({ id }) => id === cardWordId);
  const nextWord = findNextPracticeWord(cardWords, cardWordId, completedIds);
  const lookup = useWordLookup(cardWord?.displayWord ?? '');
  useDictionaryPreload(nextWord?.displayWord ?? '');

  // The word was removed, or the address names none of this student's.
  useEffect(() => {
    if (!cardWord) goBack();
  }, [cardWord, goBack]);

  function openWord(id: string): void {
    setCompletedIds([...completedIds, cardWordId]);
    router.setParams({ cardWordId: id });
  }

  if (!cardWord) return null;
  if (lookup.status !== 'loaded') return <LookupStatus lookup={lookup} />;

  const entry = findClosestEntry(lookup.entries, cardWord.pronunciation);
  const nextButton = nextWord ? (
    <Button label="Next word" icon="arrow-right" onPress={() => openWord(nextWord.id)} />
  ) : (
    <Button label="Back to my card" icon="credit-card" onPress={goBack} />
  );
  if (entry) {
    return (
      <PracticeWord key={cardWordId} cardWord={cardWord} entry={entry} nextButton={nextButton} />
    );
  }
  return (
    <ProblemScreen
      icon="help-circle"
      title={`I can’t sound out “${cardWord.displayWord}” now`}
      message="Practise it with a grown-up."
    >
      {nextButton}
      <CardWordActions cardWord={cardWord} />
    </ProblemScreen>
  );
}
