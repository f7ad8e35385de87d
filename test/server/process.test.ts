import { spawn } from 'node:child_process';
import { once } from 'node:events';

import sharp from 'sharp';
import { expect, onTestFinished, test, vi } from 'vitest';

import { createApiClient } from '../../src/lib/api/client';
import { createMailApi } from '../../src/lib/api/mailApi';
import { createReport } from '../support/createMailServer';
import { startSmtpCapture } from '../support/startSmtpCapture';
import { createPostgresDatabase } from '../support/createPostgresDatabase';

function spawnServer(environment) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'server/main.ts'], {
    env: { PORT: '0', ...environment },
  });
  onTestFinished(() => void child.kill('SIGKILL'));
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  return { child, exit: once(child, 'close'), getOutput: () => output };
}

test('the server exits naming each missing variable', async () => {
  const { exit, getOutput } = spawnServer({});
  expect(await exit).toEqual([1, null]);
  expect(getOutput()).toMatch(/SMTP_URL.*DATABASE_URL/s);
});

test('the server recognises during an outage, logs no child data and stops gracefully', async (context) => {
  const database = await createPostgresDatabase(context);
  const smtp = await startSmtpCapture();
  onTestFinished(smtp.close);
  await database.startOutage();
  smtp.setFaultInjector(() => 421);
  const { child, exit, getOutput } = spawnServer({
    DATABASE_URL: database.url,
    SMTP_URL: smtp.url,
    MISSING_WORDS_EMAIL: 'dictionary@wordsill.test',
  });
  const url = await vi.waitUntil(() => getOutput().match(/http:[^"]+/)?.[0], { timeout: 50_000 });
  const api = createMailApi(createApiClient(url));
  const report = createReport({ studentName: 'Mia' });

  const blankCrop = sharp({ create: { width: 64, height: 32, channels: 3, background: 'white' } });
  const body = new FormData();
  body.append('image', new Blob([await blankCrop.jpeg().toBuffer()]));
  expect((await fetch(`${url}/recognize`, { method: 'POST', body })).status).toBe(200);
  expect(await api.sendReport(report)).toMatchObject({ cause: 'the database is unavailable' });

  await database.endOutage();
  expect(await api.sendReport(report)).toMatchObject({ kind: 'server' });
  await api.sendMissingWord({ word: 'zorblat', studentId: 'student-1' });
  await fetch(`${url}/sound-out?word=zorblat`);

  smtp.setFaultInjector((command) => void (command === 'MAIL FROM' && child.kill('SIGTERM')));
  expect(await api.sendReport(report)).toBeNull();
  expect(await exit).toEqual([0, null]);
  expect(await database.runQuery('SELECT key FROM deliveries')).toHaveLength(1);
  expect(getOutput()).toContain('/reports');
  expect(getOutput()).not.toMatch(/Mia|night|zorblat|student-1|teacher@/);
});
