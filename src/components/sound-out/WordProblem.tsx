import type { ReactNode } from 'react';

import type { IconName } from '../../design/icons';
import { useSpokenMessage } from '../../hooks/useSpokenMessage';
import { EmptyState } from '../EmptyState';
import { Screen } from '../Screen';
import { ScreenHeader } from '../ScreenHeader';

interface WordProblemProps {
  icon: IconName;
  title: string;
  message: string;
  /** The buttons that resolve the problem. */
  children: ReactNode;
}

/** A whole screen that shows and speaks a problem. */
export function WordProblem({ children, ...problem }: WordProblemProps): ReactNode {
  useSpokenMessage(`${problem.title}. ${problem.message}`);
  return (
    <Screen header={<ScreenHeader exitButton="close" />} footer={children}>
      <EmptyState {...problem} />
    </Screen>
  );
}
