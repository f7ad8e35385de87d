import type { MailApi } from '../api/mailApi';
import { sanitizeWord } from '../api/schemas';
import type { LocalDatabase } from '../store/localDatabase';
import { openMissingWordStore, saveMissingWordDelivery } from '../store/missingWords';
import { openProfileStore, type StudentProfile } from '../store/profiles';
import { openReportJobStore, saveReportDelivery } from '../store/reportJobs';
import { isPending } from './delivery';
import type { SendJob } from './sendQueue';

function listReportJobs(database: LocalDatabase, api: MailApi, student: StudentProfile): SendJob[] {
  const store = openReportJobStore(database, student.id);
  return store.getValue().flatMap<SendJob>((job) => {
    const { id: jobId, email, from, to, content } = job;
    if (!content || !isPending(job)) return [];
    return {
      getDelivery: () => store.getValue().find(({ id }) => id === jobId) ?? null,
      saveDelivery: (delivery) => saveReportDelivery(database, job, delivery),
      sendRequest: () =>
        api.sendReport({ jobId, email, from, to, studentName: student.name, words: content.words }),
    };
  });
}

function listMissingWordJobs(database: LocalDatabase, api: MailApi, studentId: string): SendJob[] {
  const store = openMissingWordStore(database, studentId);
  return store
    .getValue()
    .filter(({ delivery }) => delivery && isPending(delivery))
    .map((record) => ({
      getDelivery: () => store.getValue().find(({ id }) => id === record.id)?.delivery ?? null,
      saveDelivery: (delivery) => saveMissingWordDelivery(database, record, delivery),
      sendRequest: () => api.sendMissingWord({ word: sanitizeWord(record.word), studentId }),
    }));
}

/** Returns every student's reports and missing words that are queued or sending. */
export function listPendingJobs(database: LocalDatabase, api: MailApi): SendJob[] {
  return openProfileStore(database)
    .getValue()
    .flatMap((student) => [
      ...listReportJobs(database, api, student),
      ...listMissingWordJobs(database, api, student.id),
    ]);
}
