import { randomUUID } from 'node:crypto';

import { Client } from 'pg';
import { onTestFinished, type TestContext } from 'vitest';

async function runQuery(databaseUrl: string, sql: string) {
  const client = new Client(databaseUrl);
  await client.connect();
  try {
    return (await client.query(sql)).rows;
  } finally {
    await client.end();
  }
}

/** Creates an empty database for the current test, or skips the test without TEST_DATABASE_URL. */
export async function createPostgresDatabase({ skip, task }: TestContext) {
  const adminUrl = process.env.TEST_DATABASE_URL;
  if (!adminUrl) {
    console.warn(`Skipped, TEST_DATABASE_URL is not set: ${task.name}`);
    return skip();
  }

  const name = `wordsill_test_${randomUUID().replaceAll('-', '')}`;
  const url = Object.assign(new URL(adminUrl), { pathname: name }).href;
  await runQuery(adminUrl, `CREATE DATABASE ${name}`);
  onTestFinished(async () => void (await runQuery(adminUrl, `DROP DATABASE ${name} WITH (FORCE)`)));

  return {
    url,
    runQuery: (sql: string) => runQuery(url, sql),
    /** Drops every connection and refuses new ones, as a stopped server does. */
    async startOutage() {
      await runQuery(adminUrl, `ALTER DATABASE ${name} ALLOW_CONNECTIONS false`);
      await runQuery(
        adminUrl,
        `SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = '${name}'`,
      );
    },
    endOutage: () => runQuery(adminUrl, `ALTER DATABASE ${name} ALLOW_CONNECTIONS true`),
  };
}
