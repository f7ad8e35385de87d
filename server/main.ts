import { join } from 'node:path';

import closeWithGrace from 'close-with-grace';

import { parseConfig, productionConfigSchema } from './config';
import { createPostgresDeliveryStore } from './database/postgresDeliveryStore';
import { startServer } from './startServer';

/** Long enough for a mail in progress to be accepted and recorded. */
const SHUTDOWN_TIMEOUT_MS = 45_000;

async function runServer(): Promise<void> {
  const config = parseConfig(productionConfigSchema, process.env);
  const server = await startServer({
    config,
    deliveryStore: createPostgresDeliveryStore(config.DATABASE_URL),
    // This file runs as dist/server/main.js.
    webDirectory: join(import.meta.dirname, '../web'),
  });

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS }, async ({ err: error }) => {
    if (error) console.error(error);
    await server.close();
  });
}

runServer().catch((error: Error) => {
  console.error(`Wordsill did not start: ${error.message}`);
  process.exit(1);
});
