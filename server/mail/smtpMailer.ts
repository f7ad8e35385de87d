import { createTransport } from 'nodemailer';
import { z } from 'zod';

import { MailError, RecipientRejectedError, type Mailer } from './mailer';

/** A delivery holds a database connection, so a silent mail server must not stall it for long. */
const CONNECTION_TIMEOUT_MS = 5000;
const SOCKET_TIMEOUT_MS = 30_000;

/** Other 5xx replies to RCPT TO (530 log in first, 552 mailbox full) can clear before a retry. */
const recipientRejectionSchema = z.object({
  command: z.literal('RCPT TO'),
  responseCode: z.literal([501, 550, 551, 553, 554, 556]),
});

export function createSmtpMailer(smtpUrl: string, senderAddress: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    dnsTimeout: CONNECTION_TIMEOUT_MS,
    connectionTimeout: CONNECTION_TIMEOUT_MS,
    greetingTimeout: CONNECTION_TIMEOUT_MS,
    socketTimeout: SOCKET_TIMEOUT_MS,
  });
  const [, senderDomain] = senderAddress.split('@');

  return {
    async sendMail({ id, recipient, ...content }) {
      try {
        await transport.sendMail({
          ...content,
          from: { name: 'Wordsill', address: senderAddress },
          to: { name: '', address: recipient },
          messageId: `<${id}@${senderDomain}>`,
          headers: { 'Auto-Submitted': 'auto-generated' },
        });
      } catch (cause) {
        throw recipientRejectionSchema.safeParse(cause).success
          ? new RecipientRejectedError('the mail server refused this email address', { cause })
          : new MailError('the mail server did not accept the message', { cause });
      }
    },
  };
}
