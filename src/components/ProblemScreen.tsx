import type { ReactNode } from 'react';

import { useSpokenMessage } from '../hooks/useSpokenMessage';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';

interface ProblemScreenProps extends EmptyStateProps {
  /** Defaults to a Close button. */
  header?: ReactNode;
  /** The buttons that resolve the problem. */
  children?: ReactNode;
}

/** A whole screen that shows and speaks a problem. */
export function ProblemScreen({ header, children, ...problem }: ProblemScreenProps): ReactNode {
  useSpokenMessage(`${problem.title}. ${problem.message}`);
  return (
    <Screen header={header ?? <ScreenHeader exitButton="close" />} footer={children}>
      <EmptyState {...problem} />
    </Screen>
  );
}
