import { HttpStatusCode, type AxiosInstance, type AxiosResponse } from 'axios';
import { z } from 'zod';

import type { MissingWordRequest, ReportRequest } from './schemas';

export interface SendFailure {
  /** `network`: no response. `server`: an error that may pass. `rejected`: no retry can succeed. */
  kind: 'network' | 'server' | 'rejected';
  /** Shown to the adult, after "Failed: ". */
  cause: string;
}

/** Each call resolves with null once the server confirms the mail, and never rejects. */
export interface MailApi {
  sendReport(request: ReportRequest): Promise<SendFailure | null>;
  sendMissingWord(request: MissingWordRequest): Promise<SendFailure | null>;
}

const sentResponseSchema = z.object({ state: z.literal('sent') });
const errorResponseSchema = z.object({ message: z.string() });

const RETRYABLE_CLIENT_STATUSES = [HttpStatusCode.RequestTimeout, HttpStatusCode.TooManyRequests];

function getFailure({ status, data }: AxiosResponse): SendFailure | null {
  // The body is checked, not the status: a captive portal answers 200 with its sign-in page.
  if (sentResponseSchema.safeParse(data).success) return null;

  const isRejected = status >= 400 && status < 500 && !RETRYABLE_CLIENT_STATUSES.includes(status);
  return {
    kind: isRejected ? 'rejected' : 'server',
    cause:
      errorResponseSchema.safeParse(data).data?.message ??
      `the server gave an unexpected answer (${status})`,
  };
}

export function createMailApi(client: AxiosInstance): MailApi {
  function postMail(path: string, body: object): Promise<SendFailure | null> {
    return client
      .post(path, body, { validateStatus: null })
      .then(getFailure, () => ({ kind: 'network', cause: 'the server did not answer' }));
  }

  return {
    sendReport: (request) => postMail('/reports', request),
    sendMissingWord: (request) => postMail('/missing-words', request),
  };
}
