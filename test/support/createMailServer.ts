import { randomUUID } from 'node:crypto';

import { onTestFinished } from 'vitest';

import { createMemoryDeliveryStore } from '../../dev/memoryDeliveryStore';
import { parseConfig, serverConfigSchema } from '../../server/config';
import { createServer, type ServerDependencies } from '../../server/createServer';
import { createDictionary } from '../../src/lib/dictionary/createDictionary';
import { createFakeMailer } from './fakeMailer';
import { MISSING_WORDS_EMAIL } from './startTestBackend';

const dictionary = createDictionary();

export function createReport(overrides = {}) {
  return {
    jobId: randomUUID(),
    email: 'teacher@school.test',
    from: '2027-01-01',
    to: '2027-01-07',
    words: [{ lemma: 'night', count: 2 }],
    ...overrides,
  };
}

/** Creates the backend for the current test, without a socket or the recognition models. */
export async function createMailServer({
  environment,
  ...dependencies
}: Partial<ServerDependencies> & { environment?: Record<string, string> } = {}) {
  const mailer = createFakeMailer();
  const server = await createServer({
    config: parseConfig(serverConfigSchema, {
      LOG_LEVEL: 'silent',
      SMTP_URL: 'smtp://unused.test',
      MISSING_WORDS_EMAIL,
      ...environment,
    }),
    deliveryStore: createMemoryDeliveryStore(),
    dictionary,
    mailer,
    recognitionService: {
      recognizeWord: async () => ({ text: '', confidence: 0 }),
      async close() {},
    },
    ...dependencies,
  });
  onTestFinished(async () => {
    await server.close();
    await dependencies.deliveryStore?.close();
  });

  async function postJson(url: string, payload: unknown, options = {}) {
    const headers = { 'content-type': 'application/json', ...options.headers };
    const response = await server.inject({ method: 'POST', url, payload, ...options, headers });
    return { status: response.statusCode, ...response.json() };
  }

  return {
    mails: mailer.mails,
    postJson,
    postReport: (overrides = {}, options = {}) =>
      postJson('/reports', createReport(overrides), options),
  };
}
