import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { AppState } from 'react-native';

import type { MailApi } from '../api/mailApi';
import { listPendingJobs } from '../reports/pendingJobs';
import { createSendQueue, type SendQueue } from '../reports/sendQueue';
import type { LocalDatabase } from '../store/localDatabase';

/** A run reads every student's jobs, so the first one waits until the first screen is drawn. */
const LAUNCH_DELAY_MS = 2000;

function startTimer(callback: () => void, delayMs: number): () => void {
  const timeoutId = setTimeout(callback, delayMs);
  return () => clearTimeout(timeoutId);
}

async function isOnline(): Promise<boolean> {
  const networkState = await getNetworkStateAsync().catch(() => null);
  return networkState?.isConnected !== false;
}

/** Creates the send queue, and runs it at launch, on foregrounding and when the network changes. */
export function startSendQueue(database: LocalDatabase, api: MailApi): SendQueue {
  const queue = createSendQueue({
    listJobs: () => listPendingJobs(database, api),
    clock: { getTime: () => Date.now(), startTimer },
    isOnline,
  });

  setTimeout(() => {
    void queue.runDueJobs();
    addNetworkStateListener(() => void queue.runDueJobs());
    AppState.addEventListener('change', (state) => {
      if (state === 'active') void queue.runDueJobs();
    });
  }, LAUNCH_DELAY_MS);
  return queue;
}
