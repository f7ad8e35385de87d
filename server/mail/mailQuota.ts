import { hoursToSeconds } from 'date-fns';
import { RateLimiterMemory } from 'rate-limiter-flexible';

import { HttpError } from '../http/errors';
import { RecipientRejectedError } from './mailer';

export interface MailQuota {
  /** Calls `sendMail` and charges it to `key`, or rejects with 429 if `key` has no quota left. */
  chargeMail(key: string, sendMail: () => Promise<void>): Promise<void>;
}

/** Counts mails, not requests, so that retries during an SMTP outage never lock a class out. */
export function createMailQuota(mailsPerHour: number, scope: 'client' | 'recipient'): MailQuota {
  const limiter = new RateLimiterMemory({ points: mailsPerHour, duration: hoursToSeconds(1) });

  function rejectOverQuota(): never {
    throw new HttpError(429, `the limit of ${mailsPerHour} mails an hour per ${scope} is reached`);
  }

  return {
    async chargeMail(key, sendMail) {
      try {
        await limiter.consume(key).then(sendMail, rejectOverQuota);
      } catch (error) {
        // A refused recipient stays charged, or the route could probe for addresses without limit.
        if (!(error instanceof RecipientRejectedError)) await limiter.reward(key);
        throw error;
      }
    },
  };
}

/** Maps the aliases of one inbox (a.b+c@host, ab@host) to the same quota key. */
export function getMailboxKey(email: string): string {
  const [localPart, domain] = email.split('@');
  return `${localPart.replace(/\+.*|\./g, '')}@${domain}`;
}
