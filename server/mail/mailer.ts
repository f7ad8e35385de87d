export interface MailContent {
  subject: string;
  text: string;
  html?: string;
}

export interface Mail extends MailContent {
  /** The local part of the Message-ID header. */
  id: string;
  recipient: string;
}

export interface Mailer {
  /** Resolves once the mail server has accepted `mail`. Rejects with `MailError`. */
  sendMail(mail: Mail): Promise<void>;
}

export class MailError extends Error {}

/** The mail server refused the recipient permanently, so a retry cannot succeed. */
export class RecipientRejectedError extends MailError {}
