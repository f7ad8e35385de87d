import { createHash } from 'node:crypto';

import { normalizeIP } from '@fastify/rate-limit';
import type { FastifyRequest } from 'fastify';

import type { ServerConfig } from '../config';
import type { DeliveryStore } from '../database/deliveryStore';
import { HttpError, redactError } from '../http/errors';
import { MailError, type MailContent, type Mailer } from './mailer';
import { createMailQuota, getMailboxKey } from './mailQuota';

export interface MailDeliveryDependencies {
  config: ServerConfig;
  deliveryStore: DeliveryStore;
  mailer: Mailer;
}

interface Delivery {
  /** Deliveries with the same key are one mail. Only the key's hash is stored. */
  idempotencyKey: string;
  recipient: string;
  content: MailContent;
}

/** Resolves once the mail has been sent, now or earlier. Rejects with `MailError` or `HttpError`. */
type DeliverMail = (delivery: Delivery, request: FastifyRequest) => Promise<void>;

export function createMailDelivery(dependencies: MailDeliveryDependencies): DeliverMail {
  const { config, deliveryStore, mailer } = dependencies;
  const clientQuota = createMailQuota(config.MAILS_PER_CLIENT_PER_HOUR, 'client');
  const recipientQuota = createMailQuota(config.MAILS_PER_RECIPIENT_PER_HOUR, 'recipient');

  function sendWithinRecipientQuota(id: string, { recipient, content }: Delivery): Promise<void> {
    const sendMail = (): Promise<void> => mailer.sendMail({ id, recipient, ...content });
    // Every school shares the operator's inbox, so one client must not be able to use up its quota.
    return recipient === config.MISSING_WORDS_EMAIL
      ? sendMail()
      : recipientQuota.chargeMail(getMailboxKey(recipient), sendMail);
  }

  return async (delivery, request) => {
    const id = createHash('sha256').update(delivery.idempotencyKey).digest('hex');
    const clientAddress = normalizeIP(request.ip);
    let isAccepted = false;
    try {
      await deliveryStore.deliverOnce(id, async () => {
        await clientQuota.chargeMail(clientAddress, () => sendWithinRecipientQuota(id, delivery));
        isAccepted = true;
      });
    } catch (cause) {
      if (cause instanceof MailError || cause instanceof HttpError) throw cause;
      if (!isAccepted) throw new HttpError(503, 'the database is unavailable', { cause });
      // An error would make the client retry, and with no record the mail would go out again.
      request.log.warn({ error: redactError(cause) }, 'a sent mail was not recorded');
    }
  };
}
