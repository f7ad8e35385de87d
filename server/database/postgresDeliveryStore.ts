import { join } from 'node:path';

import { runner } from 'node-pg-migrate';
import { Pool, type PoolClient } from 'pg';

import type { DeliveryStore } from './deliveryStore';

/** Includes the wait for a free connection, which is long when a whole class sends at once. */
const CONNECTION_TIMEOUT_MS = 20_000;
const QUERY_TIMEOUT_MS = 30_000;
/** Frees the key of an instance that lost power or network; longer than any SMTP exchange. */
const IDLE_TRANSACTION_TIMEOUT = '5min';

function ignoreEvent(): void {}

async function runMigrations(client: PoolClient): Promise<void> {
  await runner({
    dbClient: client,
    dir: join(import.meta.dirname, 'migrations'),
    migrationsTable: 'migrations',
    direction: 'up',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    log: ignoreEvent,
  });
}

/** Connects and migrates on first use, so that the server starts while PostgreSQL is down. */
export function createPostgresDeliveryStore(databaseUrl: string): DeliveryStore {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
  });
  // A lost connection fails its next query. Unhandled, its error event would end the process.
  pool.on('error', ignoreEvent);
  pool.on('connect', (client) => client.on('error', ignoreEvent));
  let isMigrated = false;

  async function runWithClient(operation: (client: PoolClient) => Promise<unknown>): Promise<void> {
    const client = await pool.connect();
    try {
      if (!isMigrated) await runMigrations(client);
      isMigrated = true;
      await operation(client);
      client.release();
    } catch (error) {
      // Destroying the connection rolls back its transaction, whatever state it is in.
      client.release(true);
      throw error;
    }
  }

  return {
    deliverOnce: (key, deliver) =>
      runWithClient(async (client) => {
        await client.query(
          `BEGIN; SET LOCAL idle_in_transaction_session_timeout = '${IDLE_TRANSACTION_TIMEOUT}'`,
        );
        // The uncommitted row is the lock: an INSERT of the same key waits for this transaction.
        const { rowCount } = await client.query(
          'INSERT INTO deliveries (key) VALUES ($1) ON CONFLICT DO NOTHING',
          [key],
        );
        if (rowCount === 1) await deliver();
        await client.query('COMMIT');
      }),

    pruneDeliveries: (cutoff) =>
      runWithClient((client) =>
        client.query('DELETE FROM deliveries WHERE delivered_at < $1', [cutoff]),
      ),

    close: () => pool.end(),
  };
}
