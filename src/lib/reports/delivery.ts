import { addMinutes } from 'date-fns/addMinutes';
import { z } from 'zod';

import type { SendFailure } from '../api/mailApi';

const RETRY_DELAYS_MINUTES = [1, 5, 15, 60, 240];

/** The progress of one job through the send queue. */
export const deliverySchema = z.object({
  state: z.enum(['queued', 'sending', 'sent', 'failed']),
  attempts: z.int().nonnegative(),
  lastError: z.string().nullable(),
  /** Null when the job is due at once. */
  nextAttemptAt: z.iso.datetime().nullable(),
});

export type Delivery = z.infer<typeof deliverySchema>;

export const NEW_DELIVERY: Delivery = {
  state: 'queued',
  attempts: 0,
  lastError: null,
  nextAttemptAt: null,
};

export function isPending({ state }: Delivery): boolean {
  return state === 'queued' || state === 'sending';
}

/** Returns the epoch time of the next attempt: 0 for at once, Infinity for never. */
export function getDueTime(delivery: Delivery | null, now: number): number {
  if (!delivery || !isPending(delivery)) return Infinity;
  const dueTime = delivery.nextAttemptAt ? Date.parse(delivery.nextAttemptAt) : 0;
  // A time beyond the longest delay means that the device's clock has been set back.
  return dueTime > addMinutes(now, Math.max(...RETRY_DELAYS_MINUTES)).getTime() ? 0 : dueTime;
}

/** Returns the state after an attempt that ended at `endTime`; `failure` is null if it succeeded. */
export function recordAttempt(
  delivery: Delivery,
  failure: SendFailure | null,
  endTime: number,
): Delivery {
  const attempts = delivery.attempts + 1;
  if (!failure) return { state: 'sent', attempts, lastError: null, nextAttemptAt: null };

  const lastError = failure.cause;
  if (failure.kind === 'rejected' || attempts > RETRY_DELAYS_MINUTES.length) {
    return { state: 'failed', attempts, lastError, nextAttemptAt: null };
  }
  const nextAttemptAt = addMinutes(endTime, RETRY_DELAYS_MINUTES[attempts - 1]).toISOString();
  return { state: 'queued', attempts, lastError, nextAttemptAt };
}
