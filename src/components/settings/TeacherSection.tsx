import type { ReactNode } from 'react';

import { useClassRecords } from '../../hooks/reports/useClassRecords';
import { isPending } from '../../lib/reports/delivery';
import { openMissingWordStore } from '../../lib/store/missingWords';
import { openReportJobStore, type ReportJob } from '../../lib/store/reportJobs';
import { ListGroup } from '../ListGroup';
import { Section } from '../Section';
import { LinkRow } from './LinkRow';

function formatUnsentReports(jobs: ReportJob[]): string | undefined {
  const failedCount = jobs.filter(({ state }) => state === 'failed').length;
  if (failedCount > 0) return `${failedCount} failed`;
  const pendingCount = jobs.filter(isPending).length;
  return pendingCount > 0 ? `${pendingCount} queued` : undefined;
}

export function TeacherSection(): ReactNode {
  const jobs = useClassRecords(openReportJobStore);
  const unsentWords = useClassRecords(openMissingWordStore).filter(({ state }) => state !== 'sent');
  return (
    <Section title="Teacher">
      <ListGroup>
        <LinkRow title="Reports" detail={formatUnsentReports(jobs)} href="/settings/reports" />
        <LinkRow
          title="Missing words"
          detail={unsentWords.length > 0 ? String(unsentWords.length) : undefined}
          href="/settings/missing-words"
        />
      </ListGroup>
    </Section>
  );
}
