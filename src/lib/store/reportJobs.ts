import { z } from 'zod';

import { deliverySchema, type Delivery } from '../reports/delivery';
import { markEventsReported } from './hardWords';
import type { LocalDatabase } from './localDatabase';
import type { PersistedStore } from './persistedStore';
import { updateRecord } from './recordList';
import { getStudentKey } from './storageKeys';
import { defineListFormat } from './valueFormat';

/** Fixed when the job is queued, so that every attempt carries the same words. */
const reportContentSchema = z.object({
  words: z.array(z.object({ lemma: z.string(), count: z.int(), forms: z.array(z.string()) })),
  eventIds: z.array(z.string()),
  /** The date range as instants, which a change of time zone does not move. */
  startTime: z.int(),
  endTime: z.int(),
});

const reportJobSchema = deliverySchema.extend({
  id: z.string(),
  studentId: z.string(),
  email: z.string(),
  from: z.iso.date(),
  to: z.iso.date(),
  wordCount: z.int(),
  createdAt: z.iso.datetime(),
  /** Null once the job is sent. */
  content: reportContentSchema.nullable(),
});
const reportJobListFormat = defineListFormat(reportJobSchema);

export type ReportJob = z.infer<typeof reportJobSchema>;

export function openReportJobStore(
  database: LocalDatabase,
  studentId: string,
): PersistedStore<ReportJob[]> {
  return database.openStore(getStudentKey(studentId, 'report-jobs'), reportJobListFormat);
}

function markCarriedEvents(database: LocalDatabase, { studentId, content }: ReportJob): boolean {
  if (!content) return true;
  const interval = { start: new Date(content.startTime), end: new Date(content.endTime) };
  return markEventsReported(database, studentId, interval, new Set(content.eventIds));
}

export function saveReportDelivery(
  database: LocalDatabase,
  job: ReportJob,
  delivery: Delivery,
): boolean {
  const store = openReportJobStore(database, job.studentId);
  if (delivery.state !== 'sent') return updateRecord(store, job.id, () => delivery);
  // Events first: if either write fails, the job is still pending and its next run repeats both.
  return (
    markCarriedEvents(database, job) &&
    updateRecord(store, job.id, () => ({ ...delivery, content: null }))
  );
}
