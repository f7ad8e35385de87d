import fc from 'fast-check';
import pLimit from 'p-limit';
import { afterEach, beforeEach, expect, test } from 'vitest';

import { createMemoryDeliveryStore } from '../../dev/memoryDeliveryStore';
import { createPostgresDeliveryStore } from '../../server/database/postgresDeliveryStore';
import { createSmtpMailer } from '../../server/mail/smtpMailer';
import { createMailServer } from '../support/createMailServer';
import { startSmtpCapture } from '../support/startSmtpCapture';
import { createPostgresDatabase } from '../support/createPostgresDatabase';

let smtp;

beforeEach(async () => void (smtp = await startSmtpCapture()));
afterEach(() => smtp.close());

function createInstance(options = {}) {
  return createMailServer({ mailer: createSmtpMailer(smtp.url, 'app@wordsill.test'), ...options });
}

function createPostgresInstance(database, options = {}) {
  return createInstance({ deliveryStore: createPostgresDeliveryStore(database.url), ...options });
}

test.each([
  ['MAIL FROM', 550, 502],
  ['RCPT TO', 450, 502],
  ['RCPT TO', 530, 502],
  ['DATA', 451, 502],
  ['RCPT TO', 550, 400],
])('an SMTP reply to %s of %i answers %i and records nothing', async (command, code, status) => {
  const { postReport } = await createInstance();
  smtp.setFaultInjector((received) => (received === command ? code : undefined));
  expect(await postReport({ jobId: 'job-1' })).toMatchObject({ status });

  smtp.setFaultInjector(null);
  expect(await postReport({ jobId: 'job-1' })).toMatchObject({ status: 200 });
  expect(smtp.getMails()).toHaveLength(1);
});

test('an SMTP failure uses no quota', async () => {
  const { postReport } = await createInstance({ environment: { MAILS_PER_CLIENT_PER_HOUR: '1' } });
  smtp.setFaultInjector(() => 451);
  await postReport();
  smtp.setFaultInjector(null);
  expect(await postReport()).toMatchObject({ status: 200 });
});

test('a refused MISSING_WORDS_EMAIL leaves the word retryable', async () => {
  const { postJson } = await createInstance();
  smtp.setFaultInjector((command) => (command === 'RCPT TO' ? 550 : undefined));
  expect(await postJson('/missing-words', { word: 'zorblat' })).toMatchObject({ status: 502 });
});

test('neither a name nor a job id can add a header or a recipient', async () => {
  const { postReport } = await createInstance();
  await postReport({ studentName: 'Zoë\r\nBcc: a@b.test', jobId: '1>\r\nCc: c@d.test' });
  const [{ recipients, headers, subject }] = smtp.getMails();
  expect(recipients).toEqual(['teacher@school.test']);
  expect([headers.has('bcc'), headers.has('cc')]).toEqual([false, false]);
  expect(subject).toBe('Hard words for Zoë Bcc: a@b. test, 1–7 Jan 2027');
});

test('Message-ID depends only on the job id', async () => {
  for (const jobId of ['job-1', 'job-1', 'job-2']) {
    await (await createInstance()).postReport({ jobId });
  }
  const [first, repeat, other] = smtp.getMails().map(({ messageId }) => messageId);
  expect(repeat).toBe(first);
  expect(other).not.toBe(first);
});

test('a repeat after a restart sends nothing, and the row is a hash and a time', async (context) => {
  const database = await createPostgresDatabase(context);
  await (await createPostgresInstance(database)).postReport({ jobId: 'job-1' });
  const restarted = await createPostgresInstance(database);
  expect(await restarted.postReport({ jobId: 'job-1' })).toMatchObject({ state: 'sent' });

  expect(smtp.getMails()).toHaveLength(1);
  expect(await database.runQuery('SELECT * FROM deliveries')).toEqual([
    { key: expect.stringMatching(/^[0-9a-f]{64}$/), delivered_at: expect.any(Date) },
  ]);
});

test('mail resumes after a PostgreSQL outage at start-up, and after a later one', async (context) => {
  const database = await createPostgresDatabase(context);
  await database.startOutage();
  const { postReport } = await createPostgresInstance(database);
  for (const jobId of ['job-1', 'job-2']) {
    expect(await postReport({ jobId })).toMatchObject({ status: 503 });
    await database.endOutage();
    expect(await postReport({ jobId })).toMatchObject({ status: 200 });
    await database.startOutage();
  }
  expect(smtp.getMails()).toHaveLength(2);
});

test('a mail accepted while PostgreSQL goes down is answered as sent', async (context) => {
  const database = await createPostgresDatabase(context);
  const mailer = { sendMail: database.startOutage };
  const { postReport } = await createPostgresInstance(database, { mailer });
  expect(await postReport()).toMatchObject({ state: 'sent' });
});

test.for(['memory', 'PostgreSQL'])(
  '200 jobs sent five times to two instances arrive once each while SMTP fails at random: %s',
  async (storeName, context) => {
    const database = storeName === 'PostgreSQL' && (await createPostgresDatabase(context));
    const memoryStore = createMemoryDeliveryStore();
    const instances = await Promise.all(
      [0, 1].map(() =>
        createInstance({
          deliveryStore: database ? createPostgresDeliveryStore(database.url) : memoryStore,
        }),
      ),
    );
    const faults = fc.sample(fc.noBias(fc.nat(5)), 3000).map((value) => value === 0);
    smtp.setFaultInjector(() => (faults.pop() ? 451 : undefined));

    let failureCount = 0;
    async function sendUntilAccepted(email, { postReport }) {
      while ((await postReport({ jobId: email, email })).status >= 500) failureCount++;
    }
    const emails = Array.from({ length: 200 }, (_, index) => `teacher${index}@school.test`);
    await pLimit(20).map(emails, (email) =>
      Promise.all([0, 1, 0, 1, 0].map((index) => sendUntilAccepted(email, instances[index]))),
    );

    expect(failureCount).toBeGreaterThan(50);
    const recipients = smtp.getMails().flatMap((mail) => mail.recipients);
    expect(recipients.toSorted()).toEqual(emails.toSorted());
  },
);
