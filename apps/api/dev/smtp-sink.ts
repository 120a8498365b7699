import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import type { MailMessage } from '../src/email/mailer';

/** An SMTP server on loopback that keeps messages in memory instead of delivering them. */
export interface SmtpSink {
  url: string;
  /** Oldest first. */
  getMessages(): MailMessage[];
  /** While `true`, the server refuses every message. */
  setRejecting(isRejecting: boolean): void;
  close(): Promise<void>;
}

export async function startSmtpSink(): Promise<SmtpSink> {
  const messages: MailMessage[] = [];
  let isRejecting = false;

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo(_address, _session, callback) {
      callback(isRejecting ? new Error('the sink is rejecting messages') : null);
    },
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        messages.push(...envelope.rcptTo.map(({ address }) => ({ to: address, subject, text })));
        callback();
      }, callback);
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    getMessages: () => [...messages],
    setRejecting(value) {
      isRejecting = value;
    },
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
