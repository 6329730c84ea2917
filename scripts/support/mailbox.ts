import { simpleParser } from 'mailparser';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { SMTPServer } from 'smtp-server';
import { findSignInCode, type MailMessage } from '../../dev/mail';
import { pollUntil } from './pollUntil';

/** An SMTP server that keeps every message and delivers none. */
export interface Mailbox {
  url: string;
  messages: MailMessage[];
  /** The code in the latest sign-in message to `email`. */
  waitForSignInCode(email: string): Promise<string>;
  stop(): Promise<void>;
}

export async function startMailbox(
  port = 0,
  onMessage?: (message: MailMessage) => void,
): Promise<Mailbox> {
  const messages: MailMessage[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        for (const { address } of envelope.rcptTo) {
          const message = { to: address, subject, text };
          messages.push(message);
          onMessage?.(message);
        }
        callback();
      }, callback);
    },
  });
  const listener = smtpServer.listen(port, '127.0.0.1');
  await once(listener, 'listening');
  // A client that is killed in mid-session resets its connection.
  smtpServer.on('error', error => console.warn(`SMTP: ${error.message}`));

  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    messages,
    waitForSignInCode: email =>
      pollUntil(`a sign-in code for ${email}`, () =>
        findSignInCode(messages, email),
      ),
    stop: () => new Promise(resolve => smtpServer.close(resolve)),
  };
}
