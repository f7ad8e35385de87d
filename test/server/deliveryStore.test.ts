import { setImmediate } from 'node:timers/promises';

import { addHours, differenceInDays, subHours } from 'date-fns';
import { describe, expect, onTestFinished, test, vi } from 'vitest';

import { createMemoryDeliveryStore } from '../../dev/memoryDeliveryStore';
import { createPostgresDeliveryStore } from '../../server/database/postgresDeliveryStore';
import { createMailServer } from '../support/createMailServer';
import { createPostgresDatabase } from '../support/createPostgresDatabase';

async function createPostgresStore(context) {
  const store = createPostgresDeliveryStore((await createPostgresDatabase(context)).url);
  onTestFinished(store.close);
  return store;
}

describe.each([
  ['memory', createMemoryDeliveryStore],
  ['PostgreSQL', createPostgresStore],
])('DeliveryStore contract: %s', (_name, createStore) => {
  test('each key is delivered once', async (context) => {
    const store = await createStore(context);
    const deliveredKeys = [];
    for (const key of ['a', 'b', 'a', 'b']) {
      await store.deliverOnce(key, async () => void deliveredKeys.push(key));
    }
    expect(deliveredKeys).toEqual(['a', 'b']);
  });

  test('concurrent calls deliver once, and none resolves before the delivery', async (context) => {
    const store = await createStore(context);
    let deliveryCount = 0;
    const countsAtResolution = await Promise.all(
      Array.from({ length: 20 }, async () => {
        await store.deliverOnce('a', () => setImmediate().then(() => void deliveryCount++));
        return deliveryCount;
      }),
    );
    expect(countsAtResolution).toEqual(Array(20).fill(1));
  });

  test('a failed delivery rejects, and a waiting call delivers instead', async (context) => {
    const store = await createStore(context);
    const error = new Error('SMTP failure');
    const deliver = vi.fn().mockRejectedValueOnce(error).mockResolvedValue(undefined);
    const results = await Promise.allSettled([1, 2, 3].map(() => store.deliverOnce('a', deliver)));
    expect(results.filter(({ status }) => status === 'rejected')).toEqual([
      { status: 'rejected', reason: error },
    ]);
    expect(deliver).toHaveBeenCalledTimes(2);
  });

  test('pruneDeliveries deletes only keys older than the cutoff', async (context) => {
    const store = await createStore(context);
    const deliver = vi.fn().mockResolvedValue(undefined);
    await store.deliverOnce('a', deliver);

    await store.pruneDeliveries(subHours(new Date(), 1));
    await store.deliverOnce('a', deliver);
    expect(deliver).toHaveBeenCalledTimes(1);

    await store.pruneDeliveries(addHours(new Date(), 1));
    await store.deliverOnce('a', deliver);
    expect(deliver).toHaveBeenCalledTimes(2);
  });
});

test('the server prunes the keys older than 90 days', async () => {
  const pruneDeliveries = vi.fn().mockResolvedValue(undefined);
  const deliveryStore = { ...createMemoryDeliveryStore(), pruneDeliveries };
  await (await createMailServer({ deliveryStore })).postReport();
  expect(differenceInDays(new Date(), pruneDeliveries.mock.lastCall[0])).toBe(90);
});
