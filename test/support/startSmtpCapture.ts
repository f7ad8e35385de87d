import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** Returns the SMTP error code to answer `command` with, or undefined to accept it. */
type SmtpFaultInjector = (command: 'MAIL FROM' | 'RCPT TO' | 'DATA') => number | undefined;

export interface SmtpCapture {
  url: string;
  /** Returns the accepted mails, oldest first; with `recipient`, only those sent to it. */
  getMails(recipient?: string): (ParsedMail & { recipients: string[] })[];
  setFaultInjector(injector: SmtpFaultInjector | null): void;
  close(): Promise<void>;
}

/** Starts an SMTP server on a free loopback port that keeps every mail in memory. */
export async function startSmtpCapture(): Promise<SmtpCapture> {
  const mails: ReturnType<SmtpCapture['getMails']> = [];
  let injectFault: SmtpFaultInjector | null = null;

  function getInjectedError(command: Parameters<SmtpFaultInjector>[0]) {
    const responseCode = injectFault?.(command);
    return responseCode ? Object.assign(new Error('injected fault'), { responseCode }) : null;
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onMailFrom: (_address, _session, callback) => callback(getInjectedError('MAIL FROM')),
    onRcptTo: (_address, _session, callback) => callback(getInjectedError('RCPT TO')),
    async onData(stream, { envelope }, callback) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      const mail = await simpleParser(stream, { skipTextToHtml: true });
      const error = getInjectedError('DATA');
      if (!error) mails.push({ ...mail, recipients });
      callback(error);
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    getMails: (recipient) =>
      mails.filter(({ recipients }) => !recipient || recipients.includes(recipient)),
    setFaultInjector(injector) {
      injectFault = injector;
    },
    close: () => new Promise((resolve) => smtpServer.close(() => resolve())),
  };
}
