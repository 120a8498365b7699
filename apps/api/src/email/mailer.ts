import { createTransport } from 'nodemailer';
import type { ApiConfig } from '../config';

/** Below the clients' 15-second request timeout, so that they receive the 503. */
const SMTP_TIMEOUT_MS = 10_000;

export interface MailMessage {
  to: string;
  subject: string;
  /** Plain text. The server sends no HTML. */
  text: string;
}

export interface Mailer {
  /** Resolves once the SMTP server has accepted `message`. */
  sendMail(message: MailMessage): Promise<void>;
}

export function createSmtpMailer(config: Pick<ApiConfig, 'smtpUrl' | 'mailFrom'>): Mailer {
  const transport = createTransport({
    url: config.smtpUrl,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail({ to, subject, text }) {
      // An address object is one recipient, whereas a string would be parsed as a list.
      const recipient = { name: '', address: to };
      await transport.sendMail({ from: config.mailFrom, to: recipient, subject, text });
    },
  };
}
