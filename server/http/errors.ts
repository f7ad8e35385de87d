import { STATUS_CODES } from 'node:http';

import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

/** An error whose `message` is written for the client. A 5xx message is logged too. */
export class HttpError extends Error {
  constructor(
    readonly statusCode: number,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

/** Omits `message`: those of SMTP servers and parsers quote addresses and words. */
export function redactError(error: unknown): object | undefined {
  if (!(error instanceof Error)) return undefined;
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    frames: error.stack?.split('\n').filter((line) => line.startsWith('    at ')),
    cause: redactError(error.cause),
  };
}

export function handleError(
  error: FastifyError | HttpError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  const statusCode = error.statusCode ?? 500;
  const message = statusCode === 500 ? 'unexpected server error' : error.message;
  if (statusCode >= 500) request.log.error({ error: redactError(error) }, message);
  return reply.code(statusCode).send({ statusCode, error: STATUS_CODES[statusCode], message });
}

export function rejectUnknownRoute({ method, url }: FastifyRequest): never {
  throw new HttpError(404, `no route or file matches ${method} ${url}`);
}
