import type { Mail, Mailer } from '../../server/mail/mailer';

export function createFakeMailer(): Mailer & { mails: Mail[] } {
  const mails: Mail[] = [];
  return {
    mails,
    async sendMail(mail) {
      mails.push(mail);
    },
  };
}
