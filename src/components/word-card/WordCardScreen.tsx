import type { ReactNode } from 'react';

import { EmptyState } from '../EmptyState';
import { ReaderHeader } from '../profile/ReaderHeader';
import { Screen } from '../Screen';

export function WordCardScreen(): ReactNode {
  return (
    <Screen hasTabBar header={<ReaderHeader title="My word card" />}>
      <EmptyState
        icon="credit-card"
        title="No words yet"
        message="Sound out a word, then tap “Add to my card”."
      />
    </Screen>
  );
}
