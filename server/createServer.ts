import fastify, { type FastifyInstance, type FastifyRequest } from 'fastify';

import type { Dictionary } from '../src/lib/dictionary/types';
import type { ServerConfig } from './config';
import type { DeliveryStore } from './database/deliveryStore';
import { registerPruning } from './database/pruning';
import { handleError, rejectUnknownRoute } from './http/errors';
import { registerSecurity } from './http/security';
import type { Mailer } from './mail/mailer';
import type { RecognitionService } from './recognition/types';
import { registerMailRoutes } from './routes/mail';
import { registerRecognizeRoute } from './routes/recognize';
import { registerWebApp } from './routes/webApp';

export interface ServerDependencies {
  config: ServerConfig;
  deliveryStore: DeliveryStore;
  dictionary: Dictionary;
  mailer: Mailer;
  recognitionService: RecognitionService;
  /** The exported web app. Without it, only the API is served. */
  webDirectory?: string;
}

const REQUEST_TIMEOUT_MS = 30_000;

/** Logs the route pattern and no client address: an app URL can hold a child's word. */
function serializeRequest({ method, routeOptions }: FastifyRequest): Record<string, unknown> {
  return { method, route: routeOptions.url };
}

/** Node closes only idle connections, so one busy at shutdown would stay open for reuse. */
function disableKeepAliveOnClose(server: FastifyInstance): void {
  let isClosing = false;
  server.addHook('preClose', async () => {
    isClosing = true;
  });
  server.addHook('onSend', (_request, reply, _payload, done) => {
    if (isClosing) reply.header('connection', 'close');
    done();
  });
}

export async function createServer(dependencies: ServerDependencies): Promise<FastifyInstance> {
  const { config, webDirectory } = dependencies;
  const server = fastify({
    logger: { level: config.LOG_LEVEL, serializers: { req: serializeRequest } },
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: config.TRUSTED_PROXIES,
  });
  server.setErrorHandler(handleError);
  disableKeepAliveOnClose(server);
  await registerSecurity(server, config);
  registerPruning(server, dependencies.deliveryStore);

  server.get('/health', { logLevel: 'warn' }, () => ({ status: 'ok' }));
  await registerRecognizeRoute(server, dependencies);
  registerMailRoutes(server, dependencies);

  if (webDirectory) await registerWebApp(server, webDirectory);
  else server.setNotFoundHandler(rejectUnknownRoute);
  return server;
}
