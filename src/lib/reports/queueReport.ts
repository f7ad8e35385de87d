import { shallow } from 'zustand/vanilla/shallow';

import { listHardWordEvents } from '../store/hardWords';
import type { LocalDatabase } from '../store/localDatabase';
import { appendRecord } from '../store/recordList';
import { openReportJobStore, saveReportDelivery, type ReportJob } from '../store/reportJobs';
import { aggregateWords } from './aggregateWords';
import { getTimeInterval } from './dateRange';
import { NEW_DELIVERY } from './delivery';

export type ReportFields = Pick<ReportJob, 'studentId' | 'email' | 'from' | 'to'>;

/**
 * Returns the id of the queued job, or null if the range has no events or the write failed. An
 * identical unsent job is queued again in place of a new one, so the teacher gets one mail.
 */
export function queueReport(database: LocalDatabase, fields: ReportFields): string | null {
  const interval = getTimeInterval(fields);
  const events = listHardWordEvents(database, fields.studentId, interval);
  const words = aggregateWords(events);
  if (words.length === 0) return null;

  const store = openReportJobStore(database, fields.studentId);
  const eventIds = events.map(({ id }) => id);
  const identicalJob = store
    .getValue()
    .find(
      ({ email, from, to, content }) =>
        shallow([email, from, to], [fields.email, fields.from, fields.to]) &&
        shallow(content?.eventIds, eventIds),
    );
  if (identicalJob) {
    return saveReportDelivery(database, identicalJob, NEW_DELIVERY) ? identicalJob.id : null;
  }

  const { start, end } = interval;
  const job: ReportJob = {
    ...fields,
    ...NEW_DELIVERY,
    id: database.createId(),
    wordCount: words.length,
    createdAt: database.getCurrentTime().toISOString(),
    content: { words, eventIds, startTime: start.getTime(), endTime: end.getTime() },
  };
  return appendRecord(store, job) ? job.id : null;
}
