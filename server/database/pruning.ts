import { hoursToMilliseconds, subDays } from 'date-fns';
import type { FastifyInstance } from 'fastify';

import { redactError } from '../http/errors';
import type { DeliveryStore } from './deliveryStore';

const RETENTION_DAYS = 90;
const PRUNE_INTERVAL_MS = hoursToMilliseconds(1);

/** Prunes `deliveryStore` in the background: when `server` is ready, then every hour. */
export function registerPruning(server: FastifyInstance, deliveryStore: DeliveryStore): void {
  let timer: ReturnType<typeof setInterval> | undefined;

  function pruneExpiredKeys(): void {
    deliveryStore.pruneDeliveries(subDays(new Date(), RETENTION_DAYS)).catch((error: unknown) => {
      server.log.warn({ error: redactError(error) }, 'pruning failed: the database is unavailable');
    });
  }

  server.addHook('onReady', async () => {
    pruneExpiredKeys();
    timer = setInterval(pruneExpiredKeys, PRUNE_INTERVAL_MS);
  });
  server.addHook('onClose', async () => clearInterval(timer));
}
