import type { FastifyInstance, RouteShorthandOptions } from 'fastify';
import { z } from 'zod';

import { missingWordRequestSchema, reportRequestSchema } from '../../src/lib/api/schemas';
import type { Dictionary } from '../../src/lib/dictionary/types';
import { HttpError } from '../http/errors';
import {
  createMailDelivery,
  type MailDelivery,
  type MailDeliveryDependencies,
} from '../mail/mailDelivery';
import { MailError, RecipientRejectedError } from '../mail/mailer';
import { renderMissingWordMail } from '../mail/missingWordMail';
import { renderReportMail } from '../mail/reportMail';

const MAX_BODY_BYTES = 1024 * 1024;
const SENT_RESPONSE = { state: 'sent' };

function parseBody<Body>(schema: z.ZodType<Body>, body: unknown): Body {
  const result = schema.safeParse(body);
  if (result.success) return result.data;

  const [{ path, message }] = result.error.issues;
  throw new HttpError(400, `${z.core.toDotPath(path) || 'body'}: ${message}`);
}

function rejectDelivery(error: unknown): never {
  throw error instanceof MailError ? new HttpError(502, error.message, { cause: error }) : error;
}

export function registerMailRoutes(
  server: FastifyInstance,
  dependencies: MailDeliveryDependencies & { dictionary: Dictionary },
): void {
  const { config, dictionary } = dependencies;
  const deliverMail = createMailDelivery(dependencies);
  const routeOptions: RouteShorthandOptions = {
    bodyLimit: MAX_BODY_BYTES,
    config: { rateLimit: { max: config.MAIL_REQUESTS_PER_MINUTE, timeWindow: '1 minute' } },
  };

  server.post('/reports', routeOptions, async (request) => {
    const report = parseBody(reportRequestSchema, request.body);
    const delivery: MailDelivery = {
      idempotencyKey: `report:${report.jobId}`,
      recipient: report.email,
      renderContent: () => renderReportMail(report, dictionary),
    };
    await deliverMail(delivery, request).catch((error: unknown) => {
      if (error instanceof RecipientRejectedError) throw new HttpError(400, error.message);
      rejectDelivery(error);
    });
    return SENT_RESPONSE;
  });

  server.post('/missing-words', routeOptions, async (request) => {
    const body = parseBody(missingWordRequestSchema, request.body);
    if (!config.MISSING_WORDS_EMAIL) {
      throw new HttpError(503, 'MISSING_WORDS_EMAIL is not set on the server');
    }

    const word = body.word.toLowerCase().replace(/[‘’]/g, "'");
    const delivery: MailDelivery = {
      idempotencyKey: `missing-word:${word}`,
      recipient: config.MISSING_WORDS_EMAIL,
      renderContent: () => renderMissingWordMail(word),
    };
    await deliverMail(delivery, request).catch(rejectDelivery);
    return SENT_RESPONSE;
  });
}
