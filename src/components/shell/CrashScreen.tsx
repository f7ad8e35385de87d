import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { Screen } from '../Screen';
import { SystemColorScheme } from './SystemColorScheme';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <SystemColorScheme>
      <Screen footer={<Button label="Try again" icon="refresh-cw" onPress={() => void retry()} />}>
        <EmptyState
          icon="alert-circle"
          title="Something went wrong"
          message="Your pages and words are safe."
        />
      </Screen>
    </SystemColorScheme>
  );
}
