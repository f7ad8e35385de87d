import type { ReactNode } from 'react';

import { useProfiles } from '../../../hooks/useProfiles';
import { EmptyState } from '../../EmptyState';
import { Screen } from '../../Screen';
import { ScreenHeader } from '../../ScreenHeader';
import { ReportForm } from './ReportForm';
import { ReportHistory } from './ReportHistory';

export function ReportsScreen(): ReactNode {
  const profiles = useProfiles();
  return (
    <Screen header={<ScreenHeader title="Reports" exitButton="back" />}>
      {profiles.length > 0 ? (
        <ReportForm profiles={profiles} />
      ) : (
        <EmptyState
          icon="users"
          title="No readers yet"
          message="Go back and add a reader. The words they sound out can then be sent to a teacher."
        />
      )}
      <ReportHistory />
    </Screen>
  );
}
