import closeWithGrace from 'close-with-grace';
import { MailDev } from 'maildev';

import { parseConfig, serverConfigSchema } from '../server/config';
import { createPostgresDeliveryStore } from '../server/database/postgresDeliveryStore';
import { startServer } from '../server/startServer';
import { createMemoryDeliveryStore } from './memoryDeliveryStore';

const LOOPBACK_HOST = '127.0.0.1';
const inboxPort = Number(process.env.INBOX_PORT || 1080);

const inbox = new MailDev({
  ip: LOOPBACK_HOST,
  smtp: 0,
  webIp: LOOPBACK_HOST,
  web: inboxPort,
  silent: true,
});
const { smtp } = await inbox.start();

const config = parseConfig(serverConfigSchema, {
  CORS_ORIGINS: 'http://localhost:8081,http://127.0.0.1:8081',
  LOG_LEVEL: 'warn',
  MISSING_WORDS_EMAIL: 'dictionary@wordsill.test',
  SMTP_URL: `smtp://${LOOPBACK_HOST}:${smtp.getPort()}`,
  ...process.env,
});
const deliveryStore = process.env.DATABASE_URL
  ? createPostgresDeliveryStore(process.env.DATABASE_URL)
  : createMemoryDeliveryStore();
const server = await startServer({ config, deliveryStore });

closeWithGrace(async ({ err: error }) => {
  if (error) console.error(error);
  await server.close();
  await inbox.stop();
});
console.log(`Backend: ${server.url}\nInbox:   http://${LOOPBACK_HOST}:${inboxPort}`);
