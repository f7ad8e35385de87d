import { createMemoryDeliveryStore } from '../../dev/memoryDeliveryStore';
import { parseConfig, serverConfigSchema } from '../../server/config';
import { startServer, type RunningServer } from '../../server/startServer';
import { startSmtpCapture, type SmtpCapture } from './startSmtpCapture';

export const MISSING_WORDS_EMAIL = 'dictionary@wordsill.test';

interface TestBackendOptions {
  webDirectory?: string;
  /** Environment variables that override the test defaults. */
  environment?: Record<string, string>;
}

export type TestBackend = RunningServer & Pick<SmtpCapture, 'getMails' | 'setFaultInjector'>;

/** Starts the real backend on a free loopback port, sending its mail to a capture server. */
export async function startTestBackend({
  webDirectory,
  environment,
}: TestBackendOptions = {}): Promise<TestBackend> {
  const smtp = await startSmtpCapture();
  const config = parseConfig(serverConfigSchema, {
    PORT: '0',
    LOG_LEVEL: 'silent',
    RECOGNITION_THREADS: '1',
    SMTP_URL: smtp.url,
    MISSING_WORDS_EMAIL,
    ...environment,
  });
  const deliveryStore = createMemoryDeliveryStore();
  const server = await startServer({ config, deliveryStore, webDirectory });

  return {
    url: server.url,
    getMails: smtp.getMails,
    setFaultInjector: smtp.setFaultInjector,
    async close() {
      await server.close();
      await smtp.close();
    },
  };
}
