import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';

import type { ServerConfig } from '../config';

/** Page images, crops and camera frames reach the DOM as blob: and data: URLs. */
const LOCAL_SOURCES = ["'self'", 'blob:', 'data:'];
const PREFLIGHT_MAX_AGE_SECONDS = 7200;

export async function registerSecurity(
  server: FastifyInstance,
  config: ServerConfig,
): Promise<void> {
  await server.register(helmet, {
    contentSecurityPolicy: {
      // The defaults include upgrade-insecure-requests, which breaks plain HTTP on loopback.
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // react-native-web injects its style sheets at run time.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: LOCAL_SOURCES,
        mediaSrc: LOCAL_SOURCES,
        connectSrc: LOCAL_SOURCES,
        baseUri: ["'none'"],
        formAction: ["'none'"],
        frameAncestors: ["'none'"],
        objectSrc: ["'none'"],
      },
    },
    xFrameOptions: { action: 'deny' },
  });
  await server.register(cors, { origin: config.CORS_ORIGINS, maxAge: PREFLIGHT_MAX_AGE_SECONDS });
  // Each API route sets its own limit in `config.rateLimit`; static files have none.
  await server.register(rateLimit, { global: false });
}
