import { useRef } from 'react';

import { queueReport, type ReportFields } from '../../lib/reports/queueReport';
import { openReportJobStore } from '../../lib/store/reportJobs';
import { displayToast } from '../../lib/store/toast';
import { useServices } from '../useServices';

/** A report can be sent before the second tap of a double tap lands, which would send another. */
const DOUBLE_TAP_WINDOW_MS = 1000;

/** Returns a function that queues a report and announces the result of its first attempt. */
export function useSendReport(): (fields: ReportFields) => Promise<void> {
  const { database, sendQueue } = useServices();
  const lastRequestRef = useRef({ key: '', time: 0 });

  return async (fields) => {
    const previous = lastRequestRef.current;
    const request = { key: JSON.stringify(fields), time: performance.now() };
    if (request.key === previous.key && request.time - previous.time < DOUBLE_TAP_WINDOW_MS) return;
    lastRequestRef.current = request;

    const jobId = queueReport(database, fields);
    if (jobId === null) return;
    await sendQueue.runDueJobs();

    const jobs = openReportJobStore(database, fields.studentId).getValue();
    const state = jobs.find(({ id }) => id === jobId)?.state;
    if (state === 'sent') displayToast('Report emailed');
    else if (state === 'failed') displayToast('The report could not be delivered', 'error');
    else if (state) displayToast('Report saved, to send later');
  };
}
