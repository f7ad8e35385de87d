import { basename, resolve } from 'node:path';

import compress from '@fastify/compress';
import staticFiles from '@fastify/static';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';

import { rejectUnknownRoute } from '../http/errors';

/** Metro puts the MD5 of a bundle's or an asset's content in its file name. */
export const CONTENT_HASH_PATTERN = /[.-][0-9a-f]{32}[.@]/;
const FILE_URL_PATTERN = /^\/(_expo|assets)\/|^[^?]*\.\w+(\?|$)/;

function setCacheControl(reply: FastifyReply, filePath: string): void {
  const isImmutable = CONTENT_HASH_PATTERN.test(basename(filePath));
  reply.header('cache-control', isImmutable ? 'public, max-age=31536000, immutable' : 'no-cache');
}

function isAppRoute({ method, url }: FastifyRequest): boolean {
  return (method === 'GET' || method === 'HEAD') && !FILE_URL_PATTERN.test(url);
}

/** Serves the web export in `webDirectory`, with index.html for every client-side route. */
export async function registerWebApp(server: FastifyInstance, webDirectory: string): Promise<void> {
  await server.register(compress, { encodings: ['br', 'gzip'], globalDecompression: false });
  await server.register(staticFiles, {
    root: resolve(webDirectory),
    cacheControl: false,
    setHeaders: setCacheControl,
  });
  server.setNotFoundHandler((request, reply) =>
    isAppRoute(request) ? reply.sendFile('index.html') : rejectUnknownRoute(request),
  );
}
