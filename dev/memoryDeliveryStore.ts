import type { DeliveryStore } from '../server/database/deliveryStore';

/** Stands in for PostgreSQL in development. Its keys last as long as the process. */
export function createMemoryDeliveryStore(): DeliveryStore {
  const deliveryTimes = new Map<string, Date>();
  const pendingDeliveries = new Map<string, Promise<void>>();

  return {
    async deliverOnce(key, deliver) {
      while (pendingDeliveries.has(key)) await Promise.allSettled([pendingDeliveries.get(key)]);
      if (deliveryTimes.has(key)) return;

      const delivery = deliver();
      pendingDeliveries.set(key, delivery);
      try {
        await delivery;
        deliveryTimes.set(key, new Date());
      } finally {
        pendingDeliveries.delete(key);
      }
    },

    async pruneDeliveries(cutoff) {
      for (const [key, deliveredAt] of deliveryTimes) {
        if (deliveredAt < cutoff) deliveryTimes.delete(key);
      }
    },

    async close() {},
  };
}
