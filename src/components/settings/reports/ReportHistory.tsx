import type { ReactNode } from 'react';

import { useClassRecords, type WithStudentName } from '../../../hooks/reports/useClassRecords';
import { useServices } from '../../../hooks/useServices';
import { isolateName } from '../../../lib/profile/studentName';
import { formatDateRange } from '../../../lib/reports/dateRange';
import { NEW_DELIVERY } from '../../../lib/reports/delivery';
import { formatCount } from '../../../lib/reports/reportText';
import { removeRecord } from '../../../lib/store/recordList';
import {
  openReportJobStore,
  type ReportJob,
  saveReportDelivery,
} from '../../../lib/store/reportJobs';
import { Section } from '../../Section';
import { DeliveryRow } from '../DeliveryRow';
import { PagedList } from '../PagedList';

export function ReportHistory(): ReactNode {
  const { database, sendQueue } = useServices();
  const jobs = useClassRecords(openReportJobStore);

  function retryJob(job: ReportJob): void {
    saveReportDelivery(database, job, NEW_DELIVERY);
    void sendQueue.runDueJobs();
  }

  function renderRow(job: WithStudentName<ReportJob>): ReactNode {
    return (
      <DeliveryRow
        key={job.id}
        title={`${isolateName(job.studentName)} · ${formatCount(job.wordCount, 'word')}`}
        description={formatDateRange(job, database.getCurrentTime())}
        delivery={job}
        removalTitle={`Remove the report to ${job.email}?`}
        onRetry={() => retryJob(job)}
        onRemove={() => removeRecord(openReportJobStore(database, job.studentId), job.id)}
      />
    );
  }

  if (jobs.length === 0) return null;
  return (
    <Section title="History">
      <PagedList items={jobs} renderItem={renderRow} />
    </Section>
  );
}
