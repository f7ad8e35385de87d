import multipart from '@fastify/multipart';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';

import type { ServerConfig } from '../config';
import { HttpError } from '../http/errors';
import type { RecognitionService } from '../recognition/types';

const MAX_FILE_BYTES = 1024 * 1024;
const MULTIPART_LIMITS = { fileSize: MAX_FILE_BYTES, files: 1, fields: 10, fieldSize: 1024 };
const CLIENT_CLOSED_REQUEST = 499;

/** Returns the content of the one file part of `request`, whatever its field name. */
async function readFilePart(request: FastifyRequest): Promise<Buffer> {
  if (!request.isMultipart()) {
    throw new HttpError(415, 'request must be multipart/form-data with one JPEG file');
  }
  let file: Buffer | undefined;
  try {
    for await (const part of request.files()) file = await part.toBuffer();
  } catch (cause) {
    const { RequestFileTooLargeError, FilesLimitError } = request.server.multipartErrors;
    if (cause instanceof RequestFileTooLargeError) {
      throw new HttpError(413, `file size exceeds 1 MB (${MAX_FILE_BYTES} bytes)`);
    }
    if (cause instanceof FilesLimitError)
      throw new HttpError(400, 'request has more than one file');
    throw new HttpError(400, 'multipart body is truncated or malformed', { cause });
  }
  if (!file) throw new HttpError(400, 'file is missing from the request');
  return file;
}

/** `request.signal` does not serve here: it also aborts once the body has been read. */
function createDisconnectSignal(reply: FastifyReply): AbortSignal {
  const controller = new AbortController();
  reply.raw.once('close', () => {
    controller.abort(new HttpError(CLIENT_CLOSED_REQUEST, 'client closed the connection'));
  });
  return controller.signal;
}

export async function registerRecognizeRoute(
  server: FastifyInstance,
  { config, recognitionService }: { config: ServerConfig; recognitionService: RecognitionService },
): Promise<void> {
  const rateLimit = { max: config.RECOGNITIONS_PER_MINUTE, timeWindow: '1 minute' };
  // The child scope keeps these parsers away from the JSON routes.
  await server.register(async (scope) => {
    // Any other body reaches the handler unread, which names the expected content type.
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('*', (_request, _body, done) => done(null));
    await scope.register(multipart, { limits: MULTIPART_LIMITS });
    scope.post('/recognize', { config: { rateLimit } }, async (request, reply) => {
      const signal = createDisconnectSignal(reply);
      return recognitionService.recognizeWord(await readFilePart(request), signal);
    });
  });
}
