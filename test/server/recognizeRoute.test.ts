import sharp from 'sharp';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';

import { createMemoryDeliveryStore } from '../../dev/memoryDeliveryStore';
import { parseConfig, serverConfigSchema } from '../../server/config';
import { createServer } from '../../server/createServer';
import {
  createRecognitionQueue,
  MAX_REQUESTS_PER_THREAD,
} from '../../server/recognition/createRecognitionQueue';
import { postCrop } from '../support/postCrop';
import { renderCrop } from '../support/renderCrop';
import { startRecognitionProcess } from '../support/startRecognitionProcess';
import { startTestBackend } from '../support/startTestBackend';

const POLL_OPTIONS = { timeout: 30_000 };

const crop = await renderCrop('[sunshine]');
const backend = await startTestBackend();
afterAll(backend.close);

function resizeCrop(width, height) {
  return sharp(crop).resize(width, height, { fit: 'fill' }).toBuffer();
}

function createForm(...values) {
  const form = new FormData();
  for (const value of values) form.append('image', value);
  return form;
}

/** Starts a backend whose one recognition thread is blocked until `unblock` is called. */
async function startBlockedBackend(environment = {}) {
  let unblock;
  const result = new Promise((resolve) => (unblock = () => resolve({ text: 'a', confidence: 1 })));
  const recognizeCrop = vi.fn(() => result);
  const recognizeWord = vi.fn(createRecognitionQueue(1, recognizeCrop));
  const server = await createServer({
    config: parseConfig(serverConfigSchema, {
      LOG_LEVEL: 'silent',
      SMTP_URL: 'smtp://unused.test',
      ...environment,
    }),
    deliveryStore: createMemoryDeliveryStore(),
    recognitionService: { recognizeWord },
  });
  onTestFinished(() => {
    server.server.closeAllConnections();
    return server.close();
  });
  return {
    url: await server.listen({ host: '127.0.0.1', port: 0 }),
    recognizeCrop,
    recognizeWord,
    unblock,
  };
}

test.each(['image', 'file', 'crop'])('the file may be in a field named %s', async (fieldName) => {
  expect(await postCrop(backend.url, crop, { fieldName })).toEqual({
    status: 200,
    text: 'sunshine',
    confidence: expect.closeTo(1, 1),
  });
});

test.each([
  ['an empty file', 400, /empty/, Buffer.alloc(0)],
  ['a text file', 415, /not a JPEG/, Buffer.from('sunshine')],
  ['a PNG', 415, /not a JPEG/, await sharp(crop).png().toBuffer()],
  ['a JPEG cut in its header', 400, /truncated/, crop.subarray(0, 40)],
  ['a JPEG cut in its pixel data', 400, /truncated/, crop.subarray(0, -300)],
  ['a file over 1 MB', 413, /exceeds 1 MB/, Buffer.concat([crop], 1024 * 1024 + 1)],
  ['an image 1025 px wide', 413, /1025x40 exceeds 1024 px/, await resizeCrop(1025, 40)],
  [
    'only the header of a tall image',
    413,
    /40x4000 exceeds/,
    (await resizeCrop(40, 4000)).subarray(0, 1000),
  ],
])('%s gets %i with its cause', async (_, status, cause, file) => {
  expect(await postCrop(backend.url, file)).toMatchObject({
    status,
    message: expect.stringMatching(cause),
  });
});

test.each([
  ['no body', 415, /multipart/, {}],
  [
    'a JSON body',
    415,
    /multipart/,
    { headers: { 'content-type': 'application/json' }, body: '{}' },
  ],
  ['a bare JPEG body', 415, /multipart/, { headers: { 'content-type': 'image/jpeg' }, body: crop }],
  ['no file part', 400, /missing/, { body: createForm('sunshine') }],
  ['two files', 400, /more than one/, { body: createForm(new Blob([crop]), new Blob([crop])) }],
  [
    'no boundary',
    400,
    /malformed/,
    { headers: { 'content-type': 'multipart/form-data' }, body: 'x' },
  ],
  [
    'an unfinished part',
    400,
    /truncated/,
    {
      headers: { 'content-type': 'multipart/form-data; boundary=b' },
      body: '--b\r\ncontent-disposition: form-data; name="image"; filename="a.jpg"\r\n\r\ndata',
    },
  ],
])('a request with %s gets %i with its cause', async (_, statusCode, cause, request) => {
  const response = await fetch(`${backend.url}/recognize`, { method: 'POST', ...request });
  expect(await response.json()).toMatchObject({
    statusCode,
    message: expect.stringMatching(cause),
  });
});

test.each([
  [1, 1],
  [1024, 1],
  [1, 1024],
  [6, 6],
  [1024, 12],
  [24, 1024],
  [1024, 1024],
])('a blank image of %ix%i gives empty text', async (width, height) => {
  const image = sharp({ create: { width, height, channels: 3, background: 'white' } });
  expect(await postCrop(backend.url, await image.jpeg().toBuffer())).toMatchObject({
    status: 200,
    text: '',
  });
});

test('a full queue answers 503, and accepts requests again when it has drained', async () => {
  const { url, unblock } = await startBlockedBackend();
  const requests = Array.from({ length: MAX_REQUESTS_PER_THREAD + 1 }, () => postCrop(url, crop));
  expect(await Promise.race(requests)).toMatchObject({
    status: 503,
    message: expect.stringMatching(/queue is full/),
  });

  unblock();
  const responses = await Promise.all(requests);
  expect(responses.filter(({ status }) => status === 200)).toHaveLength(MAX_REQUESTS_PER_THREAD);
  expect(await postCrop(url, crop)).toMatchObject({ status: 200 });
});

test('an invalid file is rejected without waiting for the queue', async () => {
  const { url, recognizeCrop, unblock } = await startBlockedBackend();
  const runningRequest = postCrop(url, crop);
  await expect.poll(() => recognizeCrop, POLL_OPTIONS).toHaveBeenCalled();
  expect(await postCrop(url, crop.subarray(0, -300))).toMatchObject({ status: 400 });
  unblock();
  await runningRequest;
});

test('a request abandoned in the queue is never recognized', async () => {
  const { url, recognizeCrop, recognizeWord, unblock } = await startBlockedBackend();
  const runningRequest = postCrop(url, crop);
  await expect.poll(() => recognizeCrop, POLL_OPTIONS).toHaveBeenCalled();
  const controller = new AbortController();
  const abandonedRequest = postCrop(url, crop, { signal: controller.signal });
  await expect.poll(() => recognizeWord, POLL_OPTIONS).toHaveBeenCalledTimes(2);

  controller.abort();
  await expect(abandonedRequest).rejects.toThrow(/aborted/);
  await expect.poll(() => recognizeWord.mock.lastCall[1].aborted, POLL_OPTIONS).toBe(true);
  unblock();
  await expect(recognizeWord.mock.results[1].value).rejects.toThrow(/client closed/);
  expect(await runningRequest).toMatchObject({ status: 200 });
  expect(recognizeCrop).toHaveBeenCalledTimes(1);
});

test('the rate limit is at least 3000 a minute by default', async () => {
  const response = await fetch(`${backend.url}/recognize`, { method: 'POST' });
  expect(Number(response.headers.get('x-ratelimit-limit'))).toBeGreaterThanOrEqual(3000);
});

test('a request over RECOGNITIONS_PER_MINUTE gets 429', async () => {
  const { url, unblock } = await startBlockedBackend({ RECOGNITIONS_PER_MINUTE: '1' });
  unblock();
  expect(await postCrop(url, crop)).toMatchObject({ status: 200 });
  expect(await postCrop(url, crop)).toMatchObject({ status: 429 });
});

test('the log holds neither a crop, its file name nor its text', async () => {
  const command = [process.execPath, '--import', 'tsx', 'server/main.ts'];
  const { url, stop } = await startRecognitionProcess(command, { RECOGNITION_THREADS: '1' });
  onTestFinished(stop);
  expect(await postCrop(url, crop)).toMatchObject({ text: 'sunshine' });
  await postCrop(url, crop.subarray(0, -300));
  await postCrop(url, Buffer.from('sunshine'));

  const log = await stop();
  expect(log).not.toMatch(/sunshine|crop\.jpg/);
  const requestLines = log.split('\n').filter((line) => line.includes('reqId'));
  expect(requestLines).toHaveLength(6);
  expect(Math.max(...log.split('\n').map((line) => line.length))).toBeLessThan(crop.length);
});
