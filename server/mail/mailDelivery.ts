import { createHash } from 'node:crypto';

import { normalizeIP } from '@fastify/rate-limit';
import type { FastifyRequest } from 'fastify';

import type { ServerConfig } from '../config';
import type { DeliveryStore } from '../database/deliveryStore';
import { HttpError, redactError } from '../http/errors';
import type { MailContent, Mailer } from './mailer';
import { createMailQuota, getMailboxKey } from './mailQuota';

export interface MailDeliveryDependencies {
  config: ServerConfig;
  deliveryStore: DeliveryStore;
  mailer: Mailer;
}

export interface MailDelivery {
  /** Deliveries with the same key are one mail. Only the key's hash is stored. */
  idempotencyKey: string;
  recipient: string;
  /** Called only for a mail that will be sent, so a repeat or an excess costs no rendering. */
  renderContent(): MailContent | Promise<MailContent>;
}

/** Resolves once the mail has been sent, now or earlier. Rejects with `MailError` or `HttpError`. */
type DeliverMail = (delivery: MailDelivery, request: FastifyRequest) => Promise<void>;

export function createMailDelivery(dependencies: MailDeliveryDependencies): DeliverMail {
  const { config, deliveryStore, mailer } = dependencies;
  const clientQuota = createMailQuota(config.MAILS_PER_CLIENT_PER_HOUR, 'client');
  const recipientQuota = createMailQuota(config.MAILS_PER_RECIPIENT_PER_HOUR, 'recipient');

  function sendWithinQuotas(
    id: string,
    delivery: MailDelivery,
    clientAddress: string,
  ): Promise<void> {
    const { recipient, renderContent } = delivery;
    const sendMail = async (): Promise<void> =>
      mailer.sendMail({ id, recipient, ...(await renderContent()) });
    return clientQuota.chargeMail(normalizeIP(clientAddress), () =>
      // Every school shares the operator's inbox, so no client may use up a quota for it.
      recipient === config.MISSING_WORDS_EMAIL
        ? sendMail()
        : recipientQuota.chargeMail(getMailboxKey(recipient), sendMail),
    );
  }

  return async (delivery, request) => {
    const id = createHash('sha256').update(delivery.idempotencyKey).digest('hex');
    let sendResult: Promise<void> | undefined;
    try {
      await deliveryStore.deliverOnce(id, () => {
        sendResult = sendWithinQuotas(id, delivery, request.ip);
        return sendResult;
      });
    } catch (cause) {
      if (!sendResult) throw new HttpError(503, 'the database is unavailable', { cause });
      await sendResult;
      // Only the commit failed. An error would make the client retry, and so repeat the mail.
      request.log.warn({ error: redactError(cause) }, 'a sent mail was not recorded');
    }
  };
}
