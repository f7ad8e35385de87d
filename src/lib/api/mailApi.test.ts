import fastify from 'fastify';
import { expect, onTestFinished, test } from 'vitest';

import { createApiClient } from './client';
import { createMailApi } from './mailApi';

async function sendToHandler(handler) {
  const server = fastify().post('/missing-words', handler);
  onTestFinished(() => server.close());
  const client = createApiClient(await server.listen({ host: '127.0.0.1', port: 0 }));
  return createMailApi(client).sendMissingWord({ word: 'zorblat' });
}

test.each([
  [200, { state: 'sent' }, null],
  [400, { message: 'bad address' }, { kind: 'rejected', cause: 'bad address' }],
  [429, { message: 'limit reached' }, { kind: 'server', cause: 'limit reached' }],
  [503, { message: 'database down' }, { kind: 'server', cause: 'database down' }],
  [502, 'Bad Gateway', { kind: 'server', cause: 'the server gave an unexpected answer (502)' }],
  [200, 'Wi-Fi sign-in', { kind: 'server', cause: 'the server gave an unexpected answer (200)' }],
])('a %i response with body %j gives %j', async (status, body, expected) => {
  expect(await sendToHandler((_request, reply) => reply.code(status).send(body))).toEqual(expected);
});

test('a dropped connection gives a network failure', async () => {
  expect(await sendToHandler((request) => void request.socket.destroy())).toEqual({
    kind: 'network',
    cause: 'the server did not answer',
  });
});
