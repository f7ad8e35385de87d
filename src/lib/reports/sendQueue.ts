import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SendFailure } from '../api/mailApi';
import { getDueTime, recordAttempt, type Delivery } from './delivery';

/** How long a due job waits when the device is offline or its result could not be saved. */
const RECHECK_DELAY_MS = minutesToMilliseconds(1);

/** A handle on a stored report or missing word. */
export interface SendJob {
  /** Reads the current state; null once the record has been deleted. */
  getDelivery(): Delivery | null;
  saveDelivery(delivery: Delivery): void;
  sendRequest(): Promise<SendFailure | null>;
}

interface Clock {
  getTime(): number;
  /** Returns a function that cancels the timer. */
  startTimer(callback: () => void, delayMs: number): () => void;
}

interface SendQueueDependencies {
  /** Returns the jobs that are queued or sending. */
  listJobs(): SendJob[];
  clock: Clock;
  /** The system's view of the network, which can be wrong either way. */
  isOnline(): Promise<boolean>;
}

export interface SendQueue {
  /** Sends every job that is due, and schedules the rest. */
  runDueJobs(): Promise<void>;
  /** What the system said of the network at the last run. */
  networkStore: StoreApi<{ isOffline: boolean }>;
}

type Trigger = 'caller' | 'timer';

/**
 * A job found in the `sending` state was interrupted, or is being sent by another browser tab.
 * Either way it is sent again, because the backend ignores a repeat.
 */
export function createSendQueue({ listJobs, clock, isOnline }: SendQueueDependencies): SendQueue {
  const networkStore = createStore(() => ({ isOffline: false }));
  let lastRun = Promise.resolve();
  let cancelTimer: (() => void) | undefined;

  async function attemptJob(job: SendJob, isProbe: boolean): Promise<'done' | 'offline'> {
    const delivery = job.getDelivery();
    const now = clock.getTime();
    if (!delivery || getDueTime(delivery, now) > now) return 'done';

    if (!isProbe) job.saveDelivery({ ...delivery, state: 'sending' });
    const failure = await job.sendRequest();
    const isOffline = failure?.kind === 'network' && (isProbe || !(await isOnline()));

    // Meanwhile the profile may have been deleted, or another tab may have sent the job.
    const currentState = job.getDelivery()?.state;
    if (currentState && currentState !== 'sent') {
      job.saveDelivery(
        isOffline
          ? { ...delivery, state: 'queued' }
          : recordAttempt(delivery, failure, clock.getTime()),
      );
    }
    return isOffline ? 'offline' : 'done';
  }

  function scheduleNextRun(runStartTime: number): void {
    const now = clock.getTime();
    const delays = listJobs()
      .map((job) => getDueTime(job.getDelivery(), now))
      .map((dueTime) => (dueTime <= runStartTime ? RECHECK_DELAY_MS : Math.max(0, dueTime - now)));
    const delay = Math.min(...delays);
    if (delay !== Infinity) cancelTimer = clock.startTimer(() => void enqueueRun('timer'), delay);
  }

  async function runJobs(trigger: Trigger): Promise<void> {
    cancelTimer?.();
    const startTime = clock.getTime();
    const isOffline = !(await isOnline());
    networkStore.setState({ isOffline });
    // A timer probes the backend even when the system says offline, in case the system is wrong.
    if (!isOffline || trigger === 'timer') {
      for (const job of listJobs()) {
        if ((await attemptJob(job, isOffline)) === 'offline') break;
      }
    }
    scheduleNextRun(startTime);
  }

  function enqueueRun(trigger: Trigger): Promise<void> {
    const startRun = (): Promise<void> => runJobs(trigger);
    lastRun = lastRun.then(startRun, startRun);
    return lastRun;
  }

  return { runDueJobs: () => enqueueRun('caller'), networkStore };
}
