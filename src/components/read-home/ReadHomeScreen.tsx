import type { ReactNode } from 'react';

import { useStudent } from '../../hooks/useStudent';
import { EmptyState } from '../EmptyState';
import { ReaderHeader } from '../profile/ReaderHeader';
import { Screen } from '../Screen';

export function ReadHomeScreen(): ReactNode {
  const student = useStudent();
  return (
    <Screen hasTabBar header={<ReaderHeader title={`Hello, ${student.name}`} />}>
      <EmptyState icon="book-open" title="No pages yet" />
    </Screen>
  );
}
