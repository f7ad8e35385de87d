import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useCardWords } from '../../hooks/word-card/useCardWords';
import { type CardWord, listWordsByStatus } from '../../lib/store/cardWords';
import { EmptyState } from '../EmptyState';
import { ReaderHeader } from '../profile/ReaderHeader';
import { Screen } from '../Screen';
import { CardWordList } from './CardWordList';

function openPractice({ id }: CardWord): void {
  router.navigate({ pathname: '/practice/[cardWordId]', params: { cardWordId: id } });
}

export function WordCardScreen(): ReactNode {
  const { cardWords } = useCardWords();
  const isEmpty = cardWords.length === 0;
  const practisingWords = listWordsByStatus(cardWords, 'practising');
  const knownWords = listWordsByStatus(cardWords, 'known');
  return (
    <Screen
      hasTabBar
      layout={isEmpty ? 'scroll' : 'fill'}
      header={<ReaderHeader title="My word card" />}
    >
      {isEmpty ? (
        <EmptyState
          icon="credit-card"
          title="No words yet"
          message="When you sound out a word, tap “Add to my card” to keep it here."
        />
      ) : (
        <CardWordList
          sections={[
            { title: 'Practising', icon: 'chevron-right', data: practisingWords },
            { title: 'I know these', icon: 'check-circle', data: knownWords },
          ]}
          onPressWord={openPractice}
        />
      )}
    </Screen>
  );
}
